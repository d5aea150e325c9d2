from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import Row

from swingby.core.context import Context
from swingby.core.pagination import Page, build_page, decode_cursor
from swingby.discovery.schemas import RestaurantListItem, RestaurantSearchQuery
from swingby.discovery.search_statement import SearchFilters, build_search_statement
from swingby.restaurants.availability import calculate_availability
from swingby.restaurants.opening_hours import parse_schedule
from swingby.restaurants.position import calculate_position

_DISTANCE_SORT_KEY = TypeAdapter(tuple[FiniteFloat, UUID])


async def search_restaurants(context: Context, query: RestaurantSearchQuery) -> Page[RestaurantListItem]:
    last_distance, last_id = decode_cursor(query.cursor, _DISTANCE_SORT_KEY) if query.cursor else (None, None)
    connection = await context.session.connection()
    result = await connection.execute(
        build_search_statement(SearchFilters(has_cuisine=bool(query.cuisine), has_cursor=bool(query.cursor))),
        {
            **calculate_position(query.lat, query.lng),
            "radius": query.radius,
            "cuisine": query.cuisine,
            "last_distance": last_distance,
            "last_id": last_id,
            "row_limit": query.limit + 1,
        },
    )
    now = context.now
    return build_page(
        result.all(),
        query,
        get_sort_key=lambda row: (row.distance, row.id),
        build_item=lambda row: _build_list_item(row, now),
    )


def _build_list_item(row: Row[*tuple[Any, ...]], now: datetime) -> RestaurantListItem:
    schedule = parse_schedule(row.hours_json, row.time_zone, row.closed_dates_json)
    return RestaurantListItem(
        **row._asdict(),
        **dict(calculate_availability(row, schedule, now)),
        distance_meters=round(row.distance),
    )
