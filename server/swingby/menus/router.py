from uuid import UUID

from fastapi import APIRouter, Request, Response

from swingby.accounts.authentication import CurrentClaims
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.menus.cache import get_menu_etag, get_menu_json
from swingby.menus.schemas import MenuItemResponse

router = APIRouter(tags=["menus"])


@router.get(
    "/restaurants/{restaurant_id}/menu",
    response_model=Page[MenuItemResponse],
    responses={304: {"description": "If-None-Match names the current menu."}},
)
async def get_menu(
    context: RequestContext, claims: CurrentClaims, request: Request, restaurant_id: UUID
) -> Response:
    etag = await get_menu_etag(context, claims, restaurant_id)
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(
        await get_menu_json(context.session, restaurant_id, etag),
        headers=headers,
        media_type="application/json",
    )
