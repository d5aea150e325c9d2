from datetime import timedelta

import pytest

from tests.support.orders import build_line, cancel_order, get_order, place_order
from tests.support.pagination import read_all_pages
from tests.support.responses import read_error, read_items
from tests.support.restaurants import get_option_id, update_restaurant


async def test_get_order_equals_the_checkout_response(owner, customer, restaurant, sized_item, meal_plan):
    await update_restaurant(owner, restaurant, taxRatePercent=8.625)
    line = build_line(sized_item, quantity=2, chosenOptions=[get_option_id(sized_item, "Large")])

    order = await place_order(customer, sized_item, lines=[line])

    assert await get_order(customer, order) == order


async def test_get_order_of_another_user_returns_404(other_customer, placed_order):
    assert read_error(await other_customer.get(f"/orders/{placed_order['id']}")) == (404, "not_found")


async def test_list_orders_pages_newest_first(customer, menu_item, clock):
    order_ids = []
    for _ in range(3):
        order_ids.append((await place_order(customer, menu_item))["id"])
        clock.advance_time(timedelta(seconds=1))

    orders = await read_all_pages(customer, "/orders", limit=2)

    assert [order["id"] for order in orders] == order_ids[::-1]


@pytest.mark.parametrize(("status", "expected_state"), [("active", "placed"), ("past", "cancelled")])
async def test_list_orders_filters_by_status(customer, menu_item, placed_order, status, expected_state):
    await cancel_order(customer, await place_order(customer, menu_item))

    orders = read_items(await customer.get("/orders", params={"status": status}))

    assert [order["state"] for order in orders] == [expected_state]


async def test_uncollected_order_moves_to_past_orders_after_12_hours(customer, ready_order, clock):
    clock.advance_time(timedelta(hours=12))

    orders = read_items(await customer.get("/orders", params={"status": "past"}))

    assert [order["state"] for order in orders] == ["ready"]
