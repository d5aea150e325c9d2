import pytest

from swingby.geocoding.address_import import AddressRow

ROWS = [
    AddressRow("410", "LANTERN ST", "SAN FRANCISCO", "ca", "94105", 37.7901, -122.3971),
    AddressRow("480", "LANTERN ST", "SAN FRANCISCO", "ca", "94105", 37.7892, -122.3982),
    AddressRow("410", "LANTERN ST", "Sacramento", "CA", "95814", 38.5801, -121.4901),
    AddressRow("12", "LANTERN HILL RD", "San Francisco", "CA", "94105", 37.79, -122.4),
    AddressRow("7", "02ND ST", "San Francisco", "CA", "94105", 37.788, -122.399),
    AddressRow("7b", "02ND ST", "San Francisco", "CA", "94105", 37.7881, -122.3991),
    AddressRow("30", "SOUTH PELICAN AVE", "San Francisco", "CA", "94103", 37.77, -122.41),
]
LANTERN_ADDRESS = "410 Lantern St, San Francisco, CA 94105"
SAN_FRANCISCO = {"lat": 37.79, "lng": -122.4}


@pytest.fixture(autouse=True)
async def imported_rows(import_rows):
    await import_rows(ROWS)


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("410 lantern", LANTERN_ADDRESS),
        ("410 lan", LANTERN_ADDRESS),
        ("410 lantern stre", LANTERN_ADDRESS),
        ("410 Lantern St., San Francisco", LANTERN_ADDRESS),
        ("410 lantern st san fr", LANTERN_ADDRESS),
        ("410 Lantern Street Suite 300, San Francisco, CA 94105", LANTERN_ADDRESS),
        ("410 Lantern St, San Francisco, CA 941", LANTERN_ADDRESS),
        ("410 Lantern St, CA 94105", LANTERN_ADDRESS),
        ("410 Lantern St 94103", LANTERN_ADDRESS),
        ("Harbor Tower, 410 Lantern St #4, SF", LANTERN_ADDRESS),
        ("410 Lantern St, San Fransisco", LANTERN_ADDRESS),
        ("410 lanten", LANTERN_ADDRESS),
        ("410 lnatern", LANTERN_ADDRESS),
        ("7 Second Street", "7 2nd St, San Francisco, CA 94105"),
        ("7b sec", "7B 2nd St, San Francisco, CA 94105"),
        ("30 pelican", "30 South Pelican Ave, San Francisco, CA 94103"),
    ],
)
async def test_geocode_finds_an_imported_address(geocode, text, expected_address):
    result, *_ = await geocode(text, **SAN_FRANCISCO)

    assert (result["address"], result["precision"]) == (expected_address, "address")


async def test_geocode_ranks_the_address_near_the_point_first(geocode):
    result, *_ = await geocode("410 lantern", lat=38.58, lng=-121.49)

    assert result["address"] == "410 Lantern St, Sacramento, CA 95814"


async def test_geocode_prefers_the_typed_town_to_the_point(geocode):
    [result] = await geocode("410 lantern st, sacramento", **SAN_FRANCISCO)

    assert result["address"] == "410 Lantern St, Sacramento, CA 95814"


async def test_geocode_locates_a_missing_house_number_at_the_nearest_one(geocode):
    result, *_ = await geocode("470 lantern st", **SAN_FRANCISCO)

    assert result == {
        "address": "470 Lantern St, San Francisco, CA 94105",
        "lat": 37.7892,
        "lng": -122.3982,
        "precision": "street",
    }


async def test_geocode_finds_a_street_without_a_house_number(geocode):
    result, *_ = await geocode("lantern st", **SAN_FRANCISCO)

    assert (result["address"], result["precision"]) == ("Lantern St, San Francisco, CA", "street")


@pytest.mark.parametrize(
    ("text", "expected_address", "expected_precision"),
    [
        ("410 Lantern St, Oakland", "410 Lantern St, Oakland, CA", "town"),
        ("410 lantern st oakland", "410 Lantern St, Oakland, CA", "town"),
        ("410 Lantern St 94612", "410 Lantern St, Oakland, CA 94612", "postcode"),
        ("9 quince lane 94105", "9 Quince Lane, San Francisco, CA 94105", "postcode"),
        ("7 22nd St, San Francisco", "7 22nd St, San Francisco, CA", "town"),
    ],
)
async def test_geocode_resolves_an_unknown_street_to_the_typed_area(
    geocode, text, expected_address, expected_precision
):
    result, *_ = await geocode(text, **SAN_FRANCISCO)

    assert (result["address"], result["precision"]) == (expected_address, expected_precision)


async def test_geocode_assigns_a_street_without_a_city_to_the_town_around_it(geocode, import_rows):
    await import_rows(
        [
            AddressRow("5", "KILN RD", "", "", "", 37.78, -122.41),
            AddressRow("5", "KILN RD", "", "", "", 38.58, -121.49),
        ]
    )

    [result] = await geocode("5 kiln rd, sacramento", **SAN_FRANCISCO)

    assert (result["lat"], result["precision"]) == (38.58, "address")


@pytest.mark.parametrize("text", ["", ", #", "%_\\", "410", "9" * 30 + " zzz"])
async def test_geocode_returns_no_results_for_text_that_names_nothing(geocode, text):
    assert await geocode(text) == []
