from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.menu_import import service
from swingby.menu_import.schemas import (
    ColumnMapping,
    MenuCopyRequest,
    MenuImportPreview,
    MenuImportRequest,
    MergeCounts,
)
from swingby.restaurants.access import OwnedRestaurant, get_staff_access

router = APIRouter(prefix="/merchant/restaurants/{restaurant_id}/menu", tags=["menu import"])


@router.post("/import-preview")
async def preview_menu_import(
    context: RequestContext,
    restaurant: OwnedRestaurant,
    file: UploadFile,
    mapping: Annotated[ColumnMapping, Query()],
) -> MenuImportPreview:
    """Read a CSV or XLSX menu. Nothing is written. Query parameters replace the detected mapping."""
    has_mapping = bool(mapping.model_dump(exclude_none=True))
    return await service.preview_import(
        context, restaurant.id, await file.read(), mapping if has_mapping else None
    )


@router.post("/import")
async def import_menu(
    context: RequestContext, restaurant: OwnedRestaurant, body: MenuImportRequest
) -> MergeCounts:
    return await service.import_items(context.session, restaurant.id, body.items)


@router.post("/copy")
async def copy_menu(
    context: RequestContext, user: CurrentUser, restaurant: OwnedRestaurant, body: MenuCopyRequest
) -> MergeCounts:
    source_access = await get_staff_access(context, user, body.source_restaurant_id)
    source_access.require_owner()
    return await service.copy_menu(context.session, body.source_restaurant_id, restaurant.id)
