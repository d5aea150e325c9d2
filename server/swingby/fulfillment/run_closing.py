"""The three ways in which an open run ends: its cutoff, Send order and Cancel run."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.accounts.service import lock_users
from swingby.core.context import Context
from swingby.core.locking import lock_rows
from swingby.core.row_processing import log_job_failure, process_rows
from swingby.fulfillment.transitions import apply_cancellation
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.orders.service import publish_order_changes, submit_to_queue
from swingby.restaurants.availability import get_prep_duration
from swingby.restaurants.models import Restaurant
from swingby.runs.access import lock_visible_run, publish_run_changes
from swingby.runs.errors import RunnerRequiredError
from swingby.runs.models import IS_OPEN, Run
from swingby.runs.pushes import build_no_colleague_orders_push, build_run_cancelled_push
from swingby.runs.rules import filter_colleague_orders, require_open
from swingby.runs.schemas import RunCancellationCause, RunState

DUE_RUN_BATCH_SIZE = 50


async def send_due_runs(context: Context) -> None:
    due_conditions = (IS_OPEN, col(Run.cutoff_at) <= context.now)
    statement = select(Run).where(*due_conditions).limit(DUE_RUN_BATCH_SIZE)
    try:
        while runs := await lock_rows(context.session, statement, skip_locked=True):
            await _send_runs(context, runs)
            await context.session.commit()
    except Exception as error:
        log_job_failure("batch of due runs failed; retrying with one transaction per run", error)
        await context.session.rollback()
        await process_rows(context, select(Run.id).where(*due_conditions), _send_run_if_open)


async def _send_run_if_open(context: Context, run_id: UUID) -> None:
    statement = select(Run).where(IS_OPEN, Run.id == run_id)
    if runs := await lock_rows(context.session, statement, skip_locked=True):
        await _send_runs(context, runs)


async def send_run(context: Context, runner: User, run_id: UUID) -> None:
    await _send_runs(context, [await _lock_own_open_run(context.session, runner, run_id)])
    await context.session.commit()


async def cancel_run(context: Context, runner: User, run_id: UUID) -> None:
    run = await _lock_own_open_run(context.session, runner, run_id)
    orders = await _lock_placed_orders(context.session, [run])
    await lock_users(context.session, [order.user_id for order in orders])

    colleague_ids = [order.user_id for order in filter_colleague_orders(run, orders)]
    await enqueue_push(
        context, colleague_ids, PushCategory.ORDER_UPDATES, build_run_cancelled_push(run, runner)
    )
    for order in orders:
        await apply_cancellation(context, order)
    run.state = RunState.CANCELLED
    run.cancellation_cause = RunCancellationCause.RUNNER

    await publish_order_changes(context.session, orders)
    await publish_run_changes(context.session, [run.id])
    await context.session.commit()


async def _lock_own_open_run(session: AsyncSession, runner: User, run_id: UUID) -> Run:
    run = await lock_visible_run(session, runner, run_id)
    if run.runner_id != runner.id:
        raise RunnerRequiredError(run)
    require_open(run)
    return run


async def _lock_placed_orders(session: AsyncSession, runs: Sequence[Run]) -> Sequence[Order]:
    statement = select(Order).where(
        col(Order.run_id).in_([run.id for run in runs]), Order.state == OrderState.PLACED
    )
    return await lock_rows(session, statement.order_by(col(Order.id)))


async def _send_runs(context: Context, runs: Sequence[Run]) -> None:
    orders = await _lock_placed_orders(context.session, runs)
    for run in runs:
        await _close_run(context, run, [order for order in orders if order.run_id == run.id])

    statement = select(Restaurant).where(col(Restaurant.id).in_({run.restaurant_id for run in runs}))
    prep_durations = {
        restaurant.id: get_prep_duration(restaurant) for restaurant in await context.session.exec(statement)
    }
    now = context.now
    for order in orders:
        order.due_at = now
        order.promised_at = now + prep_durations[order.restaurant_id]
    await submit_to_queue(context, orders)
    await publish_run_changes(context.session, [run.id for run in runs])


async def _close_run(context: Context, run: Run, placed_orders: Sequence[Order]) -> None:
    if filter_colleague_orders(run, placed_orders):
        run.state = RunState.SENT
        run.sent_at = context.now
        return

    run.state = RunState.CANCELLED
    run.cancellation_cause = RunCancellationCause.NO_COLLEAGUE_ORDERS
    if placed_orders:
        [runner_order] = placed_orders
        runner_order.run_id = None
        run.detached_order_id = runner_order.id
    await enqueue_push(
        context, [run.runner_id], PushCategory.ORDER_UPDATES, build_no_colleague_orders_push(run)
    )
