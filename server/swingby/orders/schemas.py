from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from swingby.core.pagination import PageQuery
from swingby.core.schemas import ApiModel
from swingby.media.schemas import Photo
from swingby.payments.schemas import CardSummary
from swingby.restaurants.schemas import RestaurantSummary
from swingby.rewards.schemas import StampOutcome

PickupCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]


class OrderState(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PLACED = "placed"
    ACCEPTED = "accepted"
    READY = "ready"
    COLLECTED = "collected"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class RejectionCause(StrEnum):
    STAFF = "staff"
    TIMEOUT = "timeout"
    CAPTURE_FAILED = "capture_failed"


class OrderLine(ApiModel):
    """A snapshot: later menu edits do not change it."""

    menu_item_id: UUID
    name: str
    quantity: int
    chosen_options: list[UUID]
    option_names: list[str]
    note: str
    unit_price_cents: int = Field(description="The price of one item with its options.")
    photo: Photo | None
    illustration: str | None


class OrderAmounts(ApiModel):
    subtotal_cents: int
    tax_cents: int
    perk_credit_cents: int
    stamp_reward_cents: int
    total_cents: int


class OrderFields(OrderAmounts):
    id: UUID
    restaurant_id: UUID
    run_id: UUID | None
    state: OrderState
    lines: list[OrderLine]
    pickup_code: str
    pickup_at: datetime | None = Field(description="The pickup slot; null for ASAP.")
    promised_at: datetime = Field(description="When the food will be ready; an estimate until accepted.")
    card: CardSummary | None = Field(description="Null when totalCents is 0.")
    rejection_cause: RejectionCause | None
    rejection_reason: str | None = Field(description="The staff's own words.")
    stamp_outcome: StampOutcome | None = Field(description="What collecting the order earned.")
    created_at: datetime
    placed_at: datetime | None
    accepted_at: datetime | None
    ready_at: datetime | None
    collected_at: datetime | None
    refunded_at: datetime | None


class OrderResponse(OrderFields):
    restaurant: RestaurantSummary
    is_active: bool


class OrderListQuery(PageQuery):
    status: Literal["active", "past"] | None = None


class ReceiptResponse(ApiModel):
    """The receipt as plain text, as it is mailed and shared."""

    title: str
    text: str
