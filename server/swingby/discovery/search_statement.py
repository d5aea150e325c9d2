"""The SQL of the restaurant search. Building a statement costs more than running it, so each is cached."""

from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import Float, Select, Subquery, Text, Uuid, bindparam, cast, func, select, tuple_
from sqlmodel import col

from swingby.restaurants.models import IS_LISTED, Restaurant
from swingby.restaurants.position import POSITION_COLUMNS
from swingby.restaurants.schemas import RestaurantSummary


@dataclass(frozen=True)
class SearchFilters:
    """Which optional parameters a statement has."""

    has_cuisine: bool
    has_cursor: bool


@cache
def build_search_statement(filters: SearchFilters) -> Select[*tuple[Any, ...]]:
    """Select plain rows, because loading 30 ORM instances would double the cost of the request."""
    page = _build_page_subquery(filters)
    return (
        select(
            *(getattr(Restaurant, name) for name in RestaurantSummary.model_fields),
            col(Restaurant.status),
            col(Restaurant.paused_until),
            cast(Restaurant.hours, Text).label("hours_json"),
            cast(Restaurant.closed_dates, Text).label("closed_dates_json"),
            page.c.distance,
        )
        .join(page, page.c.id == Restaurant.id)
        .order_by(page.c.distance, page.c.id)
    )


def _build_page_subquery(filters: SearchFilters) -> Subquery:
    """Select only id and distance, which the position index holds without a visit to the table."""
    radius = bindparam("radius", type_=Float)
    axes = [(column, bindparam(column.name, type_=Float)) for column in POSITION_COLUMNS]
    x, y, z = (column - origin for column, origin in axes)
    distance = func.sqrt(x * x + y * y + z * z, type_=Float).label("distance")

    statement = select(col(Restaurant.id), distance).where(
        IS_LISTED,
        *(column.between(origin - radius, origin + radius) for column, origin in axes),
        distance <= radius,
    )
    if filters.has_cuisine:
        statement = statement.where(col(Restaurant.cuisines).any_() == bindparam("cuisine", type_=Text))
    if filters.has_cursor:
        last_sort_key = tuple_(bindparam("last_distance", type_=Float), bindparam("last_id", type_=Uuid))
        statement = statement.where(tuple_(distance, col(Restaurant.id)) > last_sort_key)
    return statement.order_by(distance, col(Restaurant.id)).limit(bindparam("row_limit")).subquery()
