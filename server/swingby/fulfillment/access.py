from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement
from sqlmodel import col, select

from swingby.accounts.authentication import CurrentUser
from swingby.accounts.models import User, UserRole
from swingby.core.context import Context, RequestContext
from swingby.core.errors import NotFoundError
from swingby.fulfillment.order_batch import OrderBatch
from swingby.orders.lifecycle import IS_QUEUED
from swingby.orders.models import Order
from swingby.restaurants.models import Restaurant, StaffMember


async def _find_staff_batch(
    context: Context, user: User, condition: ColumnElement[bool]
) -> OrderBatch | None:
    """Return the orders that match condition and were queued at a restaurant where user is staff."""
    statement = (
        select(Order, Restaurant)
        .join(Restaurant)
        .join(StaffMember, col(StaffMember.restaurant_id) == Restaurant.id)
        .where(condition, IS_QUEUED, StaffMember.user_id == user.id)
    )
    rows = (await context.session.exec(statement)).all()
    if not rows or user.role is not UserRole.STAFF:
        return None
    return OrderBatch(restaurant=rows[0][1], orders=[order for order, _ in rows])


async def get_staff_order(context: RequestContext, user: CurrentUser, order_id: UUID) -> OrderBatch:
    if batch := await _find_staff_batch(context, user, col(Order.id) == order_id):
        return batch
    raise NotFoundError("order", order_id)


async def get_staff_run(context: RequestContext, user: CurrentUser, run_id: UUID) -> OrderBatch:
    if batch := await _find_staff_batch(context, user, col(Order.run_id) == run_id):
        return batch
    raise NotFoundError("run", run_id)


StaffOrder = Annotated[OrderBatch, Depends(get_staff_order)]
StaffRun = Annotated[OrderBatch, Depends(get_staff_run)]
