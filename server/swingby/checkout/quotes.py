from dataclasses import dataclass

from swingby.checkout.cart_lines import build_order_lines
from swingby.checkout.pickup_slots import PickupTimes, schedule_pickup
from swingby.checkout.pricing import calculate_amounts
from swingby.checkout.schemas import Cart, QuoteResponse
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.menus.service import get_menu_items_by_id
from swingby.orders.schemas import OrderAmounts, OrderLine
from swingby.restaurants.availability import require_taking_orders
from swingby.restaurants.models import Restaurant


@dataclass(frozen=True)
class Quote:
    lines: list[OrderLine]
    amounts: OrderAmounts
    pickup_times: PickupTimes


async def build_quote(context: Context, restaurant: Restaurant, cart: Cart) -> Quote:
    """Validate, schedule and price cart. Both the quote route and placing an order use it."""
    require_taking_orders(restaurant, context.now)
    pickup_times = await schedule_pickup(context, restaurant, cart.pickup_at)
    items_by_id = await get_menu_items_by_id(
        context.session, restaurant.id, {line.menu_item_id for line in cart.lines}
    )
    lines = build_order_lines(
        cart.lines, items_by_id, pickup_times.promised_at.astimezone(restaurant.zone_info)
    )
    return Quote(lines, calculate_amounts(lines, restaurant.tax_rate_percent), pickup_times)


async def quote_cart(context: Context, cart: Cart) -> QuoteResponse:
    restaurant = await context.session.get(Restaurant, cart.restaurant_id)
    if restaurant is None:
        raise NotFoundError("restaurant", cart.restaurant_id)
    quote = await build_quote(context, restaurant, cart)
    return QuoteResponse(**dict(quote.amounts), lines=quote.lines, promised_at=quote.pickup_times.promised_at)
