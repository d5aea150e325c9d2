"""A member's own view of their perks."""

from uuid import UUID

from swingby.companies.schemas import CompanySummary
from swingby.core.context import Context
from swingby.core.dates import get_start_of_day
from swingby.perks.balances import PerkBalances, load_balances
from swingby.perks.funding import Funding
from swingby.perks.incentives import list_incentives
from swingby.perks.meal_plans import list_plan_restaurants
from swingby.perks.periods import get_next_period_start
from swingby.perks.schemas import MealPlanFields, OwnIncentive, OwnMealPlan, PerksResponse


async def get_perks(context: Context, user_id: UUID) -> PerksResponse:
    balances = await load_balances(context, user_id)
    if balances is None:
        return PerksResponse(company=None, remaining_cents=0, meal_plan=None, credits=[], incentives=[])
    credit_cents = sum(credit.remaining_cents for credit in balances.credits)
    return PerksResponse(
        company=CompanySummary.model_validate(balances.company),
        remaining_cents=balances.plan_remaining_cents + credit_cents,
        meal_plan=await _describe_meal_plan(context, balances),
        credits=list(balances.credits),
        incentives=await _list_own_incentives(context, user_id, balances),
    )


async def _describe_meal_plan(context: Context, balances: PerkBalances) -> OwnMealPlan | None:
    plan = balances.meal_plan
    if plan is None:
        return None
    return OwnMealPlan(
        **MealPlanFields.read_fields(plan),
        restaurants=await list_plan_restaurants(context.session, plan),
        remaining_cents=balances.plan_remaining_cents,
        resets_at=get_start_of_day(
            get_next_period_start(plan.period, balances.today), balances.company.time_zone
        ),
        unavailable_reason=balances.find_plan_unavailable_reason(restaurant_id=None),
    )


async def _list_own_incentives(context: Context, user_id: UUID, balances: PerkBalances) -> list[OwnIncentive]:
    """Return the highest incentive at each restaurant."""
    incentives_by_restaurant_id: dict[UUID, OwnIncentive] = {}
    for incentive in await list_incentives(context, balances.company.id):
        funding = Funding(user_id, incentive.restaurant_id, balances, incentive.bonus_percent)
        own_incentive = OwnIncentive(**dict(incentive), usable_cents=funding.usable_cents)
        incentives_by_restaurant_id.setdefault(incentive.restaurant_id, own_incentive)
    return list(incentives_by_restaurant_id.values())
