from tests.support.companies import get_remaining_cents
from tests.support.responses import read_items


async def test_repeated_credit_grant_gives_the_credit_once(customer, company, credit):
    await company.grant_credit(customer, id=credit["id"])

    assert await get_remaining_cents(customer) == 1500


async def test_grant_names_its_recipients_alphabetically(customer, company, meal_plan):
    grant = await company.grant_credit(customer, userIds=None)

    assert grant["recipientNames"] == ["Dana Whitfield", "Sam Rivera"]


async def test_grant_names_at_most_three_recipients(customer, other_customer, runner, company):
    for client in (customer, other_customer, runner):
        await company.add_member(client)

    grant = await company.grant_credit(customer, userIds=None)

    assert (grant["recipientCount"], len(grant["recipientNames"])) == (4, 3)


async def test_each_listed_grant_names_only_its_own_recipients(admin, company, credit):
    await company.grant_credit(admin, amountCents=700)

    grants = read_items(await admin.get(f"{company.path}/credits"))

    names_by_amount = {grant["amountCents"]: grant["recipientNames"] for grant in grants}
    assert names_by_amount == {500: ["Sam Rivera"], 700: ["Dana Whitfield"]}


async def test_grant_does_not_name_a_former_member(admin, customer, company, credit):
    await company.remove_member(customer)

    [grant] = read_items(await admin.get(f"{company.path}/credits"))

    assert (grant["recipientCount"], grant["recipientNames"]) == (1, [])
