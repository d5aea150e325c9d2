from uuid import UUID

from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.accounts.schemas import UserUpdate
from swingby.core.context import RequestContext
from swingby.core.pagination import Page
from swingby.memberships import account, company_members, received_invitations
from swingby.memberships.schemas import AccountResponse, ReceivedInvitation

router = APIRouter(tags=["memberships"])


@router.get("/account")
async def get_account(context: RequestContext, user: CurrentUser) -> AccountResponse:
    return await account.get_account(context, user)


@router.patch("/account")
async def update_account(context: RequestContext, user: CurrentUser, body: UserUpdate) -> AccountResponse:
    return await account.update_account(context, user, body)


@router.delete("/account/company", status_code=204)
async def leave_company(context: RequestContext, user: CurrentUser) -> None:
    await company_members.leave_company(context.session, user)


@router.get("/invitations")
async def list_invitations(context: RequestContext, user: CurrentUser) -> Page[ReceivedInvitation]:
    return Page(items=await received_invitations.list_received_invitations(context.session, user))


@router.post("/invitations/{invitation_id}/accept", status_code=204)
async def accept_invitation(context: RequestContext, user: CurrentUser, invitation_id: UUID) -> None:
    await received_invitations.accept_invitation(context, user, invitation_id)


@router.post("/invitations/{invitation_id}/decline", status_code=204)
async def decline_invitation(context: RequestContext, user: CurrentUser, invitation_id: UUID) -> None:
    await received_invitations.decline_invitation(context.session, user, invitation_id)
