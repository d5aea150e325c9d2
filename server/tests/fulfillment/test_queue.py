from datetime import timedelta

import pytest

from tests.support.clock import format_api_time, parse_local_time
from tests.support.orders import place_order
from tests.support.responses import read_error, read_items


@pytest.fixture
def queue_path(restaurant):
    return f"/merchant/restaurants/{restaurant['id']}/queue"


async def test_queue_is_sorted_by_due_time(owner, customer, menu_item, queue_path):
    later_order = await place_order(
        customer, menu_item, pickupAt=format_api_time(parse_local_time("2027-01-13 15:00"))
    )
    asap_order = await place_order(customer, menu_item)

    entries = read_items(await owner.get(queue_path))

    assert [entry["id"] for entry in entries] == [asap_order["id"], later_order["id"]]


async def test_queue_identifies_the_customer_by_display_name_only(owner, customer, placed_order, queue_path):
    response = await owner.get(queue_path)

    assert read_items(response)[0]["customerName"] == "Sam Rivera"
    assert customer.email not in response.text


async def test_queue_omits_a_collected_order(owner, collected_order, queue_path):
    assert read_items(await owner.get(queue_path)) == []


async def test_queue_omits_an_order_uncollected_for_12_hours(owner, ready_order, clock, queue_path):
    clock.advance_time(timedelta(hours=12))

    assert read_items(await owner.get(queue_path)) == []


async def test_queue_returns_404_to_a_customer(customer, queue_path):
    assert read_error(await customer.get(queue_path)) == (404, "not_found")
