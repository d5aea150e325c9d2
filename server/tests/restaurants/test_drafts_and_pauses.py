from datetime import timedelta
from uuid import UUID

import pytest

from swingby.core.approval import ApprovalStatus
from swingby.restaurants.approval import set_restaurant_status
from tests.support.clock import format_api_time, parse_local_time
from tests.support.discovery import search_names
from tests.support.orders import build_order_request
from tests.support.responses import read_json
from tests.support.restaurants import (
    build_daily_hours,
    create_restaurant,
    get_merchant_path,
    update_restaurant,
)


async def pause_orders(staff, restaurant, minutes):
    return read_json(await staff.put(get_merchant_path(restaurant, "/pause"), json={"minutes": minutes}))


async def test_draft_is_not_listed(owner, customer):
    await create_restaurant(owner, isDraft=True)

    assert await search_names(customer) == []


async def test_submitted_draft_is_listed_where_approval_is_automatic(owner, customer):
    draft = await create_restaurant(owner, isDraft=True)

    await owner.post(get_merchant_path(draft, "/submit"))

    assert await search_names(customer) == [draft["name"]]


async def test_submit_leaves_a_suspended_restaurant_suspended(owner, restaurant, runtime):
    async with runtime.open_context() as context:
        await set_restaurant_status(context.session, UUID(restaurant["id"]), ApprovalStatus.SUSPENDED)

    assert read_json(await owner.post(get_merchant_path(restaurant, "/submit")))["status"] == "suspended"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 409), (15, 201)])
async def test_pause_refuses_orders_until_it_ends(
    staff_member, customer, restaurant, menu_item, clock, elapsed_minutes, expected_status
):
    await pause_orders(staff_member, restaurant, 15)
    clock.advance_time(timedelta(minutes=elapsed_minutes))

    assert (
        await customer.post("/orders", json=build_order_request(menu_item))
    ).status_code == expected_status


async def test_resume_ends_the_pause(owner, restaurant):
    await pause_orders(owner, restaurant, 60)

    assert read_json(await owner.delete(get_merchant_path(restaurant, "/pause")))["unavailableReason"] is None


@pytest.mark.parametrize(
    ("hours", "local_time", "expected_end"),
    [
        (("00:00", "23:59"), "2027-01-13 12:00", "2027-01-14 00:00"),
        (("09:00", "15:00"), "2027-01-13 12:00", "2027-01-14 00:00"),
        (("18:00", "02:00"), "2027-01-13 15:00", "2027-01-14 02:00"),
        (("18:00", "02:00"), "2027-01-13 23:00", "2027-01-14 02:00"),
        (("18:00", "02:00"), "2027-01-14 01:00", "2027-01-14 02:00"),
    ],
)
async def test_pause_for_the_rest_of_the_day_includes_hours_past_midnight(
    owner, restaurant, clock, hours, local_time, expected_end
):
    await update_restaurant(owner, restaurant, hours=build_daily_hours(*hours))
    clock.set_time(parse_local_time(local_time))

    paused_restaurant = await pause_orders(owner, restaurant, None)

    assert paused_restaurant["pausedUntil"] == format_api_time(parse_local_time(expected_end))
