"""Each test gets the real application on an emptied PostgreSQL database, with new fake adapters."""

from datetime import datetime

import httpx
import pytest
from hypothesis import settings

from dev.databases import create_temporary_database
from dev.fakes import FakeAdapters
from dev.settings import DevEnvironment, build_dev_settings
from swingby.all_tables import metadata
from swingby.application import create_app
from swingby.core.context import Runtime
from tests.support.clock import NEW_YORK, FrozenClock
from tests.support.companies import create_company
from tests.support.orders import accept_order, build_line, mark_order_collected, mark_order_ready, place_order
from tests.support.restaurants import (
    add_staff_member,
    build_modifier_group,
    create_menu_item,
    create_restaurant,
)
from tests.support.runs import create_team, send_run, start_run
from tests.support.users import add_card, create_user_client

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")

# A Wednesday.
START_TIME = datetime(2027, 1, 13, 12, 0, tzinfo=NEW_YORK)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevEnvironment().database_url) as url:
        yield url


@pytest.fixture(scope="session")
async def shared_app(database_url, tmp_path_factory):
    app = create_app(build_dev_settings(database_url, tmp_path_factory.mktemp("media")), FakeAdapters())
    yield app
    await app.state.runtime.database.close()


@pytest.fixture(scope="session")
def shared_runtime(shared_app):
    return shared_app.state.runtime


@pytest.fixture
def adapters():
    return FakeAdapters(clock=FrozenClock(START_TIME))


@pytest.fixture
def clock(adapters):
    return adapters.clock


@pytest.fixture
def card_vault(adapters):
    return adapters.card_vault


@pytest.fixture
async def app(shared_app, shared_runtime, adapters):
    """No background work runs by itself: a test calls run_due_work(runtime)."""
    async with shared_runtime.database.write_engine.begin() as connection:
        await connection.exec_driver_sql(
            ";".join(f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables))
        )
    shared_app.state.runtime = Runtime(shared_runtime.settings, adapters, shared_runtime.database)
    return shared_app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def anonymous_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api.test")


@pytest.fixture
async def customer(app):
    """A signed-in client with a default card."""
    client = await create_user_client(app, "Sam Rivera")
    await add_card(client)
    return client


@pytest.fixture
async def other_customer(app):
    client = await create_user_client(app, "Priya Nair")
    await add_card(client)
    return client


@pytest.fixture
async def owner(app):
    return await create_user_client(app, "Olive Chen")


@pytest.fixture
async def restaurant(owner):
    """Always open, in New York, with a prep time of 20 minutes and no tax."""
    return await create_restaurant(owner)


@pytest.fixture
async def staff_member(app, owner, restaurant):
    """Works at restaurant without being an owner."""
    client = await create_user_client(app, "Kit Marlow")
    await add_staff_member(owner, restaurant, client)
    return client


@pytest.fixture
async def menu_item(owner, restaurant):
    """Costs 1,000 cents."""
    return await create_menu_item(owner, restaurant)


@pytest.fixture
async def sized_item(owner, restaurant):
    """Costs 900 cents, with a required choice of Regular (0) or Large (150)."""
    return await create_menu_item(
        owner, restaurant, name="Chicken udon", priceCents=900, modifierGroups=[build_modifier_group()]
    )


@pytest.fixture
async def placed_order(customer, menu_item):
    return await place_order(customer, menu_item)


@pytest.fixture
async def accepted_order(owner, placed_order):
    return placed_order | await accept_order(owner, placed_order)


@pytest.fixture
async def ready_order(owner, accepted_order):
    return accepted_order | await mark_order_ready(owner, accepted_order)


@pytest.fixture
async def collected_order(owner, ready_order):
    return ready_order | await mark_order_collected(owner, ready_order)


@pytest.fixture
async def runner(app):
    client = await create_user_client(app, "Maya Okafor")
    await add_card(client)
    return client


@pytest.fixture
async def team(runner, customer, other_customer):
    return await create_team(runner, customer, other_customer)


@pytest.fixture
async def open_run(runner, team, restaurant):
    """Has a cutoff of 10 minutes."""
    return await start_run(runner, team, restaurant)


@pytest.fixture
async def run_orders(customer, other_customer, open_run, menu_item):
    """An order of 1,000 cents by customer and one of 2,000 cents by other_customer."""
    return [
        await place_order(
            client, menu_item, runId=open_run["id"], lines=[build_line(menu_item, quantity=quantity)]
        )
        for client, quantity in ((customer, 1), (other_customer, 2))
    ]


@pytest.fixture
async def sent_run(runner, open_run, run_orders):
    return await send_run(runner, open_run)


@pytest.fixture
async def admin(app):
    return await create_user_client(app, "Dana Whitfield")


@pytest.fixture
async def company(admin):
    """In New York."""
    return await create_company(admin)


@pytest.fixture
async def meal_plan(company, customer):
    """1,000 cents a day from Monday to Friday, with customer on it."""
    plan = await company.create_meal_plan()
    await company.add_member(customer, plan)
    return plan
