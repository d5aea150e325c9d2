"""The owner's side of a restaurant's invitations."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.invitations.delivery import deliver_invitations
from swingby.invitations.models import Invitation
from swingby.invitations.withdrawal import withdraw_invitations
from swingby.memberships.errors import AlreadyStaffError
from swingby.memberships.schemas import StaffInvitationRequest
from swingby.rate_limits.service import RateLimit, enforce_rate_limit
from swingby.restaurants.models import StaffMember
from swingby.restaurants.service import lock_restaurant, publish_restaurant_change

# Anyone can register a restaurant, so this bounds the mail that one account can cause.
STAFF_INVITATIONS_PER_USER = RateLimit("staff_invitations_per_user", 50, timedelta(days=1))


async def invite_staff_member(
    context: Context, owner: User, restaurant_id: UUID, request: StaffInvitationRequest
) -> Invitation:
    """Inviting an address again updates and resends its invitation."""
    await enforce_rate_limit(context, STAFF_INVITATIONS_PER_USER, owner.id)
    session = context.session
    await lock_restaurant(session, restaurant_id)
    if await _is_staff_email(session, restaurant_id, request.email):
        raise AlreadyStaffError(restaurant_id)

    statement = select(Invitation).where(
        Invitation.restaurant_id == restaurant_id, Invitation.email == request.email
    )
    invitation = (await session.exec(statement)).first()
    invitation = invitation or Invitation(
        email=request.email, restaurant_id=restaurant_id, sent_at=context.now
    )
    invitation.is_owner = request.is_owner
    invitation.sent_at = context.now
    session.add(invitation)
    await deliver_invitations(context, [invitation.id])
    await publish_restaurant_change(session, restaurant_id)
    await session.commit()
    return invitation


async def withdraw_staff_invitation(session: AsyncSession, restaurant_id: UUID, invitation_id: UUID) -> None:
    await lock_restaurant(session, restaurant_id)
    withdrawn_count = await withdraw_invitations(
        session, col(Invitation.id) == invitation_id, col(Invitation.restaurant_id) == restaurant_id
    )
    if withdrawn_count == 0:
        raise NotFoundError("invitation", invitation_id)
    await publish_restaurant_change(session, restaurant_id)
    await session.commit()


async def _is_staff_email(session: AsyncSession, restaurant_id: UUID, email: str) -> bool:
    statement = (
        select(User.id)
        .join(StaffMember)
        .where(StaffMember.restaurant_id == restaurant_id, User.email == email)
    )
    return (await session.exec(statement)).first() is not None
