from collections.abc import Sequence
from uuid import UUID

from sqlmodel import bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.core.locking import lock_by_id
from swingby.core.rows import fetch_rows
from swingby.orders.models import Order
from swingby.orders.staff_alerts import alert_new_queue_entry
from swingby.outbox.service import enqueue_task
from swingby.payments.attempts import ReleasePaymentTask
from swingby.restaurants.models import StaffMember

_SELECT_STAFF = select(StaffMember.restaurant_id, StaffMember.user_id).where(
    col(StaffMember.restaurant_id).in_(bindparam("restaurant_ids", expanding=True))
)


async def lock_order(session: AsyncSession, order_id: UUID) -> Order | None:
    return await lock_by_id(session, Order, order_id)


def enqueue_payment_release(context: Context, order: Order) -> None:
    if order.payment_attempt_id:
        enqueue_task(context, ReleasePaymentTask(attempt_id=order.payment_attempt_id))


async def submit_to_queue(context: Context, orders: Sequence[Order]) -> None:
    """Make placed orders visible to the staff of their restaurants."""
    orders_by_entry_id: dict[UUID, list[Order]] = {}
    for order in orders:
        order.queued_at = context.now
        orders_by_entry_id.setdefault(order.run_id or order.id, []).append(order)
    staff_ids_by_restaurant_id = await _load_staff_ids(context.session, orders)
    for entry_orders in orders_by_entry_id.values():
        await alert_new_queue_entry(
            context, staff_ids_by_restaurant_id[entry_orders[0].restaurant_id], entry_orders
        )
    _publish_changes(context.session, orders, staff_ids_by_restaurant_id)


async def publish_order_changes(session: AsyncSession, orders: Sequence[Order]) -> None:
    """Tell the customers of orders, and the staff who can see them, to refetch."""
    _publish_changes(session, orders, await _load_staff_ids(session, orders))


async def _load_staff_ids(session: AsyncSession, orders: Sequence[Order]) -> dict[UUID, list[UUID]]:
    staff_ids: dict[UUID, list[UUID]] = {order.restaurant_id: [] for order in orders if order.queued_at}
    if not staff_ids:
        return {}
    rows = await fetch_rows(session, _SELECT_STAFF, {"restaurant_ids": list(staff_ids)})
    for restaurant_id, user_id in rows:
        staff_ids[restaurant_id].append(user_id)
    return staff_ids


def _publish_changes(
    session: AsyncSession, orders: Sequence[Order], staff_ids_by_restaurant_id: dict[UUID, list[UUID]]
) -> None:
    for order in orders:
        publish_event(session, EventType.ORDER, order.id, [order.user_id])
    for restaurant_id, staff_ids in staff_ids_by_restaurant_id.items():
        publish_event(session, EventType.QUEUE, restaurant_id, staff_ids)
