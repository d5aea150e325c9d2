from tests.support.companies import create_company, get_perks
from tests.support.orders import place_order
from tests.support.responses import read_error, read_items, read_json


async def delete_meal_plan(company, plan):
    return await company.admin.delete(f"{company.path}/meal-plans/{plan['id']}")


async def test_delete_meal_plan_removes_only_that_plan(company, meal_plan):
    other_plan = await company.create_meal_plan(name="Dinner")

    await delete_meal_plan(company, meal_plan)

    assert await company.list_meal_plans() == [other_plan]


async def test_repeated_plan_deletion_returns_204(company, meal_plan):
    await delete_meal_plan(company, meal_plan)

    assert (await delete_meal_plan(company, meal_plan)).status_code == 204


async def test_delete_meal_plan_leaves_the_plan_of_another_company(other_customer, company, meal_plan):
    read_json(await delete_meal_plan(await create_company(other_customer), meal_plan))

    assert [plan["id"] for plan in await company.list_meal_plans()] == [meal_plan["id"]]


async def test_delete_meal_plan_leaves_its_member_in_the_company_without_a_plan(customer, company, meal_plan):
    await delete_meal_plan(company, meal_plan)

    perks = await get_perks(customer)
    assert (perks["company"]["id"], perks["mealPlan"]) == (company.id, None)


async def test_delete_meal_plan_keeps_the_members_of_another_plan(customer, company, meal_plan):
    read_json(await delete_meal_plan(company, await company.create_meal_plan(name="Dinner")))

    assert (await get_perks(customer))["mealPlan"]["id"] == meal_plan["id"]


async def test_delete_meal_plan_leaves_its_invitation_open_without_a_plan(other_customer, company, meal_plan):
    await company.invite_people(other_customer.email, plan=meal_plan)

    await delete_meal_plan(company, meal_plan)

    [invitation] = read_items(await other_customer.get("/invitations"))
    assert invitation["mealPlan"] is None


async def test_delete_meal_plan_that_funded_an_order_returns_409(customer, company, meal_plan, menu_item):
    await place_order(customer, menu_item)

    assert read_error(await delete_meal_plan(company, meal_plan)) == (409, "meal_plan_in_use")


async def test_list_meal_plans_marks_only_the_plan_that_funded_an_order(
    customer, company, meal_plan, menu_item
):
    await company.create_meal_plan(name="Dinner")
    await place_order(customer, menu_item)

    plans = await company.list_meal_plans()

    assert {plan["name"]: plan["hasFundedOrder"] for plan in plans} == {"Lunch": True, "Dinner": False}


async def test_repeated_incentive_deletion_returns_204(admin, company, restaurant):
    incentive = await company.create_incentive(restaurant)
    path = f"{company.path}/incentives/{incentive['id']}"
    await admin.delete(path)

    assert (await admin.delete(path)).status_code == 204
