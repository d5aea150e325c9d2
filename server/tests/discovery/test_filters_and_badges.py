from datetime import timedelta

import pytest

from tests.support.discovery import create_restaurant_at_distance, search_names
from tests.support.orders import complete_order
from tests.support.responses import read_items, read_json
from tests.support.restaurants import ORIGIN, build_daily_hours, update_restaurant


async def get_list_item(client):
    [item] = read_items(await client.get("/restaurants", params=ORIGIN))
    return item


@pytest.fixture
async def favorite_path(customer, restaurant):
    path = f"/restaurants/{restaurant['id']}/favorite"
    read_json(await customer.put(path))
    return path


async def test_open_now_fills_the_page_from_beyond_closed_restaurants(owner, customer):
    for distance_meters in (100, 200, 300):
        await create_restaurant_at_distance(owner, distance_meters, hours=build_daily_hours("17:00", "22:00"))
    await create_restaurant_at_distance(owner, 400)

    items = read_items(await customer.get("/restaurants", params=ORIGIN | {"openNow": True, "limit": 1}))

    assert [item["name"] for item in items] == ["400 m"]


async def test_favorites_only_lists_the_users_favorites(owner, customer, favorite_path):
    await create_restaurant_at_distance(owner, 100)

    assert await search_names(customer, favoritesOnly=True) == ["Kumo Noodle Bar"]


async def test_favorite_is_marked_for_its_user_only(customer, other_customer, favorite_path):
    flags = [(await get_list_item(client))["isFavorite"] for client in (customer, other_customer)]

    assert flags == [True, False]


async def test_add_favorite_can_be_repeated(customer, favorite_path):
    assert (await customer.put(favorite_path)).status_code == 204


async def test_removed_favorite_is_no_longer_marked(customer, restaurant, favorite_path):
    await customer.delete(favorite_path)

    assert read_json(await customer.get(f"/restaurants/{restaurant['id']}"))["isFavorite"] is False


@pytest.mark.parametrize(("age_days", "expected"), [(29, True), (30, False)])
async def test_restaurant_is_new_for_30_days(customer, restaurant, clock, age_days, expected):
    clock.advance_time(timedelta(days=age_days))

    assert (await get_list_item(customer))["isNew"] is expected


async def test_list_item_shows_the_users_stamps(owner, customer, restaurant, placed_order):
    await update_restaurant(owner, restaurant, loyaltyEnabled=True)
    await complete_order(owner, placed_order)

    assert (await get_list_item(customer))["stamps"] == 1
