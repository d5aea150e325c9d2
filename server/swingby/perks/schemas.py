from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from swingby.companies.schemas import CompanySummary
from swingby.core.field_types import CalendarDate, Cents, IsoWeekday, Name, constrain_line
from swingby.core.schemas import OMITTED, ApiModel
from swingby.perks.periods import PlanPeriod
from swingby.restaurants.schemas import RestaurantSummary

PositiveCents = Annotated[Cents, Field(gt=0)]
AllowedDays = Annotated[
    list[IsoWeekday], Field(min_length=1, max_length=7), AfterValidator(lambda days: sorted(set(days)))
]
MemberSelection = Annotated[
    list[UUID] | None, Field(min_length=1, max_length=20_000, description="Null selects every member.")
]


class OptionalMealPlanFields(ApiModel):
    restaurant_ids: Annotated[
        list[UUID], Field(max_length=100, description="Empty for every restaurant.")
    ] = []
    is_paused: bool = False


class MealPlanCreate(OptionalMealPlanFields):
    id: UUID = Field(default_factory=uuid4, description="Posting the same id again overwrites that plan.")
    name: Name
    amount_cents: PositiveCents
    period: PlanPeriod
    allowed_days: AllowedDays


class MealPlanUpdate(OptionalMealPlanFields):
    """Only the fields present in the request change."""

    name: Name = OMITTED
    amount_cents: PositiveCents = OMITTED
    period: PlanPeriod = OMITTED
    allowed_days: AllowedDays = OMITTED


class MealPlanFields(ApiModel):
    id: UUID
    name: str
    amount_cents: int
    period: PlanPeriod
    allowed_days: list[int]
    restaurant_ids: list[UUID]
    is_paused: bool


class MealPlanResponse(MealPlanFields):
    restaurants: list[RestaurantSummary]
    member_count: int
    invited_count: int = Field(description="Open invitations that carry this plan.")
    max_monthly_cents: int = Field(description="For the members and the invited people together.")
    has_funded_order: bool = Field(description="Such a plan can't be deleted.")


class PlanAssignment(ApiModel):
    user_ids: MemberSelection
    meal_plan_id: UUID | None


class CostEstimateQuery(ApiModel):
    amount_cents: Cents
    period: PlanPeriod
    allowed_days: AllowedDays
    member_count: Annotated[int, Field(ge=1, le=1_000_000)]
    budget_cents: Annotated[int, Field(ge=0, le=10**12)] | None = None


class CostEstimate(ApiModel):
    """For the most expensive calendar month, without incentives."""

    periods_per_month: int
    max_monthly_cents: int
    suggested_amount_cents: int | None = Field(description="The highest amount that fits budgetCents.")


class CreditGrantCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4, description="Posting the same id again grants nothing more.")
    user_ids: MemberSelection
    amount_cents: PositiveCents
    message: Annotated[str, constrain_line(140)] = ""
    expires_on: CalendarDate


class CreditGrantFields(ApiModel):
    id: UUID
    amount_cents: int
    message: str
    expires_on: date
    created_at: datetime


class CreditGrantResponse(CreditGrantFields):
    recipient_count: int
    recipient_names: list[str] = Field(description="Up to three recipients who are still members, sorted.")


class IncentiveCreate(ApiModel):
    id: UUID = Field(
        default_factory=uuid4, description="Posting the same id again overwrites that incentive."
    )
    restaurant_id: UUID
    bonus_percent: Annotated[int, Field(ge=1, le=100)]
    ends_at: CalendarDate


class IncentiveResponse(ApiModel):
    id: UUID
    restaurant_id: UUID
    restaurant: RestaurantSummary
    bonus_percent: int
    ends_at: date


class PerkUnavailableReason(StrEnum):
    COMPANY_INACTIVE = "company_inactive"
    PAUSED = "paused"
    NOT_TODAY = "not_today"
    NOT_HERE = "not_here"
    USED_UP = "used_up"


class QuotePerk(ApiModel):
    company_name: str
    meal_plan_name: str | None
    bonus_percent: int
    unavailable_reason: PerkUnavailableReason | None = Field(
        description="Why the meal plan pays nothing. One-off credit may still pay."
    )


class OwnMealPlan(MealPlanFields):
    restaurants: list[RestaurantSummary]
    remaining_cents: int
    resets_at: datetime
    unavailable_reason: PerkUnavailableReason | None


class OwnCredit(CreditGrantFields):
    remaining_cents: int


class OwnIncentive(IncentiveResponse):
    usable_cents: int = Field(description="What the user's balances buy there today.")


class PerksResponse(ApiModel):
    company: CompanySummary | None
    remaining_cents: int = Field(description="The plan's balance for the period plus the one-off credits.")
    meal_plan: OwnMealPlan | None
    credits: list[OwnCredit]
    incentives: list[OwnIncentive]
