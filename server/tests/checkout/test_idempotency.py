import asyncio
from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from tests.support.faults import block_next_call, fail_next_call
from tests.support.orders import build_line, build_order_request, get_order
from tests.support.payments import VAULT_TIMEOUT, summarize_payments
from tests.support.responses import read_error, read_items, read_json


async def test_place_order_twice_concurrently_creates_one_order_and_one_authorization(
    customer, menu_item, card_vault
):
    request = build_order_request(menu_item)

    responses = await asyncio.gather(*(customer.post("/orders", json=request) for _ in range(2)))

    assert [read_json(response)["state"] for response in responses] == ["placed", "placed"]
    assert len(read_items(await customer.get("/orders"))) == 1
    assert summarize_payments(card_vault) == [(1000, "authorized")]


async def test_place_order_returns_503_when_the_vault_times_out(customer, menu_item, card_vault):
    fail_next_call(card_vault, "authorize", VAULT_TIMEOUT)

    response = await customer.post("/orders", json=build_order_request(menu_item))

    assert read_error(response) == (503, "payment_unavailable")


@pytest.mark.parametrize("takes_effect", [False, True])
async def test_place_order_repeated_after_a_timeout_creates_one_authorization(
    customer, menu_item, card_vault, takes_effect
):
    request = build_order_request(menu_item)
    fail_next_call(card_vault, "authorize", VAULT_TIMEOUT, takes_effect=takes_effect)
    await customer.post("/orders", json=request)

    order = read_json(await customer.post("/orders", json=request))

    assert order["state"] == "placed"
    assert summarize_payments(card_vault) == [(1000, "authorized")]


async def test_place_order_with_the_id_of_a_placed_order_returns_it_unchanged(
    customer, menu_item, placed_order
):
    request = build_order_request(menu_item, id=placed_order["id"], lines=[build_line(menu_item, quantity=2)])

    order = read_json(await customer.post("/orders", json=request))

    assert order == placed_order


async def test_place_order_with_another_users_order_id_returns_404(other_customer, menu_item, placed_order):
    response = await other_customer.post(
        "/orders", json=build_order_request(menu_item, id=placed_order["id"])
    )

    assert read_error(response) == (404, "not_found")


async def test_place_order_with_a_changed_cart_voids_the_authorization_in_flight(
    customer, menu_item, card_vault, runtime
):
    request = build_order_request(menu_item)
    changed_request = request | {"lines": [build_line(menu_item, quantity=2)], "expectedTotalCents": 2000}
    authorization = block_next_call(card_vault, "authorize")
    first_post_task = asyncio.create_task(customer.post("/orders", json=request))
    await authorization.has_started.wait()

    await customer.post("/orders", json=changed_request)
    authorization.may_return.set()
    await first_post_task
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided"), (2000, "authorized")]


@pytest.mark.parametrize("takes_effect", [False, True])
async def test_attempt_unresolved_for_two_minutes_leaves_no_authorization(
    customer, menu_item, card_vault, clock, runtime, takes_effect
):
    fail_next_call(card_vault, "authorize", VAULT_TIMEOUT, takes_effect=takes_effect)
    await customer.post("/orders", json=build_order_request(menu_item))

    clock.advance_time(timedelta(minutes=2))
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided")]


async def test_authorization_that_returns_after_its_attempt_timed_out_does_not_place_the_order(
    customer, menu_item, card_vault, clock, runtime
):
    request = build_order_request(menu_item)
    authorization = block_next_call(card_vault, "authorize")
    post_task = asyncio.create_task(customer.post("/orders", json=request))
    await authorization.has_started.wait()
    clock.advance_time(timedelta(minutes=2))
    await run_due_work(runtime)

    authorization.may_return.set()

    assert read_error(await post_task) == (409, "payment_superseded")
    assert (await get_order(customer, request))["state"] == "pending_payment"


async def test_refused_changed_cart_still_voids_the_open_attempt(customer, menu_item, card_vault, runtime):
    request = build_order_request(menu_item)
    fail_next_call(card_vault, "authorize", VAULT_TIMEOUT, takes_effect=True)
    await customer.post("/orders", json=request)

    await customer.post("/orders", json=request | {"expectedTotalCents": 1})
    await run_due_work(runtime)

    assert summarize_payments(card_vault) == [(1000, "voided")]
