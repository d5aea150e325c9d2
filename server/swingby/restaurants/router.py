from fastapi import APIRouter, UploadFile

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.restaurants import pausing, service
from swingby.restaurants.access import CurrentStaffAccess, OwnedRestaurant, StaffAccess
from swingby.restaurants.schemas import (
    MerchantRestaurantResponse,
    PauseRequest,
    RestaurantCreate,
    RestaurantUpdate,
)

router = APIRouter(prefix="/merchant/restaurants", tags=["restaurants"])


@router.get("")
async def list_merchant_restaurants(
    context: RequestContext, user: CurrentUser
) -> Page[MerchantRestaurantResponse]:
    accesses = await service.list_staff_accesses(context.session, user)
    return Page(items=[service.build_merchant_response(access, context.now) for access in accesses])


@router.post("", status_code=201)
async def create_restaurant(
    context: RequestContext, user: CurrentUser, body: RestaurantCreate
) -> MerchantRestaurantResponse:
    restaurant = await service.create_restaurant(context, user, body)
    return service.build_merchant_response(StaffAccess(restaurant, is_owner=True), context.now)


@router.patch("/{restaurant_id}")
async def update_restaurant(
    context: RequestContext, restaurant: OwnedRestaurant, body: RestaurantUpdate
) -> MerchantRestaurantResponse:
    await service.update_restaurant(context.session, restaurant, body)
    return service.build_merchant_response(StaffAccess(restaurant, is_owner=True), context.now)


@router.post("/{restaurant_id}/submit")
async def submit_restaurant(
    context: RequestContext, restaurant: OwnedRestaurant
) -> MerchantRestaurantResponse:
    await service.submit_restaurant(context, restaurant)
    return service.build_merchant_response(StaffAccess(restaurant, is_owner=True), context.now)


@router.put("/{restaurant_id}/photo")
async def upload_restaurant_photo(
    context: RequestContext, restaurant: OwnedRestaurant, file: UploadFile
) -> MerchantRestaurantResponse:
    await service.set_restaurant_photo(context, restaurant, await file.read())
    return service.build_merchant_response(StaffAccess(restaurant, is_owner=True), context.now)


@router.delete("/{restaurant_id}/photo", status_code=204)
async def delete_restaurant_photo(context: RequestContext, restaurant: OwnedRestaurant) -> None:
    await service.set_restaurant_photo(context, restaurant, None)


@router.put("/{restaurant_id}/pause")
async def pause_orders(
    context: RequestContext, access: CurrentStaffAccess, body: PauseRequest
) -> MerchantRestaurantResponse:
    await pausing.pause_orders(context, access.restaurant, body.minutes)
    return service.build_merchant_response(access, context.now)


@router.delete("/{restaurant_id}/pause")
async def resume_orders(context: RequestContext, access: CurrentStaffAccess) -> MerchantRestaurantResponse:
    await pausing.resume_orders(context.session, access.restaurant)
    return service.build_merchant_response(access, context.now)
