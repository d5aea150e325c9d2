from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from swingby.core.approval import ApprovalStatus
from swingby.core.field_types import (
    Address,
    Cents,
    Latitude,
    Longitude,
    Name,
    TimeZoneName,
    constrain_line,
    constrain_text,
)
from swingby.core.schemas import OMITTED, ApiModel
from swingby.media.schemas import Photo
from swingby.restaurants.opening_hours import OpeningHours

Cuisine = Annotated[str, constrain_line(40, min_length=1), AfterValidator(str.lower)]
Cuisines = Annotated[list[Cuisine], Field(min_length=1, max_length=5)]
WeeklyHours = Annotated[list[OpeningHours], Field(max_length=42)]
PrepMinutes = Annotated[int, Field(ge=1, le=180)]
TaxRatePercent = Annotated[Decimal, Field(ge=0, le=50, decimal_places=3)]


class OptionalRestaurantFields(ApiModel):
    prep_minutes_default: PrepMinutes = 15
    accepting_orders: bool = True
    closed_dates: Annotated[list[date], Field(max_length=366)] = []
    slot_capacity: Annotated[int, Field(ge=1, le=1000)] | None = None
    pickup_instructions: Annotated[str, constrain_text(200)] = ""
    loyalty_enabled: bool = False
    stamps_for_reward: Annotated[int, Field(ge=1, le=20)] = 8
    reward_value_cents: Annotated[Cents, Field(gt=0)] = 800
    accepts_points: bool = False


class RestaurantCreate(OptionalRestaurantFields):
    is_draft: bool = Field(default=False, description="A draft is not reviewed until it is submitted.")
    name: Name
    cuisines: Cuisines
    address: Address
    lat: Latitude
    lng: Longitude
    time_zone: TimeZoneName
    hours: WeeklyHours
    tax_rate_percent: TaxRatePercent


class RestaurantUpdate(OptionalRestaurantFields):
    """Only the fields present in the request change."""

    name: Name = OMITTED
    cuisines: Cuisines = OMITTED
    address: Address = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED
    time_zone: TimeZoneName = OMITTED
    hours: WeeklyHours = OMITTED
    tax_rate_percent: TaxRatePercent = OMITTED


class PauseRequest(ApiModel):
    minutes: Annotated[int, Field(ge=1, le=240)] | None = Field(description="Null for the rest of the day.")


class UnavailableReason(StrEnum):
    NOT_LISTED = "not_listed"
    CLOSED = "closed"
    CLOSED_TODAY = "closed_today"
    NOT_ACCEPTING = "not_accepting"
    PAUSED = "paused"
    CLOSING_SOON = "closing_soon"


class Availability(ApiModel):
    is_open: bool
    unavailable_reason: UnavailableReason | None = Field(description="Null while orders are taken.")
    closes_at: datetime | None = Field(description="Null if closed, or open for the next 24 hours.")
    opens_at: datetime | None = Field(description="Null if open, or closed for the next week.")


class RestaurantSummary(ApiModel):
    """What another resource, such as an order, shows of its restaurant."""

    id: UUID
    name: str
    cuisines: list[str]
    photo: Photo | None
    address: str
    lat: float
    lng: float
    time_zone: str
    pickup_instructions: str
    prep_minutes_default: int
    accepting_orders: bool
    loyalty_enabled: bool
    stamps_for_reward: int
    reward_value_cents: int
    accepts_points: bool


class RestaurantSettings(RestaurantSummary):
    status: ApprovalStatus
    hours: list[OpeningHours]
    closed_dates: list[date]
    paused_until: datetime | None
    slot_capacity: int | None
    tax_rate_percent: float


class MerchantRestaurantResponse(RestaurantSettings, Availability):
    is_owner: bool
