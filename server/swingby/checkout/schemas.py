from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from swingby.core.field_types import Timestamp, constrain_text
from swingby.core.schemas import ApiModel
from swingby.menus.schemas import MAX_GROUPS_PER_ITEM, MAX_OPTIONS_PER_GROUP
from swingby.orders.schemas import OrderAmounts, OrderLine, PickupCode
from swingby.perks.schemas import QuotePerk


class CartLine(ApiModel):
    menu_item_id: UUID
    quantity: Annotated[int, Field(ge=1, le=20)]
    chosen_options: Annotated[list[UUID], Field(max_length=MAX_GROUPS_PER_ITEM * MAX_OPTIONS_PER_GROUP)] = []
    note: Annotated[str, constrain_text(140)] = ""


class Cart(ApiModel):
    restaurant_id: UUID
    run_id: UUID | None = None
    lines: Annotated[list[CartLine], Field(min_length=1, max_length=50)]
    pickup_at: Timestamp | None = Field(default=None, description="A slot; null for ASAP. Ignored in a run.")
    use_stamp_reward: bool = Field(default=False, description="Has no effect without a reward.")


class QuoteRequest(Cart):
    id: UUID | None = Field(
        default=None,
        description="The cart's order id. What its open payment attempt reserves counts as available.",
    )


class OrderCreate(Cart):
    id: UUID = Field(description="Chosen by the client. Posting it again never places a second order.")
    payment_method_id: UUID | None = Field(default=None, description="Null for the default card.")
    pickup_code: PickupCode | None = None
    expected_total_cents: Annotated[int, Field(ge=0, le=2**31)]


class QuoteResponse(OrderAmounts):
    lines: list[OrderLine] = Field(description="The cart's lines, in order, at current prices.")
    promised_at: datetime
    rewards_available: int
    perk: QuotePerk | None = Field(description="Null for a user with no meal plan and no one-off credit.")


class LineUnavailableReason(StrEnum):
    REMOVED = "removed"
    SOLD_OUT = "sold_out"
    OUTSIDE_TIME_WINDOW = "outside_time_window"
    OPTION_SOLD_OUT = "option_sold_out"
    OPTIONS_CHANGED = "options_changed"


class UnavailableLine(OrderLine):
    reason: LineUnavailableReason


class ReorderResponse(ApiModel):
    lines: list[OrderLine]
    unavailable_lines: list[UnavailableLine]


class PickupSlot(ApiModel):
    pickup_at: datetime
    available: bool = Field(description="False when the slot is at capacity.")
