import asyncio

from dev.background_work import run_due_work
from tests.support.faults import fail_next_call
from tests.support.orders import complete_order, mark_order_ready, place_order, reject_order
from tests.support.payments import VAULT_TIMEOUT, summarize_payments
from tests.support.responses import read_error, read_items
from tests.support.restaurants import update_restaurant
from tests.support.rewards import get_stamp_counts
from tests.support.runs import apply_run_actions, get_points_balance, get_run, post_run_action, send_run


async def get_queue_entry(owner, run):
    [entry] = read_items(await owner.get(f"/merchant/restaurants/{run['restaurantId']}/queue"))
    return entry


async def test_queue_shows_a_run_as_one_entry_with_an_order_per_member(owner, sent_run):
    entry = await get_queue_entry(owner, sent_run)

    assert (entry["id"], entry["customerName"]) == (sent_run["id"], "Maya Okafor")
    assert [order["customerName"] for order in entry["runOrders"]] == ["Priya Nair", "Sam Rivera"]


async def test_accept_captures_each_members_own_total(owner, sent_run, card_vault):
    await apply_run_actions(owner, sent_run, "accept")

    assert summarize_payments(card_vault) == [(1000, "captured"), (2000, "captured")]


async def test_one_failed_capture_rejects_only_its_order(owner, run_orders, sent_run, card_vault):
    card_vault.payments[0].state = "voided"

    orders = read_items(await post_run_action(owner, sent_run, "accept"))

    assert {order["id"]: order["state"] for order in orders} == {
        run_orders[0]["id"]: "rejected",
        run_orders[1]["id"]: "accepted",
    }


async def test_one_capture_timeout_leaves_only_its_order_placed(owner, sent_run, card_vault):
    fail_next_call(card_vault, "capture", VAULT_TIMEOUT)

    response = await post_run_action(owner, sent_run, "accept")

    assert read_error(response) == (503, "payment_unavailable")
    entry = await get_queue_entry(owner, sent_run)
    assert sorted(order["state"] for order in entry["runOrders"]) == ["accepted", "placed"]


async def test_run_is_not_ready_while_one_order_is_being_prepared(owner, runner, run_orders, sent_run):
    await apply_run_actions(owner, sent_run, "accept")

    await mark_order_ready(owner, run_orders[0])

    assert (await get_run(runner, sent_run))["state"] == "sent"


async def test_ready_run_tells_the_runner_to_collect_and_members_who_will(
    owner, runner, customer, sent_run, runtime
):
    await apply_run_actions(owner, sent_run, "accept", "ready")
    await run_due_work(runtime)

    assert [push.body for client in (runner, customer) for push in client.list_pushes("run_ready")] == [
        f"Collect 2 bags at Kumo Noodle Bar with code {sent_run['pickupCode']}.",
        "Maya will collect it from Kumo Noodle Bar.",
    ]


async def test_collected_run_tells_members_that_the_food_is_on_its_way(owner, customer, sent_run, runtime):
    await apply_run_actions(owner, sent_run, "accept", "ready", "collect")
    await run_due_work(runtime)

    assert [push.title for push in customer.list_pushes("run_collected")] == ["Your food is on its way"]


async def test_collected_run_gives_a_stamp_to_each_payer_only(owner, runner, customer, restaurant, sent_run):
    await update_restaurant(owner, restaurant, loyaltyEnabled=True)

    await apply_run_actions(owner, sent_run, "accept", "ready", "collect")

    assert [await get_stamp_counts(client) for client in (runner, customer)] == [[], [(1, 0)]]


async def test_concurrent_collects_award_14_points_once(owner, runner, sent_run):
    await apply_run_actions(owner, sent_run, "accept", "ready")

    await asyncio.gather(*(post_run_action(owner, sent_run, "collect") for _ in range(2)))

    assert await get_points_balance(runner) == 14


async def test_rejected_order_earns_the_runner_no_points(owner, runner, run_orders, sent_run):
    await complete_order(owner, run_orders[0])

    await reject_order(owner, run_orders[1])

    assert await get_points_balance(runner) == 12


async def test_run_with_only_the_runners_order_left_earns_no_points(
    owner, runner, customer, menu_item, open_run
):
    await place_order(runner, menu_item, runId=open_run["id"])
    colleague_order = await place_order(customer, menu_item, runId=open_run["id"])
    await send_run(runner, open_run)
    await reject_order(owner, colleague_order)

    await apply_run_actions(owner, open_run, "accept", "ready", "collect")

    assert await get_points_balance(runner) == 0


async def test_run_is_cancelled_when_no_order_remains(owner, runner, sent_run):
    await apply_run_actions(owner, sent_run, "reject")

    assert (await get_run(runner, sent_run))["cancellationCause"] == "no_orders_remain"


async def test_members_are_told_when_the_runner_deletes_their_account(runner, customer, sent_run, runtime):
    await runner.post("/account/deletion")
    await run_due_work(runtime)

    assert len(customer.list_pushes("run_runner_left")) == 1
