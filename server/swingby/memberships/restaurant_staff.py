"""Joining and leaving a restaurant's staff, which also changes the person's role."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User, UserRole
from swingby.accounts.service import grant_role, lock_users, revoke_role
from swingby.core.approval import ApprovalStatus
from swingby.core.errors import NotFoundError
from swingby.invitations.models import Invitation
from swingby.invitations.withdrawal import withdraw_invitations
from swingby.memberships.errors import LastOwnerError, RestaurantNotDraftError
from swingby.memberships.schemas import StaffInvitation, StaffMemberResponse, StaffResponse
from swingby.restaurants.models import StaffMember
from swingby.restaurants.service import lock_restaurant, publish_restaurant_change


async def list_staff(session: AsyncSession, restaurant_id: UUID) -> StaffResponse:
    members = await session.exec(
        select(User, StaffMember.is_owner)
        .join(StaffMember)
        .where(StaffMember.restaurant_id == restaurant_id)
        .order_by(col(User.display_name))
    )
    invitations = await session.exec(
        select(Invitation).where(Invitation.restaurant_id == restaurant_id).order_by(col(Invitation.email))
    )
    return StaffResponse(
        items=[
            StaffMemberResponse(
                user_id=user.id, display_name=user.display_name, email=user.email, is_owner=is_owner
            )
            for user, is_owner in members
        ],
        invitations=[StaffInvitation.model_validate(invitation) for invitation in invitations],
    )


async def add_staff_member(session: AsyncSession, restaurant_id: UUID, user: User, *, is_owner: bool) -> None:
    await grant_role(session, user, UserRole.STAFF)
    session.add(StaffMember(restaurant_id=restaurant_id, user_id=user.id, is_owner=is_owner))


async def remove_staff_member(session: AsyncSession, restaurant_id: UUID, user_id: UUID) -> None:
    await lock_restaurant(session, restaurant_id)
    members = await _list_members(session, restaurant_id)
    member = next((member for member in members if member.user_id == user_id), None)
    if member is None:
        raise NotFoundError("staff member", user_id)
    if member.is_owner and sum(other.is_owner for other in members) == 1:
        raise LastOwnerError(restaurant_id)

    await _delete_members(session, restaurant_id, [member])
    await session.commit()


async def delete_draft_restaurant(session: AsyncSession, restaurant_id: UUID) -> None:
    restaurant = await lock_restaurant(session, restaurant_id)
    if restaurant.status is not ApprovalStatus.DRAFT:
        raise RestaurantNotDraftError(restaurant_id)
    await _delete_members(session, restaurant_id, await _list_members(session, restaurant_id))
    await withdraw_invitations(session, col(Invitation.restaurant_id) == restaurant_id)
    await session.delete(restaurant)
    await session.commit()


async def _list_members(session: AsyncSession, restaurant_id: UUID) -> Sequence[StaffMember]:
    return (await session.exec(select(StaffMember).where(StaffMember.restaurant_id == restaurant_id))).all()


async def _delete_members(session: AsyncSession, restaurant_id: UUID, members: Sequence[StaffMember]) -> None:
    await publish_restaurant_change(session, restaurant_id)
    await lock_users(session, [member.user_id for member in members])
    for member in members:
        await session.delete(member)
        if not (await session.exec(select(StaffMember).where(StaffMember.user_id == member.user_id))).first():
            await revoke_role(session, member.user_id, UserRole.STAFF)
