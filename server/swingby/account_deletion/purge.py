"""Removes the users who asked for deletion.

Foreign keys to users cascade or become null, so only personal data that they do not reach is handled here.
"""

from uuid import UUID

from sqlmodel import col, delete, select, update

from swingby.account_deletion.service import cancel_open_activity
from swingby.accounts.models import SignInCode, User
from swingby.accounts.service import lock_users
from swingby.adapters.interfaces import MailMessage
from swingby.core.context import Context
from swingby.core.locking import lock_rows
from swingby.core.row_processing import process_rows
from swingby.invitations.models import Invitation
from swingby.memberships.company_members import suspend_solely_administered_company
from swingby.notifications.mail import enqueue_mail
from swingby.notifications.push import discard_pushes
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.payments.card_deletion import delete_all_payment_methods
from swingby.restaurants.approval import suspend_solely_owned_restaurants
from swingby.runs.models import Run
from swingby.teams.members import remove_from_all_teams

CONFIRMATION_SUBJECT = "Your Swingby data has been deleted"
CONFIRMATION_TEXT = (
    "As you asked, we have deleted your Swingby account and its personal data, including your saved "
    "places and cards. We keep order totals, with no link to you.\n\n"
    "This is our last e-mail. You're welcome to sign up again at any time.\n"
)


async def purge_deleted_users(context: Context) -> None:
    statement = select(User.id).where(col(User.deletion_requested_at).is_not(None))
    await process_rows(context, statement, _purge_user_if_inactive)


async def _purge_user_if_inactive(context: Context, user_id: UUID) -> None:
    user = await context.session.get(User, user_id)
    if user is None:
        return
    # Finishes the cancellations of a request that was interrupted.
    await cancel_open_activity(context, user)
    active_orders = select(Order.id).where(Order.user_id == user.id, build_active_condition(context.now))
    if not (await context.session.exec(active_orders)).first():
        await _purge_user(context, user)


async def _purge_user(context: Context, user: User) -> None:
    await suspend_solely_administered_company(context.session, user)
    await suspend_solely_owned_restaurants(context.session, user)
    await remove_from_all_teams(context.session, user.id)
    await context.session.exec(update(Run).where(col(Run.runner_id) == user.id).values(drop_off_note=""))
    await _anonymize_orders(context, user)
    is_already_purged = not await lock_users(context.session, [user.id])
    if is_already_purged:
        return

    await delete_all_payment_methods(context, user)
    await discard_pushes(context.session, user.id)
    await context.session.exec(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await context.session.exec(delete(Invitation).where(col(Invitation.email) == user.email))
    await context.session.delete(user)
    enqueue_mail(context, MailMessage(user.email, CONFIRMATION_SUBJECT, CONFIRMATION_TEXT))


async def _anonymize_orders(context: Context, user: User) -> None:
    statement = select(Order).where(Order.user_id == user.id).order_by(col(Order.id))
    for order in await lock_rows(context.session, statement):
        order.lines = [line.model_copy(update={"note": ""}) for line in order.lines]
        order.card = None
        order.rejection_reason = None
