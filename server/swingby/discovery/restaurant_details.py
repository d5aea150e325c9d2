from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.rows import fetch_rows
from swingby.discovery.badges import BADGE_COLUMNS, build_badge_parameters
from swingby.discovery.schemas import RestaurantResponse
from swingby.restaurants.access import get_visible_restaurant
from swingby.restaurants.availability import get_availability
from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import RestaurantSummary

_SELECT_BADGES = select(*BADGE_COLUMNS).where(col(Restaurant.id) == bindparam("restaurant_id"))


async def get_restaurant_details(context: Context, user: User, restaurant_id: UUID) -> RestaurantResponse:
    restaurant = await get_visible_restaurant(context, user, restaurant_id)
    parameters = build_badge_parameters(user.id, context.now) | {"restaurant_id": restaurant_id}
    [badges] = await fetch_rows(context.session, _SELECT_BADGES, parameters)
    return RestaurantResponse(
        **RestaurantSummary.read_fields(restaurant),
        **dict(get_availability(restaurant, context.now)),
        **badges._asdict(),
        hours=restaurant.hours,
    )
