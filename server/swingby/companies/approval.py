"""A company's approval status, which decides whether it can invite and whether its credit pays."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.companies.errors import CompanyNotApprovedError
from swingby.companies.models import Company
from swingby.companies.service import lock_company, publish_to_members
from swingby.core.approval import ApprovalStatus


def require_approved(company: Company) -> None:
    if company.status is not ApprovalStatus.APPROVED:
        raise CompanyNotApprovedError(company)


async def list_companies(session: AsyncSession, status: ApprovalStatus | None) -> Sequence[Company]:
    statement = select(Company).order_by(col(Company.created_at))
    if status:
        statement = statement.where(Company.status == status)
    return (await session.exec(statement)).all()


async def set_company_status(session: AsyncSession, company_id: UUID, status: ApprovalStatus) -> Company:
    company = await lock_company(session, company_id)
    company.status = status
    await publish_to_members(session, company_id)
    await session.commit()
    return company
