import pytest

from swingby.geocoding.address_import import import_addresses
from tests.support.responses import read_items
from tests.support.users import create_user_client


@pytest.fixture
async def geocode(app):
    client = await create_user_client(app, "Sam Rivera")

    async def get_results(text, **point):
        return read_items(await client.get("/geocode", params={"q": text, **point}))

    return get_results


@pytest.fixture
def import_rows(runtime):
    async def run_import(rows):
        async with runtime.database.create_session() as session:
            return await import_addresses(session, rows)

    return run_import
