from collections.abc import Sequence

from sqlmodel import select

from swingby.adapters.interfaces import PushMessage
from swingby.core.context import Context
from swingby.core.formatting import format_count
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.models import Order
from swingby.restaurants.models import StaffMember


async def alert_new_queue_entry(context: Context, orders: Sequence[Order]) -> None:
    """orders is a single order, or the orders of one run."""
    item_count = sum(line.quantity for order in orders for line in order.lines)
    title = f"New {'group order' if orders[0].run_id else 'order'} {orders[0].pickup_code}"
    await _alert_staff(
        context, orders[0], "queue_new", title, f"{format_count(item_count, 'item')}. Tap to answer."
    )


async def alert_cancellation(context: Context, order: Order) -> None:
    subject = "One bag of group order" if order.run_id else "Order"
    await _alert_staff(
        context, order, "queue_cancelled", f"{subject} {order.pickup_code} was cancelled", "Don't make it."
    )


async def _alert_staff(context: Context, order: Order, push_type: str, title: str, body: str) -> None:
    data = {"type": push_type, "restaurantId": str(order.restaurant_id)}
    staff_ids = select(StaffMember.user_id).where(StaffMember.restaurant_id == order.restaurant_id)
    await enqueue_push(
        context,
        staff_ids,
        PushCategory.QUEUE_ALERTS,
        PushMessage(title, body, data, f"{push_type}:{order.id}"),
    )
