from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter

from swingby.core.approval import ApprovalStatus
from swingby.core.context import Context
from swingby.core.pagination import Page, build_page, decode_cursor
from swingby.core.rows import fetch_rows
from swingby.discovery.badges import build_badge_parameters
from swingby.discovery.schemas import RestaurantListItem, RestaurantSearchQuery
from swingby.discovery.search_statement import SearchFilters, TextMode, build_search_statement
from swingby.discovery.text_patterns import build_like_pattern, build_typo_pattern, split_terms
from swingby.restaurants.availability import calculate_availability
from swingby.restaurants.opening_hours import parse_schedule
from swingby.restaurants.position import calculate_position
from swingby.restaurants.schemas import UnavailableReason

# Opening hours are evaluated in Python, so openNow reads further rows in batches until the page is full.
OPEN_NOW_BATCH_SIZE = 250


class SearchCursor(NamedTuple):
    text_mode: TextMode
    last_distance: FiniteFloat = -1
    last_id: UUID = UUID(int=0)


class SearchRow(RestaurantListItem):
    """A list item plus what its availability and the cursor derive from, which the response leaves out."""

    status: ApprovalStatus
    paused_until: datetime | None
    hours_json: str
    closed_dates_json: str
    distance: float
    is_open: bool = False
    unavailable_reason: UnavailableReason | None = None
    closes_at: datetime | None = None
    opens_at: datetime | None = None


_ROWS_ADAPTER = TypeAdapter(list[SearchRow])
_CURSOR_ADAPTER = TypeAdapter(SearchCursor)


async def search_restaurants(
    context: Context, user_id: UUID, query: RestaurantSearchQuery
) -> Page[RestaurantListItem]:
    """Search nearest first. Typos are considered only if nothing matches query.q as typed."""
    if query.q and not split_terms(query.q):
        return Page(items=[])

    cursor = SearchCursor(TextMode.EXACT if query.q else TextMode.NONE)
    if query.cursor:
        cursor = decode_cursor(query.cursor, _CURSOR_ADAPTER)
    matches = await _find_matches(context, user_id, query, cursor)
    if query.q and not query.cursor and not matches:
        cursor = SearchCursor(TextMode.TYPO)
        matches = await _find_matches(context, user_id, query, cursor)

    return build_page(
        matches,
        query,
        get_sort_key=lambda match: SearchCursor(cursor.text_mode, match.distance, match.id),
        build_item=lambda match: match,
    )


async def _find_matches(
    context: Context, user_id: UUID, query: RestaurantSearchQuery, cursor: SearchCursor
) -> list[SearchRow]:
    """Return more than query.limit matches after cursor, or all of them if there are fewer."""
    now = context.now
    matches: list[SearchRow] = []
    row_limit = query.limit + 1
    while True:
        rows = await _fetch_batch(context, user_id, query, cursor, row_limit)
        batch = (_add_availability(row, now) for row in rows)
        matches += (match for match in batch if match.is_open or not query.open_now)
        if len(matches) > query.limit or len(rows) < row_limit:
            return matches
        cursor = SearchCursor(cursor.text_mode, rows[-1].distance, rows[-1].id)
        row_limit = OPEN_NOW_BATCH_SIZE


async def _fetch_batch(
    context: Context, user_id: UUID, query: RestaurantSearchQuery, cursor: SearchCursor, row_limit: int
) -> list[SearchRow]:
    filters = SearchFilters(
        cursor.text_mode,
        has_cuisine=bool(query.cuisine),
        favorites_only=query.favorites_only,
        accepts_points=query.accepts_points,
    )
    build_pattern = build_typo_pattern if cursor.text_mode is TextMode.TYPO else build_like_pattern
    parameters = {
        **calculate_position(query.lat, query.lng),
        **build_badge_parameters(user_id, context.now),
        "radius": query.radius,
        "cuisine": query.cuisine,
        "patterns": [build_pattern(term) for term in split_terms(query.q)],
        "last_distance": cursor.last_distance,
        "last_id": cursor.last_id,
        "row_limit": row_limit,
    }
    [(rows_json,)] = await fetch_rows(context.session, build_search_statement(filters), parameters)
    return _ROWS_ADAPTER.validate_json(rows_json)


def _add_availability(row: SearchRow, now: datetime) -> SearchRow:
    schedule = parse_schedule(row.hours_json, row.time_zone, row.closed_dates_json)
    # One dictionary update costs less than pydantic's four attribute assignments.
    vars(row).update(vars(calculate_availability(row, schedule, now)))
    return row
