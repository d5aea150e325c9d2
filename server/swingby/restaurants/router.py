from fastapi import APIRouter, UploadFile

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import Context, RequestContext
from swingby.core.pagination import Page
from swingby.restaurants import approval, pausing, photos, service
from swingby.restaurants.access import CurrentStaffAccess, OwnedRestaurant, list_staff_accesses
from swingby.restaurants.availability import get_availability
from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import (
    MerchantRestaurantResponse,
    PauseRequest,
    RestaurantCreate,
    RestaurantSettings,
    RestaurantUpdate,
)

router = APIRouter(prefix="/merchant/restaurants", tags=["restaurants"])


def _build_response(
    context: Context, restaurant: Restaurant, *, is_owner: bool
) -> MerchantRestaurantResponse:
    return MerchantRestaurantResponse(
        **RestaurantSettings.read_fields(restaurant),
        **dict(get_availability(restaurant, context.now)),
        is_owner=is_owner,
    )


@router.get("")
async def list_merchant_restaurants(
    context: RequestContext, user: CurrentUser
) -> Page[MerchantRestaurantResponse]:
    accesses = await list_staff_accesses(context.session, user)
    return Page(
        items=[_build_response(context, access.restaurant, is_owner=access.is_owner) for access in accesses]
    )


@router.post("", status_code=201)
async def create_restaurant(
    context: RequestContext, user: CurrentUser, body: RestaurantCreate
) -> MerchantRestaurantResponse:
    restaurant = await service.create_restaurant(context, user, body)
    return _build_response(context, restaurant, is_owner=True)


@router.patch("/{restaurant_id}")
async def update_restaurant(
    context: RequestContext, restaurant: OwnedRestaurant, body: RestaurantUpdate
) -> MerchantRestaurantResponse:
    await service.update_restaurant(context.session, restaurant, body)
    return _build_response(context, restaurant, is_owner=True)


@router.post("/{restaurant_id}/submit")
async def submit_restaurant(
    context: RequestContext, restaurant: OwnedRestaurant
) -> MerchantRestaurantResponse:
    await approval.submit_restaurant(context, restaurant)
    return _build_response(context, restaurant, is_owner=True)


@router.put("/{restaurant_id}/photo")
async def upload_restaurant_photo(
    context: RequestContext, user: CurrentUser, restaurant: OwnedRestaurant, file: UploadFile
) -> MerchantRestaurantResponse:
    await photos.upload_restaurant_photo(context, user, restaurant, await file.read())
    return _build_response(context, restaurant, is_owner=True)


@router.delete("/{restaurant_id}/photo", status_code=204)
async def delete_restaurant_photo(context: RequestContext, restaurant: OwnedRestaurant) -> None:
    await photos.set_restaurant_photo(context.session, restaurant, None)


@router.put("/{restaurant_id}/pause")
async def pause_orders(
    context: RequestContext, access: CurrentStaffAccess, body: PauseRequest
) -> MerchantRestaurantResponse:
    await pausing.pause_orders(context, access.restaurant, body.minutes)
    return _build_response(context, access.restaurant, is_owner=access.is_owner)


@router.delete("/{restaurant_id}/pause")
async def resume_orders(context: RequestContext, access: CurrentStaffAccess) -> MerchantRestaurantResponse:
    await pausing.resume_orders(context.session, access.restaurant)
    return _build_response(context, access.restaurant, is_owner=access.is_owner)
