import pytest

from dev.background_work import run_due_work
from tests.support.clock import parse_local_time
from tests.support.orders import build_line, build_order_request
from tests.support.responses import read_json
from tests.support.restaurants import (
    build_modifier_group,
    get_menu,
    get_menu_item_path,
    get_option_id,
    update_menu_item,
)


async def set_stock_status(staff, menu_item, status, option_name=None):
    request = {"status": status, "optionId": option_name and get_option_id(menu_item, option_name)}
    return read_json(await staff.put(f"{get_menu_item_path(menu_item)}/stock", json=request))


def list_option_availability(menu_item):
    return [option["available"] for option in menu_item["modifierGroups"][0]["options"]]


@pytest.fixture
def get_item_at(customer, restaurant, clock, runtime):
    async def advance_and_get_item(local_time):
        clock.set_time(parse_local_time(local_time))
        await run_due_work(runtime)
        return (await get_menu(customer, restaurant))[0]

    return advance_and_get_item


@pytest.mark.parametrize(
    ("status", "local_time", "expected"),
    [
        ("sold_out_today", "2027-01-13 23:59", False),
        ("sold_out_today", "2027-01-14 00:00", True),
        ("sold_out", "2027-01-14 00:00", False),
    ],
)
async def test_only_sold_out_today_ends_at_midnight(
    staff_member, menu_item, get_item_at, status, local_time, expected
):
    await set_stock_status(staff_member, menu_item, status)

    assert (await get_item_at(local_time))["available"] is expected


async def test_option_sold_out_today_is_restocked_at_midnight(owner, sized_item, get_item_at):
    await set_stock_status(owner, sized_item, "sold_out_today", "Large")

    assert list_option_availability(await get_item_at("2027-01-14 00:00")) == [True, True]


async def test_editing_an_item_keeps_its_option_sold_out(owner, sized_item):
    await set_stock_status(owner, sized_item, "sold_out", "Large")

    updated_item = await update_menu_item(owner, sized_item, modifierGroups=[build_modifier_group()])

    assert list_option_availability(updated_item) == [True, False]


async def test_sold_out_option_refuses_checkout_and_authorizes_nothing(
    owner, customer, sized_item, card_vault
):
    await set_stock_status(owner, sized_item, "sold_out_today", "Regular")
    line = build_line(sized_item, chosenOptions=[get_option_id(sized_item, "Regular")])

    response = await customer.post("/orders", json=build_order_request(sized_item, lines=[line]))

    assert response.json()["details"] == {"lines": [{"index": 0, "reason": "option_sold_out"}]}
    assert card_vault.payments == []
