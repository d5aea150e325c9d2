from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.locking import lock_rows
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.lifecycle import build_active_condition
from swingby.orders.models import Order
from swingby.runs.access import list_run_orders, lock_visible_run, publish_run_changes
from swingby.runs.errors import AlreadyOrderedError, RunFullError, RunRestaurantMismatchError
from swingby.runs.models import Run, RunParticipant
from swingby.runs.pushes import build_runner_left_push
from swingby.runs.rules import filter_colleague_orders, require_joinable
from swingby.runs.schemas import RunState
from swingby.teams.members import get_membership

MAX_ORDERS_PER_RUN = 50


async def add_participant(context: Context, run_id: UUID, user_id: UUID) -> None:
    await context.session.exec(
        insert(RunParticipant)
        .values(run_id=run_id, user_id=user_id, joined_at=context.now)
        .on_conflict_do_nothing()
    )
    await publish_run_changes(context.session, [run_id])


async def join_run(context: Context, user: User, run_id: UUID) -> None:
    run = await lock_visible_run(context.session, user, run_id)
    require_joinable(run, context.now)
    await get_membership(context.session, run.team_id, user.id)
    await add_participant(context, run.id, user.id)
    await context.session.commit()


async def resign_from_sent_runs(context: Context, runner: User) -> None:
    """Leave uncollected runs without a runner, and ask those who ordered to collect them."""
    statement = select(Run).where(
        Run.runner_id == runner.id, col(Run.state).in_([RunState.SENT, RunState.READY])
    )
    for run in await lock_rows(context.session, statement.order_by(col(Run.id))):
        colleague_orders = filter_colleague_orders(run, await list_run_orders(context.session, run.id))
        colleague_ids = [order.user_id for order in colleague_orders]
        run.runner_id = None
        run.drop_off_note = ""
        await enqueue_push(context, colleague_ids, PushCategory.ORDER_UPDATES, build_runner_left_push(run))
        await publish_run_changes(context.session, [run.id])
    await context.session.commit()


async def require_order_allowed(context: Context, user: User, run: Run, restaurant_id: UUID) -> None:
    require_joinable(run, context.now)
    if run.runner_id != user.id:
        await get_membership(context.session, run.team_id, user.id)
    if run.restaurant_id != restaurant_id:
        raise RunRestaurantMismatchError(run, restaurant_id)

    statement = select(Order.user_id).where(Order.run_id == run.id, build_active_condition(context.now))
    ordering_user_ids = (await context.session.exec(statement)).all()
    if user.id in ordering_user_ids:
        raise AlreadyOrderedError(run)
    if len(ordering_user_ids) >= MAX_ORDERS_PER_RUN:
        raise RunFullError(run, MAX_ORDERS_PER_RUN)
