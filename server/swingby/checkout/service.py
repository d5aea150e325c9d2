from swingby.accounts.models import User
from swingby.adapters.errors import CardDeclinedError
from swingby.checkout.errors import PaymentSupersededError
from swingby.checkout.payment_outcomes import approve_attempt, fail_attempt
from swingby.checkout.reservation import reserve_order
from swingby.checkout.schemas import OrderCreate
from swingby.core.context import Context
from swingby.orders.history import build_order_response
from swingby.orders.models import Order
from swingby.orders.schemas import OrderResponse, OrderState
from swingby.orders.service import lock_order
from swingby.payments.attempts import authorize_attempt
from swingby.payments.models import PaymentAttempt
from swingby.runs.access import lock_run
from swingby.runs.errors import RunClosedError
from swingby.runs.schemas import RunState


async def place_order(context: Context, user: User, request: OrderCreate) -> OrderResponse:
    """Reserve, authorize, confirm. No lock or connection is held while the vault is called."""
    order, restaurant, payment = await reserve_order(context, user, request)
    await context.session.commit()

    if payment:
        payment_intent_id = await authorize_attempt(context, payment.attempt, payment.payment_method)
        await _confirm_attempt(context, order, payment.attempt, payment_intent_id)
    return build_order_response(order, restaurant, context.now)


async def _confirm_attempt(
    context: Context, order: Order, attempt: PaymentAttempt, payment_intent_id: str | None
) -> None:
    """Record the vault's answer, and raise the reason if the order is still unpaid afterwards."""
    run = await lock_run(context.session, order.run_id) if order.run_id else None
    await lock_order(context.session, order.id)
    closed_run = run if run and run.state is not RunState.OPEN else None

    is_still_authorizing = (
        order.state is OrderState.PENDING_PAYMENT and order.payment_attempt_id == attempt.id
    )
    if is_still_authorizing:
        if payment_intent_id is None or closed_run:
            await fail_attempt(context, order, attempt, is_declined=payment_intent_id is None)
        else:
            await approve_attempt(context, order, attempt, payment_intent_id)
    await context.session.commit()

    if order.state is OrderState.PENDING_PAYMENT:
        if payment_intent_id is None:
            raise CardDeclinedError
        raise RunClosedError(closed_run) if closed_run else PaymentSupersededError(order.id)
