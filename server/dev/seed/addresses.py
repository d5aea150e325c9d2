"""Sample addresses, interpolated between the estimated end points in data/street_segments.csv."""

import csv
from collections.abc import Iterator
from pathlib import Path

from pydantic import BaseModel

from swingby.core.context import Context
from swingby.geocoding.address_import import AddressRow, import_addresses

STREET_SEGMENTS_PATH = Path(__file__).parent / "data" / "street_segments.csv"


class StreetSegment(BaseModel):
    street: str
    postcode: str
    first_number: int
    first_lat: float
    first_lng: float
    last_number: int
    last_lat: float
    last_lng: float


async def seed_addresses(context: Context) -> None:
    rows = [row for segment in _load_street_segments() for row in _interpolate_addresses(segment)]
    await import_addresses(context.session, rows)


def _load_street_segments() -> list[StreetSegment]:
    with STREET_SEGMENTS_PATH.open(encoding="utf-8", newline="") as file:
        return [StreetSegment.model_validate(row) for row in csv.DictReader(file)]


def _interpolate_addresses(segment: StreetSegment) -> Iterator[AddressRow]:
    for number in range(segment.first_number, segment.last_number + 1):
        fraction = (number - segment.first_number) / (segment.last_number - segment.first_number)
        yield AddressRow(
            number=str(number),
            street=segment.street,
            city="San Francisco",
            region="CA",
            postcode=segment.postcode,
            lat=segment.first_lat + fraction * (segment.last_lat - segment.first_lat),
            lng=segment.first_lng + fraction * (segment.last_lng - segment.first_lng),
        )
