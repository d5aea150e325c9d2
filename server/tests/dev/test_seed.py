import pytest
from PIL import Image

from dev.seed.restaurant_files import load_restaurant_files
from dev.seed.seeding import seed_database
from dev.seed.users import WORK_PLACE
from dev.settings import SERVER_DIRECTORY
from swingby.all_tables import metadata
from swingby.media.errors import InvalidImageError
from tests.support.orders import accept_order, place_order
from tests.support.responses import read_items
from tests.support.users import create_user_client

APP_CONSTANTS_DIRECTORY = SERVER_DIRECTORY.parent / "src" / "constants"


@pytest.fixture
async def seeded_customer(app, runtime):
    await seed_database(runtime, None)
    return await create_user_client(app, email="sam@example.com")


async def list_restaurants(client, radius=3000):
    params = {"lat": WORK_PLACE.lat, "lng": WORK_PLACE.lng, "radius": radius}
    return read_items(await client.get("/restaurants", params=params))


async def get_nearest_menu_by_name(client):
    restaurant, *_ = await list_restaurants(client)
    items = read_items(await client.get(f"/restaurants/{restaurant['id']}/menu"))
    return {item["name"]: item for item in items}


async def read_all_rows(runtime):
    async with runtime.database.read_engine.connect() as connection:
        return {
            table.name: (await connection.execute(table.select().order_by(*table.primary_key))).all()
            for table in metadata.sorted_tables
        }


@pytest.mark.parametrize(("radius", "expected_count"), [(3000, 12), (10_000, 13)])
async def test_seed_lists_restaurants_around_the_work_address(seeded_customer, radius, expected_count):
    assert len(await list_restaurants(seeded_customer, radius)) == expected_count


async def test_seeded_owner_accepts_an_order_paid_with_the_seeded_card(app, seeded_customer):
    menu = await get_nearest_menu_by_name(seeded_customer)
    order = await place_order(seeded_customer, menu["Spring rolls"])
    owner = await create_user_client(app, email="kumo@example.com")

    accepted_order = await accept_order(owner, order)

    assert accepted_order["state"] == "accepted"


@pytest.mark.parametrize("query", ["415 Mission St", "101 2nd St", "1 Market St"])
async def test_geocode_finds_a_seeded_address(seeded_customer, query):
    result, *_ = read_items(await seeded_customer.get("/geocode", params={"q": query}))

    assert (result["address"], result["precision"]) == (f"{query}, San Francisco, CA 94105", "address")


async def test_second_seed_changes_no_row(runtime):
    await seed_database(runtime, None)
    expected_rows = await read_all_rows(runtime)

    await seed_database(runtime, None)

    assert await read_all_rows(runtime) == expected_rows


async def test_failed_seed_leaves_no_row(runtime, tmp_path):
    (tmp_path / "ramen.jpg").write_text("not an image")

    with pytest.raises(InvalidImageError):
        await seed_database(runtime, tmp_path)

    assert not any((await read_all_rows(runtime)).values())


async def test_seed_attaches_only_the_photos_that_exist(runtime, customer, tmp_path):
    Image.new("RGB", (8, 8)).save(tmp_path / "ramen.jpg")

    await seed_database(runtime, tmp_path)

    resources = [*await list_restaurants(customer), *(await get_nearest_menu_by_name(customer)).values()]
    names_with_photo = [resource["name"] for resource in resources if resource["photo"]]
    assert names_with_photo == ["Kumo Noodle Bar", "Tonkotsu ramen"]


async def test_seed_rejects_a_missing_photo_directory(runtime, tmp_path):
    with pytest.raises(NotADirectoryError, match="SEED_PHOTO_DIRECTORY"):
        await seed_database(runtime, tmp_path / "missing")


def test_seed_uses_only_illustrations_that_the_app_defines():
    source = (APP_CONSTANTS_DIRECTORY / "illustrations.js").read_text()
    illustrations = {item.illustration for file in load_restaurant_files() for item in file.menu_items}

    assert [illustration for illustration in illustrations if f"/{illustration}." not in source] == []


def test_seed_uses_only_cuisines_that_the_app_defines():
    source = (APP_CONSTANTS_DIRECTORY / "cuisines.js").read_text()
    cuisines = {cuisine for file in load_restaurant_files() for cuisine in file.restaurant.cuisines}

    assert [cuisine for cuisine in cuisines if f'id: "{cuisine}"' not in source] == []
