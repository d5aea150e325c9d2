"""The SQL that finds candidate streets, each with its address closest to a house number."""

import math
from collections.abc import Sequence
from itertools import compress
from typing import NamedTuple

from sqlalchemy import ColumnElement, Float, UnaryExpression, true
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.geocoding.gazetteer import Town
from swingby.geocoding.models import Street, StreetAddress
from swingby.geocoding.points import KM_PER_DEGREE, Point
from swingby.geocoding.search_keys import (
    KeyRange,
    build_core_key,
    build_key,
    build_prefix_ranges,
    parse_number_value,
)

MAX_CANDIDATE_COUNT = 20
# The distance from a town's center within which a street with that city name belongs to the town.
NAMED_CITY_RADIUS_KM = 50
# The same for a street that was imported without a city.
UNNAMED_CITY_RADIUS_KM = 15


class Candidate(NamedTuple):
    street: Street
    address: StreetAddress
    # The typed street names whose conditions the street meets.
    matched_names: list[str]


def build_distance_km(table: type[Street | StreetAddress], origin: Point) -> ColumnElement[float]:
    lat_delta = col(table.lat) - origin.lat
    lng_delta = (col(table.lng) - origin.lng) * math.cos(math.radians(origin.lat))
    return func.sqrt(lat_delta * lat_delta + lng_delta * lng_delta, type_=Float) * KM_PER_DEGREE


def _build_range_condition(column: Mapped[str], key_range: KeyRange) -> ColumnElement[bool]:
    return and_(column >= key_range.start, column < key_range.end)


def build_prefix_condition(street_name: str) -> ColumnElement[bool]:
    name_ranges = build_prefix_ranges(street_name)
    return or_(
        col(Street.core_key) == build_core_key(street_name),
        _build_range_condition(col(Street.core_key), name_ranges[0]),
        *(_build_range_condition(col(Street.name_key), name_range) for name_range in name_ranges),
    )


def build_similarity_condition(street_name: str) -> ColumnElement[bool]:
    key = build_core_key(street_name)
    # Two swapped letters leave a short name too few trigrams in common.
    transposed_keys = [
        key[:index] + key[index + 1] + key[index] + key[index + 2 :] for index in range(len(key) - 1)
    ]
    return or_(col(Street.core_key).bool_op("%")(key), col(Street.core_key).in_(transposed_keys))


def build_locality_condition(locality: str, towns: list[Town]) -> ColumnElement[bool]:
    """Match the streets in one of towns, and those whose imported city or region completes locality."""
    if not locality:
        return true()
    city_and_region = col(Street.city_key) + " " + col(Street.area_key)
    conditions = [
        city_and_region.startswith(build_key(locality)),
        col(Street.area_key) == build_key(locality),
    ]
    for town in towns:
        distance_km = build_distance_km(Street, town.point)
        conditions += [
            and_(Street.city_key == build_key(town.name), distance_km < NAMED_CITY_RADIUS_KM),
            and_(Street.city_key == "", distance_km < UNNAMED_CITY_RADIUS_KM),
        ]
    return or_(*conditions)


async def find_candidates(
    session: AsyncSession,
    condition_by_name: dict[str, ColumnElement[bool]],
    ordering: Sequence[ColumnElement[float] | UnaryExpression[bool]],
    house_number: str,
) -> list[Candidate]:
    """Return the first streets that meet a condition. With no house_number, each has its central address."""
    conditions = list(condition_by_name.values())
    matches = (
        select(Street, array(conditions).label("match_flags"))
        .where(or_(*conditions))
        .order_by(*ordering)
        .limit(MAX_CANDIDATE_COUNT)
        .subquery()
    )
    street = aliased(Street, matches)
    addresses = select(StreetAddress).where(StreetAddress.street_id == street.id)
    if house_number:
        number_difference = func.abs(col(StreetAddress.number_value) - parse_number_value(house_number))
        addresses = addresses.order_by(number_difference, col(StreetAddress.number) != house_number)
    else:
        addresses = addresses.order_by(
            func.abs(StreetAddress.lat - street.lat) + func.abs(StreetAddress.lng - street.lng)
        )
    address = aliased(StreetAddress, addresses.order_by(StreetAddress.number).limit(1).lateral())
    statement = select(street, address, matches.c.match_flags).select_from(street).join(address, true())
    return [
        Candidate(found_street, found_address, list(compress(condition_by_name, match_flags)))
        for found_street, found_address, match_flags in await session.exec(statement)
    ]
