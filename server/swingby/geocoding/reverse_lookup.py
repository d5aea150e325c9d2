import math

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.geocoding.models import Street, StreetAddress
from swingby.geocoding.points import KM_PER_DEGREE, Point
from swingby.geocoding.results import build_street_result
from swingby.geocoding.schemas import GeocodeResult
from swingby.geocoding.street_lookup import build_distance_km

# Covers the error of a phone's position indoors, plus the depth of a large building.
MAX_DISTANCE_KM = 0.15


async def find_nearest_address(session: AsyncSession, origin: Point) -> GeocodeResult | None:
    """Return the nearest imported address within MAX_DISTANCE_KM of origin."""
    max_lat_delta = MAX_DISTANCE_KM / KM_PER_DEGREE
    max_lng_delta = max_lat_delta / math.cos(math.radians(origin.lat))
    distance_km = build_distance_km(StreetAddress, origin)
    statement = (
        select(Street, StreetAddress)
        .join(StreetAddress)
        .where(
            # The bounding box is the part that the index on (lat, lng) can serve.
            col(StreetAddress.lat).between(origin.lat - max_lat_delta, origin.lat + max_lat_delta),
            col(StreetAddress.lng).between(origin.lng - max_lng_delta, origin.lng + max_lng_delta),
            distance_km <= MAX_DISTANCE_KM,
        )
        .order_by(distance_km, col(StreetAddress.number))
        .limit(1)
    )
    row = (await session.exec(statement)).first()
    if row is None:
        return None
    street, address = row
    return build_street_result(street, address, address.number)
