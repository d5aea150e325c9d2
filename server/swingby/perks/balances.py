"""A member's current balances, and which of them can pay at a restaurant."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.companies.access import find_employment
from swingby.companies.models import Company
from swingby.core.approval import ApprovalStatus
from swingby.core.context import Context
from swingby.core.dates import get_local_date
from swingby.perks.models import CreditBalance, CreditGrant, MealPlan, PerkCharge
from swingby.perks.periods import get_next_period_start, get_period_start
from swingby.perks.schemas import CreditGrantFields, OwnCredit, PerkUnavailableReason


class FundingSource(NamedTuple):
    balance_cents: int
    meal_plan_id: UUID | None = None
    credit_grant_id: UUID | None = None


@dataclass(frozen=True)
class PerkBalances:
    company: Company
    today: date
    meal_plan: MealPlan | None
    plan_remaining_cents: int
    credits: Sequence[OwnCredit]

    def find_plan_unavailable_reason(self, restaurant_id: UUID | None) -> PerkUnavailableReason | None:
        """With restaurant_id=None, the plan's list of restaurants is not considered."""
        plan = self.meal_plan
        if self.company.status is not ApprovalStatus.APPROVED:
            return PerkUnavailableReason.COMPANY_INACTIVE
        if plan is None:
            return None
        if plan.is_paused:
            return PerkUnavailableReason.PAUSED
        if self.today.isoweekday() not in plan.allowed_days:
            return PerkUnavailableReason.NOT_TODAY
        if restaurant_id and plan.restaurant_ids and restaurant_id not in plan.restaurant_ids:
            return PerkUnavailableReason.NOT_HERE
        if self.plan_remaining_cents == 0:
            return PerkUnavailableReason.USED_UP
        return None

    def list_funding_sources(self, restaurant_id: UUID) -> list[FundingSource]:
        """Return the sources in spending order: the plan, then credits by earliest expiry."""
        if self.company.status is not ApprovalStatus.APPROVED:
            return []
        sources = [
            FundingSource(credit.remaining_cents, credit_grant_id=credit.id) for credit in self.credits
        ]
        if self.meal_plan and not self.find_plan_unavailable_reason(restaurant_id):
            sources.insert(0, FundingSource(self.plan_remaining_cents, meal_plan_id=self.meal_plan.id))
        return sources


async def load_balances(context: Context, user_id: UUID) -> PerkBalances | None:
    """Return None for a user without a company."""
    employment = await find_employment(context.session, user_id)
    if employment is None:
        return None
    company, member = employment
    today = get_local_date(context.now, company.time_zone)
    plan = await context.session.get(MealPlan, member.meal_plan_id) if member.meal_plan_id else None
    plan_remaining_cents = await _calculate_plan_balance(context.session, user_id, plan, today) if plan else 0
    return PerkBalances(
        company=company,
        today=today,
        meal_plan=plan,
        plan_remaining_cents=plan_remaining_cents,
        credits=await _list_credits(context.session, user_id, today),
    )


async def _calculate_plan_balance(session: AsyncSession, user_id: UUID, plan: MealPlan, today: date) -> int:
    statement = select(func.coalesce(func.sum(PerkCharge.debit_cents), 0)).where(
        PerkCharge.user_id == user_id,
        PerkCharge.meal_plan_id == plan.id,
        PerkCharge.spend_date >= get_period_start(plan.period, today),
        PerkCharge.spend_date < get_next_period_start(plan.period, today),
    )
    spent_cents = (await session.exec(statement)).one()
    # The amount may have been lowered below what was already spent.
    return max(plan.amount_cents - spent_cents, 0)


async def _list_credits(session: AsyncSession, user_id: UUID, today: date) -> list[OwnCredit]:
    statement = (
        select(CreditGrant, CreditBalance.remaining_cents)
        .join(CreditBalance)
        .where(
            CreditBalance.user_id == user_id,
            CreditBalance.remaining_cents > 0,
            CreditGrant.expires_on >= today,
        )
        .order_by(col(CreditGrant.expires_on), col(CreditGrant.created_at))
    )
    return [
        OwnCredit(**CreditGrantFields.read_fields(grant), remaining_cents=remaining_cents)
        for grant, remaining_cents in await session.exec(statement)
    ]
