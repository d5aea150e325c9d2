from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.core.locking import lock_rows
from swingby.orders.models import Order
from swingby.outbox.service import enqueue_task
from swingby.payments.attempts import ReleasePaymentTask
from swingby.restaurants.access import list_staff_user_ids


async def lock_order(session: AsyncSession, order_id: UUID) -> Order | None:
    orders = await lock_rows(session, select(Order).where(Order.id == order_id))
    return orders[0] if orders else None


def enqueue_payment_release(context: Context, order: Order) -> None:
    if order.payment_attempt_id:
        enqueue_task(context, ReleasePaymentTask(attempt_id=order.payment_attempt_id))


async def publish_order_changes(session: AsyncSession, orders: Sequence[Order]) -> None:
    """Tell the customers of orders, and the staff of their restaurants, to refetch."""
    for order in orders:
        publish_event(session, EventType.ORDER, order.id, [order.user_id])
    for restaurant_id in {order.restaurant_id for order in orders}:
        staff_user_ids = await list_staff_user_ids(session, restaurant_id)
        publish_event(session, EventType.QUEUE, restaurant_id, staff_user_ids)
