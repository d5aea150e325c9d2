from swingby.core.field_types import MAX_AMOUNT_CENTS
from swingby.perks.models import MealPlan
from swingby.perks.periods import count_max_periods_per_month
from swingby.perks.schemas import CostEstimate, CostEstimateQuery


def calculate_max_monthly_cents(plan: MealPlan | CostEstimateQuery, member_count: int) -> int:
    return plan.amount_cents * count_max_periods_per_month(plan.period, plan.allowed_days) * member_count


def estimate_cost(query: CostEstimateQuery) -> CostEstimate:
    periods_per_month = count_max_periods_per_month(query.period, query.allowed_days)
    suggested_amount_cents = None
    if query.budget_cents is not None:
        suggested_amount_cents = min(
            query.budget_cents // (periods_per_month * query.member_count), MAX_AMOUNT_CENTS
        )
    return CostEstimate(
        periods_per_month=periods_per_month,
        max_monthly_cents=calculate_max_monthly_cents(query, query.member_count),
        suggested_amount_cents=suggested_amount_cents,
    )
