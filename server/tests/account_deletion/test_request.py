import asyncio

from dev.background_work import run_due_work
from tests.support.faults import block_next_call
from tests.support.orders import post_order
from tests.support.payments import summarize_payments
from tests.support.responses import read_error
from tests.support.sign_in import SignInClient
from tests.support.users import create_user_client


async def test_deletion_request_ends_every_session(app, customer):
    second_device = await create_user_client(app, email=customer.email)

    await customer.post("/account/deletion")

    assert read_error(await second_device.get("/account")) == (401, "unauthenticated")


async def test_deletion_request_voids_a_placed_order(customer, placed_order, card_vault, runtime):
    await customer.post("/account/deletion")
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided")]


async def test_deletion_request_voids_an_authorization_in_flight(customer, menu_item, card_vault, runtime):
    authorization = block_next_call(card_vault, "authorize")
    post_task = asyncio.create_task(post_order(customer, menu_item))
    await authorization.has_started.wait()

    await customer.post("/account/deletion")
    authorization.may_return.set()
    await post_task
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided")]


async def test_sign_in_before_the_purge_returns_409(app, customer):
    await customer.post("/account/deletion")
    client = SignInClient(app)

    response = await client.verify_code(await client.fetch_code(customer.email), customer.email)

    assert read_error(response) == (409, "account_deletion_pending")
