import asyncio

import pytest
from typer.testing import CliRunner

from swingby.cli import cli

HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE\n"
CSV_TEXT = HEADER + "-122.4,37.79,12,CAÑADA ST,,San Francisco,CA,94105\n"
EXPECTED_RESULT = {
    "address": "12 Cañada St, San Francisco, CA 94105",
    "lat": 37.79,
    "lng": -122.4,
    "precision": "address",
}


@pytest.fixture
def import_file(app, database_url, tmp_path):
    async def run_command(content):
        path = tmp_path / "addresses.csv"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        # The command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, ["addresses", "import", str(path)], env={"DATABASE_URL": database_url}
        )

    return run_command


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CSV_TEXT, id="plain"),
        pytest.param(CSV_TEXT.replace(",12,", ",12.0,"), id="decimal house number"),
        pytest.param(CSV_TEXT.lower(), id="lower case"),
        pytest.param(CSV_TEXT.replace(",", ";").replace(".", ","), id="semicolons and decimal commas"),
        pytest.param(CSV_TEXT.replace(",", "\t").encode("utf-16"), id="tabs in UTF-16"),
        pytest.param(CSV_TEXT.encode("utf-8-sig"), id="byte-order mark"),
        pytest.param(CSV_TEXT.encode("cp1252"), id="Windows-1252"),
        pytest.param("Addresses, 2026\n" + CSV_TEXT.replace("\n", "\r\n\r\n"), id="title and empty rows"),
    ],
)
async def test_import_reads_a_file_variant(import_file, geocode, content):
    await import_file(content)

    assert await geocode("12 canada st") == [EXPECTED_RESULT]


async def test_repeated_import_adds_no_address(import_file):
    await import_file(CSV_TEXT)

    result = await import_file(CSV_TEXT)

    assert "Addresses added or updated: 0" in result.stdout


async def test_import_updates_the_position_of_a_stored_address(import_file, geocode):
    await import_file(CSV_TEXT)

    await import_file(CSV_TEXT.replace("37.79", "37.791"))

    assert await geocode("12 canada st") == [EXPECTED_RESULT | {"lat": 37.791}]


async def test_import_stores_the_units_of_a_building_as_one_address(import_file):
    result = await import_file(CSV_TEXT + "-122.4,37.79,12,Cañada Street,2,San Francisco,CA,94105\n")

    assert "Addresses added or updated: 1" in result.stdout


async def test_import_reports_skipped_rows_by_reason(import_file):
    result = await import_file(CSV_TEXT + "1,2,,KILN RD\n1,2,3,\n1,91,3,KILN RD\nnan,2,3,KILN RD\n")

    assert result.stdout.splitlines()[2:] == [
        "Rows skipped for no house number: 1 (first on line 3)",
        "Rows skipped for no street: 1 (first on line 4)",
        "Rows skipped for invalid coordinates: 2 (first on line 5)",
    ]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("LON,LAT,STREET\n1,2,KILN RD\n", "missing columns: NUMBER"),
        (HEADER, "no valid row"),
        (CSV_TEXT + '1,2,3,"KILN RD\n', "malformed CSV on line 3"),
        pytest.param(bytes(range(255)), "is not UTF-8", id="binary"),
    ],
)
async def test_import_of_an_invalid_file_names_the_cause(import_file, content, expected_cause):
    result = await import_file(content)

    assert result.exit_code == 1
    assert expected_cause in result.output


async def test_failed_import_stores_no_address(import_file, geocode):
    await import_file(CSV_TEXT + '1,2,3,"KILN RD\n')

    assert await geocode("12 canada st") == []
