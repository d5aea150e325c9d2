import pytest
from sqlalchemy import event

from tests.support.restaurants import ORIGIN, create_restaurant
from tests.support.runs import complete_run

PAGED_PATHS = (
    "/restaurants",
    "/orders",
    "/runs",
    "/rewards/points",
    "/teams/{team_id}/members",
    "/merchant/restaurants/{restaurant_id}/orders",
    "/companies/{company_id}/members",
    "/companies/{company_id}/invitations",
    "/companies/{company_id}/credits",
)


@pytest.fixture
def statements(runtime):
    recorded_statements = []

    def record_statement(**arguments):
        recorded_statements.append(arguments["statement"])

    engine = runtime.database.read_engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield recorded_statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
async def get_page(owner, runner, customer, company, meal_plan, restaurant, menu_item, team):
    """Every list has at least two rows."""
    await create_restaurant(owner)
    await company.invite_people("a@example.com", "b@example.com")
    for _ in range(2):
        await complete_run(owner, runner, [runner, customer], team, menu_item)
        await company.grant_credit(customer)

    async def request_page(path, limit):
        client = {"merchant": owner, "companies": company.admin}.get(path.split("/")[1], runner)
        url = path.format(team_id=team["id"], restaurant_id=restaurant["id"], company_id=company.id)
        assert len((await client.get(url, params=ORIGIN | {"limit": limit})).json()["items"]) == limit

    return request_page


async def test_longer_page_runs_no_more_statements(get_page, statements):
    async def count_statements(path, limit):
        statements.clear()
        await get_page(path, limit)
        return len(statements)

    short_page_counts = {path: await count_statements(path, 1) for path in PAGED_PATHS}

    assert {path: await count_statements(path, 2) for path in PAGED_PATHS} == short_page_counts
