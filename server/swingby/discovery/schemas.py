from typing import Annotated

from pydantic import Field

from swingby.core.field_types import Latitude, Longitude
from swingby.core.pagination import PageQuery
from swingby.restaurants.opening_hours import OpeningHours
from swingby.restaurants.schemas import Availability, Cuisine, RestaurantSummary


class RestaurantSearchQuery(PageQuery):
    lat: Latitude
    lng: Longitude
    radius: Annotated[float, Field(gt=0, le=10_000, description="In meters.")] = 3000
    cuisine: Cuisine | None = None


class RestaurantListItem(RestaurantSummary, Availability):
    distance_meters: int


class RestaurantResponse(RestaurantSummary, Availability):
    hours: list[OpeningHours]
