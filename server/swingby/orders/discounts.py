"""Takes and returns the balances behind an order's discounts. The order and its user must be locked."""

from swingby.core.context import Context
from swingby.orders.models import Order
from swingby.perks.funding import Funding, release_credit, reserve_credit
from swingby.rewards.stamps import change_reward_count


async def reserve_discounts(context: Context, order: Order, funding: Funding | None) -> None:
    if funding:
        await reserve_credit(context.session, funding, order.id, order.perk_credit_cents)
    if order.user_id and order.stamp_reward_cents:
        await change_reward_count(context, order.user_id, order.restaurant_id, -1)


async def release_discounts(context: Context, order: Order) -> None:
    """Undo reserve_discounts. Each caller's state transition can happen only once per reservation."""
    if order.perk_credit_cents:
        await release_credit(context.session, order.id)
    if order.user_id and order.stamp_reward_cents:
        await change_reward_count(context, order.user_id, order.restaurant_id, +1)
