from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.restaurants import service
from swingby.restaurants.access import OwnedRestaurant, StaffAccess
from swingby.restaurants.schemas import MerchantRestaurantResponse, RestaurantCreate, RestaurantUpdate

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
