from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlmodel import col, literal, select, tuple_

from swingby.core.approval import ApprovalStatus
from swingby.core.context import Context
from swingby.core.pagination import Page, build_page, decode_cursor
from swingby.discovery.geography import build_bounding_box_condition, build_distance_expression
from swingby.discovery.schemas import RestaurantListItem, RestaurantSearchQuery
from swingby.restaurants.availability import get_availability
from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import RestaurantSummary

_DISTANCE_SORT_KEY = TypeAdapter(tuple[FiniteFloat, UUID])


async def search_restaurants(context: Context, query: RestaurantSearchQuery) -> Page[RestaurantListItem]:
    distance = build_distance_expression(query.lat, query.lng)
    statement = select(Restaurant, distance).where(
        Restaurant.status == ApprovalStatus.APPROVED,
        build_bounding_box_condition(query.lat, query.lng, query.radius),
        distance <= query.radius,
    )
    if query.cuisine:
        statement = statement.where(col(Restaurant.cuisines).contains([query.cuisine]))
    if query.cursor:
        last_distance, last_id = decode_cursor(query.cursor, _DISTANCE_SORT_KEY)
        statement = statement.where(
            tuple_(distance, col(Restaurant.id)) > tuple_(literal(last_distance), literal(last_id))
        )
    statement = statement.order_by(distance, col(Restaurant.id)).limit(query.limit + 1)

    now = context.now
    return build_page(
        (await context.session.exec(statement)).all(),
        query,
        get_sort_key=lambda row: (row[1], row[0].id),
        build_item=lambda row: RestaurantListItem(
            **RestaurantSummary.read_fields(row[0]),
            **dict(get_availability(row[0], now)),
            distance_meters=round(row[1]),
        ),
    )
