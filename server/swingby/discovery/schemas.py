from typing import Annotated
from uuid import UUID

from pydantic import Field

from swingby.core.field_types import Latitude, Longitude, SearchText
from swingby.core.pagination import PageQuery
from swingby.core.schemas import ApiModel
from swingby.restaurants.opening_hours import OpeningHours
from swingby.restaurants.schemas import Availability, Cuisine, RestaurantSummary


class RestaurantSearchQuery(PageQuery):
    lat: Latitude
    lng: Longitude
    radius: Annotated[float, Field(gt=0, le=10_000, description="In meters.")] = 3000
    q: Annotated[SearchText, Field(description="Words of a name, a cuisine or a menu item.")] = ""
    cuisine: Cuisine | None = None
    open_now: bool = False
    favorites_only: bool = False
    accepts_points: bool = False


class RestaurantBadges(ApiModel):
    """What a restaurant shows to the current user in particular, and whether it is new."""

    is_new: bool
    is_favorite: bool
    stamps: int
    rewards_available: int
    bonus_percent: int = Field(description="The incentive of the user's company, or 0.")


class MatchingMenuItem(ApiModel):
    id: UUID
    name: str
    price_cents: int
    available: bool


class RestaurantListItem(RestaurantSummary, Availability, RestaurantBadges):
    distance_meters: int
    matching_item: MatchingMenuItem | None = Field(description="The first menu item that matches q.")


class RestaurantResponse(RestaurantSummary, Availability, RestaurantBadges):
    hours: list[OpeningHours]


class PopularItem(ApiModel):
    menu_item_id: UUID
