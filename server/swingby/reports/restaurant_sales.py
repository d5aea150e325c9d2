"""A sale belongs to the local date on which its order was due. A refund removes it from that date."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Date, Integer, Text, and_, cast, column, func, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.dates import get_end_of_day, get_start_of_day, list_dates
from swingby.core.rows import fetch_rows
from swingby.orders.lifecycle import IS_SALE
from swingby.orders.models import Order
from swingby.reports.schemas import BestSeller, DailySales, DateRange, SalesReport, SalesTotals
from swingby.restaurants.models import Restaurant
from swingby.spreadsheets.writing import convert_cents_to_decimal

BEST_SELLER_COUNT = 10
AMOUNT_FIELDS_BY_HEADER = {
    "Sales": "total_cents",
    "Card": "card_cents",
    "Company credit": "perk_credit_cents",
    "Rewards": "stamp_reward_cents",
    "Tax included": "tax_cents",
    "Refunded": "refunded_cents",
}

_GROSS_CENTS = col(Order.subtotal_cents) + Order.tax_cents
_IS_REFUNDED = col(Order.refunded_at).is_not(None)
_AGGREGATES_BY_FIELD = {
    "order_count": func.count().filter(IS_SALE),
    "total_cents": func.sum(_GROSS_CENTS).filter(IS_SALE),
    "card_cents": func.sum(Order.total_cents).filter(IS_SALE),
    "perk_credit_cents": func.sum(Order.perk_credit_cents).filter(IS_SALE),
    "stamp_reward_cents": func.sum(Order.stamp_reward_cents).filter(IS_SALE),
    "tax_cents": func.sum(Order.tax_cents).filter(IS_SALE),
    "refund_count": func.count().filter(_IS_REFUNDED),
    "refunded_cents": func.sum(_GROSS_CENTS).filter(_IS_REFUNDED),
}


async def build_sales_report(
    session: AsyncSession, restaurant: Restaurant, date_range: DateRange
) -> SalesReport:
    days = await _list_daily_sales(session, restaurant, date_range)
    totals = {name: sum(getattr(day, name) for day in days) for name in SalesTotals.model_fields}
    return SalesReport(
        **totals, days=days, best_sellers=await _list_best_sellers(session, restaurant, date_range)
    )


async def list_sales_rows(
    session: AsyncSession, restaurant: Restaurant, date_range: DateRange
) -> list[Sequence[object]]:
    rows: list[Sequence[object]] = [("Date", "Orders", *AMOUNT_FIELDS_BY_HEADER)]
    for day in await _list_daily_sales(session, restaurant, date_range):
        amounts = (convert_cents_to_decimal(getattr(day, name)) for name in AMOUNT_FIELDS_BY_HEADER.values())
        rows.append((day.date, day.order_count, *amounts))
    return rows


def _build_range_condition(restaurant: Restaurant, date_range: DateRange) -> ColumnElement[bool]:
    return and_(
        col(Order.restaurant_id) == restaurant.id,
        col(Order.due_at) >= get_start_of_day(date_range.first_date, restaurant.time_zone),
        col(Order.due_at) < get_end_of_day(date_range.last_date, restaurant.time_zone),
    )


async def _list_daily_sales(
    session: AsyncSession, restaurant: Restaurant, date_range: DateRange
) -> list[DailySales]:
    local_date = cast(func.timezone(restaurant.time_zone, Order.due_at), Date).label("date")
    statement = (
        select(
            local_date,
            *(func.coalesce(aggregate, 0).label(name) for name, aggregate in _AGGREGATES_BY_FIELD.items()),
        )
        .where(_build_range_condition(restaurant, date_range))
        .group_by("date")
    )
    sales_by_date = {row.date: DailySales.model_validate(row) for row in await fetch_rows(session, statement)}
    return [
        sales_by_date.get(day) or DailySales(**dict.fromkeys(_AGGREGATES_BY_FIELD, 0), date=day)
        for day in list_dates(date_range.first_date, date_range.last_date)
    ]


async def _list_best_sellers(
    session: AsyncSession, restaurant: Restaurant, date_range: DateRange
) -> list[BestSeller]:
    line = (
        func.jsonb_to_recordset(Order.lines)
        .table_valued(column("name", Text), column("quantity", Integer), column("unit_price_cents", Integer))
        .render_derived(with_types=True)
    )
    quantity = func.sum(line.c.quantity).label("quantity")
    statement = (
        select(
            line.c.name, quantity, func.sum(line.c.quantity * line.c.unit_price_cents).label("subtotal_cents")
        )
        .join_from(Order, line, true())
        .where(_build_range_condition(restaurant, date_range), IS_SALE)
        .group_by(line.c.name)
        .order_by(quantity.desc(), line.c.name)
        .limit(BEST_SELLER_COUNT)
    )
    return [BestSeller.model_validate(row) for row in await fetch_rows(session, statement)]
