from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, union
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.pagination import Page, build_page, paginate_newest_first
from swingby.core.rows import AnyRow, AnySelect, fetch_rows
from swingby.orders.lifecycle import ACTIVE_DURATION
from swingby.orders.models import Order
from swingby.restaurants.models import Restaurant
from swingby.restaurants.summary_column import RESTAURANT_SUMMARY_COLUMN
from swingby.runs.models import Run, RunParticipant
from swingby.runs.rules import REMAINING_STATES
from swingby.runs.schemas import RunListQuery, RunState, RunSummary
from swingby.teams.members import get_membership
from swingby.teams.models import Team, TeamMember


async def get_run_summary(session: AsyncSession, user: User, run_id: UUID) -> RunSummary:
    [row] = await fetch_rows(session, _select_summaries(user).where(col(Run.id) == run_id))
    return _build_summary(row, user)


async def list_runs(context: Context, user: User, query: RunListQuery) -> Page[RunSummary]:
    statement = _select_summaries(user)
    if query.team_id:
        await get_membership(context.session, query.team_id, user.id)
        statement = statement.where(col(Run.team_id) == query.team_id)
    else:
        own_team_ids = select(col(TeamMember.team_id)).where(col(TeamMember.user_id) == user.id)
        visible_run_ids = union(
            select(col(Run.id)).where(col(Run.team_id).in_(own_team_ids)).correlate(None),
            select(col(RunParticipant.run_id)).where(col(RunParticipant.user_id) == user.id),
        )
        statement = statement.where(col(Run.id).in_(visible_run_ids))
    if query.status == "active":
        is_involved = (col(Run.runner_id) == user.id) | _build_has_ordered_condition(user)
        statement = statement.where(
            col(Run.cutoff_at) > context.now - ACTIVE_DURATION,
            (col(Run.state) == RunState.OPEN)
            | (col(Run.state).in_([RunState.SENT, RunState.READY]) & is_involved),
        )

    statement = paginate_newest_first(statement, query, col(Run.created_at), col(Run.id))
    return build_page(
        await fetch_rows(context.session, statement),
        query,
        get_sort_key=lambda row: (row.created_at, row.id),
        build_item=lambda row: _build_summary(row, user),
    )


def _build_summary(row: AnyRow, user: User) -> RunSummary:
    return RunSummary(**row._asdict(), is_runner=row.runner_id == user.id)


def _build_has_ordered_condition(user: User) -> ColumnElement[bool]:
    return exists().where(
        col(Order.run_id) == Run.id,
        col(Order.user_id) == user.id,
        col(Order.state).in_(REMAINING_STATES),
        col(Order.refunded_at).is_(None),
    )


def _select_summaries(user: User) -> AnySelect:
    is_in_run = col(RunParticipant.run_id) == Run.id
    is_colleague = col(RunParticipant.user_id).is_distinct_from(Run.runner_id)
    return (
        select(
            Run,
            RESTAURANT_SUMMARY_COLUMN,
            col(Team.name).label("team_name"),
            col(User.display_name).label("runner_name"),
            select(func.count()).where(is_in_run, is_colleague).scalar_subquery().label("joined_count"),
            exists().where(is_in_run, col(RunParticipant.user_id) == user.id).label("has_joined"),
            _build_has_ordered_condition(user).label("has_ordered"),
        )
        .join_from(Run, Restaurant)
        .outerjoin(Team, col(Team.id) == Run.team_id)
        .outerjoin(User, col(User.id) == Run.runner_id)
    )
