import asyncio

import pytest

from tests.support.clock import format_api_time, parse_local_time
from tests.support.orders import build_order_request, cancel_order, place_order
from tests.support.responses import read_error, read_items
from tests.support.restaurants import build_daily_hours, update_restaurant


def format_slot(clock_time, day="2027-01-13"):
    return format_api_time(parse_local_time(f"{day} {clock_time}"))


async def list_slots(customer, restaurant):
    slots = read_items(await customer.get(f"/restaurants/{restaurant['id']}/pickup-slots"))
    return [slot["pickupAt"] for slot in slots if slot["available"]]


@pytest.fixture
async def full_slot_orders(owner, customer, restaurant, menu_item):
    """Two orders that fill 12:30, which is also the first slot."""
    await update_restaurant(owner, restaurant, slotCapacity=2)
    return [await place_order(customer, menu_item, pickupAt=format_slot("12:30")) for _ in range(2)]


async def test_first_slot_follows_the_prep_time(owner, customer, restaurant, clock):
    await update_restaurant(owner, restaurant, prepMinutesDefault=30)
    clock.set_time(parse_local_time("2027-01-13 11:47"))

    assert (await list_slots(customer, restaurant))[0] == format_slot("12:30")


async def test_slots_continue_across_midnight_when_always_open(customer, restaurant, clock):
    clock.set_time(parse_local_time("2027-01-13 22:00"))
    expected = {format_slot("23:45"), format_slot("00:00", "2027-01-14"), format_slot("00:15", "2027-01-14")}

    assert expected <= set(await list_slots(customer, restaurant))


async def test_slots_end_12_hours_ahead(customer, restaurant):
    assert (await list_slots(customer, restaurant))[-1] == format_slot("00:00", "2027-01-14")


async def test_slots_end_at_closing(owner, customer, restaurant):
    await update_restaurant(owner, restaurant, hours=build_daily_hours("09:00", "12:50"))

    assert await list_slots(customer, restaurant) == [format_slot("12:30"), format_slot("12:45")]


async def test_closed_restaurant_has_no_slots(owner, customer, restaurant):
    await update_restaurant(owner, restaurant, hours=build_daily_hours("17:00", "22:00"))

    assert await list_slots(customer, restaurant) == []


@pytest.mark.parametrize("clock_time", ["11:00", "12:15", "12:40"])
async def test_place_order_for_a_time_that_is_not_a_slot_returns_409(customer, menu_item, clock_time):
    response = await customer.post(
        "/orders", json=build_order_request(menu_item, pickupAt=format_slot(clock_time))
    )

    assert read_error(response) == (409, "slot_unavailable")


async def test_full_slot_is_not_offered(customer, restaurant, full_slot_orders):
    assert format_slot("12:30") not in await list_slots(customer, restaurant)


async def test_place_order_for_a_full_slot_returns_409(customer, menu_item, full_slot_orders):
    response = await customer.post(
        "/orders", json=build_order_request(menu_item, pickupAt=format_slot("12:30"))
    )

    assert read_error(response) == (409, "slot_unavailable")


async def test_cancellation_frees_capacity(customer, menu_item, full_slot_orders):
    await cancel_order(customer, full_slot_orders[0])

    order = await place_order(customer, menu_item, pickupAt=format_slot("12:30"))

    assert order["pickupAt"] == format_slot("12:30")


async def test_asap_order_moves_to_the_first_slot_with_capacity(customer, menu_item, full_slot_orders):
    assert (await place_order(customer, menu_item))["promisedAt"] == format_slot("12:45")


async def test_concurrent_orders_cannot_exceed_capacity(
    owner, customer, other_customer, restaurant, menu_item
):
    await update_restaurant(owner, restaurant, slotCapacity=1)

    responses = await asyncio.gather(
        *(
            client.post("/orders", json=build_order_request(menu_item, pickupAt=format_slot("13:00")))
            for client in (customer, other_customer)
        )
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
