from typing import Annotated

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.geocoding import service
from swingby.geocoding.points import Point
from swingby.geocoding.reverse_lookup import find_nearest_address
from swingby.geocoding.schemas import GeocodeQuery, GeocodeResult, ReverseGeocodeQuery

router = APIRouter(tags=["geocoding"])


@router.get("/geocode")
async def geocode_address(
    context: RequestContext, user: CurrentUser, query: Annotated[GeocodeQuery, Query()]
) -> Page[GeocodeResult]:
    return Page(items=await service.search_addresses(context.session, query))


@router.get("/geocode/reverse")
async def reverse_geocode_position(
    context: RequestContext, user: CurrentUser, query: Annotated[ReverseGeocodeQuery, Query()]
) -> Page[GeocodeResult]:
    """Return the nearest imported address within 150 m, or no item."""
    address = await find_nearest_address(context.session, Point(query.lat, query.lng))
    return Page(items=[address] if address else [])
