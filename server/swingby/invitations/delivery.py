from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.accounts.service import publish_account_change
from swingby.adapters.interfaces import MailMessage
from swingby.companies.models import Company
from swingby.core.context import Context
from swingby.core.sql import build_any_condition
from swingby.invitations.models import Invitation
from swingby.notifications.mail import SendMailTask, send_mail
from swingby.outbox.service import TaskPayload, enqueue_tasks
from swingby.restaurants.models import Restaurant


class SendInvitationTask(TaskPayload):
    """A kind of its own, so that a roster of thousands delays no other mail."""

    kind = "send_invitation"

    invitation_id: UUID


async def deliver_invitations(context: Context, invitation_ids: Sequence[UUID]) -> None:
    await enqueue_tasks(
        context, [SendInvitationTask(invitation_id=invitation_id) for invitation_id in invitation_ids]
    )
    await publish_to_invitees(context.session, invitation_ids)


async def publish_to_invitees(session: AsyncSession, invitation_ids: Sequence[UUID]) -> None:
    statement = (
        select(User.id)
        .join(Invitation, col(Invitation.email) == User.email)
        .where(build_any_condition(col(Invitation.id), invitation_ids))
    )
    for user_id in await session.exec(statement):
        publish_account_change(session, user_id)


async def send_invitation(context: Context, task: SendInvitationTask) -> None:
    invitation = await context.session.get(Invitation, task.invitation_id)
    if invitation is None:
        return
    message = await _build_message(context.session, invitation)
    await context.release_connection()
    await send_mail(context, SendMailTask(message=message))


async def _build_message(session: AsyncSession, invitation: Invitation) -> MailMessage:
    if invitation.company_id:
        company = await session.get_one(Company, invitation.company_id)
        subject = f"{company.name} invites you to its meal perks on Swingby"
    else:
        restaurant = await session.get_one(Restaurant, invitation.restaurant_id)
        subject = f"{restaurant.name} invites you to join its staff on Swingby"
    text = (
        f"{subject}.\n\n"
        f"Open the Swingby app and sign in with {invitation.email} to accept or decline. "
        "If you weren't expecting this, you can ignore it.\n"
    )
    return MailMessage(invitation.email, subject, text)
