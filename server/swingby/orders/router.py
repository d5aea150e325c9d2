from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from swingby.accounts.authentication import CurrentClaims, CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.orders import history, receipts
from swingby.orders.schemas import OrderListQuery, OrderResponse, ReceiptResponse

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("")
async def list_orders(
    context: RequestContext, claims: CurrentClaims, query: Annotated[OrderListQuery, Query()]
) -> Page[OrderResponse]:
    return await history.list_orders(context, claims.user_id, query)


@router.get("/{order_id}")
async def get_order(context: RequestContext, claims: CurrentClaims, order_id: UUID) -> OrderResponse:
    return await history.get_order_response(context, claims.user_id, order_id)


@router.get("/{order_id}/receipt")
async def get_receipt(context: RequestContext, user: CurrentUser, order_id: UUID) -> ReceiptResponse:
    return await receipts.get_receipt(context, user, order_id)


@router.post("/{order_id}/receipt/email", status_code=204)
async def mail_receipt(context: RequestContext, user: CurrentUser, order_id: UUID) -> None:
    """Send the receipt to the user's own address."""
    await receipts.mail_receipt(context, user, order_id)
