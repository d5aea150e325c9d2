"""The rows of the spend export. They show what the company funded, never what was ordered."""

from collections.abc import Iterable, Sequence
from itertools import chain

from sqlalchemy import Text, cast, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.companies.models import Company
from swingby.core.rows import fetch_rows
from swingby.perks.models import MealPlan, PerkCharge
from swingby.reports.company_spend import (
    PERSON_NAME,
    PLAN_NAME,
    build_spend_report,
    build_statement_condition,
)
from swingby.reports.errors import ReportTooLargeError
from swingby.reports.schemas import SpendExportQuery, SpendGroup, SpendGrouping
from swingby.restaurants.models import Restaurant
from swingby.spreadsheets.writing import convert_cents_to_decimal

MAX_STATEMENT_ROWS = 150_000
AMOUNT_HEADERS = ("Of which bonus", "Amount")
TOTAL_HEADERS = ("Orders", *AMOUNT_HEADERS)


async def list_statement_rows(
    session: AsyncSession, company: Company, query: SpendExportQuery
) -> Iterable[Sequence[object]]:
    if query.group_by is SpendGrouping.ORDER:
        return await _list_charge_rows(session, company, query)

    report = await build_spend_report(session, company, query)
    if query.group_by is SpendGrouping.PERSON:
        return _list_group_rows(report.people, "Person", "E-mail")
    if query.group_by is SpendGrouping.RESTAURANT:
        return _list_group_rows(report.restaurants, "Restaurant", "Address")
    return [("Plan", *TOTAL_HEADERS), *((plan.name, *_list_total_cells(plan)) for plan in report.plans)]


def _list_group_rows(
    groups: Sequence[SpendGroup], name_header: str, detail_header: str
) -> list[Sequence[object]]:
    rows = [(group.name, group.detail, *_list_total_cells(group)) for group in groups]
    return [(name_header, detail_header, *TOTAL_HEADERS), *rows]


def _list_total_cells(group: SpendGroup) -> list[object]:
    return [
        group.order_count,
        convert_cents_to_decimal(group.bonus_cents),
        convert_cents_to_decimal(group.total_cents),
    ]


async def _list_charge_rows(
    session: AsyncSession, company: Company, query: SpendExportQuery
) -> Iterable[Sequence[object]]:
    statement = (
        select(
            col(PerkCharge.spend_date),
            cast(PerkCharge.order_id, Text),
            PERSON_NAME,
            col(User.email),
            col(Restaurant.name),
            PLAN_NAME,
            col(PerkCharge.covered_cents) - PerkCharge.debit_cents,
            col(PerkCharge.covered_cents),
        )
        .join_from(PerkCharge, Restaurant)
        .outerjoin(User, col(User.id) == PerkCharge.user_id)
        .outerjoin(MealPlan, col(MealPlan.id) == PerkCharge.meal_plan_id)
        .where(build_statement_condition(company, query))
    )
    first_excess_row = (
        select(1).where(build_statement_condition(company, query)).offset(MAX_STATEMENT_ROWS).limit(1)
    )
    if await fetch_rows(session, first_excess_row):
        raise ReportTooLargeError(MAX_STATEMENT_ROWS)

    charges = await fetch_rows(
        session,
        statement.order_by(
            col(PerkCharge.spend_date), PERSON_NAME, col(PerkCharge.order_id), col(PerkCharge.charge_index)
        ),
    )
    # A generator, so that the conversion runs in the thread that writes the file.
    rows = (
        (*cells, convert_cents_to_decimal(bonus_cents), convert_cents_to_decimal(covered_cents))
        for *cells, bonus_cents, covered_cents in charges
    )
    return chain([("Date", "Order", "Person", "E-mail", "Restaurant", "Plan", *AMOUNT_HEADERS)], rows)
