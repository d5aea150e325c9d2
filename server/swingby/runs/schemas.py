from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from swingby.core.field_types import constrain_line
from swingby.core.pagination import PageQuery
from swingby.core.schemas import ApiModel
from swingby.orders.schemas import OrderResponse, OrderState, PickupCode
from swingby.restaurants.schemas import RestaurantSummary


class RunState(StrEnum):
    OPEN = "open"
    SENT = "sent"
    READY = "ready"
    COLLECTED = "collected"
    CANCELLED = "cancelled"


class RunCancellationCause(StrEnum):
    RUNNER = "runner"
    NO_COLLEAGUE_ORDERS = "no_colleague_orders"
    NO_ORDERS_REMAIN = "no_orders_remain"


class RunCreate(ApiModel):
    team_id: UUID
    restaurant_id: UUID
    cutoff_minutes: Annotated[int, Field(ge=5, le=60)]
    drop_off_note: Annotated[str, constrain_line(140)] = ""
    pickup_code: PickupCode | None = None


class RunListQuery(PageQuery):
    team_id: UUID | None = None
    status: Literal["active"] | None = Field(
        default=None,
        description="active: open runs, and sent or ready ones that the user leads or has an order in.",
    )


class GiftRequest(ApiModel):
    amount: Annotated[int, Field(ge=1, le=5)]


class RunFields(ApiModel):
    id: UUID
    state: RunState
    team_id: UUID | None = Field(description="Null once the team is deleted.")
    runner_id: UUID | None = Field(description="Null once the runner's account is deleted.")
    restaurant_id: UUID
    drop_off_note: str
    cancellation_cause: RunCancellationCause | None
    created_at: datetime
    cutoff_at: datetime
    sent_at: datetime | None
    ready_at: datetime | None
    collected_at: datetime | None


class RunSummary(RunFields):
    team_name: str | None
    runner_name: str | None
    restaurant: RestaurantSummary
    is_runner: bool
    joined_count: int = Field(description="Participants other than the runner.")
    has_joined: bool
    has_ordered: bool


class ParticipantLine(ApiModel):
    """What teammates see of an order line: no price and no note."""

    name: str
    quantity: int
    option_names: list[str]


class RunParticipantResponse(ApiModel):
    user_id: UUID
    display_name: str
    order_state: OrderState | None = Field(description="Null until the participant has paid.")
    is_refunded: bool
    lines: list[ParticipantLine]


class RunResponse(RunSummary):
    participants: list[RunParticipantResponse] = Field(description="The runner, then in joining order.")
    order_ids: list[UUID]
    pickup_code: str | None = Field(description="Only for the runner and those who have ordered.")
    accepted_at: datetime | None
    promised_at: datetime | None
    runner_points: int = Field(description="What the runner has earned, or will with the current orders.")
    my_order: OrderResponse | None = Field(
        description="The user's latest order in the run, or the runner's order that continued alone."
    )
    last_order_id: UUID | None = Field(description="While open: the user's last collected order here.")
    can_give_points: bool
    given_points: int
