import pytest


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("Zürich", "Zürich, Switzerland"),
        ("zurich", "Zürich, Switzerland"),
        ("Paris, TX", "Paris, TX"),
        ("springfield il", "Springfield, IL"),
        ("saint louis missouri", "St. Louis, MO"),
        ("san franc", "San Francisco, CA"),
        ("london", "London, England, United Kingdom"),
    ],
)
async def test_geocode_finds_a_town(geocode, text, expected_address):
    result, *_ = await geocode(text)

    assert (result["address"], result["precision"]) == (expected_address, "town")


async def test_geocode_ranks_a_nearby_town_before_a_larger_namesake(geocode):
    result, *_ = await geocode("paris", lat=33.6, lng=-95.5)

    assert result["address"] == "Paris, TX"


@pytest.mark.parametrize("text", ["94105", "94105-1234", "CA 94105", "San Francisco, CA 94105, USA"])
async def test_geocode_finds_a_postcode(geocode, text):
    assert await geocode(text) == [
        {
            "address": "San Francisco, CA 94105",
            "lat": pytest.approx(37.79, abs=0.02),
            "lng": pytest.approx(-122.39, abs=0.02),
            "precision": "postcode",
        }
    ]


async def test_geocode_returns_at_most_eight_results(geocode):
    assert len(await geocode("san")) == 8
