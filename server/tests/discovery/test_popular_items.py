from tests.support.orders import accept_order, build_line, place_order
from tests.support.responses import read_items
from tests.support.restaurants import create_menu_item, get_menu_item_path


async def list_popular_item_ids(client, restaurant):
    items = read_items(await client.get(f"/restaurants/{restaurant['id']}/popular-items"))
    return [item["menuItemId"] for item in items]


async def test_popular_items_are_ranked_by_order_count_not_quantity(owner, customer, restaurant, menu_item):
    other_item = await create_menu_item(owner, restaurant, name="Gyoza")
    for line in (build_line(menu_item, quantity=20), build_line(other_item), build_line(other_item)):
        await accept_order(owner, await place_order(customer, menu_item, lines=[line]))

    assert await list_popular_item_ids(customer, restaurant) == [other_item["id"], menu_item["id"]]


async def test_popular_items_ignore_an_order_that_was_not_accepted(customer, restaurant, placed_order):
    assert await list_popular_item_ids(customer, restaurant) == []


async def test_popular_items_omit_a_deleted_item(owner, customer, restaurant, menu_item, accepted_order):
    await owner.delete(get_menu_item_path(menu_item))

    assert await list_popular_item_ids(customer, restaurant) == []
