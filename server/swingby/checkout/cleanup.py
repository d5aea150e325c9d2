"""Jobs for checkouts that never finished."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, exists, select

from swingby.checkout.payment_outcomes import fail_attempt
from swingby.core.context import Context
from swingby.core.row_processing import process_rows
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.orders.service import lock_order
from swingby.payments.models import AttemptState, PaymentAttempt

AUTHORIZATION_TIMEOUT = timedelta(minutes=2)
UNPAID_ORDER_LIFETIME = timedelta(hours=24)


async def fail_timed_out_attempts(context: Context) -> None:
    statement = select(PaymentAttempt.id).where(
        col(PaymentAttempt.settled_at).is_(None),
        PaymentAttempt.state == AttemptState.AUTHORIZING,
        PaymentAttempt.created_at <= context.now - AUTHORIZATION_TIMEOUT,
    )
    await process_rows(context, statement, _fail_timed_out_attempt)


async def _fail_timed_out_attempt(context: Context, attempt_id: UUID) -> None:
    attempt = await context.session.get_one(PaymentAttempt, attempt_id)
    order = await lock_order(context.session, attempt.order_id)
    await context.session.refresh(attempt)
    if order and attempt.state is AttemptState.AUTHORIZING:
        await fail_attempt(context, order, attempt, is_declined=False)


async def delete_unpaid_orders(context: Context) -> None:
    has_unsettled_attempt = exists().where(
        col(PaymentAttempt.order_id) == Order.id, col(PaymentAttempt.settled_at).is_(None)
    )
    await context.session.exec(
        delete(Order).where(
            col(Order.state) == OrderState.PENDING_PAYMENT,
            col(Order.created_at) <= context.now - UNPAID_ORDER_LIFETIME,
            ~has_unsettled_attempt,
        )
    )
    await context.session.commit()
