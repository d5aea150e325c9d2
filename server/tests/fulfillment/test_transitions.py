from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from tests.support.clock import format_api_time, parse_local_time
from tests.support.orders import cancel_order, get_order, place_order, reject_order
from tests.support.payments import summarize_payments
from tests.support.responses import read_error
from tests.support.restaurants import create_restaurant


async def test_cancel_voids_the_authorization(customer, placed_order, card_vault, runtime):
    await cancel_order(customer, placed_order)
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided")]


async def test_cancel_of_an_accepted_order_returns_409(customer, accepted_order):
    response = await customer.post(f"/orders/{accepted_order['id']}/cancel")

    assert read_error(response) == (409, "invalid_order_transition")


async def test_cancel_of_another_users_order_returns_404(other_customer, placed_order):
    assert read_error(await other_customer.post(f"/orders/{placed_order['id']}/cancel")) == (404, "not_found")


async def test_reject_voids_the_authorization(owner, placed_order, card_vault, runtime):
    await reject_order(owner, placed_order)
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided")]


async def test_reject_shows_its_reason_to_the_customer(owner, customer, placed_order):
    await reject_order(owner, placed_order, reason="Kitchen is closing")

    assert (await get_order(customer, placed_order))["rejectionReason"] == "Kitchen is closing"


async def test_mark_ready_pushes_once_to_the_customer(customer, ready_order, runtime):
    await run_due_work(runtime)

    assert [push.data["orderId"] for push in customer.list_pushes("order_ready")] == [ready_order["id"]]


async def test_collected_order_is_no_longer_active(customer, collected_order):
    order = await get_order(customer, collected_order)

    assert (order["state"], order["isActive"]) == ("collected", False)


@pytest.mark.parametrize("action", ["ready", "collect"])
async def test_skipping_a_state_returns_409(owner, placed_order, action):
    response = await owner.post(f"/merchant/orders/{placed_order['id']}/{action}")

    assert read_error(response) == (409, "invalid_order_transition")


@pytest.mark.parametrize("action", ["accept", "reject", "ready", "collect"])
async def test_staff_of_another_restaurant_get_404(other_customer, placed_order, action):
    await create_restaurant(other_customer)

    response = await other_customer.post(
        f"/merchant/orders/{placed_order['id']}/{action}", json={"prepMinutes": 5, "reason": "Busy"}
    )

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(("elapsed_seconds", "expected_state"), [(599, "placed"), (600, "rejected")])
async def test_unanswered_asap_order_is_rejected_after_ten_minutes(
    customer, placed_order, clock, runtime, elapsed_seconds, expected_state
):
    clock.advance_time(timedelta(seconds=elapsed_seconds))
    await run_due_work(runtime)

    assert (await get_order(customer, placed_order))["state"] == expected_state


@pytest.mark.parametrize(("clock_time", "expected_state"), [("14:49", "placed"), ("14:50", "rejected")])
async def test_unanswered_slot_order_times_out_from_its_slot_less_the_prep_time(
    customer, menu_item, clock, runtime, clock_time, expected_state
):
    order = await place_order(
        customer, menu_item, pickupAt=format_api_time(parse_local_time("2027-01-13 15:00"))
    )

    clock.set_time(parse_local_time(f"2027-01-13 {clock_time}"))
    await run_due_work(runtime)

    assert (await get_order(customer, order))["state"] == expected_state


async def test_timeout_tells_the_customer_that_nothing_was_charged(customer, placed_order, clock, runtime):
    clock.advance_time(timedelta(minutes=10))
    await run_due_work(runtime)

    [push] = customer.list_pushes("order_rejected")
    assert push.body == "They didn't answer in time. Nothing was charged."
