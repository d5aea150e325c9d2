"""Positions as Cartesian meters from the earth's center.

Within the 10 km search radius, the straight line between two positions is within a millimeter of the
distance along the surface. It needs no trigonometry per row, and no special case at the antimeridian.
"""

from math import cos, radians, sin

from sqlalchemy import Column, Computed, Float

EARTH_RADIUS_METERS = 6_371_000

POSITION_COLUMNS = tuple(
    Column(name, Float, Computed(f"{EARTH_RADIUS_METERS} * {factor}", persisted=True), nullable=False)
    for name, factor in (
        ("position_x", "cos(radians(lat)) * cos(radians(lng))"),
        ("position_y", "cos(radians(lat)) * sin(radians(lng))"),
        ("position_z", "sin(radians(lat))"),
    )
)


def calculate_position(lat: float, lng: float) -> dict[str, float]:
    """Return what POSITION_COLUMNS would hold for (lat, lng), by column name."""
    return {
        "position_x": EARTH_RADIUS_METERS * cos(radians(lat)) * cos(radians(lng)),
        "position_y": EARTH_RADIUS_METERS * cos(radians(lat)) * sin(radians(lng)),
        "position_z": EARTH_RADIUS_METERS * sin(radians(lat)),
    }
