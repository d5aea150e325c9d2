import pytest

from swingby.menus import service
from tests.support.responses import read_error, read_items
from tests.support.restaurants import (
    build_menu_item_request,
    create_menu_item,
    create_restaurant,
    get_menu_item_path,
    update_menu_item,
)


@pytest.fixture
def menu_path(restaurant):
    return f"/restaurants/{restaurant['id']}/menu"


async def test_menu_groups_items_by_category_in_creation_order(owner, customer, restaurant, menu_path):
    for category, name in [("Ramen", "Shoyu"), ("Drinks", "Tea"), ("Ramen", "Miso")]:
        await create_menu_item(owner, restaurant, category=category, name=name)

    items = read_items(await customer.get(menu_path))

    assert [item["name"] for item in items] == ["Shoyu", "Miso", "Tea"]


async def test_menu_returns_304_for_its_current_etag(customer, menu_item, menu_path):
    etag = (await customer.get(menu_path)).headers["ETag"]

    response = await customer.get(menu_path, headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_menu_shows_an_edit_made_after_it_was_cached(owner, customer, menu_item, menu_path):
    etag = (await customer.get(menu_path)).headers["ETag"]
    await update_menu_item(owner, menu_item, priceCents=1200)

    items = read_items(await customer.get(menu_path, headers={"If-None-Match": etag}))

    assert [item["priceCents"] for item in items] == [1200]


async def test_menu_omits_an_item_deleted_after_it_was_cached(owner, customer, menu_item, menu_path):
    await customer.get(menu_path)

    await owner.delete(get_menu_item_path(menu_item))

    assert read_items(await customer.get(menu_path)) == []


async def test_update_menu_item_through_another_restaurant_returns_404(other_customer, menu_item):
    other_restaurant = await create_restaurant(other_customer)
    path = get_menu_item_path(menu_item | {"restaurantId": other_restaurant["id"]})

    response = await other_customer.patch(path, json={"priceCents": 1})

    assert read_error(response) == (404, "not_found")


async def test_create_menu_item_past_the_limit_returns_422(owner, restaurant, menu_item, monkeypatch):
    monkeypatch.setattr(service, "MAX_MENU_ITEMS", 1)

    response = await owner.post(
        f"/merchant/restaurants/{restaurant['id']}/menu-items", json=build_menu_item_request()
    )

    assert read_error(response) == (422, "menu_full")
