from enum import StrEnum
from uuid import UUID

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
    stamp_cards: list[StampCardResponse]
