"""Joining and leaving a company, which also changes the person's role and the company's team."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User, UserRole
from swingby.accounts.service import grant_role, lock_acting_user, publish_account_change, revoke_role
from swingby.companies.access import find_employment
from swingby.companies.models import Company, CompanyMember
from swingby.companies.schemas import CompanyCreate
from swingby.companies.service import list_admin_ids, lock_company, publish_to_admins, publish_to_members
from swingby.core.approval import ApprovalStatus, get_submitted_status
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.memberships.errors import AlreadyInCompanyError, LastAdminError
from swingby.teams import members as team_members
from swingby.teams.schemas import TeamCreate
from swingby.teams.service import add_team, lock_company_team


async def create_company(context: Context, admin: User, request: CompanyCreate) -> Company:
    await grant_role(context.session, admin, UserRole.ADMIN)
    company = Company(**dict(request), status=get_submitted_status(context.settings), created_at=context.now)
    context.session.add(company)
    await add_company_member(context, company, admin, is_admin=True)
    await context.session.commit()
    return company


async def add_company_member(
    context: Context,
    company: Company,
    user: User,
    *,
    is_admin: bool = False,
    meal_plan_id: UUID | None = None,
) -> None:
    """Requires the company's lock."""
    session = context.session
    team = await lock_company_team(session, company.id)
    await lock_acting_user(session, user)
    if await find_employment(session, user.id):
        raise AlreadyInCompanyError(user.id)

    session.add(
        CompanyMember(
            user_id=user.id,
            company_id=company.id,
            is_admin=is_admin,
            meal_plan_id=meal_plan_id,
            joined_at=context.now,
        )
    )
    if team:
        await team_members.add_member(context, team, user.id)
    else:
        team = await add_team(context, user, TeamCreate(name=company.name))
        team.company_id = company.id
    await publish_to_admins(session, company.id, user.id)


async def set_admin_status(session: AsyncSession, company: Company, user_id: UUID, *, is_admin: bool) -> None:
    member = await _lock_member(session, company, user_id)
    if is_admin:
        await grant_role(session, await session.get_one(User, user_id), UserRole.ADMIN)
    elif await _is_last_admin(session, member):
        raise LastAdminError(company.id)
    else:
        await revoke_role(session, user_id, UserRole.ADMIN)
    member.is_admin = is_admin
    await publish_to_admins(session, company.id)
    await session.commit()


async def remove_company_member(session: AsyncSession, company: Company, user_id: UUID) -> None:
    member = await _lock_member(session, company, user_id)
    colleagues = select(CompanyMember).where(
        CompanyMember.company_id == company.id, CompanyMember.user_id != user_id
    )
    if await _is_last_admin(session, member):
        if (await session.exec(colleagues.limit(1))).first():
            raise LastAdminError(company.id)
        company.status = ApprovalStatus.SUSPENDED

    if team := await lock_company_team(session, company.id):
        await team_members.remove_member(session, team, user_id)
    # This also locks the user, so no checkout spends the company's credit after the removal.
    await revoke_role(session, user_id, UserRole.ADMIN)
    await session.delete(member)
    await publish_to_admins(session, company.id, user_id)
    publish_account_change(session, user_id)
    await session.commit()


async def leave_company(session: AsyncSession, user: User) -> None:
    if employment := await find_employment(session, user.id):
        await remove_company_member(session, employment.company, user.id)


async def suspend_solely_administered_company(session: AsyncSession, user: User) -> None:
    if employment := await find_employment(session, user.id):
        company = await lock_company(session, employment.company.id)
        if await _is_last_admin(session, employment.member):
            company.status = ApprovalStatus.SUSPENDED
            await publish_to_members(session, company.id)


async def _is_last_admin(session: AsyncSession, member: CompanyMember) -> bool:
    return await list_admin_ids(session, member.company_id) == {member.user_id}


async def _lock_member(session: AsyncSession, company: Company, user_id: UUID) -> CompanyMember:
    await lock_company(session, company.id)
    employment = await find_employment(session, user_id)
    if employment is None or employment.company.id != company.id:
        raise NotFoundError("member", user_id)
    return employment.member
