from uuid import uuid4

from tests.support.responses import read_json


def build_line(menu_item, **overrides):
    return {"menuItemId": menu_item["id"], "quantity": 1, "chosenOptions": [], "note": ""} | overrides


def build_cart(menu_item, **overrides):
    return {"restaurantId": menu_item["restaurantId"], "lines": [build_line(menu_item)]} | overrides


def build_order_request(menu_item, **overrides):
    """By default, one menu_item at its own price, which is the total where there is no tax or credit."""
    return build_cart(menu_item, id=str(uuid4()), expectedTotalCents=menu_item["priceCents"]) | overrides


async def get_quote(customer, menu_item, **overrides):
    return read_json(await customer.post("/orders/quote", json=build_cart(menu_item, **overrides)))


async def post_order(customer, menu_item, **overrides):
    """Pay the quoted total, as the app does, and return the response."""
    quote = await get_quote(customer, menu_item, **overrides)
    request = build_order_request(menu_item, expectedTotalCents=quote["totalCents"], **overrides)
    return await customer.post("/orders", json=request)


async def place_order(customer, menu_item, **overrides):
    return read_json(await post_order(customer, menu_item, **overrides))


async def get_order(customer, order):
    return read_json(await customer.get(f"/orders/{order['id']}"))


async def cancel_order(customer, order):
    return read_json(await customer.post(f"/orders/{order['id']}/cancel"))


async def accept_order(staff, order, prep_minutes=10):
    path = f"/merchant/orders/{order['id']}/accept"
    return read_json(await staff.post(path, json={"prepMinutes": prep_minutes}))


async def reject_order(staff, order, reason="Out of broth"):
    return read_json(await staff.post(f"/merchant/orders/{order['id']}/reject", json={"reason": reason}))


async def mark_order_ready(staff, order):
    return read_json(await staff.post(f"/merchant/orders/{order['id']}/ready"))


async def mark_order_collected(staff, order):
    return read_json(await staff.post(f"/merchant/orders/{order['id']}/collect"))


async def complete_order(staff, order):
    """Take a placed order through to collected."""
    await accept_order(staff, order)
    await mark_order_ready(staff, order)
    return await mark_order_collected(staff, order)
