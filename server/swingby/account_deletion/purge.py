"""Removes the users who asked for deletion.

Foreign keys to users cascade or become null, so only personal data that they do not reach is handled here.
"""

from sqlmodel import col, delete, exists, select

from swingby.accounts.models import SignInCode, User
from swingby.accounts.service import lock_users
from swingby.adapters.interfaces import MailMessage
from swingby.core.context import Context
from swingby.core.locking import lock_rows
from swingby.notifications.mail import enqueue_mail
from swingby.notifications.push import discard_pushes
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.payments.card_deletion import delete_all_payment_methods
from swingby.restaurants.service import suspend_solely_owned_restaurants

CONFIRMATION_SUBJECT = "Your Swingby data has been deleted"
CONFIRMATION_TEXT = (
    "As you asked, we have deleted your Swingby account and its personal data, including your saved "
    "places and cards. We keep order totals, with no link to you.\n\n"
    "This is our last e-mail. You're welcome to sign up again at any time.\n"
)


async def purge_deleted_users(context: Context) -> None:
    has_active_order = exists().where(col(Order.user_id) == User.id, build_active_condition(context.now))
    statement = select(User).where(col(User.deletion_requested_at).is_not(None), ~has_active_order)
    for user in (await context.session.exec(statement)).all():
        await _purge_user(context, user)
        await context.session.commit()


async def _purge_user(context: Context, user: User) -> None:
    await suspend_solely_owned_restaurants(context.session, user)
    await _anonymize_orders(context, user)
    is_already_purged = not await lock_users(context.session, [user.id])
    if is_already_purged:
        return

    await delete_all_payment_methods(context, user)
    await discard_pushes(context.session, user.id)
    await context.session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await context.session.delete(user)
    enqueue_mail(context, MailMessage(user.email, CONFIRMATION_SUBJECT, CONFIRMATION_TEXT))


async def _anonymize_orders(context: Context, user: User) -> None:
    statement = select(Order).where(Order.user_id == user.id).order_by(col(Order.id))
    for order in await lock_rows(context.session, statement):
        order.lines = [line.model_copy(update={"note": ""}) for line in order.lines]
        order.card = None
        order.rejection_reason = None
