import asyncio
import re
from datetime import timedelta

import pytest

from dev.background_work import run_due_work
from tests.support.clock import parse_local_time
from tests.support.faults import block_next_call
from tests.support.orders import build_order_request, cancel_order, get_order, place_order
from tests.support.payments import summarize_payments
from tests.support.responses import read_error, read_items, read_json
from tests.support.restaurants import build_daily_hours, create_menu_item, update_restaurant
from tests.support.users import add_card


@pytest.fixture
async def declined_request(customer, menu_item):
    declined_card = await add_card(customer, "0002")
    return build_order_request(menu_item, paymentMethodId=declined_card["id"])


async def test_place_order_returns_a_placed_order_with_a_four_digit_code(placed_order):
    assert placed_order["state"] == "placed"
    assert re.fullmatch(r"\d{4}", placed_order["pickupCode"])


async def test_place_order_authorizes_the_total_without_capturing(placed_order, card_vault):
    assert summarize_payments(card_vault) == [(1000, "authorized")]


async def test_place_order_holds_no_connection_during_authorization(customer, menu_item, card_vault, runtime):
    authorization = block_next_call(card_vault, "authorize")
    post_task = asyncio.create_task(place_order(customer, menu_item))
    await authorization.has_started.wait()

    connection_count = runtime.database.write_engine.pool.checkedout()
    authorization.may_return.set()
    await post_task

    assert connection_count == 0


async def test_place_order_without_a_card_returns_409(owner, menu_item):
    response = await owner.post("/orders", json=build_order_request(menu_item))

    assert read_error(response) == (409, "payment_method_required")


async def test_place_order_with_another_users_card_returns_409(customer, other_customer, menu_item):
    card = await add_card(other_customer)

    response = await customer.post("/orders", json=build_order_request(menu_item, paymentMethodId=card["id"]))

    assert read_error(response) == (409, "payment_method_required")


async def test_order_with_a_total_of_zero_needs_no_card(owner, restaurant):
    free_item = await create_menu_item(owner, restaurant, priceCents=0)

    assert (await place_order(owner, free_item))["state"] == "placed"


async def test_declined_card_leaves_the_order_pending_payment(customer, declined_request):
    response = await customer.post("/orders", json=declined_request)

    assert read_error(response) == (402, "card_declined")
    assert (await get_order(customer, declined_request))["state"] == "pending_payment"


async def test_declined_order_is_placed_with_another_card(customer, declined_request):
    await customer.post("/orders", json=declined_request)

    order = read_json(await customer.post("/orders", json=declined_request | {"paymentMethodId": None}))

    assert (order["state"], order["card"]["last4"]) == ("placed", "4242")


async def test_declined_order_is_hidden_from_history(customer, declined_request):
    await customer.post("/orders", json=declined_request)

    assert read_items(await customer.get("/orders")) == []


async def test_declined_order_is_hidden_from_staff(owner, customer, declined_request):
    await customer.post("/orders", json=declined_request)

    response = await owner.post(f"/merchant/orders/{declined_request['id']}/accept", json={"prepMinutes": 5})

    assert read_error(response) == (404, "not_found")


async def test_declined_order_is_deleted_after_24_hours(customer, declined_request, clock, runtime):
    await customer.post("/orders", json=declined_request)

    clock.advance_time(timedelta(hours=24))
    await run_due_work(runtime)

    assert read_error(await customer.get(f"/orders/{declined_request['id']}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"hours": build_daily_hours("17:00", "22:00")}, "closed"),
        ({"hours": build_daily_hours("09:00", "12:15")}, "closing_soon"),
        ({"closedDates": ["2027-01-13"]}, "closed_today"),
        ({"acceptingOrders": False}, "not_accepting"),
    ],
)
async def test_unavailable_restaurant_refuses_the_order_and_authorizes_nothing(
    owner, customer, restaurant, menu_item, card_vault, changes, expected_reason
):
    await update_restaurant(owner, restaurant, **changes)

    response = await customer.post("/orders", json=build_order_request(menu_item))

    assert read_error(response) == (409, "restaurant_unavailable")
    assert response.json()["details"] == {"reason": expected_reason}
    assert card_vault.payments == []


@pytest.mark.parametrize(("clock_time", "expected_status"), [("22:29", 201), ("22:37", 409)])
async def test_prep_time_must_fit_before_closing(
    owner, customer, restaurant, menu_item, clock, clock_time, expected_status
):
    await update_restaurant(
        owner, restaurant, hours=build_daily_hours("09:00", "23:00"), prepMinutesDefault=30
    )
    clock.set_time(parse_local_time(f"2027-01-13 {clock_time}"))

    response = await customer.post("/orders", json=build_order_request(menu_item))

    assert response.status_code == expected_status


async def test_proposed_pickup_code_keeps_its_leading_zeros(customer, menu_item):
    assert (await place_order(customer, menu_item, pickupCode="0042"))["pickupCode"] == "0042"


async def test_concurrent_orders_proposing_one_code_get_different_codes(customer, other_customer, menu_item):
    orders = await asyncio.gather(
        *(place_order(client, menu_item, pickupCode="0042") for client in (customer, other_customer))
    )

    assert orders[0]["pickupCode"] != orders[1]["pickupCode"]


async def test_pickup_code_of_an_inactive_order_is_reused(customer, menu_item):
    await cancel_order(customer, await place_order(customer, menu_item, pickupCode="0042"))

    assert (await place_order(customer, menu_item, pickupCode="0042"))["pickupCode"] == "0042"
