from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from swingby.core.schemas import ApiModel
from swingby.restaurants.schemas import RestaurantSummary


class StampOutcome(StrEnum):
    STAMP_ADDED = "stamp_added"
    REWARD_EARNED = "reward_earned"


class StampCardResponse(ApiModel):
    restaurant_id: UUID
    restaurant: RestaurantSummary
    stamps: int
    rewards_available: int


class RewardsResponse(ApiModel):
    points_balance: int
    points_per_reward: int
    stamp_cards: list[StampCardResponse]


class PointsSource(StrEnum):
    PLATFORM_RUN = "platform_run"
    COLLEAGUE_GIFT = "colleague_gift"
    REDEMPTION = "redemption"


class PointsEntryResponse(ApiModel):
    id: UUID
    amount: int = Field(description="Negative for a gift given and for a redemption.")
    source: PointsSource
    restaurant_name: str
    run_id: UUID | None
    colleague_count: int | None
    from_user_id: UUID | None
    from_user_name: str | None
    to_user_name: str | None
    created_at: datetime


class RedemptionRequest(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Posting the same id again redeems nothing more.")
    restaurant_id: UUID
