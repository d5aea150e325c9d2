from fastapi import APIRouter

from swingby.accounts.authentication import CurrentUser
from swingby.core.context import RequestContext
from swingby.core.pagination import Page, PageParameters
from swingby.rewards import points, stamps
from swingby.rewards.schemas import PointsEntryResponse, RedemptionRequest, RewardsResponse

router = APIRouter(prefix="/rewards", tags=["rewards"])


@router.get("")
async def get_rewards(context: RequestContext, user: CurrentUser) -> RewardsResponse:
    return RewardsResponse(
        points_balance=await points.get_points_balance(context.session, user.id),
        points_per_reward=points.POINTS_PER_REWARD,
        stamp_cards=await stamps.list_stamp_cards(context.session, user.id),
    )


@router.get("/points")
async def list_points_entries(
    context: RequestContext, user: CurrentUser, query: PageParameters
) -> Page[PointsEntryResponse]:
    return await points.list_points_entries(context.session, user.id, query)


@router.post("/redemptions", status_code=204)
async def redeem_points(context: RequestContext, user: CurrentUser, body: RedemptionRequest) -> None:
    """Exchange pointsPerReward points for one stamp reward."""
    await points.redeem_points(context, user, body)
