from uuid import UUID

from fastapi import APIRouter, Request, Response

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.menus.cache import build_menu_etag, get_menu_json
from swingby.menus.schemas import MenuItemResponse
from swingby.restaurants.access import get_visible_restaurant

router = APIRouter(tags=["menus"])


@router.get(
    "/restaurants/{restaurant_id}/menu",
    response_model=Page[MenuItemResponse],
    responses={304: {"description": "If-None-Match names the current menu."}},
)
async def get_menu(
    context: RequestContext, user: CurrentUser, request: Request, restaurant_id: UUID
) -> Response:
    restaurant = await get_visible_restaurant(context, user, restaurant_id)
    etag = build_menu_etag(restaurant)
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(
        await get_menu_json(context.session, restaurant), headers=headers, media_type="application/json"
    )
