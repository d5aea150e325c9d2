import pytest

from tests.support.clock import format_api_time, parse_local_time
from tests.support.discovery import create_restaurant_at_distance, search_names
from tests.support.responses import read_error, read_items
from tests.support.restaurants import ORIGIN, build_daily_hours, create_restaurant


async def test_search_lists_restaurants_within_3_km_nearest_first(owner, customer):
    for distance_meters in (2900, 3100, 200, 1200):
        await create_restaurant_at_distance(owner, distance_meters)

    assert await search_names(customer) == ["200 m", "1200 m", "2900 m"]


async def test_search_with_a_wider_radius_reaches_10_km(owner, customer):
    await create_restaurant_at_distance(owner, 9900)

    assert await search_names(customer, radius=10_000) == ["9900 m"]


async def test_search_omits_the_corner_of_the_bounding_box(owner, customer):
    await create_restaurant(owner, lat=ORIGIN["lat"] + 0.025, lng=ORIGIN["lng"] + 0.033)

    assert await search_names(customer) == []


async def test_search_reports_the_distance_in_meters(owner, customer):
    await create_restaurant_at_distance(owner, 1200)

    [restaurant] = read_items(await customer.get("/restaurants", params=ORIGIN))

    assert restaurant["distanceMeters"] == 1200


@pytest.mark.parametrize("sign", [1, -1])
async def test_search_crosses_the_antimeridian(owner, customer, sign):
    await create_restaurant(owner, name="Taveuni Grill", lat=-16.8, lng=sign * 179.999)

    assert await search_names(customer, lat=-16.8, lng=-sign * 179.999) == ["Taveuni Grill"]


async def test_search_filters_by_cuisine_ignoring_case(owner, customer, restaurant):
    await create_restaurant(owner, name="Forno", cuisines=["italian", "pizza"])

    assert await search_names(customer, cuisine="Pizza") == ["Forno"]


async def test_search_pages_through_equal_distances_without_gaps(owner, customer):
    for distance_meters in (100, 100, 100, 700, 2500):
        await create_restaurant_at_distance(owner, distance_meters)

    assert await search_names(customer, limit=2) == ["100 m", "100 m", "100 m", "700 m", "2500 m"]


async def test_open_status_follows_the_restaurants_time_zone(owner, customer):
    await create_restaurant(owner, timeZone="America/Los_Angeles", hours=build_daily_hours("11:00", "15:00"))

    [restaurant] = read_items(await customer.get("/restaurants", params=ORIGIN))

    assert restaurant["isOpen"] is False
    assert restaurant["opensAt"] == format_api_time(parse_local_time("2027-01-13 14:00"))


async def test_always_open_restaurant_has_no_closing_time(customer, restaurant):
    [item] = read_items(await customer.get("/restaurants", params=ORIGIN))

    assert (item["isOpen"], item["closesAt"]) == (True, None)


@pytest.mark.parametrize(
    "parameters", [{"radius": 10_001}, {"limit": 101}, {"q": "a" * 101}, {"lat": "nan"}], ids=",".join
)
async def test_search_past_a_limit_returns_422(customer, parameters):
    response = await customer.get("/restaurants", params=ORIGIN | parameters)

    assert read_error(response) == (422, "validation_failed")


async def test_search_result_has_only_the_documented_fields(shared_app, customer, restaurant):
    schema = shared_app.openapi()["components"]["schemas"]["RestaurantListItem"]

    [item] = read_items(await customer.get("/restaurants", params=ORIGIN))

    assert set(item) == set(schema["properties"])
