from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass

from swingby.accounts.service import lock_users
from swingby.core.context import Context
from swingby.core.locking import lock_by_ids
from swingby.fulfillment.run_progress import advance_run
from swingby.orders.errors import InvalidOrderTransitionError
from swingby.orders.lifecycle import can_transition
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.orders.service import publish_order_changes
from swingby.restaurants.models import Restaurant
from swingby.runs.access import lock_run, publish_run_changes


@dataclass(frozen=True)
class OrderBatch:
    """What one action applies to: a single order, or all orders of a run."""

    restaurant: Restaurant
    orders: Sequence[Order]

    def require_transition(self, target_state: OrderState) -> list[Order]:
        """Return the orders that can move to target_state, of which there must be at least one."""
        orders = [order for order in self.orders if can_transition(order, target_state)]
        if not orders:
            raise InvalidOrderTransitionError(self.orders[0], target_state)
        return orders


@asynccontextmanager
async def change_orders(context: Context, batch: OrderBatch) -> AsyncIterator[None]:
    """Lock the run, orders and users of batch; after the block, advance the run, publish and commit."""
    session = context.session
    run_id = batch.orders[0].run_id
    run = await lock_run(session, run_id) if run_id else None
    await lock_by_ids(session, Order, [order.id for order in batch.orders])
    await lock_users(session, [run.runner_id if run else None, *(order.user_id for order in batch.orders)])

    yield

    await publish_order_changes(session, batch.orders)
    if run:
        await advance_run(context, run, batch.restaurant)
        await publish_run_changes(session, [run.id])
    await session.commit()
