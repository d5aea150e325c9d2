"""A sent run follows its orders. The caller holds the locks on the run and its runner, and commits."""

from collections.abc import Sequence

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.models import Order
from swingby.restaurants.models import Restaurant
from swingby.rewards.models import PointsEntry
from swingby.rewards.points import record_points
from swingby.rewards.schemas import PointsSource
from swingby.runs import pushes
from swingby.runs.access import list_run_orders
from swingby.runs.models import Run
from swingby.runs.rules import (
    calculate_runner_points,
    derive_sent_run_state,
    filter_colleague_orders,
    filter_remaining_orders,
)
from swingby.runs.schemas import RunCancellationCause, RunState


async def advance_run(context: Context, run: Run, restaurant: Restaurant) -> None:
    if run.state not in (RunState.SENT, RunState.READY):
        return
    orders = await list_run_orders(context.session, run.id)
    new_state = derive_sent_run_state(orders)
    if new_state is run.state:
        return

    run.state = new_state
    runner = await context.session.get(User, run.runner_id) if run.runner_id else None
    colleague_orders = filter_colleague_orders(run, orders)
    colleague_ids = [order.user_id for order in colleague_orders]
    match new_state:
        case RunState.READY:
            run.ready_at = context.now
            runner_push = pushes.build_runner_ready_push(
                run, restaurant, len(filter_remaining_orders(orders))
            )
            await enqueue_push(context, [run.runner_id], PushCategory.ORDER_READY, runner_push)
            member_push = pushes.build_member_ready_push(run, runner, restaurant)
            await enqueue_push(context, colleague_ids, PushCategory.ORDER_READY, member_push)
        case RunState.COLLECTED:
            run.collected_at = context.now
            await _award_runner_points(context, run, colleague_orders)
            member_push = pushes.build_run_collected_push(run, runner)
            await enqueue_push(context, colleague_ids, PushCategory.ORDER_READY, member_push)
        case RunState.CANCELLED:
            run.cancellation_cause = RunCancellationCause.NO_ORDERS_REMAIN
            runner_push = pushes.build_no_orders_remain_push(run, restaurant)
            await enqueue_push(context, [run.runner_id], PushCategory.ORDER_UPDATES, runner_push)


async def _award_runner_points(context: Context, run: Run, colleague_orders: Sequence[Order]) -> None:
    run.awarded_points = calculate_runner_points(len(colleague_orders))
    if run.runner_id and run.awarded_points:
        entry = PointsEntry(
            user_id=run.runner_id,
            amount=run.awarded_points,
            source=PointsSource.PLATFORM_RUN,
            restaurant_id=run.restaurant_id,
            run_id=run.id,
            colleague_count=len(colleague_orders),
            created_at=context.now,
        )
        await record_points(context.session, entry)
