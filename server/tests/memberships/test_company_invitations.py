from uuid import UUID

import pytest

from dev.background_work import run_due_work
from swingby.companies.approval import set_company_status
from swingby.core.approval import ApprovalStatus
from tests.support.companies import create_company, get_perks
from tests.support.responses import read_error, read_items, read_json
from tests.support.spreadsheets import build_workbook


@pytest.fixture
async def invitation(company, customer):
    await company.invite_people(customer.email.upper(), plan=await company.create_meal_plan())
    [invitation] = read_items(await customer.get("/invitations"))
    return invitation


async def list_invited_emails(company):
    return [item["email"] for item in read_items(await company.admin.get(f"{company.path}/invitations"))]


async def test_invitation_is_mailed(customer, invitation, adapters, runtime):
    await run_due_work(runtime)

    [message] = adapters.mailer.messages
    assert (message.to, message.subject) == (
        customer.email,
        "Northwind invites you to its meal perks on Swingby",
    )


async def test_resend_mails_the_invitation_again(admin, company, invitation, adapters, runtime):
    await admin.post(f"{company.path}/invitations/{invitation['id']}/resend")
    await run_due_work(runtime)

    assert len(adapters.mailer.messages) == 2


async def test_invitation_grants_nothing_until_accepted(customer, invitation):
    assert (await get_perks(customer))["company"] is None


async def test_accepting_adds_the_person_to_the_company_team(customer, company, invitation):
    await customer.post(f"/invitations/{invitation['id']}/accept")

    assert [team["companyId"] for team in read_items(await customer.get("/teams"))] == [company.id]


async def test_meal_plan_counts_only_the_open_invitations_that_carry_it(admin, company, meal_plan):
    await company.create_meal_plan(name="Dinner")
    await company.invite_people("a@example.com", "b@example.com", plan=meal_plan)
    await company.invite_people("c@example.com")

    plans = read_items(await admin.get(f"{company.path}/meal-plans"))

    assert {plan["name"]: plan["invitedCount"] for plan in plans} == {"Lunch": 2, "Dinner": 0}


async def test_declining_deletes_the_invitation(customer, company, invitation):
    await customer.post(f"/invitations/{invitation['id']}/decline")

    assert await list_invited_emails(company) == []


async def test_withdrawn_invitation_cannot_be_accepted(admin, customer, company, invitation):
    await admin.delete(f"{company.path}/invitations/{invitation['id']}")

    assert read_error(await customer.post(f"/invitations/{invitation['id']}/accept")) == (404, "not_found")


async def test_another_persons_invitation_cannot_be_accepted(other_customer, invitation):
    response = await other_customer.post(f"/invitations/{invitation['id']}/accept")

    assert read_error(response) == (404, "not_found")


async def test_member_of_another_company_cannot_accept(customer, invitation):
    await create_company(customer)

    response = await customer.post(f"/invitations/{invitation['id']}/accept")

    assert read_error(response) == (409, "already_in_company")


async def test_invite_skips_members_and_open_invitations(admin, customer, company, invitation):
    counts = await company.invite_people(admin.email, customer.email, "new@example.com")

    assert counts == {"invitedCount": 1, "skippedCount": 2}


async def test_invite_with_one_invalid_address_invites_nobody(admin, company):
    response = await admin.post(f"{company.path}/invitations", json={"emails": ["a@example.com", "nope"]})

    assert response.json()["details"] == {"invalidIndexes": [1]}
    assert await list_invited_emails(company) == []


async def test_pending_company_cannot_invite(admin, company, runtime):
    async with runtime.open_context() as context:
        await set_company_status(context.session, UUID(company.id), ApprovalStatus.PENDING)

    response = await admin.post(f"{company.path}/invitations", json={"emails": ["a@example.com"]})

    assert read_error(response) == (409, "company_not_approved")


async def test_roster_preview_marks_members_and_invited_people(admin, customer, company, invitation):
    workbook = build_workbook([["Email"], [admin.email], [customer.email], ["new@example.com"]])

    preview = read_json(await admin.post(f"{company.path}/roster-preview", files={"file": workbook}))

    assert [person["membership"] for person in preview["people"]] == ["member", "invited", None]


async def test_inviting_again_with_a_plan_changes_the_open_invitations_plan(customer, company, invitation):
    await company.invite_people(customer.email, plan=await company.create_meal_plan(name="Dinner"))

    assert [item["mealPlan"]["name"] for item in read_items(await customer.get("/invitations"))] == ["Dinner"]


async def test_invitation_to_a_company_without_an_admin_cannot_be_accepted(admin, customer, invitation):
    await admin.delete("/account/company")

    response = await customer.post(f"/invitations/{invitation['id']}/accept")

    assert read_error(response) == (409, "company_not_approved")
