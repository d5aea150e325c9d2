from uuid import UUID, uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from swingby.checkout.pricing import calculate_amounts
from swingby.orders.schemas import OrderLine
from swingby.perks.balances import load_balances
from swingby.perks.credit_allocation import allocate_credit, calculate_usable_cents
from swingby.perks.funding import Funding, release_credit, reserve_credit
from swingby.perks.models import CreditBalance, MealPlan

cents = st.integers(0, 1_000_000)
balances = st.lists(st.integers(1, 5000), max_size=4)
bonus_percents = st.integers(0, 100)


@st.composite
def generate_amounts(draw):
    line = OrderLine.model_construct(menu_item_id=uuid4(), quantity=1, unit_price_cents=draw(cents))
    return calculate_amounts(
        [line],
        draw(st.decimals(0, 50, places=3)),
        usable_credit_cents=calculate_usable_cents(draw(cents), draw(bonus_percents)),
        reward_value_cents=draw(cents),
    )


@st.composite
def generate_allocation_arguments(draw):
    balances_cents, bonus_percent = draw(balances), draw(bonus_percents)
    perk_credit_cents = draw(st.integers(0, calculate_usable_cents(sum(balances_cents), bonus_percent)))
    return balances_cents, bonus_percent, perk_credit_cents


@given(generate_amounts())
def test_payment_parts_add_up_to_subtotal_plus_tax(amounts):
    paid_cents = amounts.perk_credit_cents + amounts.stamp_reward_cents + amounts.total_cents

    assert paid_cents == amounts.subtotal_cents + amounts.tax_cents


@given(generate_amounts())
def test_no_amount_is_negative(amounts):
    assert min(amounts.model_dump().values()) >= 0


@given(generate_allocation_arguments())
def test_allocations_cover_exactly_the_perk_credit(arguments):
    _, _, perk_credit_cents = arguments

    assert sum(allocation.covered_cents for allocation in allocate_credit(*arguments)) == perk_credit_cents


@given(generate_allocation_arguments())
def test_no_debit_exceeds_its_balance_or_what_it_covers(arguments):
    balances_cents, _, _ = arguments

    for balance_cents, allocation in zip(balances_cents, allocate_credit(*arguments), strict=True):
        assert 0 <= allocation.debit_cents <= min(balance_cents, allocation.covered_cents)


# Each example is rolled back, so the examples can share their fixtures.
@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    plan_cents=st.integers(1, 5000),
    credit_cents=st.integers(1, 5000),
    bonus_percent=bonus_percents,
    order_cents=st.integers(1, 20_000),
)
async def test_release_restores_exactly_what_was_reserved(
    runtime, customer, placed_order, meal_plan, credit, plan_cents, credit_cents, bonus_percent, order_cents
):
    user_id, order_id = UUID(customer.user_id), UUID(placed_order["id"])
    async with runtime.open_context() as context:
        plan = await context.session.get_one(MealPlan, UUID(meal_plan["id"]))
        plan.amount_cents = plan_cents
        credit_balance = await context.session.get_one(CreditBalance, (user_id, UUID(credit["id"])))
        credit_balance.remaining_cents = credit_cents
        funding = Funding(
            user_id, UUID(placed_order["restaurantId"]), await load_balances(context, user_id), bonus_percent
        )
        await reserve_credit(context.session, funding, order_id, min(order_cents, funding.usable_cents))

        await release_credit(context.session, order_id)

        restored = await load_balances(context, user_id)
        assert (restored.plan_remaining_cents, restored.credits[0].remaining_cents) == (
            plan_cents,
            credit_cents,
        )
