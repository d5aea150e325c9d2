"""What an admin reads about their company's people."""

from sqlalchemy import func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.companies.models import Company, CompanyMember
from swingby.companies.schemas import CompanySummary
from swingby.core.pagination import Page, build_page, paginate_alphabetically
from swingby.core.rows import AnySelect, fetch_rows
from swingby.core.sql import build_contains_condition
from swingby.invitations.models import Invitation
from swingby.memberships.schemas import CompanyMemberResponse, CompanyResponse, PeopleQuery
from swingby.perks.funding import has_funded_order


async def describe_company(session: AsyncSession, company: Company) -> CompanyResponse:
    statement = select(
        select(func.count()).where(col(CompanyMember.company_id) == company.id).label("member_count"),
        select(func.count()).where(col(Invitation.company_id) == company.id).label("invitation_count"),
    )
    [counts] = await fetch_rows(session, statement)
    return CompanyResponse(
        **CompanySummary.read_fields(company),
        **counts._asdict(),
        is_time_zone_locked=await has_funded_order(session, company.id),
    )


async def list_company_members(
    session: AsyncSession, company: Company, query: PeopleQuery
) -> Page[CompanyMemberResponse]:
    statement: AnySelect = (
        select(CompanyMember, col(User.display_name), col(User.email))
        .join(User)
        .where(
            col(CompanyMember.company_id) == company.id,
            build_contains_condition(query.q, col(User.display_name), col(User.email)),
        )
    )
    return build_page(
        await fetch_rows(
            session, paginate_alphabetically(statement, query, col(User.display_name), col(User.id))
        ),
        query,
        get_sort_key=lambda row: (row.display_name, row.user_id),
        build_item=CompanyMemberResponse.model_validate,
    )
