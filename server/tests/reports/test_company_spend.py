from datetime import timedelta
from decimal import Decimal

import pytest

from tests.support.account_deletion import purge_user
from tests.support.companies import JANUARY
from tests.support.orders import build_line, complete_order, place_order, reject_order
from tests.support.responses import read_error
from tests.support.spreadsheets import read_csv_records


@pytest.fixture
async def funded_cents(owner, customer, other_customer, company, restaurant, meal_plan, menu_item, clock):
    """Complete orders on several days, paid by a plan, a one-off credit and a bonus. Return their credit."""
    await company.add_member(other_customer, meal_plan)
    await company.grant_credit(customer)
    await company.create_incentive(restaurant, bonusPercent=15)
    total_cents = 0
    for client, quantity in ((customer, 2), (other_customer, 1), (customer, 1)):
        order = await place_order(client, menu_item, lines=[build_line(menu_item, quantity=quantity)])
        await complete_order(owner, order)
        total_cents += order["perkCreditCents"]
        clock.advance_time(timedelta(days=1))
    return total_cents


async def export_statement(company, **parameters):
    return read_csv_records(await company.admin.get(f"{company.path}/spend.csv", params=JANUARY | parameters))


async def test_report_total_equals_the_sum_of_its_orders(company, funded_cents):
    report = await company.get_spend()

    assert (report["totalCents"], report["orderCount"]) == (funded_cents, 3)


async def test_every_breakdown_adds_up_to_the_total(company, funded_cents):
    report = await company.get_spend()

    totals = {
        sum(group["totalCents"] for group in report[key])
        for key in ("days", "people", "restaurants", "plans")
    }
    assert totals == {funded_cents}


@pytest.mark.parametrize("grouping", ["order", "person", "restaurant", "plan"])
async def test_statement_adds_up_to_the_total(company, funded_cents, grouping):
    records = await export_statement(company, groupBy=grouping)

    assert sum(Decimal(record["Amount"]) for record in records) * 100 == funded_cents


@pytest.mark.parametrize(
    ("grouping", "expected_cells"),
    [
        ("restaurant", {"Restaurant": "Kumo Noodle Bar", "Address": "20 W 34th St, New York"}),
        ("plan", {"Plan": "Lunch"}),
    ],
)
async def test_grouped_statement_has_the_columns_of_its_grouping(
    company, meal_plan, collected_order, grouping, expected_cells
):
    records = await export_statement(company, groupBy=grouping)

    assert records == [expected_cells | {"Orders": "1", "Of which bonus": "0.00", "Amount": "10.00"}]


async def test_report_includes_both_end_dates_only(company, funded_cents):
    report = await company.get_spend({"from": "2027-01-14", "to": "2027-01-15"})

    assert report["orderCount"] == 2


async def test_report_omits_orders_that_were_not_accepted(owner, customer, company, meal_plan, menu_item):
    await reject_order(owner, await place_order(customer, menu_item))
    await place_order(customer, menu_item)

    assert (await company.get_spend())["totalCents"] == 0


async def test_report_keeps_a_purged_members_spend_without_their_name(
    customer, company, funded_cents, runtime
):
    await purge_user(customer, runtime)

    report = await company.get_spend()

    assert (report["totalCents"], report["people"][0]["name"]) == (funded_cents, "Deleted account")


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [("=1+1", "'=1+1"), ("@SUM(A1)", "'@SUM(A1)"), ("Al;-2", "Al;'-2"), ("Jo-Ann", "Jo-Ann")],
)
async def test_statement_keeps_a_name_from_acting_as_a_formula(
    owner, customer, company, meal_plan, menu_item, display_name, expected
):
    await customer.patch("/account", json={"displayName": display_name})
    await complete_order(owner, await place_order(customer, menu_item))

    assert [record["Person"] for record in await export_statement(company)] == [expected]


@pytest.mark.parametrize("last_date", ["2026-12-31", "2028-01-02"])
async def test_report_range_outside_one_year_returns_422(admin, company, last_date):
    response = await admin.get(f"{company.path}/spend", params={"from": "2027-01-01", "to": last_date})

    assert read_error(response) == (422, "validation_failed")
