from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.companies.models import Company, CompanyMember
from swingby.core.errors import NotFoundError
from swingby.core.events import EventType, publish_event
from swingby.core.locking import lock_by_id
from swingby.core.sql import build_any_condition


async def lock_company(session: AsyncSession, company_id: UUID) -> Company:
    """Lock the row that guards the company's members, invitations and perks."""
    company = await lock_by_id(session, Company, company_id)
    if company is None:
        raise NotFoundError("company", company_id)
    return company


async def lock_member_ids(
    session: AsyncSession, company_id: UUID, user_ids: Sequence[UUID] | None
) -> set[UUID]:
    """Return user_ids, which must all be members, or every member if it is None."""
    await lock_company(session, company_id)
    if user_ids is None:
        return await _list_member_ids(session, company_id)
    member_ids = await _list_member_ids(
        session, company_id, build_any_condition(col(CompanyMember.user_id), user_ids)
    )
    if unknown_ids := set(user_ids) - member_ids:
        raise NotFoundError("member", unknown_ids.pop())
    return member_ids


async def list_admin_ids(session: AsyncSession, company_id: UUID) -> set[UUID]:
    return await _list_member_ids(session, company_id, col(CompanyMember.is_admin).is_(True))


async def publish_to_admins(session: AsyncSession, company_id: UUID, *affected_user_ids: UUID) -> None:
    admin_ids = await list_admin_ids(session, company_id)
    publish_event(session, EventType.COMPANY, company_id, [*admin_ids, *affected_user_ids])


async def publish_to_members(session: AsyncSession, company_id: UUID) -> None:
    publish_event(session, EventType.COMPANY, company_id, await _list_member_ids(session, company_id))


async def _list_member_ids(
    session: AsyncSession, company_id: UUID, *conditions: ColumnElement[bool]
) -> set[UUID]:
    return set(
        await session.exec(
            select(CompanyMember.user_id).where(CompanyMember.company_id == company_id, *conditions)
        )
    )
