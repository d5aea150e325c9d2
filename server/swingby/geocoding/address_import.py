"""Stores street addresses: COPY into a temporary table, then one upsert per permanent table."""

from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple, cast

import psycopg
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.geocoding.formatting import format_name, format_region
from swingby.geocoding.search_keys import build_core_key, build_key, parse_number_value

CREATE_STAGING_TABLE = """
    CREATE TEMPORARY TABLE staged_addresses (
        name text, city text, region text, name_key text COLLATE "C", core_key text, city_key text,
        area_key text, number text COLLATE "C", number_value integer, postcode text, lat float, lng float,
        row_index bigint
    ) ON COMMIT DROP
"""
INSERT_STREETS = """
    INSERT INTO streets (name, city, region, name_key, core_key, city_key, area_key, lat, lng)
    SELECT min(name), min(city), min(region), name_key, min(core_key), city_key, area_key, avg(lat), avg(lng)
    FROM staged_addresses
    GROUP BY name_key, city_key, area_key
    ON CONFLICT (name_key, city_key, area_key) DO NOTHING
"""
# A file has one row per unit of a building; the first row stands for the building.
UPSERT_ADDRESSES = """
    INSERT INTO street_addresses AS stored (street_id, number, number_value, postcode, lat, lng)
    SELECT DISTINCT ON (streets.id, number) streets.id, number, number_value, postcode, staged.lat, staged.lng
    FROM staged_addresses AS staged JOIN streets USING (name_key, city_key, area_key)
    ORDER BY streets.id, number, row_index
    ON CONFLICT (street_id, number) DO UPDATE
    SET postcode = excluded.postcode, lat = excluded.lat, lng = excluded.lng
    WHERE (stored.postcode, stored.lat, stored.lng) <> (excluded.postcode, excluded.lat, excluded.lng)
"""


class AddressRow(NamedTuple):
    """city, region and postcode may be empty."""

    number: str
    street: str
    city: str
    region: str
    postcode: str
    lat: float
    lng: float


@lru_cache(maxsize=50_000)
def _build_street_values(street: str, city: str, region: str, grid_cell: str) -> tuple[str, ...]:
    return (
        format_name(street),
        format_name(city),
        format_region(region),
        build_key(street),
        build_core_key(street),
        build_key(city),
        build_key(region) if city and region else grid_cell,
    )


def _build_staged_values(row: AddressRow, row_index: int) -> tuple[str | float, ...]:
    return (
        *_build_street_values(row.street, row.city, row.region, f"{row.lat:.1f},{row.lng:.1f}"),
        row.number.upper(),
        parse_number_value(row.number) or 0,
        row.postcode,
        row.lat,
        row.lng,
        row_index,
    )


async def import_addresses(session: AsyncSession, rows: Iterable[AddressRow]) -> int:
    """Store rows in one transaction, commit, and return the count of addresses added or changed."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    # SQLAlchemy has no COPY interface.
    connection = cast(psycopg.AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor:
        await cursor.execute(CREATE_STAGING_TABLE)
        async with cursor.copy("COPY staged_addresses FROM STDIN") as copy:
            for row_index, row in enumerate(rows):
                await copy.write_row(_build_staged_values(row, row_index))
        await cursor.execute("ANALYZE staged_addresses")
        await cursor.execute(INSERT_STREETS)
        await cursor.execute("ANALYZE streets")
        await cursor.execute(UPSERT_ADDRESSES)
        changed_count = cursor.rowcount
        await cursor.execute("ANALYZE street_addresses")
    await session.commit()
    return changed_count
