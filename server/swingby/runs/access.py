"""Loading and locking runs, and who may see them: the team's members and the participants."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, or_, select, union
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.errors import NotFoundError
from swingby.core.events import EventType, publish_events
from swingby.core.locking import lock_by_ids
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.runs.models import Run, RunParticipant
from swingby.teams.models import TeamMember


def _build_visibility_condition(user: User) -> ColumnElement[bool]:
    return or_(
        select(TeamMember).where(TeamMember.team_id == Run.team_id, TeamMember.user_id == user.id).exists(),
        select(RunParticipant)
        .where(RunParticipant.run_id == Run.id, RunParticipant.user_id == user.id)
        .exists(),
    )


async def get_visible_run(session: AsyncSession, user: User, run_id: UUID) -> Run:
    run = (await session.exec(select(Run).where(Run.id == run_id, _build_visibility_condition(user)))).first()
    if run is None:
        raise NotFoundError("run", run_id)
    return run


async def lock_run(session: AsyncSession, run_id: UUID) -> Run:
    """Lock the row that guards the run's state, its participants and the states of its orders."""
    [run] = await lock_by_ids(session, Run, [run_id])
    return run


async def lock_visible_run(session: AsyncSession, user: User, run_id: UUID) -> Run:
    await get_visible_run(session, user, run_id)
    return await lock_run(session, run_id)


async def list_run_orders(session: AsyncSession, run_id: UUID) -> Sequence[Order]:
    """Return the current rows of the run's paid orders, oldest first."""
    statement = (
        select(Order)
        .where(Order.run_id == run_id, Order.state != OrderState.PENDING_PAYMENT)
        .order_by(col(Order.placed_at), col(Order.id))
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).all()


async def publish_run_changes(session: AsyncSession, run_ids: Collection[UUID]) -> None:
    recipients = union(
        select(Run.id, TeamMember.user_id)
        .join(TeamMember, col(TeamMember.team_id) == Run.team_id)
        .where(col(Run.id).in_(run_ids)),
        select(RunParticipant.run_id, RunParticipant.user_id).where(col(RunParticipant.run_id).in_(run_ids)),
    ).subquery()
    publish_events(session, EventType.RUN, await session.exec(select(recipients.c.id, recipients.c.user_id)))
