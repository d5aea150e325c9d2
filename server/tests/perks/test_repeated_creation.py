import asyncio
from uuid import uuid4

import pytest

from tests.support.companies import create_company
from tests.support.responses import read_error, read_items


@pytest.fixture
async def other_company(other_customer):
    return await create_company(other_customer)


async def test_concurrent_creations_with_one_id_return_one_plan(company):
    plan_id = str(uuid4())

    plans = await asyncio.gather(*(company.create_meal_plan(id=plan_id) for _ in range(4)))

    assert plans == await company.list_meal_plans() * 4


async def test_repeated_creation_with_a_new_amount_overwrites_the_plan(company):
    plan = await company.create_meal_plan()

    await company.create_meal_plan(id=plan["id"], amountCents=1500)

    assert [plan["amountCents"] for plan in await company.list_meal_plans()] == [1500]


async def test_creation_with_the_id_of_another_companys_plan_returns_404(company, other_company):
    plan = await other_company.create_meal_plan()

    response = await company.admin.post(f"{company.path}/meal-plans", json=plan | {"amountCents": 1})

    assert read_error(response) == (404, "not_found")
    assert await other_company.list_meal_plans() == [plan]


async def test_concurrent_creations_with_one_id_return_one_incentive(admin, company, restaurant):
    incentive_id = str(uuid4())

    incentives = await asyncio.gather(
        *(company.create_incentive(restaurant, id=incentive_id) for _ in range(4))
    )

    assert incentives == read_items(await admin.get(f"{company.path}/incentives")) * 4


async def test_repeated_creation_with_a_new_bonus_overwrites_the_incentive(admin, company, restaurant):
    incentive = await company.create_incentive(restaurant)

    await company.create_incentive(restaurant, id=incentive["id"], bonusPercent=10)

    assert read_items(await admin.get(f"{company.path}/incentives")) == [incentive | {"bonusPercent": 10}]


async def test_creation_with_the_id_of_another_companys_incentive_returns_404(
    admin, company, other_company, restaurant
):
    incentive = await other_company.create_incentive(restaurant)

    response = await admin.post(f"{company.path}/incentives", json=incentive)

    assert read_error(response) == (404, "not_found")


async def test_grant_with_the_id_of_another_companys_grant_returns_404(admin, company, other_company):
    grant = await other_company.grant_credit(other_company.admin)

    response = await admin.post(f"{company.path}/credits", json=grant | {"userIds": None})

    assert read_error(response) == (404, "not_found")
