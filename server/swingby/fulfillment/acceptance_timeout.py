"""The job that rejects the orders which staff leave unanswered."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import select

from swingby.core.context import Context
from swingby.core.row_processing import process_rows
from swingby.fulfillment import transitions
from swingby.fulfillment.order_batch import OrderBatch, change_orders
from swingby.orders.lifecycle import IS_QUEUED, can_transition
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState, RejectionCause
from swingby.restaurants.models import Restaurant

ACCEPTANCE_TIMEOUT = timedelta(minutes=10)


async def reject_unanswered_orders(context: Context) -> None:
    statement = select(Order.id).where(
        Order.state == OrderState.PLACED, IS_QUEUED, Order.due_at <= context.now - ACCEPTANCE_TIMEOUT
    )
    await process_rows(context, statement, _reject_unanswered_order)


async def _reject_unanswered_order(context: Context, order_id: UUID) -> None:
    order = await context.session.get_one(Order, order_id)
    restaurant = await context.session.get_one(Restaurant, order.restaurant_id)
    async with change_orders(context, OrderBatch(restaurant, [order])):
        if can_transition(order, OrderState.REJECTED):
            await transitions.apply_rejection(context, order, restaurant, RejectionCause.TIMEOUT)
