"""Walks the schema, so that a new table with personal data fails here until the purge covers it."""

import pytest

from swingby.all_tables import metadata
from tests.support.account_deletion import purge_user
from tests.support.companies import create_company
from tests.support.orders import build_line, complete_order, place_order
from tests.support.responses import read_json
from tests.support.restaurants import ORIGIN, create_restaurant, update_restaurant
from tests.support.runs import complete_run, create_team
from tests.support.users import add_card, create_user_client

# Every text that the user enters contains this marker.
MARKER = "zebulon"


@pytest.fixture
async def user_with_all_records(app, anonymous_client, owner, customer, restaurant, menu_item, company):
    client = await create_user_client(app, MARKER, f"{MARKER}@example.com")
    read_json(await anonymous_client.post("/auth/code", json={"email": client.email}))
    read_json(await client.put("/account/places/home", json=ORIGIN | {"address": f"1 {MARKER} St"}))
    read_json(await client.put(f"/restaurants/{restaurant['id']}/favorite"))
    await add_card(client, providerRef=f"fake_4242_{MARKER}")
    await create_restaurant(client)
    await company.add_member(client, await company.create_meal_plan())
    await company.grant_credit(client)
    await (await create_company(customer)).invite_people(client.email)
    await update_restaurant(owner, restaurant, loyaltyEnabled=True)
    await complete_order(
        owner, await place_order(client, menu_item, lines=[build_line(menu_item, note=MARKER)])
    )
    team = await create_team(client, customer)
    await complete_run(owner, client, [customer], team, menu_item, dropOffNote=MARKER)
    run = await complete_run(owner, customer, [client], team, menu_item)
    read_json(await client.post(f"/runs/{run['id']}/points", json={"amount": 1}))
    return client


async def find_tables_containing(runtime, text):
    table_names = set()
    async with runtime.database.read_engine.connect() as connection:
        for table_name in metadata.tables:
            statement = f"SELECT 1 FROM {table_name} AS record WHERE strpos(record::text, %s) > 0"
            if (await connection.exec_driver_sql(statement, (text,))).first():
                table_names.add(table_name)
    return table_names


async def test_fixture_populates_every_table_that_references_users(user_with_all_records, runtime):
    referencing_tables = {
        table.name
        for table in metadata.tables.values()
        if any(key.column.table.name == "users" for key in table.foreign_keys)
    }

    assert referencing_tables - await find_tables_containing(runtime, user_with_all_records.user_id) == set()


async def test_no_table_holds_the_id_of_a_purged_user(user_with_all_records, runtime):
    await purge_user(user_with_all_records, runtime)

    assert await find_tables_containing(runtime, user_with_all_records.user_id) == set()


async def test_no_table_holds_text_entered_by_a_purged_user(user_with_all_records, runtime):
    await purge_user(user_with_all_records, runtime)

    assert await find_tables_containing(runtime, MARKER) == set()
