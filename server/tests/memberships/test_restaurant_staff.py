import pytest

from dev.background_work import run_due_work
from swingby.memberships import received_invitations
from tests.support.companies import JANUARY
from tests.support.responses import read_error, read_items, read_json
from tests.support.restaurants import add_staff_member, create_restaurant, get_merchant_path


async def invite_staff_member(owner, restaurant, email, **overrides):
    return await owner.post(get_merchant_path(restaurant, "/staff"), json={"email": email} | overrides)


async def remove_staff_member(client, restaurant, member):
    return await client.delete(get_merchant_path(restaurant, f"/staff/{member.user_id}"))


async def get_role(client):
    return read_json(await client.get("/account"))["role"]


async def test_staff_invitation_is_mailed(owner, restaurant, adapters, runtime):
    await invite_staff_member(owner, restaurant, "Kit@Example.com")
    await run_due_work(runtime)

    [message] = adapters.mailer.messages
    assert (message.to, message.subject) == (
        "kit@example.com",
        "Kumo Noodle Bar invites you to join its staff on Swingby",
    )


async def test_inviting_a_current_staff_member_returns_409(owner, restaurant, staff_member):
    response = await invite_staff_member(owner, restaurant, staff_member.email)

    assert read_error(response) == (409, "already_staff")


async def test_withdrawn_staff_invitation_is_not_listed(owner, customer, restaurant):
    invitation = read_json(await invite_staff_member(owner, restaurant, customer.email))

    await owner.delete(get_merchant_path(restaurant, f"/staff-invitations/{invitation['id']}"))

    assert read_items(await customer.get("/invitations")) == []


async def test_invitation_changed_during_acceptance_grants_its_new_role(
    owner, customer, restaurant, monkeypatch
):
    invitation = read_json(await invite_staff_member(owner, restaurant, customer.email, isOwner=True))
    lock_restaurant = received_invitations.lock_restaurant

    async def change_invitation_and_lock(session, restaurant_id):
        read_json(await invite_staff_member(owner, restaurant, customer.email, isOwner=False))
        return await lock_restaurant(session, restaurant_id)

    monkeypatch.setattr(received_invitations, "lock_restaurant", change_invitation_and_lock)

    await customer.post(f"/invitations/{invitation['id']}/accept")

    assert [item["isOwner"] for item in read_items(await customer.get("/merchant/restaurants"))] == [False]


async def test_company_admin_cannot_accept_a_staff_invitation(owner, admin, restaurant, company):
    invitation = read_json(await invite_staff_member(owner, restaurant, admin.email))

    assert read_error(await admin.post(f"/invitations/{invitation['id']}/accept")) == (409, "role_conflict")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("PATCH", ""),
        ("PATCH", "/menu-items/{id}"),
        ("GET", "/sales"),
        ("GET", "/sales.csv"),
        ("GET", "/staff"),
    ],
)
async def test_owner_operation_returns_403_to_other_staff(
    staff_member, restaurant, menu_item, method, suffix
):
    response = await staff_member.request(
        method, get_merchant_path(restaurant, suffix.format(**menu_item)), params=JANUARY, json={}
    )

    assert read_error(response) == (403, "owner_required")


async def test_removed_staff_member_becomes_a_customer(owner, restaurant, staff_member):
    await remove_staff_member(owner, restaurant, staff_member)

    assert await get_role(staff_member) == "customer"


async def test_leaving_one_of_two_restaurants_keeps_the_staff_role(owner, restaurant, staff_member):
    await add_staff_member(owner, await create_restaurant(owner), staff_member)

    read_json(await remove_staff_member(staff_member, restaurant, staff_member))

    assert await get_role(staff_member) == "staff"


async def test_last_owner_cannot_leave(owner, restaurant):
    assert read_error(await remove_staff_member(owner, restaurant, owner)) == (409, "last_owner")


async def test_deleting_a_draft_makes_its_owner_a_customer_again(owner):
    draft = await create_restaurant(owner, isDraft=True)

    read_json(await owner.delete(get_merchant_path(draft)))

    assert await get_role(owner) == "customer"


async def test_submitted_restaurant_cannot_be_deleted(owner, restaurant):
    assert read_error(await owner.delete(get_merchant_path(restaurant))) == (409, "restaurant_not_draft")
