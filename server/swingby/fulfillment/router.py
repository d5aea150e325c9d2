from uuid import UUID

from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.fulfillment import order_actions, queue
from swingby.fulfillment.access import CurrentOrderAccess
from swingby.fulfillment.schemas import AcceptRequest, MerchantOrderFields, QueueEntry, RejectRequest
from swingby.orders.history import build_order_response, get_own_order
from swingby.orders.schemas import OrderResponse
from swingby.restaurants.access import CurrentStaffAccess

router = APIRouter(tags=["fulfillment"])


@router.post("/orders/{order_id}/cancel")
async def cancel_order(context: RequestContext, user: CurrentUser, order_id: UUID) -> OrderResponse:
    order, restaurant = await get_own_order(context, user, order_id)
    await order_actions.cancel_order(context, order)
    return build_order_response(order, restaurant, context.now)


@router.get("/merchant/restaurants/{restaurant_id}/queue")
async def get_queue(context: RequestContext, access: CurrentStaffAccess) -> Page[QueueEntry]:
    return Page(items=await queue.list_queue_entries(context, access.restaurant.id))


@router.post("/merchant/orders/{order_id}/accept")
async def accept_order(
    context: RequestContext, access: CurrentOrderAccess, body: AcceptRequest
) -> MerchantOrderFields:
    await order_actions.accept_order(context, access.order, access.restaurant, body.prep_minutes)
    return MerchantOrderFields.model_validate(access.order)


@router.post("/merchant/orders/{order_id}/reject")
async def reject_order(
    context: RequestContext, access: CurrentOrderAccess, body: RejectRequest
) -> MerchantOrderFields:
    await order_actions.reject_order(context, access.order, access.restaurant, body.reason)
    return MerchantOrderFields.model_validate(access.order)


@router.post("/merchant/orders/{order_id}/ready")
async def mark_order_ready(context: RequestContext, access: CurrentOrderAccess) -> MerchantOrderFields:
    await order_actions.mark_order_ready(context, access.order, access.restaurant)
    return MerchantOrderFields.model_validate(access.order)


@router.post("/merchant/orders/{order_id}/collect")
async def mark_order_collected(context: RequestContext, access: CurrentOrderAccess) -> MerchantOrderFields:
    await order_actions.mark_order_collected(context, access.order, access.restaurant)
    return MerchantOrderFields.model_validate(access.order)
