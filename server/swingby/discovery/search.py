from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.pagination import Page, build_page, decode_cursor
from swingby.core.rows import AnyRow, fetch_rows
from swingby.discovery.badges import build_badge_parameters
from swingby.discovery.schemas import RestaurantListItem, RestaurantSearchQuery
from swingby.discovery.search_statement import SearchFilters, TextMode, build_search_statement
from swingby.discovery.text_patterns import build_like_pattern, build_typo_pattern, split_terms
from swingby.restaurants.availability import calculate_availability
from swingby.restaurants.opening_hours import parse_schedule
from swingby.restaurants.position import calculate_position
from swingby.restaurants.schemas import Availability

# Opening hours are evaluated in Python, so openNow reads further rows in batches until the page is full.
OPEN_NOW_BATCH_SIZE = 250


class SearchCursor(NamedTuple):
    text_mode: TextMode
    last_distance: FiniteFloat = -1
    last_id: UUID = UUID(int=0)


class SearchMatch(NamedTuple):
    row: AnyRow
    availability: Availability


_CURSOR_ADAPTER = TypeAdapter(SearchCursor)


async def search_restaurants(
    context: Context, user: User, query: RestaurantSearchQuery
) -> Page[RestaurantListItem]:
    """Search nearest first. Typos are considered only if nothing matches query.q as typed."""
    if query.q and not split_terms(query.q):
        return Page(items=[])

    cursor = SearchCursor(TextMode.EXACT if query.q else TextMode.NONE)
    if query.cursor:
        cursor = decode_cursor(query.cursor, _CURSOR_ADAPTER)
    matches = await _find_matches(context, user, query, cursor)
    if query.q and not query.cursor and not matches:
        cursor = SearchCursor(TextMode.TYPO)
        matches = await _find_matches(context, user, query, cursor)

    return build_page(
        matches,
        query,
        get_sort_key=lambda match: SearchCursor(cursor.text_mode, match.row.distance, match.row.id),
        build_item=lambda match: RestaurantListItem(
            **match.row._asdict(), **dict(match.availability), distance_meters=round(match.row.distance)
        ),
    )


async def _find_matches(
    context: Context, user: User, query: RestaurantSearchQuery, cursor: SearchCursor
) -> list[SearchMatch]:
    """Return more than query.limit matches after cursor, or all of them if there are fewer."""
    now = context.now
    matches: list[SearchMatch] = []
    row_limit = query.limit + 1
    while True:
        rows = await _fetch_batch(context, user, query, cursor, row_limit)
        batch = (_evaluate_row(row, now) for row in rows)
        matches += (match for match in batch if match.availability.is_open or not query.open_now)
        if len(matches) > query.limit or len(rows) < row_limit:
            return matches
        cursor = SearchCursor(cursor.text_mode, rows[-1].distance, rows[-1].id)
        row_limit = OPEN_NOW_BATCH_SIZE


async def _fetch_batch(
    context: Context, user: User, query: RestaurantSearchQuery, cursor: SearchCursor, row_limit: int
) -> Sequence[AnyRow]:
    filters = SearchFilters(
        cursor.text_mode,
        has_cuisine=bool(query.cuisine),
        favorites_only=query.favorites_only,
        accepts_points=query.accepts_points,
    )
    build_pattern = build_typo_pattern if cursor.text_mode is TextMode.TYPO else build_like_pattern
    parameters = {
        **calculate_position(query.lat, query.lng),
        **build_badge_parameters(user, context.now),
        "radius": query.radius,
        "cuisine": query.cuisine,
        "patterns": [build_pattern(term) for term in split_terms(query.q)],
        "last_distance": cursor.last_distance,
        "last_id": cursor.last_id,
        "row_limit": row_limit,
    }
    return await fetch_rows(context.session, build_search_statement(filters), parameters)


def _evaluate_row(row: AnyRow, now: datetime) -> SearchMatch:
    schedule = parse_schedule(row.hours_json, row.time_zone, row.closed_dates_json)
    return SearchMatch(row, calculate_availability(row, schedule, now))
