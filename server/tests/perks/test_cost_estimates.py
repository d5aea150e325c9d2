import pytest

from tests.support.responses import read_items, read_json


@pytest.mark.parametrize(
    ("period", "allowed_days", "expected"),
    [
        (
            "day",
            [1, 2, 3, 4, 5],
            {"periodsPerMonth": 23, "maxMonthlyCents": 230_000, "suggestedAmountCents": 434},
        ),
        (
            "week",
            [1, 2, 3, 4, 5, 6, 7],
            {"periodsPerMonth": 6, "maxMonthlyCents": 60_000, "suggestedAmountCents": 1666},
        ),
        ("month", [1], {"periodsPerMonth": 1, "maxMonthlyCents": 10_000, "suggestedAmountCents": 10_000}),
    ],
)
async def test_cost_estimate_assumes_the_most_expensive_month(admin, company, period, allowed_days, expected):
    parameters = {
        "amountCents": 1000,
        "memberCount": 10,
        "budgetCents": 100_000,
        "period": period,
        "allowedDays": allowed_days,
    }

    assert read_json(await admin.get(f"{company.path}/meal-plan-estimate", params=parameters)) == expected


async def test_monthly_maximum_of_a_plan_includes_invited_people(admin, company, meal_plan):
    await company.invite_people("a@example.com", plan=meal_plan)

    [plan] = read_items(await admin.get(f"{company.path}/meal-plans"))

    assert plan["maxMonthlyCents"] == 2 * 23 * 1000
