from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.accounts.service import lock_users
from swingby.core.context import Context
from swingby.notifications.push import PushCategory, enqueue_push
from swingby.orders.models import Order
from swingby.rewards.models import PointsEntry
from swingby.rewards.points import record_points
from swingby.rewards.schemas import PointsSource
from swingby.runs.access import list_run_orders, lock_visible_run
from swingby.runs.errors import GiftAlreadyGivenError, GiftNotAllowedError
from swingby.runs.models import Run
from swingby.runs.pushes import build_gift_push
from swingby.runs.rules import filter_colleague_orders
from swingby.runs.schemas import RunState


def is_eligible_giver(run: Run, orders: Sequence[Order], user: User) -> bool:
    return (
        run.state is RunState.COLLECTED
        and run.runner_id is not None
        and any(order.user_id == user.id for order in filter_colleague_orders(run, orders))
    )


async def get_given_points(session: AsyncSession, run: Run, giver: User) -> int:
    statement = select(PointsEntry.amount).where(
        PointsEntry.run_id == run.id, PointsEntry.from_user_id == giver.id, PointsEntry.user_id == giver.id
    )
    return -((await session.exec(statement)).first() or 0)


async def give_points(context: Context, giver: User, run_id: UUID, amount: int) -> None:
    run = await lock_visible_run(context.session, giver, run_id)
    orders = await list_run_orders(context.session, run.id)
    if run.runner_id is None or not is_eligible_giver(run, orders, giver):
        raise GiftNotAllowedError(run)
    if await get_given_points(context.session, run, giver):
        raise GiftAlreadyGivenError(run)

    await lock_users(context.session, [giver.id, run.runner_id])
    for user_id, signed_amount in ((giver.id, -amount), (run.runner_id, amount)):
        entry = PointsEntry(
            user_id=user_id,
            amount=signed_amount,
            source=PointsSource.COLLEAGUE_GIFT,
            restaurant_id=run.restaurant_id,
            run_id=run.id,
            from_user_id=giver.id,
            to_user_id=run.runner_id,
            created_at=context.now,
        )
        await record_points(context.session, entry)
    await enqueue_push(context, [run.runner_id], PushCategory.TEAM_RUNS, build_gift_push(run, giver, amount))
    await context.session.commit()
