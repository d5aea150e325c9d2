"""A deleted card leaves the wallet at once, and the vault once none of its authorizations can be open."""

from uuid import UUID

from sqlmodel import col, delete, exists, update

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.outbox.service import TaskPayload, enqueue_task
from swingby.payments.models import PaymentAttempt, PaymentMethod
from swingby.payments.wallet import lock_payment_method


class DeleteCardTokenTask(TaskPayload):
    kind = "delete_card_token"

    provider_ref: str


async def delete_payment_method(context: Context, user: User, payment_method_id: UUID) -> None:
    payment_method = await lock_payment_method(context.session, user, payment_method_id)
    payment_method.is_default = False
    payment_method.deleted_at = context.now
    await context.session.commit()


async def delete_all_payment_methods(context: Context, user: User) -> None:
    await context.session.exec(
        update(PaymentMethod)
        .where(col(PaymentMethod.user_id) == user.id)
        .values(is_default=False, deleted_at=context.now)
    )


async def purge_deleted_payment_methods(context: Context) -> None:
    has_unsettled_attempt = exists().where(
        col(PaymentAttempt.payment_method_id) == PaymentMethod.id, col(PaymentAttempt.settled_at).is_(None)
    )
    result = await context.session.exec(
        delete(PaymentMethod)
        .where(col(PaymentMethod.deleted_at).is_not(None), ~has_unsettled_attempt)
        .returning(col(PaymentMethod.provider_ref))
    )
    for provider_ref in result.scalars():
        enqueue_task(context, DeleteCardTokenTask(provider_ref=provider_ref))
    await context.session.commit()


async def delete_card_token(context: Context, task: DeleteCardTokenTask) -> None:
    await context.adapters.card_vault.delete_token(task.provider_ref)
