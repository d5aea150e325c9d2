from uuid import UUID

from fastapi import APIRouter, Request, Response

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.menus import service
from swingby.menus.cache import build_menu_etag, get_menu_json
from swingby.menus.schemas import MenuItemCreate, MenuItemResponse, MenuItemUpdate
from swingby.restaurants.access import OwnedRestaurant, get_visible_restaurant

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


@router.post("/merchant/restaurants/{restaurant_id}/menu-items", status_code=201)
async def create_menu_item(
    context: RequestContext, restaurant: OwnedRestaurant, body: MenuItemCreate
) -> MenuItemResponse:
    [item] = await service.create_menu_items(context.session, restaurant.id, [body])
    return MenuItemResponse.model_validate(item)


@router.patch("/merchant/restaurants/{restaurant_id}/menu-items/{menu_item_id}")
async def update_menu_item(
    context: RequestContext, restaurant: OwnedRestaurant, menu_item_id: UUID, body: MenuItemUpdate
) -> MenuItemResponse:
    item = await service.update_menu_item(context.session, restaurant.id, menu_item_id, body)
    return MenuItemResponse.model_validate(item)


@router.delete("/merchant/restaurants/{restaurant_id}/menu-items/{menu_item_id}", status_code=204)
async def delete_menu_item(context: RequestContext, restaurant: OwnedRestaurant, menu_item_id: UUID) -> None:
    await service.delete_menu_item(context.session, restaurant.id, menu_item_id)
