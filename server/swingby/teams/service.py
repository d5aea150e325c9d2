from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.accounts.models import User
from swingby.accounts.service import lock_acting_user
from swingby.core.context import Context
from swingby.core.errors import NotFoundError, OwnerRequiredError
from swingby.core.locking import lock_by_id, lock_row
from swingby.teams import members
from swingby.teams.errors import InvalidInviteCodeError
from swingby.teams.invite_codes import allocate_invite_code
from swingby.teams.models import Team, TeamMember
from swingby.teams.schemas import TeamCreate, TeamFields, TeamPreview, TeamResponse

_MEMBER_COUNT = select(func.count()).where(TeamMember.team_id == Team.id).correlate(Team).scalar_subquery()


async def list_teams(session: AsyncSession, user: User, team_id: UUID | None = None) -> list[TeamResponse]:
    statement = (
        select(Team, TeamMember.is_owner, _MEMBER_COUNT).join(TeamMember).where(TeamMember.user_id == user.id)
    )
    if team_id:
        statement = statement.where(Team.id == team_id)
    return [
        TeamResponse(**TeamFields.read_fields(team), is_owner=is_owner, member_count=count)
        for team, is_owner, count in await session.exec(
            statement.order_by(func.lower(Team.name), col(Team.id))
        )
    ]


async def get_team(session: AsyncSession, user: User, team_id: UUID) -> TeamResponse:
    teams = await list_teams(session, user, team_id)
    if not teams:
        raise NotFoundError("team", team_id)
    return teams[0]


async def add_team(context: Context, owner: User, request: TeamCreate) -> Team:
    invite_code = await allocate_invite_code(context.session, request.invite_code)
    team = Team(id=request.id, name=request.name, invite_code=invite_code, created_at=context.now)
    context.session.add(team)
    await members.add_member(context, team, owner.id, is_owner=True)
    return team


async def create_team(context: Context, owner: User, request: TeamCreate) -> TeamResponse:
    # The lock makes a concurrent repeat wait until the first request's team is visible.
    await lock_acting_user(context.session, owner)
    if await context.session.get(Team, request.id) is None:
        await add_team(context, owner, request)
    await context.session.commit()
    return await get_team(context.session, owner, request.id)


async def preview_team(session: AsyncSession, invite_code: str) -> TeamPreview:
    row = (
        await session.exec(select(Team.name, _MEMBER_COUNT).where(Team.invite_code == invite_code))
    ).first()
    if row is None:
        raise InvalidInviteCodeError
    name, member_count = row
    return TeamPreview(name=name, member_count=member_count)


async def join_team(context: Context, user: User, invite_code: str) -> TeamResponse:
    team = await lock_row(context.session, select(Team).where(Team.invite_code == invite_code))
    if team is None:
        raise InvalidInviteCodeError
    await members.add_member(context, team, user.id)
    await context.session.commit()
    return await get_team(context.session, user, team.id)


async def rotate_invite_code(
    session: AsyncSession, user: User, team_id: UUID, proposed_code: str | None
) -> TeamResponse:
    team = await _lock_team(session, user, team_id, requires_owner=True)
    team.invite_code = await allocate_invite_code(session, proposed_code)
    await members.publish_team_change(session, team_id)
    await session.commit()
    return await get_team(session, user, team_id)


async def remove_team_member(session: AsyncSession, user: User, team_id: UUID, member_user_id: UUID) -> None:
    team = await _lock_team(session, user, team_id, requires_owner=member_user_id != user.id)
    await members.remove_member(session, team, member_user_id)
    await session.commit()


async def lock_company_team(session: AsyncSession, company_id: UUID) -> Team | None:
    """Return None for a new company, and for one whose team everybody has left."""
    return await lock_row(session, select(Team).where(Team.company_id == company_id))


async def _lock_team(session: AsyncSession, user: User, team_id: UUID, *, requires_owner: bool) -> Team:
    team = await lock_by_id(session, Team, team_id)
    if team is None:
        raise NotFoundError("team", team_id)
    membership = await members.get_membership(session, team_id, user.id)
    if requires_owner and not membership.is_owner:
        raise OwnerRequiredError("team", team_id)
    return team
