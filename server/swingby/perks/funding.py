"""Company credit for one order. Reserving and releasing it require the lock on the user's row."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.context import Context
from swingby.core.events import EventType, publish_event
from swingby.perks.balances import FundingSource, PerkBalances, load_balances
from swingby.perks.credit_allocation import allocate_credit, calculate_usable_cents
from swingby.perks.incentives import get_bonus_percent
from swingby.perks.models import CreditBalance, PerkCharge
from swingby.perks.schemas import QuotePerk


@dataclass(frozen=True)
class Funding:
    """What a member's company can pay at one restaurant now."""

    user_id: UUID
    restaurant_id: UUID
    balances: PerkBalances
    bonus_percent: int

    @property
    def sources(self) -> list[FundingSource]:
        return self.balances.list_funding_sources(self.restaurant_id)

    @property
    def usable_cents(self) -> int:
        return calculate_usable_cents(
            sum(source.balance_cents for source in self.sources), self.bonus_percent
        )


async def find_funding(context: Context, user_id: UUID, restaurant_id: UUID) -> Funding | None:
    """Return None for a user with neither a meal plan nor a one-off credit."""
    balances = await load_balances(context, user_id)
    if balances is None or not (balances.meal_plan or balances.credits):
        return None
    bonus_percent = await get_bonus_percent(context, balances.company.id, restaurant_id)
    return Funding(user_id, restaurant_id, balances, bonus_percent)


def describe_funding(funding: Funding) -> QuotePerk:
    balances = funding.balances
    return QuotePerk(
        company_name=balances.company.name,
        meal_plan_name=balances.meal_plan.name if balances.meal_plan else None,
        bonus_percent=funding.bonus_percent,
        unavailable_reason=balances.find_plan_unavailable_reason(funding.restaurant_id),
    )


def build_charges(funding: Funding, order_id: UUID, perk_credit_cents: int) -> list[PerkCharge]:
    sources = funding.sources
    allocations = allocate_credit(
        [source.balance_cents for source in sources], funding.bonus_percent, perk_credit_cents
    )
    return [
        PerkCharge(
            order_id=order_id,
            charge_index=charge_index,
            company_id=funding.balances.company.id,
            user_id=funding.user_id,
            restaurant_id=funding.restaurant_id,
            meal_plan_id=source.meal_plan_id,
            credit_grant_id=source.credit_grant_id,
            spend_date=funding.balances.today,
            debit_cents=allocation.debit_cents,
            covered_cents=allocation.covered_cents,
        )
        for charge_index, (source, allocation) in enumerate(zip(sources, allocations, strict=True))
        if allocation.debit_cents
    ]


async def reserve_credit(
    session: AsyncSession, funding: Funding, order_id: UUID, perk_credit_cents: int
) -> None:
    for charge in build_charges(funding, order_id, perk_credit_cents):
        session.add(charge)
        await _adjust_balance(session, charge, -charge.debit_cents)


async def release_credit(session: AsyncSession, order_id: UUID) -> None:
    """Return each charge of the order to the period or the one-off credit that it came from."""
    result = await session.exec(
        delete(PerkCharge).where(col(PerkCharge.order_id) == order_id).returning(PerkCharge)
    )
    for charge in result.scalars().all():
        await _adjust_balance(session, charge, charge.debit_cents)


async def mark_credit_billable(session: AsyncSession, order_id: UUID) -> None:
    await session.exec(
        update(PerkCharge).where(col(PerkCharge.order_id) == order_id).values(is_billable=True)
    )


async def has_funded_order(session: AsyncSession, company_id: UUID) -> bool:
    statement = select(PerkCharge.order_id).where(PerkCharge.company_id == company_id).limit(1)
    return (await session.exec(statement)).first() is not None


async def _adjust_balance(session: AsyncSession, charge: PerkCharge, delta_cents: int) -> None:
    publish_event(session, EventType.PERKS, charge.company_id, [charge.user_id])
    if charge.credit_grant_id:
        await session.exec(
            update(CreditBalance)
            .where(
                col(CreditBalance.user_id) == charge.user_id,
                col(CreditBalance.credit_grant_id) == charge.credit_grant_id,
            )
            .values(remaining_cents=CreditBalance.remaining_cents + delta_cents)
        )
