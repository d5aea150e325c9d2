"""SQL for the distance from a point to a restaurant, with no PostgreSQL extension."""

import math

from sqlalchemy import ColumnElement, Float
from sqlmodel import and_, col, func, or_

from swingby.restaurants.models import Restaurant

EARTH_RADIUS_METERS = 6_371_000


def build_distance_expression(lat: float, lng: float) -> ColumnElement[float]:
    """Return the haversine distance in meters from (lat, lng)."""
    lat_term = func.pow(func.sin(func.radians(Restaurant.lat - lat) * 0.5), 2)
    lng_term = func.pow(func.sin(func.radians(Restaurant.lng - lng) * 0.5), 2)
    haversine = lat_term + math.cos(math.radians(lat)) * func.cos(func.radians(Restaurant.lat)) * lng_term
    return func.asin(func.sqrt(func.least(haversine, 1)), type_=Float) * (2 * EARTH_RADIUS_METERS)


def build_bounding_box_condition(lat: float, lng: float, radius_meters: float) -> ColumnElement[bool]:
    """Return an indexable condition that every restaurant within radius_meters of (lat, lng) meets."""
    lat_delta = math.degrees(radius_meters / EARTH_RADIUS_METERS)
    is_in_lat_range = col(Restaurant.lat).between(lat - lat_delta, lat + lat_delta)
    if abs(lat) + lat_delta >= 90:
        return is_in_lat_range

    lng_delta = lat_delta / math.cos(math.radians(abs(lat) + lat_delta))
    west, east = lng - lng_delta, lng + lng_delta
    lng_ranges = [(west, east)]
    if west < -180:
        lng_ranges.append((west + 360, 180))
    if east > 180:
        lng_ranges.append((-180, east - 360))
    return and_(is_in_lat_range, or_(*(col(Restaurant.lng).between(*bounds) for bounds in lng_ranges)))
