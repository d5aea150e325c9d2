"""The SQL of the restaurant search. Building a statement costs more than running it, so each is cached."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from sqlalchemy import (
    ColumnElement,
    Float,
    Subquery,
    Text,
    Uuid,
    all_,
    bindparam,
    cast,
    func,
    null,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by
from sqlmodel import col

from swingby.core.rows import AnySelect, build_json_object
from swingby.discovery.badges import BADGE_COLUMNS
from swingby.discovery.models import Favorite
from swingby.discovery.schemas import MatchingMenuItem
from swingby.menus.models import MenuItem
from swingby.restaurants.models import IS_LISTED, MENU_SEARCH_TEXT, Restaurant
from swingby.restaurants.position import POSITION_COLUMNS
from swingby.restaurants.schemas import RestaurantSummary

_ALL_PATTERNS = all_(bindparam("patterns", type_=ARRAY(Text)))


class TextMode(StrEnum):
    NONE = "none"
    # LIKE patterns over the name, the cuisines and the menu.
    EXACT = "exact"
    # Regular expressions over the name and the cuisines.
    TYPO = "typo"


@dataclass(frozen=True)
class SearchFilters:
    """Which optional conditions a statement has."""

    text_mode: TextMode
    has_cuisine: bool
    favorites_only: bool
    accepts_points: bool


@cache
def build_search_statement(filters: SearchFilters) -> AnySelect:
    """Select the page as the JSON text of a list of SearchRow."""
    page = _build_page_subquery(filters)
    row = build_json_object(
        RestaurantSummary,
        Restaurant,
        *BADGE_COLUMNS,
        col(Restaurant.status).label("status"),
        col(Restaurant.paused_until).label("paused_until"),
        cast(Restaurant.hours, Text).label("hours_json"),
        cast(Restaurant.closed_dates, Text).label("closed_dates_json"),
        page.c.distance.label("distance"),
        func.round(page.c.distance).label("distance_meters"),
        page.c.matching_item.label("matching_item"),
    )
    rows = func.json_agg(aggregate_order_by(row, page.c.distance, page.c.id))
    return select(func.coalesce(cast(rows, Text), "[]")).join_from(
        Restaurant, page, page.c.id == Restaurant.id
    )


def _build_page_subquery(filters: SearchFilters) -> Subquery:
    statement = _select_nearest_first(filters)
    if filters.text_mode is TextMode.TYPO:
        statement = statement.where(col(Restaurant.search_text).regexp_match(_ALL_PATTERNS))
    if filters.text_mode is TextMode.EXACT:
        statement = _filter_by_name_or_menu_item(statement)
    else:
        statement = statement.add_columns(null().label("matching_item"))
    return statement.limit(bindparam("row_limit")).subquery()


def _select_nearest_first(filters: SearchFilters) -> AnySelect:
    """Select only id and distance, which the position index holds without a visit to the table."""
    radius = bindparam("radius", type_=Float)
    axes = [(column, bindparam(column.name, type_=Float)) for column in POSITION_COLUMNS]
    x, y, z = (column - origin for column, origin in axes)
    distance = func.sqrt(x * x + y * y + z * z, type_=Float).label("distance")
    last_sort_key = tuple_(bindparam("last_distance", type_=Float), bindparam("last_id", type_=Uuid))

    statement = select(col(Restaurant.id), distance).where(
        IS_LISTED,
        *(column.between(origin - radius, origin + radius) for column, origin in axes),
        distance <= radius,
        tuple_(distance, col(Restaurant.id)) > last_sort_key,
    )
    if filters.has_cuisine:
        statement = statement.where(col(Restaurant.cuisines).any_() == bindparam("cuisine", type_=Text))
    if filters.accepts_points:
        statement = statement.where(col(Restaurant.accepts_points))
    if filters.favorites_only:
        statement = statement.join(Favorite).where(col(Favorite.user_id) == bindparam("user_id"))
    return statement.order_by(distance, col(Restaurant.id))


def _filter_by_name_or_menu_item(nearest_first: AnySelect) -> AnySelect:
    """Keep the restaurants where every pattern matches the name and cuisines plus at most one menu item."""
    # Each OFFSET keeps the planner from merging a subquery, so rows are read only until the page is full.
    candidates = nearest_first.offset(0).subquery()
    restaurant = (
        select(col(Restaurant.id), col(Restaurant.search_text))
        .where(
            col(Restaurant.id) == candidates.c.id,
            (col(Restaurant.search_text) + MENU_SEARCH_TEXT).like(_ALL_PATTERNS),
        )
        .offset(0)
        .lateral()
    )
    name_matches: ColumnElement[bool] = restaurant.c.search_text.like(_ALL_PATTERNS)
    item_matches = col(MenuItem.search_text).like(_ALL_PATTERNS)
    combined_text = restaurant.c.search_text + MenuItem.search_text
    combination_matches = ~name_matches & combined_text.like(_ALL_PATTERNS)
    matching_item = (
        select(build_json_object(MatchingMenuItem, MenuItem).label("json"))
        .where(col(MenuItem.restaurant_id) == restaurant.c.id, item_matches | combination_matches)
        .order_by(col(MenuItem.available).desc(), col(MenuItem.sort_index))
        .limit(1)
        .lateral()
    )
    return (
        select(candidates.c.id, candidates.c.distance, matching_item.c.json.label("matching_item"))
        .join_from(candidates, restaurant, true())
        .outerjoin(matching_item, true())
        .where(name_matches | matching_item.c.json.is_not(None))
        .order_by(candidates.c.distance, candidates.c.id)
    )
