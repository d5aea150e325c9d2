import pytest

from tests.support.responses import read_error, read_json
from tests.support.restaurants import (
    build_modifier_group,
    create_restaurant,
    get_menu,
    get_merchant_path,
    update_menu_item,
)

MENU_CSV = "Category,Name,Variation,Price\nCoffee,Latte,Small,4\nCoffee,Latte,Large,5\nCakes,Brownie,,3.50\n"


@pytest.fixture
def preview_file(owner, restaurant):
    async def post_file(text, **mapping):
        path = get_merchant_path(restaurant, "/menu/import-preview")
        return read_json(await owner.post(path, files={"file": text.encode()}, params=mapping))

    return post_file


@pytest.fixture
def import_file(owner, restaurant, preview_file):
    async def preview_and_confirm(text):
        items = (await preview_file(text))["items"]
        return read_json(
            await owner.post(get_merchant_path(restaurant, "/menu/import"), json={"items": items})
        )

    return preview_and_confirm


async def post_copy(owner, source, target):
    return await owner.post(
        get_merchant_path(target, "/menu/copy"), json={"sourceRestaurantId": source["id"]}
    )


async def test_preview_writes_nothing(owner, restaurant, preview_file):
    await preview_file(MENU_CSV)

    assert await get_menu(owner, restaurant) == []


async def test_preview_uses_reassigned_columns(preview_file):
    preview = await preview_file("Name,Price,Takeaway\nLatte,5,4.50\n", name=0, price=2)

    assert [item["priceCents"] for item in preview["items"]] == [450]


async def test_importing_the_same_file_twice_changes_nothing(owner, restaurant, import_file):
    await import_file(MENU_CSV)
    first_menu = await get_menu(owner, restaurant)

    counts = await import_file(MENU_CSV)

    assert counts == {"createdCount": 0, "updatedCount": 2}
    assert await get_menu(owner, restaurant) == first_menu


async def test_import_updates_the_price_and_keeps_what_the_file_lacks(
    owner, restaurant, sized_item, import_file
):
    await import_file("Name,Price\nChicken udon,11\n")

    assert await get_menu(owner, restaurant) == [sized_item | {"priceCents": 1100}]


async def test_import_leaves_an_item_of_the_same_name_in_another_category(
    owner, restaurant, menu_item, import_file
):
    await import_file("Category,Name,Price\nDinner,Tonkotsu ramen,15\n")

    assert [item["priceCents"] for item in await get_menu(owner, restaurant)] == [1000, 1500]


async def test_import_replaces_a_variation_group_that_has_another_name(
    owner, restaurant, sized_item, import_file
):
    await import_file("Name,Variation,Price\nChicken udon,Regular,9\nChicken udon,Large,10.50\n")

    assert await get_menu(owner, restaurant) == [sized_item]


async def test_repeated_copy_adds_each_item_once(owner, restaurant, sized_item):
    target_restaurant = await create_restaurant(owner)

    for _ in range(2):
        await post_copy(owner, restaurant, target_restaurant)

    [item] = await get_menu(owner, target_restaurant)
    assert (item["name"], item["modifierGroups"][0]["name"]) == ("Chicken udon", "Size")


async def test_copy_of_a_sold_out_item_and_option_is_available(owner, restaurant, sized_item):
    group = build_modifier_group(options=[{"name": "Large", "available": False}])
    await update_menu_item(owner, sized_item, available=False, modifierGroups=[group])
    target_restaurant = await create_restaurant(owner)

    await post_copy(owner, restaurant, target_restaurant)

    [item] = await get_menu(owner, target_restaurant)
    assert (item["available"], item["modifierGroups"][0]["options"][0]["available"]) == (True, True)


async def test_copy_from_another_owners_restaurant_returns_404(other_customer, restaurant):
    response = await post_copy(other_customer, restaurant, await create_restaurant(other_customer))

    assert read_error(response) == (404, "not_found")
