"""What customers and staff do to placed orders, other than accepting them."""

from datetime import timedelta

from swingby.core.context import Context
from swingby.fulfillment import transitions
from swingby.fulfillment.order_batch import OrderBatch, change_orders
from swingby.fulfillment.order_pushes import build_delayed_push
from swingby.fulfillment.schemas import DelayRequest
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.lifecycle import require_transition
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState, RejectionCause
from swingby.restaurants.models import Restaurant
from swingby.runs.models import Run


async def reject_orders(context: Context, batch: OrderBatch, reason: str) -> None:
    async with change_orders(context, batch):
        for order in batch.require_transition(OrderState.REJECTED):
            await transitions.apply_rejection(context, order, batch.restaurant, RejectionCause.STAFF, reason)


async def mark_orders_ready(context: Context, batch: OrderBatch) -> None:
    async with change_orders(context, batch):
        for order in batch.require_transition(OrderState.READY):
            await transitions.apply_readiness(context, order, batch.restaurant)


async def mark_orders_collected(context: Context, batch: OrderBatch) -> None:
    async with change_orders(context, batch):
        for order in batch.require_transition(OrderState.COLLECTED):
            await transitions.apply_collection(context, order, batch.restaurant)


async def delay_orders(context: Context, batch: OrderBatch, request: DelayRequest) -> None:
    """Add request.minutes to the promised time, counting from now if that has already passed."""
    async with change_orders(context, batch):
        orders = batch.require_transition(OrderState.READY)
        promised_times = {order.promised_at for order in orders}
        if request.expected_promised_at and request.expected_promised_at not in promised_times:
            return
        for order in orders:
            order.promised_at = max(order.promised_at, context.now) + timedelta(minutes=request.minutes)
        await _enqueue_delayed_push(context, orders, batch.restaurant)


async def _enqueue_delayed_push(context: Context, orders: list[Order], restaurant: Restaurant) -> None:
    recipient_ids = [order.user_id for order in orders]
    if run_id := orders[0].run_id:
        run = await context.session.get_one(Run, run_id)
        recipient_ids.append(run.runner_id)
    message = build_delayed_push(orders[0], restaurant)
    await enqueue_push(context, recipient_ids, PushCategory.ORDER_UPDATES, message)


async def refund_order(context: Context, batch: OrderBatch) -> None:
    [order] = batch.orders
    async with change_orders(context, batch):
        await transitions.apply_refund(context, order, batch.restaurant)


async def cancel_order(context: Context, order: Order, restaurant: Restaurant) -> None:
    # Also checked before locking: an unpaid order can still move to a run whose lock would be missed.
    require_transition(order, OrderState.CANCELLED)
    async with change_orders(context, OrderBatch(restaurant, [order])):
        await transitions.apply_cancellation(context, order)
