from uuid import UUID

from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.checkout import pickup_slots, quotes, reorder, service
from swingby.checkout.schemas import OrderCreate, PickupSlot, QuoteRequest, QuoteResponse, ReorderResponse
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.orders.schemas import OrderResponse
from swingby.restaurants.access import get_visible_restaurant

router = APIRouter(tags=["checkout"])


@router.get("/restaurants/{restaurant_id}/pickup-slots")
async def list_pickup_slots(
    context: RequestContext, user: CurrentUser, restaurant_id: UUID
) -> Page[PickupSlot]:
    restaurant = await get_visible_restaurant(context, user, restaurant_id)
    return Page(items=await pickup_slots.list_pickup_slots(context, restaurant))


@router.post("/orders/quote")
async def quote_order(context: RequestContext, user: CurrentUser, body: QuoteRequest) -> QuoteResponse:
    """Price a cart. It fails with the same 409 and 422 errors as placing the order would."""
    return await quotes.quote_cart(context, user, body)


@router.post("/orders", status_code=201)
async def place_order(context: RequestContext, user: CurrentUser, body: OrderCreate) -> OrderResponse:
    return await service.place_order(context, user, body)


@router.get("/orders/{order_id}/reorder")
async def prepare_reorder(context: RequestContext, user: CurrentUser, order_id: UUID) -> ReorderResponse:
    return await reorder.prepare_reorder(context, user, order_id)
