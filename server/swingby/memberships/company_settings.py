from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.companies.errors import TimeZoneLockedError
from swingby.companies.models import Company
from swingby.companies.schemas import CompanyUpdate
from swingby.companies.service import lock_company, publish_to_members
from swingby.core.context import Context
from swingby.perks.funding import has_funded_order
from swingby.perks.incentives import recalculate_incentive_expiries
from swingby.teams.members import publish_team_change
from swingby.teams.service import lock_company_team


async def update_company(context: Context, company: Company, request: CompanyUpdate) -> None:
    await lock_company(context.session, company.id)
    if request.time_zone and request.time_zone != company.time_zone:
        await _change_time_zone(context, company, request.time_zone)
    if request.name and request.name != company.name:
        await _rename_company(context.session, company, request.name)
    await publish_to_members(context.session, company.id)
    await context.session.commit()


async def _change_time_zone(context: Context, company: Company, time_zone: str) -> None:
    # Charges are stored by local date. Another zone can reopen a past date or start the next period early.
    if await has_funded_order(context.session, company.id):
        raise TimeZoneLockedError(company)
    company.time_zone = time_zone
    await recalculate_incentive_expiries(context, company)


async def _rename_company(session: AsyncSession, company: Company, name: str) -> None:
    company.name = name
    if team := await lock_company_team(session, company.id):
        team.name = name
        await publish_team_change(session, team.id)
