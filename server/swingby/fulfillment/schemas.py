from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from swingby.core.field_types import Timestamp, constrain_line
from swingby.core.pagination import PageQuery
from swingby.core.schemas import ApiModel
from swingby.orders.schemas import OrderAmounts, OrderLine, OrderState, PickupCode, RejectionCause
from swingby.restaurants.schemas import PrepMinutes


class AcceptRequest(ApiModel):
    prep_minutes: PrepMinutes


class RejectRequest(ApiModel):
    reason: Annotated[str, constrain_line(140, min_length=1)]


class DelayRequest(ApiModel):
    minutes: Annotated[int, Field(ge=1, le=60)]
    expected_promised_at: Timestamp | None = Field(
        default=None,
        description="The promisedAt that staff saw. If no accepted order still has it, nothing changes.",
    )


class OrderHistoryQuery(PageQuery):
    pickup_code: PickupCode | None = None


class MerchantOrderFields(ApiModel):
    id: UUID
    run_id: UUID | None
    state: OrderState
    pickup_code: str
    lines: list[OrderLine]
    pickup_at: datetime | None = Field(description="The pickup slot; null for ASAP.")
    due_at: datetime = Field(description="When the kitchen has to start.")
    promised_at: datetime
    accepted_at: datetime | None
    ready_at: datetime | None
    collected_at: datetime | None
    refunded_at: datetime | None
    rejection_cause: RejectionCause | None
    rejection_reason: str | None


class HistoryOrder(MerchantOrderFields):
    customer_name: str | None = Field(description="Null once the customer's account is deleted.")
    amounts: OrderAmounts | None = Field(description="Only for owners.")


class RunOrder(ApiModel):
    id: UUID
    state: OrderState
    customer_name: str
    lines: list[OrderLine]


class QueueEntry(MerchantOrderFields):
    """An order or, if runId is set, a run.

    A run's entry has the run's id, the runner's name, the state of its least advanced order, and no lines.
    """

    run_orders: list[RunOrder]
    customer_name: str
    auto_reject_at: datetime = Field(description="When the entry is rejected if it is still placed.")
