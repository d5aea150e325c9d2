"""What happens to a locked pending_payment order when its payment succeeds or fails."""

from swingby.accounts.service import lock_users
from swingby.core.context import Context
from swingby.orders.discounts import release_discounts
from swingby.orders.lifecycle import transition_order
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.orders.service import enqueue_payment_release, publish_order_changes, submit_to_queue
from swingby.payments.models import AttemptState, PaymentAttempt
from swingby.runs.participation import add_participant


async def mark_order_placed(context: Context, order: Order) -> None:
    now = context.now
    transition_order(order, OrderState.PLACED, now)
    # A slow authorization must not shorten the time that staff have to answer and to cook.
    if order.due_at < now:
        order.promised_at += now - order.due_at
        order.due_at = now
    if order.run_id and order.user_id:
        await add_participant(context, order.run_id, order.user_id)
        await publish_order_changes(context.session, [order])
    else:
        await submit_to_queue(context, [order])


async def approve_attempt(
    context: Context, order: Order, attempt: PaymentAttempt, payment_intent_id: str
) -> None:
    attempt.state = AttemptState.AUTHORIZED
    attempt.payment_intent_id = payment_intent_id
    order.payment_intent_id = payment_intent_id
    await mark_order_placed(context, order)


async def fail_attempt(context: Context, order: Order, attempt: PaymentAttempt, *, is_declined: bool) -> None:
    """Fail an authorizing attempt and release what the order reserved. The order stays pending_payment."""
    attempt.state = AttemptState.FAILED
    if is_declined:
        attempt.settled_at = context.now
    else:
        enqueue_payment_release(context, order)
    order.payment_attempt_id = None
    await lock_users(context.session, [order.user_id])
    await release_discounts(context, order)


async def fail_open_attempt(context: Context, order: Order) -> None:
    attempt = await context.session.get_one(PaymentAttempt, order.payment_attempt_id)
    await fail_attempt(context, order, attempt, is_declined=False)
