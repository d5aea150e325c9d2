"""A row whose transaction fails must not stop a job from processing the other due rows."""

from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from swingby.account_deletion.purge import CONFIRMATION_SUBJECT
from tests.support.faults import fail_next_call
from tests.support.orders import build_order_request, get_order, place_order
from tests.support.payments import VAULT_TIMEOUT, summarize_payments
from tests.support.responses import read_json
from tests.support.restaurants import create_menu_item, create_restaurant, get_menu, get_menu_item_path
from tests.support.runs import get_run, start_run


async def execute_sql(runtime, sql):
    async with runtime.database.write_engine.begin() as connection:
        await connection.exec_driver_sql(sql)


@pytest.fixture
def run_with_failing_row(runtime):
    async def run_with_constraint(table_name, column_name, value):
        """Run the due work while the database rejects every update of the rows with column_name = value."""
        check = f"CHECK ({column_name} <> '{value}') NOT VALID"
        await execute_sql(runtime, f"ALTER TABLE {table_name} ADD CONSTRAINT failing_row {check}")
        try:
            await run_due_work(runtime)
        finally:
            await execute_sql(runtime, f"ALTER TABLE {table_name} DROP CONSTRAINT failing_row")

    return run_with_constraint


@pytest.fixture
async def due_runs(runner, customer, other_customer, team, owner, clock):
    runs = []
    for client in (runner, other_customer):
        restaurant = await create_restaurant(owner)
        run = await start_run(client, team, restaurant)
        await place_order(customer, await create_menu_item(owner, restaurant), runId=run["id"])
        runs.append(run)
    clock.advance_time(timedelta(minutes=10))
    return runs


@pytest.fixture
async def unanswered_orders(customer, menu_item, clock):
    orders = [await place_order(customer, menu_item) for _ in range(2)]
    clock.advance_time(timedelta(minutes=10))
    return orders


async def test_cutoff_continues_after_a_failing_run(runner, due_runs, run_with_failing_row):
    await run_with_failing_row("runs", "id", due_runs[0]["id"])

    assert [(await get_run(runner, run))["state"] for run in due_runs] == ["open", "sent"]


async def test_cutoff_retries_a_failed_run_on_the_next_tick(runner, due_runs, runtime, run_with_failing_row):
    await run_with_failing_row("runs", "id", due_runs[0]["id"])

    await run_due_work(runtime)

    assert (await get_run(runner, due_runs[0]))["state"] == "sent"


async def test_acceptance_timeout_continues_after_a_failing_order(
    customer, unanswered_orders, run_with_failing_row
):
    await run_with_failing_row("orders", "id", unanswered_orders[0]["id"])

    states = [(await get_order(customer, order))["state"] for order in unanswered_orders]
    assert states == ["placed", "rejected"]


async def test_failed_rejection_keeps_the_authorization(unanswered_orders, card_vault, run_with_failing_row):
    await run_with_failing_row("orders", "id", unanswered_orders[0]["id"])

    assert summarize_payments(card_vault) == [(1000, "authorized"), (1000, "voided")]


async def test_failing_row_is_logged_with_its_id(unanswered_orders, caplog, run_with_failing_row):
    await run_with_failing_row("orders", "id", unanswered_orders[0]["id"])

    assert f"row_id={unanswered_orders[0]['id']}" in caplog.text


async def test_row_that_fails_on_every_tick_is_logged_once(unanswered_orders, caplog, run_with_failing_row):
    for _ in range(3):
        await run_with_failing_row("orders", "id", unanswered_orders[0]["id"])

    assert len([record for record in caplog.records if record.exc_info]) == 1


async def test_authorization_timeout_continues_after_a_failing_attempt(
    customer, menu_item, card_vault, clock, run_with_failing_row
):
    requests = [build_order_request(menu_item) for _ in range(2)]
    for request in requests:
        fail_next_call(card_vault, "authorize", VAULT_TIMEOUT, takes_effect=True)
        await customer.post("/orders", json=request)
    clock.advance_time(timedelta(minutes=2))

    await run_with_failing_row("payment_attempts", "order_id", requests[0]["id"])

    assert summarize_payments(card_vault) == [(1000, "authorized"), (1000, "voided")]


async def test_purge_continues_after_a_failing_user(customer, other_customer, adapters, run_with_failing_row):
    for client in (customer, other_customer):
        read_json(await client.post("/account/deletion"))

    await run_with_failing_row("payment_methods", "user_id", customer.user_id)

    assert [(mail.to, mail.subject) for mail in adapters.mailer.messages] == [
        (other_customer.email, CONFIRMATION_SUBJECT)
    ]


# SELECT DISTINCT returns the restaurants in no fixed order.
@pytest.mark.parametrize(("failing_index", "expected"), [(0, [False, True]), (1, [True, False])])
async def test_restock_continues_after_a_failing_restaurant(
    owner, clock, run_with_failing_row, failing_index, expected
):
    restaurants = [await create_restaurant(owner) for _ in range(2)]
    for restaurant in restaurants:
        path = get_menu_item_path(await create_menu_item(owner, restaurant))
        read_json(await owner.put(f"{path}/stock", json={"status": "sold_out_today"}))
    clock.advance_time(timedelta(days=1))

    await run_with_failing_row("menu_items", "restaurant_id", restaurants[failing_index]["id"])

    assert [(await get_menu(owner, restaurant))[0]["available"] for restaurant in restaurants] == expected
