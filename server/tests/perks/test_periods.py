import pytest

from tests.support.clock import format_api_time, parse_local_time
from tests.support.companies import create_company, get_perks, get_remaining_cents
from tests.support.orders import cancel_order, get_quote, place_order

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


@pytest.mark.parametrize(
    ("period", "order_time", "later_time", "expected_cents"),
    [
        ("day", "2027-01-13 12:00", "2027-01-13 23:59", 0),
        ("day", "2027-01-13 12:00", "2027-01-14 00:00", 1000),
        ("week", "2027-01-13 12:00", "2027-01-17 23:59", 0),
        ("week", "2027-01-13 12:00", "2027-01-18 00:00", 1000),
        ("month", "2027-02-01 00:00", "2027-02-28 23:59", 0),
        ("month", "2027-02-01 00:00", "2027-03-01 00:00", 1000),
        pytest.param("day", "2027-03-14 00:00", "2027-03-15 00:00", 1000, id="23_hour_day"),
        pytest.param("day", "2027-11-07 00:00", "2027-11-07 23:59", 0, id="25_hour_day"),
    ],
)
async def test_balance_resets_at_the_start_of_the_next_period(
    customer, company, meal_plan, menu_item, clock, period, order_time, later_time, expected_cents
):
    await company.update_meal_plan(meal_plan, period=period, allowedDays=EVERY_DAY)
    clock.set_time(parse_local_time(order_time))
    await place_order(customer, menu_item)

    clock.set_time(parse_local_time(later_time))

    assert await get_remaining_cents(customer) == expected_cents


async def test_reset_time_follows_the_companys_time_zone(admin, customer):
    company = await create_company(admin, timeZone="America/Los_Angeles")
    await company.add_member(customer, await company.create_meal_plan())

    perks = await get_perks(customer)

    assert perks["mealPlan"]["resetsAt"] == format_api_time(parse_local_time("2027-01-14 03:00"))


async def test_cancellation_returns_credit_to_the_period_that_it_came_from(
    customer, meal_plan, menu_item, clock
):
    clock.set_time(parse_local_time("2027-01-13 23:59"))
    order = await place_order(customer, menu_item)
    clock.set_time(parse_local_time("2027-01-14 00:01"))
    await place_order(customer, menu_item)

    await cancel_order(customer, order)

    assert await get_remaining_cents(customer) == 0


@pytest.mark.parametrize(
    ("changes", "expected_cents"),
    [({"amountCents": 1500}, 500), ({"amountCents": 400}, 0), ({"period": "week"}, 0)],
)
async def test_editing_a_plan_keeps_what_was_spent(
    customer, company, meal_plan, menu_item, changes, expected_cents
):
    await place_order(customer, menu_item)

    await company.update_meal_plan(meal_plan, **changes)

    assert await get_remaining_cents(customer) == expected_cents


async def test_rejoining_keeps_what_was_spent(customer, company, meal_plan, menu_item):
    await place_order(customer, menu_item)
    await company.remove_member(customer)

    await company.add_member(customer, meal_plan)

    assert await get_remaining_cents(customer) == 0


@pytest.mark.parametrize(
    ("local_time", "expected_cents"), [("2027-01-31 23:59", 1500), ("2027-02-01 00:00", 1000)]
)
async def test_one_off_credit_lasts_through_its_expiry_date(
    customer, credit, clock, local_time, expected_cents
):
    clock.set_time(parse_local_time(local_time))

    assert await get_remaining_cents(customer) == expected_cents


@pytest.mark.parametrize(
    ("local_time", "expected_cents"), [("2027-01-13 23:59", 1200), ("2027-01-14 00:00", 1000)]
)
async def test_incentive_lasts_through_its_end_date(
    customer, company, restaurant, meal_plan, menu_item, clock, local_time, expected_cents
):
    await company.create_incentive(restaurant, endsAt="2027-01-13")
    clock.set_time(parse_local_time(local_time))

    assert (await get_quote(customer, menu_item))["perkCreditCents"] == expected_cents
