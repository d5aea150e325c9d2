from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Depends
from sqlmodel import bindparam, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.authentication import CurrentUser
from swingby.accounts.models import UserRole
from swingby.companies.models import Company, CompanyMember
from swingby.core.context import RequestContext
from swingby.core.errors import NotFoundError

# Built once, because every quote and checkout runs it.
_SELECT_EMPLOYMENT = (
    select(Company, CompanyMember)
    .join(CompanyMember)
    .where(CompanyMember.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)


class Employment(NamedTuple):
    company: Company
    member: CompanyMember


async def find_employment(session: AsyncSession, user_id: UUID) -> Employment | None:
    row = (await session.exec(_SELECT_EMPLOYMENT, params={"user_id": user_id})).first()
    return Employment(*row) if row else None


async def get_administered_company(context: RequestContext, user: CurrentUser, company_id: UUID) -> Company:
    """Require both the admin role and admin membership of company_id."""
    employment = await find_employment(context.session, user.id) if user.role is UserRole.ADMIN else None
    if employment is None or employment.company.id != company_id or not employment.member.is_admin:
        raise NotFoundError("company", company_id)
    return employment.company


AdministeredCompany = Annotated[Company, Depends(get_administered_company)]
