from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.discovery import search
from swingby.discovery.schemas import RestaurantListItem, RestaurantResponse, RestaurantSearchQuery
from swingby.restaurants.access import get_visible_restaurant
from swingby.restaurants.availability import get_availability
from swingby.restaurants.schemas import RestaurantSummary

router = APIRouter(prefix="/restaurants", tags=["discovery"])


@router.get("")
async def search_restaurants(
    context: RequestContext, user: CurrentUser, query: Annotated[RestaurantSearchQuery, Query()]
) -> Page[RestaurantListItem]:
    """List approved restaurants within radius of (lat, lng), nearest first."""
    return await search.search_restaurants(context, query)


@router.get("/{restaurant_id}")
async def get_restaurant(
    context: RequestContext, user: CurrentUser, restaurant_id: UUID
) -> RestaurantResponse:
    restaurant = await get_visible_restaurant(context, user, restaurant_id)
    return RestaurantResponse(
        **RestaurantSummary.read_fields(restaurant),
        **dict(get_availability(restaurant, context.now)),
        hours=restaurant.hours,
    )
