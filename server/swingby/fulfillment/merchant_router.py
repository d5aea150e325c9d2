from typing import Annotated

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.fulfillment import acceptance, order_actions, order_history, queue
from swingby.fulfillment.access import StaffOrder, StaffRun
from swingby.fulfillment.order_batch import OrderBatch
from swingby.fulfillment.schemas import (
    AcceptRequest,
    DelayRequest,
    HistoryOrder,
    MerchantOrderFields,
    OrderHistoryQuery,
    QueueEntry,
    RejectRequest,
)
from swingby.restaurants.access import CurrentStaffAccess, get_staff_access

router = APIRouter(prefix="/merchant", tags=["fulfillment"])


def _build_order_response(batch: OrderBatch) -> MerchantOrderFields:
    return MerchantOrderFields.model_validate(batch.orders[0])


def _build_run_response(batch: OrderBatch) -> Page[MerchantOrderFields]:
    return Page(items=[MerchantOrderFields.model_validate(order) for order in batch.orders])


@router.get("/restaurants/{restaurant_id}/queue")
async def get_queue(context: RequestContext, access: CurrentStaffAccess) -> Page[QueueEntry]:
    return Page(items=await queue.list_queue_entries(context, access.restaurant.id))


@router.get("/restaurants/{restaurant_id}/orders")
async def list_restaurant_orders(
    context: RequestContext, access: CurrentStaffAccess, query: Annotated[OrderHistoryQuery, Query()]
) -> Page[HistoryOrder]:
    return await order_history.list_restaurant_orders(context.session, access, query)


@router.post("/orders/{order_id}/accept")
async def accept_order(
    context: RequestContext, batch: StaffOrder, body: AcceptRequest
) -> MerchantOrderFields:
    await acceptance.accept_orders(context, batch, body.prep_minutes)
    return _build_order_response(batch)


@router.post("/orders/{order_id}/reject")
async def reject_order(
    context: RequestContext, batch: StaffOrder, body: RejectRequest
) -> MerchantOrderFields:
    await order_actions.reject_orders(context, batch, body.reason)
    return _build_order_response(batch)


@router.post("/orders/{order_id}/ready")
async def mark_order_ready(context: RequestContext, batch: StaffOrder) -> MerchantOrderFields:
    await order_actions.mark_orders_ready(context, batch)
    return _build_order_response(batch)


@router.post("/orders/{order_id}/collect")
async def mark_order_collected(context: RequestContext, batch: StaffOrder) -> MerchantOrderFields:
    await order_actions.mark_orders_collected(context, batch)
    return _build_order_response(batch)


@router.post("/orders/{order_id}/delay")
async def delay_order(context: RequestContext, batch: StaffOrder, body: DelayRequest) -> MerchantOrderFields:
    await order_actions.delay_orders(context, batch, body)
    return _build_order_response(batch)


@router.post("/orders/{order_id}/refund")
async def refund_order(context: RequestContext, user: CurrentUser, batch: StaffOrder) -> MerchantOrderFields:
    access = await get_staff_access(context, user, batch.restaurant.id)
    access.require_owner()
    await order_actions.refund_order(context, batch)
    return _build_order_response(batch)


@router.post("/runs/{run_id}/accept")
async def accept_run(
    context: RequestContext, batch: StaffRun, body: AcceptRequest
) -> Page[MerchantOrderFields]:
    """Accept every placed order. One whose capture failed comes back with rejectionCause=capture_failed."""
    await acceptance.accept_orders(context, batch, body.prep_minutes)
    return _build_run_response(batch)


@router.post("/runs/{run_id}/reject")
async def reject_run(
    context: RequestContext, batch: StaffRun, body: RejectRequest
) -> Page[MerchantOrderFields]:
    await order_actions.reject_orders(context, batch, body.reason)
    return _build_run_response(batch)


@router.post("/runs/{run_id}/ready")
async def mark_run_ready(context: RequestContext, batch: StaffRun) -> Page[MerchantOrderFields]:
    await order_actions.mark_orders_ready(context, batch)
    return _build_run_response(batch)


@router.post("/runs/{run_id}/collect")
async def mark_run_collected(context: RequestContext, batch: StaffRun) -> Page[MerchantOrderFields]:
    await order_actions.mark_orders_collected(context, batch)
    return _build_run_response(batch)


@router.post("/runs/{run_id}/delay")
async def delay_run(
    context: RequestContext, batch: StaffRun, body: DelayRequest
) -> Page[MerchantOrderFields]:
    await order_actions.delay_orders(context, batch, body)
    return _build_run_response(batch)
