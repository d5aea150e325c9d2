from uuid import uuid4

from tests.support.images import list_media_file_names, upload_photo
from tests.support.responses import read_error, read_json
from tests.support.restaurants import (
    create_menu_item,
    create_restaurant,
    get_menu,
    get_menu_item_path,
    get_merchant_path,
)


async def delete_category(owner, restaurant, name):
    return await owner.post(get_merchant_path(restaurant, "/menu/category-deletions"), json={"name": name})


async def test_sort_menu_puts_unlisted_items_last(owner, restaurant, menu_item):
    items = [await create_menu_item(owner, restaurant, name=name) for name in ("Shoyu", "Miso")]

    await owner.put(
        get_merchant_path(restaurant, "/menu/order"), json={"menuItemIds": [items[1]["id"], items[0]["id"]]}
    )

    assert [item["name"] for item in await get_menu(owner, restaurant)] == ["Miso", "Shoyu", "Tonkotsu ramen"]


async def test_rename_category_changes_only_its_items(owner, restaurant, menu_item):
    await create_menu_item(owner, restaurant, category="Drinks")

    await owner.post(
        get_merchant_path(restaurant, "/menu/category-renames"), json={"name": "Ramen", "newName": "Soups"}
    )

    assert [item["category"] for item in await get_menu(owner, restaurant)] == ["Soups", "Drinks"]


async def test_delete_category_removes_only_its_items(owner, restaurant, menu_item, sized_item):
    drink = await create_menu_item(owner, restaurant, category="Drinks")

    await delete_category(owner, restaurant, "Ramen")

    assert await get_menu(owner, restaurant) == [drink]


async def test_delete_category_leaves_the_same_category_of_another_restaurant(owner, restaurant, menu_item):
    read_json(await delete_category(owner, await create_restaurant(owner), "Ramen"))

    assert await get_menu(owner, restaurant) == [menu_item]


async def test_delete_category_with_an_unknown_name_returns_204(owner, restaurant):
    assert (await delete_category(owner, restaurant, "Desserts")).status_code == 204


async def test_uploaded_photo_is_served(owner, menu_item):
    item = read_json(await upload_photo(owner, get_menu_item_path(menu_item)))

    assert (await owner.get(item["photo"]["thumbnailPath"])).headers["Content-Type"] == "image/webp"


async def test_upload_for_an_unknown_item_writes_no_file(owner, restaurant, runtime):
    expected_file_names = list_media_file_names(runtime)

    response = await upload_photo(owner, get_merchant_path(restaurant, f"/menu-items/{uuid4()}"))

    assert read_error(response) == (404, "not_found")
    assert list_media_file_names(runtime) == expected_file_names


async def test_upload_of_a_file_that_is_not_an_image_returns_422(owner, restaurant):
    response = await owner.put(
        get_merchant_path(restaurant, "/photo"), files={"file": ("cover.jpg", b"%PDF-1.7", "image/jpeg")}
    )

    assert read_error(response) == (422, "invalid_image")
