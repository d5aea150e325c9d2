import math
from typing import NamedTuple

KM_PER_DEGREE = 111.2


class Point(NamedTuple):
    lat: float
    lng: float


def estimate_distance_km(origin: Point | None, target: Point) -> float:
    """Return the equirectangular distance, which suffices for ranking, or 0 if origin is None."""
    if origin is None:
        return 0
    lng_delta = (target.lng - origin.lng + 180) % 360 - 180
    return KM_PER_DEGREE * math.hypot(target.lat - origin.lat, lng_delta * math.cos(math.radians(origin.lat)))
