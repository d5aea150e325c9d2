import pytest

from tests.support.account_deletion import purge_user
from tests.support.companies import JANUARY, create_company, get_perks, get_remaining_cents
from tests.support.orders import get_quote
from tests.support.responses import read_error, read_items, read_json


async def patch_admin_status(company, client, is_admin):
    return await company.admin.patch(f"{company.path}/members/{client.user_id}", json={"isAdmin": is_admin})


async def test_staff_cannot_create_a_company(owner, restaurant):
    response = await owner.post("/companies", json={"name": "Northwind", "timeZone": "UTC"})

    assert read_error(response) == (409, "role_conflict")


async def test_promoted_member_can_open_the_portal(customer, company, meal_plan):
    await patch_admin_status(company, customer, True)

    assert read_json(await customer.get(company.path))["memberCount"] == 2


async def test_removed_admin_becomes_a_customer(customer, company, meal_plan):
    await patch_admin_status(company, customer, True)

    await company.remove_member(customer)

    assert read_json(await customer.get("/account"))["role"] == "customer"


async def test_last_admin_cannot_be_demoted(admin, company):
    assert read_error(await patch_admin_status(company, admin, False)) == (409, "last_admin")


async def test_last_admin_cannot_leave_while_members_remain(admin, meal_plan):
    assert read_error(await admin.delete("/account/company")) == (409, "last_admin")


async def test_leaving_also_leaves_the_company_team(customer, meal_plan):
    await customer.delete("/account/company")

    assert read_items(await customer.get("/teams")) == []


async def test_removal_ends_all_credit_at_once(customer, company, meal_plan, menu_item):
    await company.grant_credit(customer)

    await company.remove_member(customer)

    assert (await get_quote(customer, menu_item))["perkCreditCents"] == 0


async def test_company_team_code_grants_no_membership(admin, other_customer, meal_plan):
    [team] = read_items(await admin.get("/teams"))

    read_json(await other_customer.post("/teams/join", json={"inviteCode": team["inviteCode"]}))

    assert (await get_perks(other_customer))["company"] is None


async def test_purge_of_the_only_admin_stops_the_companys_credit(
    admin, customer, meal_plan, menu_item, runtime
):
    await purge_user(admin, runtime)

    quote = await get_quote(customer, menu_item)
    assert (quote["perkCreditCents"], quote["perk"]["unavailableReason"]) == (0, "company_inactive")


@pytest.mark.parametrize(("text", "expected_names"), [("RIVER", ["Sam Rivera"]), ("%", [])])
async def test_member_search_matches_literal_text_ignoring_case(
    admin, company, meal_plan, text, expected_names
):
    members = read_items(await admin.get(f"{company.path}/members", params={"q": text}))

    assert [member["displayName"] for member in members] == expected_names


async def test_assignment_without_user_ids_applies_to_every_member(admin, customer, company, meal_plan):
    plan = await company.create_meal_plan(amountCents=2500)

    await admin.post(
        f"{company.path}/meal-plan-assignments", json={"userIds": None, "mealPlanId": plan["id"]}
    )

    assert [await get_remaining_cents(client) for client in (admin, customer)] == [2500, 2500]


@pytest.mark.parametrize(
    "path_suffix",
    ["", "/members", "/invitations", "/meal-plans", "/credits", "/incentives", "/spend", "/spend.csv"],
)
async def test_another_companys_admin_gets_404(other_customer, company, path_suffix):
    await create_company(other_customer)

    response = await other_customer.get(company.path + path_suffix, params=JANUARY)

    assert read_error(response) == (404, "not_found")


async def test_another_companys_plan_cannot_be_assigned(other_customer, meal_plan):
    other_company = await create_company(other_customer)

    response = await other_customer.post(
        f"{other_company.path}/meal-plan-assignments", json={"userIds": None, "mealPlanId": meal_plan["id"]}
    )

    assert read_error(response) == (404, "not_found")
