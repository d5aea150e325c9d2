import asyncio

from dev.background_work import run_due_work
from swingby.account_deletion.purge import CONFIRMATION_SUBJECT, purge_deleted_users
from swingby.jobs import run_job
from swingby.orders.models import Order
from tests.support.account_deletion import purge_user
from tests.support.discovery import search_names
from tests.support.restaurants import list_queue_entries
from tests.support.table_rows import list_rows
from tests.support.users import create_user_client


async def test_purge_waits_for_an_active_order(owner, customer, restaurant, accepted_order, runtime):
    await purge_user(customer, runtime)

    [entry] = await list_queue_entries(owner, restaurant)
    assert entry["customerName"] == "Sam Rivera"


async def test_purge_keeps_order_totals_without_the_user(customer, collected_order, runtime):
    await purge_user(customer, runtime)

    [order] = await list_rows(runtime, Order)
    assert (order.total_cents, order.user_id, order.card) == (1000, None, None)


async def test_purge_deletes_the_vault_tokens(customer, collected_order, card_vault, runtime):
    await purge_user(customer, runtime)

    assert card_vault.deleted_refs == {card_vault.payments[0].provider_ref}


async def test_concurrent_purges_send_one_confirmation(customer, adapters, runtime):
    await customer.post("/account/deletion")

    await asyncio.gather(*(run_job(runtime, purge_deleted_users) for _ in range(2)))
    await run_due_work(runtime)

    assert [(mail.to, mail.subject) for mail in adapters.mailer.messages] == [
        (customer.email, CONFIRMATION_SUBJECT)
    ]


async def test_purge_of_the_only_owner_unlists_the_restaurant(owner, customer, restaurant, runtime):
    await purge_user(owner, runtime)

    assert await search_names(customer) == []


async def test_purged_address_signs_up_as_a_new_user(app, customer, runtime):
    await purge_user(customer, runtime)

    assert (await create_user_client(app, email=customer.email)).user_id != customer.user_id
