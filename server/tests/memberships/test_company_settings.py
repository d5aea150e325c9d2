import pytest

from tests.support.clock import parse_local_time
from tests.support.companies import get_perks
from tests.support.orders import place_order
from tests.support.responses import read_error, read_items, read_json

LOS_ANGELES = {"timeZone": "America/Los_Angeles"}


@pytest.fixture
async def funded_order(customer, meal_plan, menu_item):
    return await place_order(customer, menu_item)


async def test_update_company_changes_only_the_provided_field(admin, company):
    previous_company = read_json(await admin.get(company.path))

    response = await admin.patch(company.path, json=LOS_ANGELES)

    assert read_json(response) == previous_company | LOS_ANGELES


async def test_renaming_a_company_renames_its_team(admin, customer, company, meal_plan):
    await admin.patch(company.path, json={"name": "Contoso"})

    assert [team["name"] for team in read_items(await customer.get("/teams"))] == ["Contoso"]


async def test_time_zone_change_after_a_funded_order_returns_409(admin, company, funded_order):
    assert read_error(await admin.patch(company.path, json=LOS_ANGELES)) == (409, "time_zone_locked")


async def test_company_reports_a_locked_time_zone_after_a_funded_order(admin, company, funded_order):
    assert read_json(await admin.get(company.path))["isTimeZoneLocked"] is True


async def test_rename_with_the_unchanged_time_zone_succeeds_after_a_funded_order(
    admin, company, funded_order
):
    response = await admin.patch(company.path, json={"name": "Contoso", "timeZone": "America/New_York"})

    assert read_json(response)["name"] == "Contoso"


@pytest.mark.parametrize(
    ("new_york_time", "expected_count"), [("2027-01-14 02:59", 1), ("2027-01-14 03:00", 0)]
)
async def test_incentive_ends_at_midnight_of_the_changed_time_zone(
    admin, company, restaurant, clock, new_york_time, expected_count
):
    await company.create_incentive(restaurant, endsAt="2027-01-13")
    await admin.patch(company.path, json=LOS_ANGELES)

    clock.set_time(parse_local_time(new_york_time))

    assert len((await get_perks(admin))["incentives"]) == expected_count
