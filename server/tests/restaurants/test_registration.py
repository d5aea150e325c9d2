from dataclasses import replace

import pytest

from tests.support.orders import build_order_request
from tests.support.responses import read_error, read_items, read_json
from tests.support.restaurants import (
    ORIGIN,
    build_restaurant_request,
    create_menu_item,
    create_restaurant,
    update_restaurant,
)


@pytest.fixture
async def pending_restaurant(app, runtime, owner):
    app.state.runtime = replace(runtime, settings=replace(runtime.settings, requires_operator_approval=True))
    return await create_restaurant(owner)


async def test_create_restaurant_makes_the_user_staff(owner, restaurant):
    assert read_json(await owner.get("/account"))["role"] == "staff"


async def test_create_restaurant_keeps_three_decimals_of_the_tax_rate(owner):
    restaurant = await create_restaurant(owner, taxRatePercent=8.625)

    assert restaurant["taxRatePercent"] == 8.625


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"cuisines": []},
        {"timeZone": "Mars/Olympus"},
        {"lat": 91},
        {"taxRatePercent": 8.6251},
        {"hours": [{"day": 0, "open": "09:00", "close": "17:00"}]},
        {"hours": [{"day": 1, "open": "09:00", "close": "24:00"}]},
    ],
    ids=str,
)
async def test_create_restaurant_with_an_invalid_field_returns_422(owner, overrides):
    response = await owner.post("/merchant/restaurants", json=build_restaurant_request(**overrides))

    assert read_error(response) == (422, "validation_failed")


async def test_pending_restaurant_is_not_listed(customer, pending_restaurant):
    assert read_items(await customer.get("/restaurants", params=ORIGIN)) == []


@pytest.mark.parametrize("path_suffix", ["", "/menu", "/pickup-slots"])
async def test_pending_restaurant_returns_404_to_a_customer(customer, pending_restaurant, path_suffix):
    response = await customer.get(f"/restaurants/{pending_restaurant['id']}{path_suffix}")

    assert read_error(response) == (404, "not_found")


async def test_pending_restaurant_is_visible_to_its_owner(owner, pending_restaurant):
    response = await owner.get(f"/restaurants/{pending_restaurant['id']}")

    assert read_json(response)["unavailableReason"] == "not_listed"


async def test_pending_restaurant_refuses_orders(owner, customer, pending_restaurant):
    menu_item = await create_menu_item(owner, pending_restaurant)

    response = await customer.post("/orders", json=build_order_request(menu_item))

    assert read_error(response) == (409, "restaurant_unavailable")


async def test_update_restaurant_changes_only_the_given_fields(owner, restaurant):
    updated_restaurant = await update_restaurant(owner, restaurant, name="Kumo Two")

    assert updated_restaurant == restaurant | {"name": "Kumo Two"}


async def test_update_restaurant_with_a_null_name_returns_422(owner, restaurant):
    response = await owner.patch(f"/merchant/restaurants/{restaurant['id']}", json={"name": None})

    assert read_error(response) == (422, "validation_failed")


async def test_update_restaurant_by_another_restaurants_owner_returns_404(other_customer, restaurant):
    await create_restaurant(other_customer)

    response = await other_customer.patch(f"/merchant/restaurants/{restaurant['id']}", json={"name": "Mine"})

    assert read_error(response) == (404, "not_found")


async def test_list_merchant_restaurants_returns_only_the_users_own(owner, restaurant, other_customer):
    await create_restaurant(other_customer)

    restaurants = read_items(await owner.get("/merchant/restaurants"))

    assert [item["id"] for item in restaurants] == [restaurant["id"]]
