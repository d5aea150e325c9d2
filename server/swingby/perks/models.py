from datetime import date, datetime
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index

from swingby.core.tables import Table, ValidatedJson, build_enum_type
from swingby.perks.periods import PlanPeriod


class MealPlan(Table, table=True):
    __tablename__ = "meal_plans"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="companies.id", index=True)
    name: str
    amount_cents: int
    period: PlanPeriod = Field(sa_type=build_enum_type(PlanPeriod))
    allowed_days: list[int] = Field(sa_type=ValidatedJson(list[int]))
    # Empty means that every restaurant is eligible.
    restaurant_ids: list[UUID] = Field(sa_type=ValidatedJson(list[UUID]))
    is_paused: bool
    created_at: datetime


class CreditGrant(Table, table=True):
    """One act of giving the same one-off credit to several people."""

    __tablename__ = "credit_grants"

    id: UUID = Field(primary_key=True)
    company_id: UUID = Field(foreign_key="companies.id", index=True)
    amount_cents: int
    message: str
    # The last usable date, in the company's time zone.
    expires_on: date
    recipient_count: int
    created_at: datetime


class CreditBalance(Table, table=True):
    __tablename__ = "credit_balances"
    __table_args__ = (
        CheckConstraint("remaining_cents >= 0", name="remaining_not_negative"),
        Index(None, "credit_grant_id", "user_id"),
    )

    # References the membership, so that leaving the company ends the credit.
    user_id: UUID = Field(foreign_key="company_members.user_id", ondelete="CASCADE", primary_key=True)
    credit_grant_id: UUID = Field(foreign_key="credit_grants.id", primary_key=True)
    remaining_cents: int


class Incentive(Table, table=True):
    __tablename__ = "incentives"
    __table_args__ = (Index(None, "company_id", "restaurant_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="companies.id")
    restaurant_id: UUID = Field(foreign_key="restaurants.id", index=True)
    bonus_percent: int
    # The last date on which it applies, and the end of that date in the company's time zone.
    ends_at: date
    expires_at: datetime


class PerkCharge(Table, table=True):
    """What one balance paid of one order. A plan's balance is its amount less the period's charges."""

    __tablename__ = "perk_charges"
    __table_args__ = (
        CheckConstraint("debit_cents > 0 AND covered_cents >= debit_cents", name="amounts_valid"),
        CheckConstraint("num_nonnulls(meal_plan_id, credit_grant_id) = 1", name="one_source"),
        Index(None, "user_id", "spend_date"),
        Index(None, "company_id", "spend_date"),
    )

    order_id: UUID = Field(foreign_key="orders.id", primary_key=True)
    charge_index: int = Field(primary_key=True)
    company_id: UUID = Field(foreign_key="companies.id")
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL")
    restaurant_id: UUID = Field(foreign_key="restaurants.id", index=True)
    meal_plan_id: UUID | None = Field(foreign_key="meal_plans.id", index=True)
    credit_grant_id: UUID | None = Field(foreign_key="credit_grants.id")
    # The date of the checkout in the company's time zone.
    spend_date: date
    debit_cents: int
    covered_cents: int
    # Set when the restaurant accepts the order, so that reports need not join orders.
    is_billable: bool = False
