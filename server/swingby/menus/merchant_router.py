from uuid import UUID

from fastapi import APIRouter, UploadFile

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.menus import arrangement, photos, service, stock
from swingby.menus.schemas import (
    CategoryDeletion,
    CategoryRename,
    MenuItemCreate,
    MenuItemResponse,
    MenuItemUpdate,
    MenuOrder,
    StockUpdate,
)
from swingby.restaurants.access import CurrentStaffAccess, OwnedRestaurant

router = APIRouter(prefix="/merchant/restaurants/{restaurant_id}", tags=["menus"])


@router.post("/menu-items", status_code=201)
async def create_menu_item(
    context: RequestContext, restaurant: OwnedRestaurant, body: MenuItemCreate
) -> MenuItemResponse:
    item = await service.create_menu_item(context.session, restaurant.id, body)
    return MenuItemResponse.model_validate(item)


@router.patch("/menu-items/{menu_item_id}")
async def update_menu_item(
    context: RequestContext, restaurant: OwnedRestaurant, menu_item_id: UUID, body: MenuItemUpdate
) -> MenuItemResponse:
    item = await service.update_menu_item(context.session, restaurant.id, menu_item_id, body)
    return MenuItemResponse.model_validate(item)


@router.delete("/menu-items/{menu_item_id}", status_code=204)
async def delete_menu_item(context: RequestContext, restaurant: OwnedRestaurant, menu_item_id: UUID) -> None:
    await service.delete_menu_item(context.session, restaurant.id, menu_item_id)


@router.put("/menu-items/{menu_item_id}/photo")
async def upload_menu_item_photo(
    context: RequestContext,
    user: CurrentUser,
    restaurant: OwnedRestaurant,
    menu_item_id: UUID,
    file: UploadFile,
) -> MenuItemResponse:
    item = await photos.upload_menu_item_photo(context, user, restaurant.id, menu_item_id, await file.read())
    return MenuItemResponse.model_validate(item)


@router.delete("/menu-items/{menu_item_id}/photo", status_code=204)
async def delete_menu_item_photo(
    context: RequestContext, restaurant: OwnedRestaurant, menu_item_id: UUID
) -> None:
    await photos.set_menu_item_photo(context.session, restaurant.id, menu_item_id, None)


@router.put("/menu-items/{menu_item_id}/stock")
async def set_stock_status(
    context: RequestContext, access: CurrentStaffAccess, menu_item_id: UUID, body: StockUpdate
) -> MenuItemResponse:
    item = await stock.set_stock_status(context, access.restaurant, menu_item_id, body)
    return MenuItemResponse.model_validate(item)


@router.put("/menu/order", status_code=204)
async def sort_menu(context: RequestContext, restaurant: OwnedRestaurant, body: MenuOrder) -> None:
    await arrangement.sort_menu(context.session, restaurant.id, body.menu_item_ids)


@router.post("/menu/category-renames", status_code=204)
async def rename_category(context: RequestContext, restaurant: OwnedRestaurant, body: CategoryRename) -> None:
    await arrangement.rename_category(context.session, restaurant.id, body)


@router.post("/menu/category-deletions", status_code=204)
async def delete_category(
    context: RequestContext, restaurant: OwnedRestaurant, body: CategoryDeletion
) -> None:
    """Delete every item of the category. An unknown name succeeds too, so that a retry does."""
    await arrangement.delete_category(context.session, restaurant.id, body.name)
