from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.accounts.schemas import UserUpdate
from swingby.core.context import RequestContext
from swingby.memberships import account
from swingby.memberships.schemas import AccountResponse

router = APIRouter(tags=["memberships"])


@router.get("/account")
async def get_account(context: RequestContext, user: CurrentUser) -> AccountResponse:
    return await account.get_account(context, user)


@router.patch("/account")
async def update_account(context: RequestContext, user: CurrentUser, body: UserUpdate) -> AccountResponse:
    return await account.update_account(context, user, body)
