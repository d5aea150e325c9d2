from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from swingby.adapters.interfaces import PushMessage
from swingby.core.context import Context
from swingby.core.formatting import format_count
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.models import Order
from swingby.restaurants.access import list_staff_user_ids


async def alert_new_queue_entry(context: Context, staff_ids: Sequence[UUID], orders: Sequence[Order]) -> None:
    """orders is a single order, or the orders of one run."""
    item_count = sum(line.quantity for order in orders for line in order.lines)
    title = f"New {'group order' if orders[0].run_id else 'order'} {orders[0].pickup_code}"
    push = _build_push(orders[0], "queue_new", title, f"{format_count(item_count, 'item')}. Tap to answer.")
    await enqueue_push(context, staff_ids, PushCategory.QUEUE_ALERTS, push)


async def alert_removal_from_queue(
    context: Context, order: Order, cause: Literal["cancelled", "refunded"]
) -> None:
    subject = "One bag of group order" if order.run_id else "Order"
    push = _build_push(
        order, "queue_cancelled", f"{subject} {order.pickup_code} was {cause}", "Don't make it."
    )
    staff_ids = await list_staff_user_ids(context.session, order.restaurant_id)
    await enqueue_push(context, staff_ids, PushCategory.QUEUE_ALERTS, push)


def _build_push(order: Order, push_type: str, title: str, body: str) -> PushMessage:
    data = {"type": push_type, "restaurantId": str(order.restaurant_id)}
    return PushMessage(title, body, data, collapse_id=f"{push_type}:{order.id}")
