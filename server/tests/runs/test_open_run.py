import asyncio

import pytest

from dev.background_work import run_due_work
from swingby.runs import participation
from tests.support.orders import build_order_request, cancel_order, place_order
from tests.support.payments import summarize_payments
from tests.support.responses import read_error, read_items, read_json
from tests.support.restaurants import (
    build_daily_hours,
    create_menu_item,
    create_restaurant,
    list_queue_entries,
    update_restaurant,
)
from tests.support.runs import build_run_request, get_run, start_run


async def post_run_order(client, menu_item, run):
    return await client.post("/orders", json=build_order_request(menu_item, runId=run["id"]))


async def test_start_run_pushes_to_every_member_but_the_runner(
    runner, customer, other_customer, open_run, runtime
):
    await run_due_work(runtime)

    push_counts = [len(client.list_pushes("run_started")) for client in (runner, customer, other_customer)]
    assert push_counts == [0, 1, 1]


async def test_start_run_repeated_returns_the_open_run(runner, team, restaurant, open_run):
    assert (await start_run(runner, team, restaurant))["id"] == open_run["id"]


@pytest.mark.parametrize("cutoff_minutes", [4, 61])
async def test_start_run_with_a_cutoff_out_of_range_returns_422(runner, team, restaurant, cutoff_minutes):
    response = await runner.post(
        "/runs", json=build_run_request(team, restaurant, cutoffMinutes=cutoff_minutes)
    )

    assert read_error(response) == (422, "validation_failed")


async def test_start_run_requires_the_prep_time_between_cutoff_and_closing(owner, runner, team, restaurant):
    await update_restaurant(owner, restaurant, hours=build_daily_hours("09:00", "12:29"))

    response = await runner.post("/runs", json=build_run_request(team, restaurant))

    assert read_error(response) == (409, "cutoff_too_late")
    assert response.json()["details"] == {"maxCutoffMinutes": 9}


async def test_open_run_reserves_its_pickup_code(customer, menu_item, open_run):
    order = await place_order(customer, menu_item, pickupCode=open_run["pickupCode"])

    assert order["pickupCode"] != open_run["pickupCode"]


async def test_open_run_is_listed_as_active_for_members(customer, open_run):
    [run] = read_items(await customer.get("/runs", params={"status": "active"}))

    assert (run["id"], run["runnerName"], run["hasJoined"]) == (open_run["id"], "Maya Okafor", False)


async def test_joined_member_has_no_order_state_until_paying(customer, open_run):
    run = read_json(await customer.post(f"/runs/{open_run['id']}/join"))

    assert [(item["displayName"], item["orderState"]) for item in run["participants"]] == [
        ("Maya Okafor", None),
        ("Sam Rivera", None),
    ]


async def test_teammates_see_items_without_prices_or_notes(runner, open_run, run_orders):
    run = await get_run(runner, open_run)

    assert run["participants"][-1]["lines"] == [{"name": "Tonkotsu ramen", "quantity": 1, "optionNames": []}]


async def test_run_offers_the_members_last_order_at_the_restaurant(customer, collected_order, open_run):
    assert (await get_run(customer, open_run))["lastOrderId"] == collected_order["id"]


async def test_order_by_a_non_member_returns_404(owner, menu_item, open_run):
    assert read_error(await post_run_order(owner, menu_item, open_run)) == (404, "not_found")


async def test_order_from_another_restaurant_returns_409(owner, customer, open_run):
    other_item = await create_menu_item(owner, await create_restaurant(owner))

    response = await post_run_order(customer, other_item, open_run)

    assert read_error(response) == (409, "run_restaurant_mismatch")


async def test_concurrent_orders_by_one_member_succeed_once(customer, menu_item, open_run):
    responses = await asyncio.gather(*(post_run_order(customer, menu_item, open_run) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_member_can_order_again_after_cancelling(customer, menu_item, open_run, run_orders):
    await cancel_order(customer, run_orders[0])

    order = await place_order(customer, menu_item, runId=open_run["id"])

    assert (await get_run(customer, open_run))["myOrder"]["id"] == order["id"]


async def test_order_past_the_run_limit_returns_422(runner, menu_item, open_run, run_orders, monkeypatch):
    monkeypatch.setattr(participation, "MAX_ORDERS_PER_RUN", 2)

    assert read_error(await post_run_order(runner, menu_item, open_run)) == (422, "run_full")


async def test_orders_of_an_open_run_are_not_in_the_queue(owner, restaurant, run_orders):
    assert await list_queue_entries(owner, restaurant) == []


async def test_order_of_an_open_run_returns_404_to_staff(owner, run_orders):
    response = await owner.post(f"/merchant/orders/{run_orders[0]['id']}/accept", json={"prepMinutes": 5})

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("action", ["send", "cancel"])
async def test_closing_a_run_requires_its_runner(customer, open_run, action):
    assert read_error(await customer.post(f"/runs/{open_run['id']}/{action}")) == (403, "runner_required")


@pytest.mark.parametrize("path", ["/runs/{id}/cancel", "/account/deletion"])
async def test_runners_cancellation_voids_every_authorization(
    runner, open_run, run_orders, card_vault, runtime, path
):
    read_json(await runner.post(path.format(**open_run)))
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided"), (2000, "voided")]
