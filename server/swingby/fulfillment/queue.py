from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, func, select

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.fulfillment.acceptance_timeout import ACCEPTANCE_TIMEOUT
from swingby.fulfillment.schemas import MerchantOrderFields, QueueEntry, RunOrder
from swingby.orders.lifecycle import IN_PROGRESS_STATES, IS_QUEUED, build_active_condition
from swingby.orders.models import Order
from swingby.runs.models import Run


class QueueRow(NamedTuple):
    order: Order
    customer_name: str
    collector_name: str


async def list_queue_entries(context: Context, restaurant_id: UUID) -> list[QueueEntry]:
    """Return the restaurant's placed, accepted and ready orders and runs, earliest due first."""
    runner = aliased(User)
    statement = (
        select(Order, User.display_name, func.coalesce(runner.display_name, User.display_name))
        .join(User, col(User.id) == Order.user_id)
        .outerjoin(Run, col(Run.id) == Order.run_id)
        .outerjoin(runner, col(runner.id) == Run.runner_id)
        .where(Order.restaurant_id == restaurant_id, IS_QUEUED, build_active_condition(context.now))
        .order_by(col(Order.due_at), func.lower(User.display_name), col(Order.id))
    )
    rows_by_entry_id: dict[UUID, list[QueueRow]] = {}
    for row in map(QueueRow._make, await context.session.exec(statement)):
        rows_by_entry_id.setdefault(row.order.run_id or row.order.id, []).append(row)
    return [_build_entry(rows) for rows in rows_by_entry_id.values()]


def _build_entry(rows: list[QueueRow]) -> QueueEntry:
    least_advanced_order = min(
        (row.order for row in rows), key=lambda order: IN_PROGRESS_STATES.index(order.state)
    )
    entry = QueueEntry(
        **MerchantOrderFields.read_fields(least_advanced_order),
        customer_name=rows[0].collector_name,
        auto_reject_at=least_advanced_order.due_at + ACCEPTANCE_TIMEOUT,
        run_orders=[],
    )
    if entry.run_id:
        entry.id = entry.run_id
        entry.lines = []
        entry.run_orders = [
            RunOrder(id=order.id, state=order.state, lines=order.lines, customer_name=customer_name)
            for order, customer_name, _ in rows
        ]
    return entry
