import asyncio

import pytest

from swingby.core import load_shedding
from tests.support.faults import block_next_call
from tests.support.orders import build_order_request, place_order
from tests.support.responses import read_error
from tests.support.sign_in import SignInClient

SERVER_OVERLOADED = (503, "server_overloaded")


@pytest.fixture(autouse=True)
def limit_to_one_request(monkeypatch):
    monkeypatch.setattr(load_shedding, "MAX_CONCURRENT_REQUESTS", 1)


@pytest.fixture
async def finish_checkout(customer, menu_item, card_vault):
    """A checkout waits for the vault until this function is called or the test ends."""
    authorization = block_next_call(card_vault, "authorize")
    checkout_task = asyncio.create_task(place_order(customer, menu_item))
    await authorization.has_started.wait()

    async def unblock_and_wait():
        authorization.may_return.set()
        await checkout_task

    yield unblock_and_wait
    await unblock_and_wait()


async def test_checkout_past_the_limit_returns_503(customer, menu_item, finish_checkout):
    response = await customer.post("/orders", json=build_order_request(menu_item))

    assert read_error(response) == SERVER_OVERLOADED


async def test_accept_shares_the_limit_of_checkouts(owner, placed_order, finish_checkout):
    response = await owner.post(f"/merchant/orders/{placed_order['id']}/accept", json={"prepMinutes": 5})

    assert read_error(response) == SERVER_OVERLOADED


async def test_reads_continue_while_checkouts_wait_for_the_vault(customer, restaurant, finish_checkout):
    assert (await customer.get(f"/restaurants/{restaurant['id']}/menu")).status_code == 200


async def test_other_writes_continue_while_checkouts_wait_for_the_vault(
    owner, accepted_order, finish_checkout
):
    assert (await owner.post(f"/merchant/orders/{accepted_order['id']}/ready")).status_code == 200


async def test_checkout_continues_while_sign_in_codes_wait_for_the_mail_server(
    app, customer, menu_item, adapters
):
    delivery = block_next_call(adapters.mailer, "send_mail")
    code_task = asyncio.create_task(SignInClient(app).request_code())
    await delivery.has_started.wait()

    order = await place_order(customer, menu_item)
    delivery.may_return.set()
    await code_task

    assert order["state"] == "placed"


async def test_capacity_returns_when_a_checkout_finishes(customer, menu_item, finish_checkout):
    await finish_checkout()

    assert (await customer.post("/orders", json=build_order_request(menu_item))).status_code == 201
