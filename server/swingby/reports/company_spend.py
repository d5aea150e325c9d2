from typing import Any

from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import Mapped
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.companies.models import Company
from swingby.core.dates import list_dates
from swingby.core.rows import AnySelect, fetch_rows
from swingby.perks.meal_plans import list_plans_with_member_counts
from swingby.perks.models import MealPlan, PerkCharge
from swingby.perks.periods import count_usable_periods
from swingby.reports.schemas import DailySpend, DateRange, SpendGroup, SpendReport
from swingby.restaurants.models import Restaurant

PERSON_NAME = func.coalesce(User.display_name, "Deleted account")
PLAN_NAME = func.coalesce(MealPlan.name, "One-off credits")


def build_statement_condition(company: Company, date_range: DateRange) -> ColumnElement[bool]:
    """Match the charges of accepted orders. A refund deletes an order's charges."""
    return and_(
        col(PerkCharge.company_id) == company.id,
        col(PerkCharge.spend_date).between(date_range.first_date, date_range.last_date),
        col(PerkCharge.is_billable),
    )


async def build_spend_report(session: AsyncSession, company: Company, date_range: DateRange) -> SpendReport:
    rows = await fetch_rows(session, _select_breakdowns(company, date_range))
    daily_rows = [row for row in rows if row.breakdown == "day"]
    totals_by_date = {row.spend_date: row.total_cents for row in daily_rows}

    def list_groups(breakdown: str) -> list[SpendGroup]:
        return [SpendGroup.model_validate(row) for row in rows if row.breakdown == breakdown]

    return SpendReport(
        total_cents=sum(totals_by_date.values()),
        bonus_cents=sum(row.bonus_cents for row in daily_rows),
        order_count=sum(row.order_count for row in daily_rows),
        max_plan_cents=await _calculate_max_plan_cents(session, company, date_range),
        days=[
            DailySpend(date=day, total_cents=totals_by_date.get(day, 0))
            for day in list_dates(date_range.first_date, date_range.last_date)
        ],
        people=list_groups("person"),
        restaurants=list_groups("restaurant"),
        plans=list_groups("plan"),
    )


def _select_breakdowns(company: Company, date_range: DateRange) -> AnySelect:
    """Select all four breakdowns in one statement, so that they share a snapshot and add up to one total."""
    keys_by_breakdown: dict[str, Mapped[Any]] = {
        "day": col(PerkCharge.spend_date),
        "person": col(PerkCharge.user_id),
        "restaurant": col(PerkCharge.restaurant_id),
        "plan": col(PerkCharge.meal_plan_id),
    }
    breakdown = case(*((func.grouping(key) == 0, name) for name, key in keys_by_breakdown.items()))
    groups = (
        select(
            *keys_by_breakdown.values(),
            breakdown.label("breakdown"),
            func.sum(PerkCharge.covered_cents).label("total_cents"),
            func.sum(PerkCharge.covered_cents - PerkCharge.debit_cents).label("bonus_cents"),
            # An order that several balances paid counts once, for the first of them.
            func.count().filter(col(PerkCharge.charge_index) == 0).label("order_count"),
        )
        .where(build_statement_condition(company, date_range))
        .group_by(func.grouping_sets(*keys_by_breakdown.values()))
        .subquery()
    )
    name = case(
        {"person": PERSON_NAME, "plan": PLAN_NAME}, value=groups.c.breakdown, else_=Restaurant.name
    ).label("name")
    return (
        select(
            groups,
            name,
            func.coalesce(groups.c.user_id, groups.c.restaurant_id, groups.c.meal_plan_id).label("id"),
            func.coalesce(User.email, Restaurant.address, "").label("detail"),
        )
        .outerjoin_from(groups, User, col(User.id) == groups.c.user_id)
        .outerjoin(Restaurant, col(Restaurant.id) == groups.c.restaurant_id)
        .outerjoin(MealPlan, col(MealPlan.id) == groups.c.meal_plan_id)
        .order_by(groups.c.total_cents.desc(), name)
    )


async def _calculate_max_plan_cents(session: AsyncSession, company: Company, date_range: DateRange) -> int:
    return sum(
        plan.amount_cents
        * member_count
        * count_usable_periods(plan.period, plan.allowed_days, date_range.first_date, date_range.last_date)
        for plan, member_count in await list_plans_with_member_counts(session, company.id)
        if not plan.is_paused
    )
