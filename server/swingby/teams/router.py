from uuid import UUID

from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page, PageParameters
from swingby.rate_limits.client_ip import ClientIp
from swingby.teams import members, service
from swingby.teams.invite_codes import enforce_invite_code_limits
from swingby.teams.schemas import (
    InviteCodeProposal,
    TeamCreate,
    TeamJoinRequest,
    TeamMemberResponse,
    TeamPreview,
    TeamResponse,
)

router = APIRouter(prefix="/teams", tags=["teams"])


@router.get("")
async def list_teams(context: RequestContext, user: CurrentUser) -> Page[TeamResponse]:
    return Page(items=await service.list_teams(context.session, user))


@router.post("", status_code=201)
async def create_team(
    context: RequestContext, user: CurrentUser, client_ip: ClientIp, body: TeamCreate
) -> TeamResponse:
    await enforce_invite_code_limits(context, user, client_ip)
    return await service.create_team(context, user, body)


@router.post("/preview")
async def preview_team(
    context: RequestContext, user: CurrentUser, client_ip: ClientIp, body: TeamJoinRequest
) -> TeamPreview:
    """Describe the team of an invite code without joining it."""
    await enforce_invite_code_limits(context, user, client_ip)
    return await service.preview_team(context.session, body.invite_code)


@router.post("/join")
async def join_team(
    context: RequestContext, user: CurrentUser, client_ip: ClientIp, body: TeamJoinRequest
) -> TeamResponse:
    """Joining a team twice changes nothing."""
    await enforce_invite_code_limits(context, user, client_ip)
    return await service.join_team(context, user, body.invite_code)


@router.get("/{team_id}")
async def get_team(context: RequestContext, user: CurrentUser, team_id: UUID) -> TeamResponse:
    return await service.get_team(context.session, user, team_id)


@router.post("/{team_id}/invite-code")
async def rotate_invite_code(
    context: RequestContext, user: CurrentUser, client_ip: ClientIp, team_id: UUID, body: InviteCodeProposal
) -> TeamResponse:
    await enforce_invite_code_limits(context, user, client_ip)
    return await service.rotate_invite_code(context.session, user, team_id, body.invite_code)


@router.get("/{team_id}/members")
async def list_team_members(
    context: RequestContext, user: CurrentUser, team_id: UUID, query: PageParameters
) -> Page[TeamMemberResponse]:
    await members.get_membership(context.session, team_id, user.id)
    return await members.list_members(context.session, team_id, query)


@router.delete("/{team_id}/members/{user_id}", status_code=204)
async def remove_team_member(
    context: RequestContext, user: CurrentUser, team_id: UUID, user_id: UUID
) -> None:
    """A member leaves by removing themselves; only the owner removes others."""
    await service.remove_team_member(context.session, user, team_id, user_id)
