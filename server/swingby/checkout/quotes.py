from dataclasses import dataclass
from uuid import UUID

from swingby.accounts.models import User
from swingby.checkout.cart_lines import build_order_lines
from swingby.checkout.payment_outcomes import fail_open_attempt
from swingby.checkout.pickup_slots import PickupTimes, schedule_pickup, schedule_run_pickup
from swingby.checkout.pricing import calculate_amounts
from swingby.checkout.schemas import Cart, QuoteRequest, QuoteResponse
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.menus.service import get_menu_items_by_id
from swingby.orders.schemas import OrderAmounts, OrderLine, OrderState
from swingby.orders.service import lock_order
from swingby.perks.funding import Funding, describe_funding, find_funding
from swingby.restaurants.availability import require_taking_orders
from swingby.restaurants.models import Restaurant
from swingby.rewards.stamps import get_reward_count
from swingby.runs.access import get_visible_run
from swingby.runs.models import Run
from swingby.runs.participation import require_order_allowed


@dataclass(frozen=True)
class Quote:
    lines: list[OrderLine]
    amounts: OrderAmounts
    pickup_times: PickupTimes
    funding: Funding | None


async def build_quote(
    context: Context, user: User, restaurant: Restaurant, run: Run | None, cart: Cart
) -> Quote:
    """Validate, schedule and price cart. Both the quote route and placing an order use it."""
    if run:
        await require_order_allowed(context, user, run, restaurant.id)
    require_taking_orders(restaurant, context.now)
    pickup_times = (
        schedule_run_pickup(restaurant, run)
        if run
        else await schedule_pickup(context, restaurant, cart.pickup_at)
    )
    items_by_id = await get_menu_items_by_id(
        context.session, restaurant.id, {line.menu_item_id for line in cart.lines}
    )
    lines = build_order_lines(
        cart.lines, items_by_id, pickup_times.promised_at.astimezone(restaurant.zone_info)
    )
    funding = await find_funding(context, user.id, restaurant.id)
    uses_reward = (
        cart.use_stamp_reward and await get_reward_count(context.session, user.id, restaurant.id) > 0
    )
    amounts = calculate_amounts(
        lines,
        restaurant.tax_rate_percent,
        usable_credit_cents=funding.usable_cents if funding else 0,
        reward_value_cents=restaurant.reward_value_cents if uses_reward else 0,
    )
    return Quote(lines, amounts, pickup_times, funding)


async def quote_cart(context: Context, user: User, cart: QuoteRequest) -> QuoteResponse:
    """Never commits."""
    restaurant = await context.session.get(Restaurant, cart.restaurant_id)
    if restaurant is None:
        raise NotFoundError("restaurant", cart.restaurant_id)
    run = await get_visible_run(context.session, user, cart.run_id) if cart.run_id else None
    if cart.id:
        await _simulate_attempt_failure(context, user, cart.id)
    quote = await build_quote(context, user, restaurant, run, cart)
    return QuoteResponse(
        **dict(quote.amounts),
        lines=quote.lines,
        promised_at=quote.pickup_times.promised_at,
        rewards_available=await get_reward_count(context.session, user.id, restaurant.id),
        perk=describe_funding(quote.funding) if quote.funding else None,
    )


async def _simulate_attempt_failure(context: Context, user: User, order_id: UUID) -> None:
    """Release, until the rollback, what an open attempt of order_id reserves.

    Otherwise a cart whose payment timed out would be quoted without its own discounts, slot or run order.
    """
    order = await lock_order(context.session, order_id)
    if (
        order
        and order.user_id == user.id
        and order.state is OrderState.PENDING_PAYMENT
        and order.payment_attempt_id
    ):
        await fail_open_attempt(context, order)
