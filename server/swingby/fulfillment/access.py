from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlmodel import col, select

from swingby.accounts.authentication import CurrentUser
from swingby.accounts.models import UserRole
from swingby.core.context import RequestContext
from swingby.core.errors import NotFoundError
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.restaurants.models import Restaurant, StaffMember


@dataclass(frozen=True)
class OrderAccess:
    order: Order
    restaurant: Restaurant


async def get_order_access(context: RequestContext, user: CurrentUser, order_id: UUID) -> OrderAccess:
    """Require that order_id has reached the queue of a restaurant where user is staff."""
    statement = (
        select(Order, Restaurant)
        .join(Restaurant)
        .join(StaffMember, col(StaffMember.restaurant_id) == Restaurant.id)
        .where(
            Order.id == order_id, Order.state != OrderState.PENDING_PAYMENT, StaffMember.user_id == user.id
        )
    )
    row = (await context.session.exec(statement)).first()
    if row is None or user.role is not UserRole.STAFF:
        raise NotFoundError("order", order_id)
    return OrderAccess(*row)


CurrentOrderAccess = Annotated[OrderAccess, Depends(get_order_access)]
