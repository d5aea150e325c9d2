"""A customer's view of their own orders."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, cast
from sqlmodel import bindparam, col, select

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.pagination import Page, build_page, paginate_newest_first
from swingby.core.rows import build_json_object, fetch_rows
from swingby.core.sql import NOW_PARAMETER
from swingby.orders.lifecycle import build_active_condition, is_order_active
from swingby.orders.models import Order
from swingby.orders.schemas import OrderFields, OrderListQuery, OrderResponse, OrderState
from swingby.restaurants.models import Restaurant
from swingby.restaurants.schemas import RestaurantSummary
from swingby.restaurants.summary_column import RESTAURANT_SUMMARY_COLUMN

_ORDER_RESPONSE_JSON = cast(
    build_json_object(
        OrderFields,
        Order,
        RESTAURANT_SUMMARY_COLUMN,
        build_active_condition(NOW_PARAMETER).label("is_active"),
    ),
    Text,
).label("json")
_SELECT_OWN_ORDERS = (
    select(_ORDER_RESPONSE_JSON).join_from(Order, Restaurant).where(Order.user_id == bindparam("user_id"))
)
_SELECT_OWN_ORDER = _SELECT_OWN_ORDERS.where(Order.id == bindparam("order_id"))


def build_order_response(
    order: Order, restaurant: Restaurant | RestaurantSummary, now: datetime
) -> OrderResponse:
    return OrderResponse(
        **OrderFields.read_fields(order),
        restaurant=RestaurantSummary.model_validate(restaurant),
        is_active=is_order_active(order, now),
    )


async def get_own_order(context: Context, user: User, order_id: UUID) -> tuple[Order, Restaurant]:
    statement = (
        select(Order, Restaurant).join(Restaurant).where(Order.id == order_id, Order.user_id == user.id)
    )
    row = (await context.session.exec(statement)).first()
    if row is None:
        raise NotFoundError("order", order_id)
    return row


async def get_order_response(context: Context, user_id: UUID, order_id: UUID) -> OrderResponse:
    parameters = {"order_id": order_id, "user_id": user_id, "now": context.now}
    rows = await fetch_rows(context.session, _SELECT_OWN_ORDER, parameters)
    if not rows:
        raise NotFoundError("order", order_id)
    return OrderResponse.model_validate_json(rows[0].json)


async def list_orders(context: Context, user_id: UUID, query: OrderListQuery) -> Page[OrderResponse]:
    statement = _SELECT_OWN_ORDERS.where(Order.state != OrderState.PENDING_PAYMENT)
    if query.status:
        is_active = build_active_condition(NOW_PARAMETER)
        statement = statement.where(is_active if query.status == "active" else ~is_active)
    statement = paginate_newest_first(statement, query, col(Order.created_at), col(Order.id))
    rows = await fetch_rows(context.session, statement, {"user_id": user_id, "now": context.now})
    orders = [OrderResponse.model_validate_json(row.json) for row in rows]
    return build_page(
        orders, query, get_sort_key=lambda order: (order.created_at, order.id), build_item=lambda order: order
    )
