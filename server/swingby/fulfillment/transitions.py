"""Each transition after placed, with its side effects.

The caller holds the locks on the order and its user, and commits.
"""

from datetime import timedelta

from swingby.core.context import Context
from swingby.fulfillment.order_pushes import (
    build_accepted_push,
    build_ready_push,
    build_refunded_push,
    build_rejected_push,
)
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.discounts import release_discounts
from swingby.orders.errors import InvalidOrderTransitionError
from swingby.orders.lifecycle import is_order_active, transition_order
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState, RejectionCause
from swingby.orders.service import enqueue_payment_release
from swingby.orders.staff_alerts import alert_removal_from_queue
from swingby.payments.attempts import settle_attempt
from swingby.perks.funding import mark_credit_billable
from swingby.restaurants.models import Restaurant
from swingby.rewards.stamps import add_stamp


async def apply_acceptance(context: Context, order: Order, restaurant: Restaurant, prep_minutes: int) -> None:
    """Accept an order whose payment, if it has one, is captured."""
    now = context.now
    transition_order(order, OrderState.ACCEPTED, now)
    order.promised_at = max(now + timedelta(minutes=prep_minutes), order.pickup_at or now)
    if order.perk_credit_cents:
        await mark_credit_billable(context.session, order.id)
    if order.payment_attempt_id:
        await settle_attempt(context, order.payment_attempt_id)
    await enqueue_push(
        context, [order.user_id], PushCategory.ORDER_UPDATES, build_accepted_push(order, restaurant)
    )


async def apply_rejection(
    context: Context, order: Order, restaurant: Restaurant, cause: RejectionCause, reason: str | None = None
) -> None:
    transition_order(order, OrderState.REJECTED, context.now)
    order.rejection_cause = cause
    order.rejection_reason = reason
    enqueue_payment_release(context, order)
    await release_discounts(context, order)
    await enqueue_push(
        context, [order.user_id], PushCategory.ORDER_UPDATES, build_rejected_push(order, restaurant)
    )


async def apply_cancellation(context: Context, order: Order) -> None:
    transition_order(order, OrderState.CANCELLED, context.now)
    if order.queued_at:
        await alert_removal_from_queue(context, order, "cancelled")
    enqueue_payment_release(context, order)
    await release_discounts(context, order)


async def apply_readiness(context: Context, order: Order, restaurant: Restaurant) -> None:
    transition_order(order, OrderState.READY, context.now)
    # The members of a run are told once all of its orders are ready.
    if order.run_id:
        return
    await enqueue_push(
        context, [order.user_id], PushCategory.ORDER_READY, build_ready_push(order, restaurant)
    )


async def apply_collection(context: Context, order: Order, restaurant: Restaurant) -> None:
    transition_order(order, OrderState.COLLECTED, context.now)
    if restaurant.loyalty_enabled and order.user_id:
        order.stamp_outcome = await add_stamp(context, order.user_id, restaurant)


async def apply_refund(context: Context, order: Order, restaurant: Restaurant) -> None:
    """Return the card amount, the credit and the reward. The state and any earned stamp stay."""
    if order.accepted_at is None or order.refunded_at:
        raise InvalidOrderTransitionError(order, "refunded")
    # An inactive order is not in the queue, and its pickup code may belong to another order by now.
    if order.state is OrderState.ACCEPTED and is_order_active(order, context.now):
        await alert_removal_from_queue(context, order, "refunded")
    order.refunded_at = context.now
    enqueue_payment_release(context, order)
    await release_discounts(context, order)
    await enqueue_push(
        context, [order.user_id], PushCategory.ORDER_UPDATES, build_refunded_push(order, restaurant)
    )
