"""The order state machine, and the definition of an active order."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_

from swingby.orders.errors import InvalidOrderTransitionError
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState

ACTIVE_DURATION = timedelta(hours=12)
IN_PROGRESS_STATES = (OrderState.PLACED, OrderState.ACCEPTED, OrderState.READY)

IS_QUEUED = col(Order.queued_at).is_not(None)
# The restaurant accepted the order and has not refunded it.
IS_SALE = and_(col(Order.accepted_at).is_not(None), col(Order.refunded_at).is_(None))

_SOURCE_STATE_BY_TARGET = {
    OrderState.PLACED: OrderState.PENDING_PAYMENT,
    OrderState.ACCEPTED: OrderState.PLACED,
    OrderState.REJECTED: OrderState.PLACED,
    OrderState.CANCELLED: OrderState.PLACED,
    OrderState.READY: OrderState.ACCEPTED,
    OrderState.COLLECTED: OrderState.READY,
}


def can_transition(order: Order, target_state: OrderState) -> bool:
    return order.refunded_at is None and order.state is _SOURCE_STATE_BY_TARGET[target_state]


def require_transition(order: Order, target_state: OrderState) -> None:
    if not can_transition(order, target_state):
        raise InvalidOrderTransitionError(order, target_state)


def transition_order(order: Order, target_state: OrderState, now: datetime) -> None:
    """Move a locked order to target_state and record the time."""
    require_transition(order, target_state)
    order.state = target_state
    match target_state:
        case OrderState.PLACED:
            order.placed_at = now
        case OrderState.ACCEPTED:
            order.accepted_at = now
        case OrderState.READY:
            order.ready_at = now
        case OrderState.COLLECTED:
            order.collected_at = now


def is_order_active(order: Order, now: datetime) -> bool:
    is_authorizing = order.state is OrderState.PENDING_PAYMENT and order.payment_attempt_id is not None
    return (
        (is_authorizing or order.state in IN_PROGRESS_STATES)
        and order.refunded_at is None
        and order.due_at > now - ACTIVE_DURATION
    )


def build_active_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return is_order_active as a SQL condition."""
    is_authorizing = and_(
        Order.state == OrderState.PENDING_PAYMENT, col(Order.payment_attempt_id).is_not(None)
    )
    return and_(
        or_(is_authorizing, col(Order.state).in_(IN_PROGRESS_STATES)),
        col(Order.refunded_at).is_(None),
        col(Order.due_at) > now - ACTIVE_DURATION,
    )
