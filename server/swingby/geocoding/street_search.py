"""Finds and ranks the imported streets that match a parsed query."""

from collections.abc import Callable
from dataclasses import dataclass
from difflib import SequenceMatcher
from enum import IntEnum

from sqlalchemy import ColumnElement, UnaryExpression
from sqlmodel import and_, col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.geocoding import street_lookup
from swingby.geocoding.gazetteer import Town
from swingby.geocoding.models import Street
from swingby.geocoding.points import Point, estimate_distance_km
from swingby.geocoding.query_parsing import Interpretation, ParsedQuery
from swingby.geocoding.search_keys import build_core_key, build_key, build_prefix_ranges
from swingby.geocoding.street_lookup import Candidate

NEARBY_RADIUS_KM = 50
# Files and people disagree about postcodes near a boundary, so a close address matches with any postcode.
POSTCODE_RADIUS_KM = 4
MIN_TYPO_SIMILARITY = 0.75


class NameMatch(IntEnum):
    """How a street's name matches the search text, best first."""

    COMPLETE = 0
    PREFIX = 1
    # A typo, or another street type or direction.
    SIMILAR = 2


@dataclass(frozen=True)
class StreetSearch:
    query: ParsedQuery
    origin: Point | None
    postcode_town: Town | None
    towns_by_interpretation: dict[Interpretation, list[Town]]

    async def find_by_prefix(self, session: AsyncSession) -> list[Candidate]:
        core_keys = [build_core_key(interpretation.street) for interpretation in self.query.interpretations]
        is_complete_name = col(Street.core_key).in_(core_keys)
        return await self._find_ranked(session, street_lookup.build_prefix_condition, is_complete_name.desc())

    async def find_by_similarity(self, session: AsyncSession) -> list[Candidate]:
        core_keys = [build_core_key(interpretation.street) for interpretation in self.query.interpretations]
        similarity = func.greatest(*(func.similarity(Street.core_key, key) for key in core_keys))
        candidates = await self._find_ranked(session, street_lookup.build_similarity_condition, -similarity)
        return [
            candidate
            for candidate in candidates
            if any(
                _is_typo(key, candidate.street.core_key)
                for key in map(build_core_key, candidate.matched_names)
            )
        ]

    def is_nearby(self, candidate: Candidate) -> bool:
        return (
            self.origin is not None
            and _estimate_candidate_distance_km(self.origin, candidate) < NEARBY_RADIUS_KM
        )

    async def _find_ranked(
        self,
        session: AsyncSession,
        build_name_condition: Callable[[str], ColumnElement[bool]],
        name_ordering: ColumnElement[float] | UnaryExpression[bool],
    ) -> list[Candidate]:
        condition_by_name = {
            name: and_(build_name_condition(name), street_lookup.build_locality_condition(locality, towns))
            for (name, locality, _), towns in self.towns_by_interpretation.items()
        }
        if not condition_by_name:
            return []
        ordering = [name_ordering]
        if self.origin:
            distance_km = street_lookup.build_distance_km(Street, self.origin)
            ordering = [(distance_km < NEARBY_RADIUS_KM).desc(), name_ordering, distance_km]
        candidates = await street_lookup.find_candidates(
            session, condition_by_name, ordering, self.query.house_number
        )
        return sorted(filter(self._matches_postcode, candidates), key=self._build_sort_key)

    def _matches_postcode(self, candidate: Candidate) -> bool:
        if self.postcode_town is None or candidate.address.postcode.startswith(self.query.postcode):
            return True
        is_in_typed_town = any(
            towns and interpretation.street in candidate.matched_names
            for interpretation, towns in self.towns_by_interpretation.items()
        )
        return (
            candidate.street.city_key == build_key(self.postcode_town.name)
            or is_in_typed_town
            or _estimate_candidate_distance_km(self.postcode_town.point, candidate) < POSTCODE_RADIUS_KM
        )

    def _build_sort_key(self, candidate: Candidate) -> tuple[float, ...]:
        name_match = classify_name_match(candidate)
        return (
            not self.is_nearby(candidate),
            name_match is NameMatch.SIMILAR,
            candidate.address.number != self.query.house_number,
            name_match,
            _estimate_candidate_distance_km(self.origin, candidate),
            candidate.street.id,
        )


def classify_name_match(candidate: Candidate) -> NameMatch:
    street, _, names = candidate
    if any(build_key(name) in (street.name_key, street.core_key) for name in names):
        return NameMatch.COMPLETE
    key_without_direction = street.name_key[street.name_key.index(street.core_key) :]
    name_ranges = [name_range for name in names for name_range in build_prefix_ranges(name)]
    if any(
        start <= key < end for key in (street.name_key, key_without_direction) for start, end in name_ranges
    ):
        return NameMatch.PREFIX
    return NameMatch.SIMILAR


def _estimate_candidate_distance_km(origin: Point | None, candidate: Candidate) -> float:
    return estimate_distance_km(origin, Point(candidate.address.lat, candidate.address.lng))


def _is_typo(typed_key: str, street_key: str) -> bool:
    # "22nd" resembles "2nd" and "ferry" resembles "perry", but they name other streets.
    if typed_key[0].isdigit() or typed_key[0] != street_key[0]:
        return False
    return SequenceMatcher(None, typed_key, street_key).ratio() >= MIN_TYPO_SIMILARITY
