"""What customers, staff and the timeout job do to one order."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from sqlmodel import select

from swingby.accounts.service import lock_users
from swingby.adapters.errors import CaptureFailedError
from swingby.core.context import Context
from swingby.fulfillment import transitions
from swingby.orders.lifecycle import can_transition, require_transition
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState, RejectionCause
from swingby.orders.service import lock_order, publish_order_changes
from swingby.restaurants.models import Restaurant

ACCEPTANCE_TIMEOUT = timedelta(minutes=10)


@asynccontextmanager
async def _change_order(context: Context, order: Order) -> AsyncIterator[None]:
    """Lock order and its user; after the block, publish the change and commit."""
    await lock_order(context.session, order.id)
    await lock_users(context.session, [order.user_id])
    yield
    await publish_order_changes(context.session, [order])
    await context.session.commit()


async def _capture_payment(context: Context, order: Order) -> bool:
    """Return False for a definite failure. An unknown outcome raises PaymentUnavailableError."""
    try:
        if order.payment_intent_id:
            await context.adapters.card_vault.capture(order.payment_intent_id)
    except CaptureFailedError:
        return False
    return True


async def accept_order(context: Context, order: Order, restaurant: Restaurant, prep_minutes: int) -> None:
    """Capture, then accept. If a cancellation wins in between, its release_payment task refunds."""
    require_transition(order, OrderState.ACCEPTED)
    await context.release_connection()
    is_captured = await _capture_payment(context, order)

    async with _change_order(context, order):
        if is_captured:
            await transitions.apply_acceptance(context, order, restaurant, prep_minutes)
        else:
            await transitions.apply_rejection(context, order, restaurant, RejectionCause.CAPTURE_FAILED)
    if not is_captured:
        raise CaptureFailedError(f"order {order.id} was rejected: its authorization is voided or expired")


async def reject_order(context: Context, order: Order, restaurant: Restaurant, reason: str) -> None:
    async with _change_order(context, order):
        await transitions.apply_rejection(context, order, restaurant, RejectionCause.STAFF, reason)


async def cancel_order(context: Context, order: Order) -> None:
    async with _change_order(context, order):
        await transitions.apply_cancellation(context, order)


async def mark_order_ready(context: Context, order: Order, restaurant: Restaurant) -> None:
    async with _change_order(context, order):
        await transitions.apply_readiness(context, order, restaurant)


async def mark_order_collected(context: Context, order: Order, restaurant: Restaurant) -> None:
    async with _change_order(context, order):
        await transitions.apply_collection(context, order, restaurant)


async def reject_unanswered_orders(context: Context) -> None:
    statement = (
        select(Order, Restaurant)
        .join(Restaurant)
        .where(Order.state == OrderState.PLACED, Order.due_at <= context.now - ACCEPTANCE_TIMEOUT)
    )
    for order, restaurant in (await context.session.exec(statement)).all():
        async with _change_order(context, order):
            if can_transition(order, OrderState.REJECTED):
                await transitions.apply_rejection(context, order, restaurant, RejectionCause.TIMEOUT)
