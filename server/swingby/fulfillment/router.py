from uuid import UUID

from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.fulfillment import order_actions, run_closing
from swingby.orders.history import build_order_response, get_own_order
from swingby.orders.schemas import OrderResponse
from swingby.runs.details import get_run_details
from swingby.runs.schemas import RunResponse

router = APIRouter(tags=["fulfillment"])


@router.post("/orders/{order_id}/cancel")
async def cancel_order(context: RequestContext, user: CurrentUser, order_id: UUID) -> OrderResponse:
    order, restaurant = await get_own_order(context, user, order_id)
    await order_actions.cancel_order(context, order, restaurant)
    return build_order_response(order, restaurant, context.now)


@router.post("/runs/{run_id}/send")
async def send_run(context: RequestContext, user: CurrentUser, run_id: UUID) -> RunResponse:
    await run_closing.send_run(context, user, run_id)
    return await get_run_details(context, user, run_id)


@router.post("/runs/{run_id}/cancel")
async def cancel_run(context: RequestContext, user: CurrentUser, run_id: UUID) -> RunResponse:
    await run_closing.cancel_run(context, user, run_id)
    return await get_run_details(context, user, run_id)
