import asyncio
from uuid import uuid4

from tests.support.responses import read_error
from tests.support.restaurants import (
    build_menu_item_request,
    create_menu_item,
    create_restaurant,
    get_menu,
    get_merchant_path,
)


async def test_concurrent_creations_with_one_id_return_one_item(owner, restaurant):
    item_id = str(uuid4())

    items = await asyncio.gather(*(create_menu_item(owner, restaurant, id=item_id) for _ in range(4)))

    assert items == await get_menu(owner, restaurant) * 4


async def test_repeated_creation_with_a_new_price_overwrites_the_item(owner, restaurant, menu_item):
    await create_menu_item(owner, restaurant, id=menu_item["id"], priceCents=1200)

    assert await get_menu(owner, restaurant) == [menu_item | {"priceCents": 1200}]


async def test_repeated_creation_resets_an_omitted_field(owner, restaurant, sized_item):
    item = await create_menu_item(owner, restaurant, id=sized_item["id"])

    assert item["modifierGroups"] == []


async def test_creation_with_the_id_of_another_restaurants_item_returns_404(owner, restaurant, menu_item):
    path = get_merchant_path(await create_restaurant(owner), "/menu-items")

    response = await owner.post(path, json=build_menu_item_request(id=menu_item["id"], name="Gyoza"))

    assert read_error(response) == (404, "not_found")
    assert await get_menu(owner, restaurant) == [menu_item]
