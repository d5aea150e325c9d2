from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.core.events import EventType, publish_event, publish_events
from swingby.core.locking import lock_rows
from swingby.orders.models import Order
from swingby.orders.staff_alerts import alert_new_queue_entry
from swingby.outbox.service import enqueue_task
from swingby.payments.attempts import ReleasePaymentTask
from swingby.restaurants.models import StaffMember


async def lock_order(session: AsyncSession, order_id: UUID) -> Order | None:
    orders = await lock_rows(session, select(Order).where(Order.id == order_id))
    return orders[0] if orders else None


def enqueue_payment_release(context: Context, order: Order) -> None:
    if order.payment_attempt_id:
        enqueue_task(context, ReleasePaymentTask(attempt_id=order.payment_attempt_id))


async def submit_to_queue(context: Context, orders: Sequence[Order]) -> None:
    """Make placed orders visible to the staff of their restaurants."""
    orders_by_entry_id: dict[UUID, list[Order]] = {}
    for order in orders:
        order.queued_at = context.now
        orders_by_entry_id.setdefault(order.run_id or order.id, []).append(order)
    for entry_orders in orders_by_entry_id.values():
        await alert_new_queue_entry(context, entry_orders)
    await publish_order_changes(context.session, orders)


async def publish_order_changes(session: AsyncSession, orders: Sequence[Order]) -> None:
    """Tell the customers of orders, and the staff who can see them, to refetch."""
    for order in orders:
        publish_event(session, EventType.ORDER, order.id, [order.user_id])
    if restaurant_ids := {order.restaurant_id for order in orders if order.queued_at}:
        statement = select(StaffMember.restaurant_id, StaffMember.user_id).where(
            col(StaffMember.restaurant_id).in_(restaurant_ids)
        )
        publish_events(session, EventType.QUEUE, await session.exec(statement))
