from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentClaims, CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.discovery import favorites, popular_items, search
from swingby.discovery.restaurant_details import get_restaurant_details
from swingby.discovery.schemas import (
    PopularItem,
    RestaurantListItem,
    RestaurantResponse,
    RestaurantSearchQuery,
)
from swingby.restaurants.access import get_visible_restaurant

router = APIRouter(prefix="/restaurants", tags=["discovery"])


@router.get("")
async def search_restaurants(
    context: RequestContext, claims: CurrentClaims, query: Annotated[RestaurantSearchQuery, Query()]
) -> Page[RestaurantListItem]:
    """List approved restaurants within radius of (lat, lng), nearest first."""
    return await search.search_restaurants(context, claims.user_id, query)


@router.get("/{restaurant_id}")
async def get_restaurant(
    context: RequestContext, user: CurrentUser, restaurant_id: UUID
) -> RestaurantResponse:
    return await get_restaurant_details(context, user, restaurant_id)


@router.get("/{restaurant_id}/popular-items")
async def list_popular_items(
    context: RequestContext, user: CurrentUser, restaurant_id: UUID
) -> Page[PopularItem]:
    await get_visible_restaurant(context, user, restaurant_id)
    return Page(items=await popular_items.list_popular_items(context, restaurant_id))


@router.put("/{restaurant_id}/favorite", status_code=204)
async def add_favorite(context: RequestContext, user: CurrentUser, restaurant_id: UUID) -> None:
    await get_visible_restaurant(context, user, restaurant_id)
    await favorites.add_favorite(context.session, user, restaurant_id)


@router.delete("/{restaurant_id}/favorite", status_code=204)
async def remove_favorite(context: RequestContext, user: CurrentUser, restaurant_id: UUID) -> None:
    await favorites.remove_favorite(context.session, user, restaurant_id)
