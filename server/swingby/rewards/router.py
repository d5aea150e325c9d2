from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.rewards import stamps
from swingby.rewards.schemas import RewardsResponse

router = APIRouter(prefix="/rewards", tags=["rewards"])


@router.get("")
async def get_rewards(context: RequestContext, user: CurrentUser) -> RewardsResponse:
    return RewardsResponse(stamp_cards=await stamps.list_stamp_cards(context.session, user.id))
