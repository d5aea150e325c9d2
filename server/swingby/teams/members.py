"""Team membership. The functions that change it require the team's lock and do not commit."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.core.context import Context
from swingby.core.errors import NotFoundError
from swingby.core.events import EventType, publish_event
from swingby.core.locking import lock_rows
from swingby.core.pagination import Page, PageQuery, build_page, paginate_alphabetically
from swingby.teams.models import Team, TeamMember
from swingby.teams.schemas import TeamMemberResponse


async def get_membership(session: AsyncSession, team_id: UUID | None, user_id: UUID) -> TeamMember:
    statement = select(TeamMember).where(TeamMember.team_id == team_id, TeamMember.user_id == user_id)
    member = (await session.exec(statement)).first()
    if member is None:
        raise NotFoundError("team", team_id)
    return member


async def list_members(session: AsyncSession, team_id: UUID, query: PageQuery) -> Page[TeamMemberResponse]:
    statement = select(TeamMember, User.display_name).join(User).where(TeamMember.team_id == team_id)
    rows = await session.exec(paginate_alphabetically(statement, query, col(User.display_name), col(User.id)))
    return build_page(
        rows.all(),
        query,
        get_sort_key=lambda row: (row[1], row[0].user_id),
        build_item=lambda row: TeamMemberResponse(**row[0].model_dump(), display_name=row[1]),
    )


async def add_member(context: Context, team: Team, user_id: UUID, *, is_owner: bool = False) -> None:
    await context.session.exec(
        insert(TeamMember)
        .values(team_id=team.id, user_id=user_id, is_owner=is_owner, joined_at=context.now)
        .on_conflict_do_nothing()
    )
    await publish_team_change(context.session, team.id)


async def remove_member(session: AsyncSession, team: Team, user_id: UUID) -> None:
    """Ownership passes to the longest-standing member, and a team with no member left is deleted."""
    await publish_team_change(session, team.id)
    is_in_team = col(TeamMember.team_id) == team.id
    await session.exec(delete(TeamMember).where(is_in_team, col(TeamMember.user_id) == user_id))

    statement = (
        select(TeamMember)
        .where(is_in_team)
        .order_by(col(TeamMember.is_owner).desc(), col(TeamMember.joined_at))
    )
    if next_owner := (await session.exec(statement.limit(1))).first():
        next_owner.is_owner = True
    else:
        await session.delete(team)


async def remove_from_all_teams(session: AsyncSession, user_id: UUID) -> None:
    team_ids = select(TeamMember.team_id).where(TeamMember.user_id == user_id)
    statement = select(Team).where(col(Team.id).in_(team_ids)).order_by(col(Team.id))
    for team in await lock_rows(session, statement):
        await remove_member(session, team, user_id)


async def publish_team_change(session: AsyncSession, team_id: UUID) -> None:
    member_ids = await session.exec(select(TeamMember.user_id).where(TeamMember.team_id == team_id))
    publish_event(session, EventType.TEAM, team_id, member_ids)
