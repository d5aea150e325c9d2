from typing import Annotated

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.geocoding import service
from swingby.geocoding.schemas import GeocodeQuery, GeocodeResult

router = APIRouter(tags=["geocoding"])


@router.get("/geocode")
async def geocode_address(
    context: RequestContext, user: CurrentUser, query: Annotated[GeocodeQuery, Query()]
) -> Page[GeocodeResult]:
    return Page(items=await service.search_addresses(context.session, query))
