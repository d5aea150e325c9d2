import asyncio
from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from tests.support.clock import format_api_time, parse_local_time
from tests.support.faults import block_next_call, fail_next_call
from tests.support.orders import accept_order, cancel_order, get_order, place_order
from tests.support.payments import VAULT_TIMEOUT, summarize_payments
from tests.support.responses import read_error


async def post_accept(owner, order):
    return await owner.post(f"/merchant/orders/{order['id']}/accept", json={"prepMinutes": 10})


@pytest.fixture
def uncapturable_order(placed_order, card_vault):
    card_vault.payments[0].state = "voided"
    return placed_order


async def test_accept_captures_the_total(accepted_order, card_vault):
    assert summarize_payments(card_vault) == [(1000, "captured")]


async def test_accept_promises_the_order_after_the_prep_minutes(owner, placed_order, clock):
    order = await accept_order(owner, placed_order, prep_minutes=12)

    assert order["promisedAt"] == format_api_time(clock.get_time() + timedelta(minutes=12))


async def test_accept_ahead_of_a_slot_keeps_the_slot(owner, customer, menu_item):
    pickup_at = format_api_time(parse_local_time("2027-01-13 15:00"))

    order = await accept_order(owner, await place_order(customer, menu_item, pickupAt=pickup_at))

    assert order["promisedAt"] == pickup_at


async def test_accept_pushes_the_promised_time_in_the_restaurants_zone(customer, accepted_order, runtime):
    await run_due_work(runtime)

    assert [push.body for push in customer.list_pushes("order_accepted")] == ["It will be ready at 12:10 pm."]


async def test_concurrent_accepts_succeed_once(owner, placed_order):
    responses = await asyncio.gather(post_accept(owner, placed_order), post_accept(owner, placed_order))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_cancel_during_capture_fails_the_acceptance_and_refunds(
    owner, customer, placed_order, card_vault, runtime
):
    capture = block_next_call(card_vault, "capture")
    accept_task = asyncio.create_task(post_accept(owner, placed_order))
    await capture.has_started.wait()

    await cancel_order(customer, placed_order)
    capture.may_return.set()
    response = await accept_task
    await run_due_work(runtime)

    assert read_error(response) == (409, "invalid_order_transition")
    assert summarize_payments(card_vault) == [(1000, "refunded")]


async def test_failed_capture_is_reported_to_staff(owner, uncapturable_order):
    assert read_error(await post_accept(owner, uncapturable_order)) == (409, "capture_failed")


async def test_failed_capture_rejects_the_order(owner, customer, uncapturable_order):
    await post_accept(owner, uncapturable_order)

    order = await get_order(customer, uncapturable_order)
    assert (order["state"], order["rejectionCause"]) == ("rejected", "capture_failed")


async def test_failed_capture_is_pushed_to_the_customer(owner, customer, uncapturable_order, runtime):
    await post_accept(owner, uncapturable_order)
    await run_due_work(runtime)

    [push] = customer.list_pushes("order_rejected")
    assert push.body == "The payment didn't go through. Nothing was charged."


async def test_capture_timeout_leaves_the_order_placed(owner, customer, placed_order, card_vault):
    fail_next_call(card_vault, "capture", VAULT_TIMEOUT)

    response = await post_accept(owner, placed_order)

    assert read_error(response) == (503, "payment_unavailable")
    assert (await get_order(customer, placed_order))["state"] == "placed"


async def test_accept_succeeds_when_repeated_after_a_lost_capture_response(owner, placed_order, card_vault):
    fail_next_call(card_vault, "capture", VAULT_TIMEOUT, takes_effect=True)
    await post_accept(owner, placed_order)

    assert (await accept_order(owner, placed_order))["state"] == "accepted"


async def test_unrecorded_capture_is_refunded_when_the_order_times_out(
    owner, placed_order, card_vault, clock, runtime
):
    fail_next_call(card_vault, "capture", VAULT_TIMEOUT, takes_effect=True)
    await post_accept(owner, placed_order)

    clock.advance_time(timedelta(minutes=10))
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "refunded")]
