"""The invited person's side of invitations."""

from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.accounts.service import publish_account_change
from swingby.companies.approval import require_approved
from swingby.companies.models import Company
from swingby.companies.service import lock_company, publish_to_admins
from swingby.core.approval import ApprovalStatus
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.locking import lock_by_id
from swingby.invitations.models import Invitation
from swingby.memberships.company_members import add_company_member
from swingby.memberships.restaurant_staff import add_staff_member
from swingby.memberships.schemas import ReceivedInvitation
from swingby.perks.models import MealPlan
from swingby.perks.schemas import MealPlanFields
from swingby.restaurants.models import Restaurant
from swingby.restaurants.service import lock_restaurant, publish_restaurant_change


async def list_received_invitations(session: AsyncSession, user: User) -> list[ReceivedInvitation]:
    statement = (
        select(Invitation, func.coalesce(Company.name, Restaurant.name), MealPlan)
        .outerjoin_from(Invitation, Company, col(Company.id) == Invitation.company_id)
        .outerjoin(Restaurant, col(Restaurant.id) == Invitation.restaurant_id)
        .outerjoin(MealPlan, col(MealPlan.id) == Invitation.meal_plan_id)
        .where(Invitation.email == user.email, col(Company.status).is_distinct_from(ApprovalStatus.SUSPENDED))
        .order_by(col(Invitation.sent_at).desc())
    )
    return [
        ReceivedInvitation(
            **invitation.model_dump(),
            inviter_name=inviter_name,
            meal_plan=MealPlanFields.model_validate(plan) if plan else None,
        )
        for invitation, inviter_name, plan in await session.exec(statement)
    ]


async def accept_invitation(context: Context, user: User, invitation_id: UUID) -> None:
    invitation = await _consume_invitation(context.session, user, invitation_id)
    if invitation.restaurant_id:
        await add_staff_member(context.session, invitation.restaurant_id, user, is_owner=invitation.is_owner)
    else:
        company = await context.session.get_one(Company, invitation.company_id)
        require_approved(company)
        await add_company_member(context, company, user, meal_plan_id=invitation.meal_plan_id)
    await context.session.commit()


async def decline_invitation(session: AsyncSession, user: User, invitation_id: UUID) -> None:
    await _consume_invitation(session, user, invitation_id)
    await session.commit()


async def _consume_invitation(session: AsyncSession, user: User, invitation_id: UUID) -> Invitation:
    """Lock the inviter, then delete the invitation and return it."""
    invitation = await session.get(Invitation, invitation_id)
    if invitation is None or invitation.email != user.email:
        raise NotFoundError("invitation", invitation_id)
    if invitation.company_id:
        await lock_company(session, invitation.company_id)
        await publish_to_admins(session, invitation.company_id)
    if invitation.restaurant_id:
        await lock_restaurant(session, invitation.restaurant_id)
        await publish_restaurant_change(session, invitation.restaurant_id)

    # Read again, because the inviter may have withdrawn or changed it before the lock was taken.
    invitation = await lock_by_id(session, Invitation, invitation_id)
    if invitation is None:
        raise NotFoundError("invitation", invitation_id)
    await session.delete(invitation)
    publish_account_change(session, user.id)
    return invitation
