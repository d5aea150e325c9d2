from collections.abc import Sequence
from datetime import datetime

from swingby.orders.lifecycle import IN_PROGRESS_STATES
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.runs.errors import RunClosedError
from swingby.runs.models import Run
from swingby.runs.schemas import RunState

BASE_RUNNER_POINTS = 10
POINTS_PER_COLLEAGUE_ORDER = 2
REMAINING_STATES = (*IN_PROGRESS_STATES, OrderState.COLLECTED)


def require_open(run: Run) -> None:
    if run.state is not RunState.OPEN:
        raise RunClosedError(run)


def require_joinable(run: Run, now: datetime) -> None:
    if run.state is not RunState.OPEN or now >= run.cutoff_at:
        raise RunClosedError(run)


def filter_remaining_orders(orders: Sequence[Order]) -> list[Order]:
    """Keep the orders that were placed and not rejected, cancelled or refunded."""
    return [order for order in orders if order.state in REMAINING_STATES and order.refunded_at is None]


def filter_colleague_orders(run: Run, orders: Sequence[Order]) -> list[Order]:
    return [order for order in filter_remaining_orders(orders) if order.user_id != run.runner_id]


def calculate_runner_points(colleague_order_count: int) -> int:
    if colleague_order_count == 0:
        return 0
    return BASE_RUNNER_POINTS + POINTS_PER_COLLEAGUE_ORDER * colleague_order_count


def derive_sent_run_state(orders: Sequence[Order]) -> RunState:
    states = {order.state for order in filter_remaining_orders(orders)}
    if not states:
        return RunState.CANCELLED
    if states == {OrderState.COLLECTED}:
        return RunState.COLLECTED
    if states <= {OrderState.READY, OrderState.COLLECTED}:
        return RunState.READY
    return RunState.SENT
