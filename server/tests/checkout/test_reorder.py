from tests.support.orders import build_line, place_order
from tests.support.responses import read_error, read_json
from tests.support.restaurants import build_modifier_group, create_menu_item, get_option_id, update_menu_item


async def prepare_reorder(customer, order):
    return read_json(await customer.get(f"/orders/{order['id']}/reorder"))


def summarize_unavailable_lines(reorder):
    return [(line["name"], line["reason"]) for line in reorder["unavailableLines"]]


async def test_reorder_keeps_options_quantity_and_note(customer, sized_item):
    line = build_line(
        sized_item, quantity=2, note="No sesame", chosenOptions=[get_option_id(sized_item, "Large")]
    )
    order = await place_order(customer, sized_item, lines=[line])

    assert await prepare_reorder(customer, order) == {"lines": order["lines"], "unavailableLines": []}


async def test_reorder_flags_a_sold_out_item_and_keeps_the_other_lines(
    owner, customer, restaurant, menu_item
):
    other_item = await create_menu_item(owner, restaurant, name="Gyoza")
    order = await place_order(customer, menu_item, lines=[build_line(menu_item), build_line(other_item)])
    await update_menu_item(owner, menu_item, available=False)

    reorder = await prepare_reorder(customer, order)

    assert summarize_unavailable_lines(reorder) == [("Tonkotsu ramen", "sold_out")]
    assert [line["name"] for line in reorder["lines"]] == ["Gyoza"]


async def test_reorder_flags_a_line_whose_option_was_deleted(owner, customer, sized_item):
    line = build_line(sized_item, chosenOptions=[get_option_id(sized_item, "Large")])
    order = await place_order(customer, sized_item, lines=[line])
    group = build_modifier_group(options=[{"name": "Regular"}])
    await update_menu_item(owner, sized_item, modifierGroups=[group])

    reorder = await prepare_reorder(customer, order)

    assert summarize_unavailable_lines(reorder) == [("Chicken udon", "options_changed")]


async def test_reorder_uses_the_current_price(owner, customer, menu_item, placed_order):
    await update_menu_item(owner, menu_item, priceCents=700)

    reorder = await prepare_reorder(customer, placed_order)

    assert [line["unitPriceCents"] for line in reorder["lines"]] == [700]


async def test_reorder_flags_an_item_that_gained_a_required_group(owner, customer, menu_item, placed_order):
    await update_menu_item(owner, menu_item, modifierGroups=[build_modifier_group()])

    reorder = await prepare_reorder(customer, placed_order)

    assert summarize_unavailable_lines(reorder) == [("Tonkotsu ramen", "options_changed")]


async def test_reorder_of_another_users_order_returns_404(other_customer, placed_order):
    assert read_error(await other_customer.get(f"/orders/{placed_order['id']}/reorder")) == (404, "not_found")
