import pytest

from swingby.geocoding.address_import import AddressRow
from tests.support.responses import read_items

# Here, 0.001 degrees are 111 m to the north and 56 m to the east.
POSITION = {"lat": 60, "lng": -150}


def build_row(number, lat, lng):
    return AddressRow(number, "KILN RD", "SEWARD", "AK", "99664", lat, lng)


async def test_reverse_geocode_returns_the_nearest_address_in_meters(customer, import_rows):
    await import_rows([build_row("1", 60.0007, -150), build_row("2", 60, -149.999)])

    results = read_items(await customer.get("/geocode/reverse", params=POSITION))

    assert results == [
        {"address": "2 Kiln Rd, Seward, AK 99664", "lat": 60, "lng": -149.999, "precision": "address"}
    ]


@pytest.mark.parametrize(
    ("lat", "lng", "expected_count"),
    [
        pytest.param(60, -149.9974, 1, id="145 m east"),
        pytest.param(60.0014, -150, 0, id="156 m north"),
        pytest.param(60.001, -149.998, 0, id="157 m northeast"),
    ],
)
async def test_reverse_geocode_only_finds_an_address_within_150_meters(
    customer, import_rows, lat, lng, expected_count
):
    await import_rows([build_row("1", lat, lng)])

    results = read_items(await customer.get("/geocode/reverse", params=POSITION))

    assert len(results) == expected_count
