from uuid import uuid4

import pytest

from tests.support.clock import format_api_time, parse_local_time
from tests.support.orders import build_line, build_order_request, place_order
from tests.support.responses import read_error
from tests.support.restaurants import (
    build_modifier_group,
    create_menu_item,
    create_restaurant,
    get_option_id,
    update_menu_item,
)


async def post_line(customer, menu_item, **line_overrides):
    request = build_order_request(menu_item, lines=[build_line(menu_item, **line_overrides)])
    return await customer.post("/orders", json=request)


def read_unavailable_reasons(response):
    assert read_error(response) == (409, "item_unavailable")
    return [line["reason"] for line in response.json()["details"]["lines"]]


@pytest.mark.parametrize("option_names", [[], ["Regular", "Large"], ["Large", "Large"]], ids=str)
async def test_selection_outside_the_group_bounds_returns_422(customer, sized_item, option_names):
    option_ids = [get_option_id(sized_item, name) for name in option_names]

    response = await post_line(customer, sized_item, chosenOptions=option_ids)

    assert read_error(response) == (422, "validation_failed")


async def test_optional_group_with_a_min_may_be_skipped(owner, customer, restaurant):
    group = build_modifier_group(required=False, min=2, max=2)
    menu_item = await create_menu_item(owner, restaurant, modifierGroups=[group])

    assert (await place_order(customer, menu_item))["state"] == "placed"


@pytest.mark.parametrize(
    "overrides",
    [{"quantity": 0}, {"quantity": 21}, {"note": "n" * 141}],
    ids=["zero", "above_20", "long_note"],
)
async def test_line_past_a_limit_returns_422(customer, menu_item, overrides):
    assert read_error(await post_line(customer, menu_item, **overrides)) == (422, "validation_failed")


@pytest.mark.parametrize("line_count", [0, 51])
async def test_line_count_outside_the_limits_returns_422(customer, menu_item, line_count):
    request = build_order_request(menu_item, lines=[build_line(menu_item)] * line_count)

    assert read_error(await customer.post("/orders", json=request)) == (422, "validation_failed")


async def test_sold_out_item_is_refused(owner, customer, menu_item):
    await update_menu_item(owner, menu_item, available=False)

    assert read_unavailable_reasons(await post_line(customer, menu_item)) == ["sold_out"]


async def test_item_of_another_restaurant_is_refused(owner, customer, menu_item):
    other_item = await create_menu_item(owner, await create_restaurant(owner))

    response = await post_line(customer, menu_item, menuItemId=other_item["id"])

    assert read_unavailable_reasons(response) == ["removed"]


async def test_unknown_option_is_refused(customer, sized_item):
    response = await post_line(customer, sized_item, chosenOptions=[str(uuid4())])

    assert read_unavailable_reasons(response) == ["options_changed"]


async def test_time_window_is_evaluated_at_the_pickup_time(owner, customer, menu_item):
    await update_menu_item(owner, menu_item, timeWindow={"start": "07:00", "end": "12:10"})

    assert read_unavailable_reasons(await post_line(customer, menu_item)) == ["outside_time_window"]


async def test_item_can_be_ordered_ahead_for_a_slot_in_its_time_window(owner, customer, menu_item):
    await update_menu_item(owner, menu_item, timeWindow={"start": "22:00", "end": "02:00"})
    pickup_at = format_api_time(parse_local_time("2027-01-13 23:00"))

    assert (await place_order(customer, menu_item, pickupAt=pickup_at))["state"] == "placed"
