import pytest

from tests.support.restaurants import create_menu_item, create_restaurant


@pytest.fixture
async def credit(company, customer, meal_plan):
    """A one-off credit of 500 cents for customer, until 31 January."""
    return await company.grant_credit(customer)


@pytest.fixture
async def menu_item(owner, restaurant):
    return await create_menu_item(owner, restaurant, priceCents=1250)


@pytest.fixture
async def other_menu_item(owner):
    return await create_menu_item(owner, await create_restaurant(owner), priceCents=1250)
