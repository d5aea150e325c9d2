from decimal import Decimal

import pytest

from swingby.checkout.pricing import calculate_tax_cents
from tests.support.orders import (
    build_cart,
    build_line,
    build_order_request,
    get_order,
    get_quote,
    place_order,
)
from tests.support.payments import summarize_payments
from tests.support.responses import read_error, read_json
from tests.support.restaurants import create_menu_item, get_option_id, update_menu_item, update_restaurant


@pytest.mark.parametrize(
    ("subtotal_cents", "tax_rate_percent", "expected"),
    [(1050, "13", 137), (2550, "8.625", 220), (10, "5", 1), (9, "5", 0), (1000, "0", 0)],
)
def test_calculate_tax_cents_rounds_half_up(subtotal_cents, tax_rate_percent, expected):
    assert calculate_tax_cents(subtotal_cents, Decimal(tax_rate_percent)) == expected


@pytest.mark.parametrize(("line_count", "quantity"), [(1, 10), (10, 1)])
async def test_tax_does_not_depend_on_how_lines_are_split(owner, customer, restaurant, line_count, quantity):
    await update_restaurant(owner, restaurant, taxRatePercent=13)
    menu_item = await create_menu_item(owner, restaurant, priceCents=105)

    quote = await get_quote(
        customer, menu_item, lines=[build_line(menu_item, quantity=quantity)] * line_count
    )

    assert (quote["taxCents"], quote["totalCents"]) == (137, 1187)


async def test_option_price_applies_to_every_unit(customer, sized_item):
    line = build_line(sized_item, quantity=3, chosenOptions=[get_option_id(sized_item, "Large")])

    quote = await get_quote(customer, sized_item, lines=[line])

    assert (quote["lines"][0]["unitPriceCents"], quote["subtotalCents"]) == (1050, 3150)


async def test_one_item_with_different_options_stays_two_lines(customer, sized_item):
    lines = [
        build_line(sized_item, chosenOptions=[get_option_id(sized_item, name)])
        for name in ("Regular", "Large")
    ]

    order = await place_order(customer, sized_item, lines=lines)

    assert [line["optionNames"] for line in order["lines"]] == [["Regular"], ["Large"]]


async def test_place_order_after_a_price_change_returns_the_new_total_and_authorizes_nothing(
    owner, customer, menu_item, card_vault
):
    await update_menu_item(owner, menu_item, priceCents=1200)

    response = await customer.post("/orders", json=build_order_request(menu_item))

    assert read_error(response) == (409, "total_changed")
    assert response.json()["details"] == {"totalCents": 1200}
    assert card_vault.payments == []


async def test_place_order_with_the_confirmed_new_total_authorizes_it(owner, customer, menu_item, card_vault):
    request = build_order_request(menu_item)
    await update_menu_item(owner, menu_item, priceCents=1200)
    await customer.post("/orders", json=request)

    read_json(await customer.post("/orders", json=request | {"expectedTotalCents": 1200}))

    assert summarize_payments(card_vault) == [(1200, "authorized")]


async def test_order_lines_do_not_follow_menu_edits(owner, customer, menu_item, placed_order):
    await update_menu_item(owner, menu_item, name="Miso ramen", priceCents=1500)

    assert (await get_order(customer, placed_order))["lines"] == placed_order["lines"]


async def test_quote_past_the_subtotal_limit_returns_422(owner, customer, restaurant):
    menu_item = await create_menu_item(owner, restaurant, priceCents=1_000_000)
    cart = build_cart(menu_item, lines=[build_line(menu_item, quantity=11)])

    assert read_error(await customer.post("/orders/quote", json=cart)) == (422, "order_too_large")
