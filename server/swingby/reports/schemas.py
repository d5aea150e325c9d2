from datetime import date
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from swingby.core.field_types import CalendarDate
from swingby.core.schemas import ApiModel

MAX_REPORT_DAYS = 366


class DateRange(ApiModel):
    """Both dates are inclusive, and local to the company or restaurant."""

    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if not 0 <= (self.last_date - self.first_date).days < MAX_REPORT_DAYS:
            raise ValueError(
                f"from={self.first_date} and to={self.last_date} must span 1 to {MAX_REPORT_DAYS} days"
            )
        return self


class SpendGrouping(StrEnum):
    ORDER = "order"
    PERSON = "person"
    RESTAURANT = "restaurant"
    PLAN = "plan"


class SpendExportQuery(DateRange):
    group_by: SpendGrouping = SpendGrouping.ORDER


class SpendTotals(ApiModel):
    total_cents: int = Field(description="What the company pays, including bonusCents.")
    bonus_cents: int
    order_count: int


class SpendGroup(SpendTotals):
    id: UUID | None = Field(description="Null for deleted accounts, and for one-off credits among plans.")
    name: str
    detail: str = Field(description="A person's e-mail address or a restaurant's address.")


class DailySpend(ApiModel):
    date: date
    total_cents: int


class SpendReport(SpendTotals):
    max_plan_cents: int = Field(
        description="The most that today's plans and members could spend in the range."
    )
    days: list[DailySpend]
    people: list[SpendGroup]
    restaurants: list[SpendGroup]
    plans: list[SpendGroup]


class SalesTotals(ApiModel):
    order_count: int
    total_cents: int = Field(description="Card plus company credit plus rewards. It includes taxCents.")
    card_cents: int
    perk_credit_cents: int
    stamp_reward_cents: int
    tax_cents: int
    refund_count: int
    refunded_cents: int = Field(description="Refunded orders, which no other amount includes.")


class DailySales(SalesTotals):
    date: date


class BestSeller(ApiModel):
    name: str
    quantity: int
    subtotal_cents: int


class SalesReport(SalesTotals):
    days: list[DailySales]
    best_sellers: list[BestSeller]
