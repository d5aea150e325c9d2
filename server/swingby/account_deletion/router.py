from fastapi import APIRouter

from swingby.account_deletion import service
from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext

router = APIRouter(tags=["account deletion"])


@router.post("/account/deletion", status_code=204)
async def request_account_deletion(context: RequestContext, user: CurrentUser) -> None:
    await service.request_deletion(context, user)
