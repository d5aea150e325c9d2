from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import col, delete, func, select

from swingby.accounts.models import User
from swingby.companies.models import Company
from swingby.companies.service import lock_company, publish_to_members
from swingby.core.context import Context
from swingby.core.dates import get_end_of_day, get_local_date
from swingby.core.idempotency import find_created_row
from swingby.core.rows import AnySelect, fetch_rows
from swingby.perks.errors import DateInPastError
from swingby.perks.models import Incentive
from swingby.perks.schemas import IncentiveCreate, IncentiveResponse
from swingby.restaurants.access import get_visible_restaurant
from swingby.restaurants.models import IS_LISTED, Restaurant
from swingby.restaurants.schemas import RestaurantSummary
from swingby.restaurants.summary_column import RESTAURANT_SUMMARY_COLUMN


def select_bonus_percent(
    company_id: UUID | ColumnElement[UUID],
    restaurant_id: UUID | Mapped[UUID],
    now: datetime | ColumnElement[datetime],
) -> AnySelect:
    """Select the highest of the current incentives, or 0."""
    return select(func.coalesce(func.max(Incentive.bonus_percent), 0)).where(
        col(Incentive.company_id) == company_id,
        col(Incentive.restaurant_id) == restaurant_id,
        col(Incentive.expires_at) > now,
    )


async def get_bonus_percent(context: Context, company_id: UUID, restaurant_id: UUID) -> int:
    [row] = await fetch_rows(context.session, select_bonus_percent(company_id, restaurant_id, context.now))
    return int(row[0])


async def list_incentives(context: Context, company_id: UUID) -> list[IncentiveResponse]:
    """Return the current incentives, highest bonus first."""
    statement: AnySelect = (
        select(Incentive, RESTAURANT_SUMMARY_COLUMN)
        .join_from(Incentive, Restaurant)
        .where(col(Incentive.company_id) == company_id, col(Incentive.expires_at) > context.now, IS_LISTED)
        .order_by(col(Incentive.bonus_percent).desc(), col(Incentive.ends_at).desc())
    )
    return [IncentiveResponse.model_validate(row) for row in await fetch_rows(context.session, statement)]


async def create_incentive(
    context: Context, admin: User, company: Company, request: IncentiveCreate
) -> IncentiveResponse:
    restaurant = await get_visible_restaurant(context, admin, request.restaurant_id)
    today = get_local_date(context.now, company.time_zone)
    if request.ends_at < today:
        raise DateInPastError("endsAt", request.ends_at, today)

    values = dict(request)
    values["expires_at"] = get_end_of_day(request.ends_at, company.time_zone)
    await lock_company(context.session, company.id)
    if incentive := await find_created_row(context.session, Incentive, request.id, company_id=company.id):
        incentive.sqlmodel_update(values)
    else:
        context.session.add(Incentive(**values, company_id=company.id))
    await publish_to_members(context.session, company.id)
    await context.session.commit()
    return IncentiveResponse(**dict(request), restaurant=RestaurantSummary.model_validate(restaurant))


async def recalculate_incentive_expiries(context: Context, company: Company) -> None:
    """Move the expiry of each current incentive to the end of its last date in company.time_zone."""
    statement = select(Incentive).where(
        col(Incentive.company_id) == company.id, col(Incentive.expires_at) > context.now
    )
    for incentive in await context.session.exec(statement):
        incentive.expires_at = get_end_of_day(incentive.ends_at, company.time_zone)


async def delete_incentive(context: Context, company: Company, incentive_id: UUID) -> None:
    await context.session.exec(
        delete(Incentive).where(col(Incentive.id) == incentive_id, col(Incentive.company_id) == company.id)
    )
    await publish_to_members(context.session, company.id)
    await context.session.commit()
