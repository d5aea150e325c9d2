"""A month of collected orders. They are priced by the real rules but written directly, which is faster."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlmodel import col, select

from swingby.accounts.models import User
from swingby.checkout.cart_lines import build_order_line
from swingby.checkout.pricing import calculate_amounts
from swingby.checkout.schemas import CartLine
from swingby.companies.models import Company
from swingby.core.context import Context
from swingby.core.dates import ONE_DAY, get_local_date, get_start_of_day, list_dates
from swingby.menus.models import MenuItem
from swingby.orders.models import Order
from swingby.orders.schemas import OrderState
from swingby.payments.models import CardLabel
from swingby.payments.schemas import CardSummary
from swingby.perks.balances import PerkBalances
from swingby.perks.funding import Funding, build_charges
from swingby.perks.models import MealPlan
from swingby.perks.schemas import IncentiveCreate
from swingby.restaurants.availability import get_prep_duration
from swingby.restaurants.models import Restaurant

HISTORY_LENGTH = 31 * ONE_DAY
ORDER_PROBABILITY = 0.6
MIN_ITEM_PRICE_CENTS = 1000
RESTAURANT_NAMES = ("Kumo Noodle Bar", "La Esquina", "Tide", "Forno", "Radish Row")
CARD = CardSummary(brand="Visa", last4="4242", label=CardLabel.PERSONAL)


async def seed_order_history(
    context: Context, company: Company, plan: MealPlan, incentive: IncentiveCreate, employees: Sequence[User]
) -> None:
    random = Random(1)
    candidate_items = await _list_candidate_items(context)
    today = get_local_date(context.now, company.time_zone)
    days = [
        day
        for day in list_dates(today - HISTORY_LENGTH, today - ONE_DAY)
        if day.isoweekday() in plan.allowed_days
    ]

    charges = []
    for day in days:
        balances = PerkBalances(company, day, plan, plan_remaining_cents=plan.amount_cents, credits=[])
        for employee in employees:
            if random.random() >= ORDER_PROBABILITY:
                continue
            item, restaurant = random.choice(candidate_items)
            bonus_percent = incentive.bonus_percent if restaurant.id == incentive.restaurant_id else 0
            funding = Funding(employee.id, restaurant.id, balances, bonus_percent)
            placed_at = get_start_of_day(day, company.time_zone) + timedelta(hours=random.uniform(11.5, 13.5))
            order = _build_collected_order(restaurant, item, funding, placed_at)
            context.session.add(order)
            charges += build_charges(funding, order.id, order.perk_credit_cents)
    await context.session.flush()

    for charge in charges:
        charge.is_billable = True
    context.session.add_all(charges)


async def _list_candidate_items(context: Context) -> Sequence[tuple[MenuItem, Restaurant]]:
    statement = (
        select(MenuItem, Restaurant)
        .join(Restaurant)
        .where(
            col(Restaurant.name).in_(RESTAURANT_NAMES),
            MenuItem.price_cents >= MIN_ITEM_PRICE_CENTS,
            MenuItem.available,
        )
        .order_by(col(MenuItem.name))
    )
    return (await context.session.exec(statement)).all()


def _build_collected_order(
    restaurant: Restaurant, item: MenuItem, funding: Funding, placed_at: datetime
) -> Order:
    required_option_ids = [
        option.id for group in item.modifier_groups if group.required for option in group.options[: group.min]
    ]
    lines = [
        build_order_line(CartLine(menu_item_id=item.id, quantity=1, chosen_options=required_option_ids), item)
    ]
    amounts = calculate_amounts(
        lines, restaurant.tax_rate_percent, usable_credit_cents=funding.usable_cents, reward_value_cents=0
    )
    ready_at = placed_at + get_prep_duration(restaurant)
    return Order(
        **dict(amounts),
        created_at=placed_at,
        placed_at=placed_at,
        queued_at=placed_at,
        due_at=placed_at,
        accepted_at=placed_at,
        promised_at=ready_at,
        ready_at=ready_at,
        collected_at=ready_at,
        id=uuid4(),
        user_id=funding.user_id,
        restaurant_id=restaurant.id,
        state=OrderState.COLLECTED,
        lines=lines,
        pickup_code=f"{placed_at:%M%S}",
        card=CARD if amounts.total_cents else None,
    )
