"""A customer's view of their own orders."""

from datetime import datetime
from uuid import UUID

from sqlmodel import bindparam, col, select

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.pagination import Page, build_page, paginate_newest_first
from swingby.orders.lifecycle import build_active_condition, is_order_active
from swingby.orders.models import Order
from swingby.orders.schemas import OrderFields, OrderListQuery, OrderResponse, OrderState
from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import RestaurantSummary

# Built once, because every open Order status screen requests it.
_SELECT_OWN_ORDER = (
    select(Order, Restaurant)
    .join(Restaurant)
    .where(Order.id == bindparam("order_id"), Order.user_id == bindparam("user_id"))
)


def build_order_response(
    order: Order, restaurant: Restaurant | RestaurantSummary, now: datetime
) -> OrderResponse:
    return OrderResponse(
        **OrderFields.read_fields(order),
        restaurant=RestaurantSummary.model_validate(restaurant),
        is_active=is_order_active(order, now),
    )


async def get_own_order(context: Context, user: User, order_id: UUID) -> tuple[Order, Restaurant]:
    result = await context.session.exec(_SELECT_OWN_ORDER, params={"order_id": order_id, "user_id": user.id})
    row = result.first()
    if row is None:
        raise NotFoundError("order", order_id)
    return row


async def list_orders(context: Context, user: User, query: OrderListQuery) -> Page[OrderResponse]:
    now = context.now
    statement = (
        select(Order, Restaurant)
        .join(Restaurant)
        .where(Order.user_id == user.id, Order.state != OrderState.PENDING_PAYMENT)
    )
    if query.status:
        is_active = build_active_condition(now)
        statement = statement.where(is_active if query.status == "active" else ~is_active)
    statement = paginate_newest_first(statement, query, col(Order.created_at), col(Order.id))
    return build_page(
        (await context.session.exec(statement)).all(),
        query,
        get_sort_key=lambda row: (row[0].created_at, row[0].id),
        build_item=lambda row: build_order_response(*row, now),
    )
