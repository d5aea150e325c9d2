from uuid import UUID

from sqlmodel import col, update

from swingby.adapters.errors import AlreadyCapturedError, CardDeclinedError
from swingby.core.context import Context
from swingby.outbox.service import TaskPayload
from swingby.payments.models import PaymentAttempt, PaymentMethod


class ReleasePaymentTask(TaskPayload):
    kind = "release_payment"

    attempt_id: UUID


async def authorize_attempt(
    context: Context, attempt: PaymentAttempt, payment_method: PaymentMethod
) -> str | None:
    """Return the payment intent id, or None for a decline. A repeat gives the same answer."""
    try:
        return await context.adapters.card_vault.authorize(
            payment_method.provider_ref, attempt.amount_cents, idempotency_key=str(attempt.id)
        )
    except CardDeclinedError:
        return None


async def settle_attempt(context: Context, attempt_id: UUID) -> None:
    await context.session.exec(
        update(PaymentAttempt).where(col(PaymentAttempt.id) == attempt_id).values(settled_at=context.now)
    )


async def release_payment(context: Context, task: ReleasePaymentTask) -> None:
    """Return whatever the attempt took: void its authorization, or refund it if it was captured."""
    attempt = await context.session.get(PaymentAttempt, task.attempt_id)
    await context.release_connection()
    if attempt is None:
        return

    payment_intent_id = attempt.payment_intent_id
    if payment_intent_id is None and attempt.settled_at is None:
        # The outcome was never recorded; repeating the call under the same key reveals it.
        payment_method = await context.session.get_one(PaymentMethod, attempt.payment_method_id)
        await context.release_connection()
        payment_intent_id = await authorize_attempt(context, attempt, payment_method)
    if payment_intent_id is not None:
        try:
            await context.adapters.card_vault.void(payment_intent_id)
        except AlreadyCapturedError:
            await context.adapters.card_vault.refund(payment_intent_id)

    attempt.payment_intent_id = payment_intent_id
    attempt.settled_at = context.now
