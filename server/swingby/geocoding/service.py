"""Combines imported streets with the bundled towns and postcodes into one result list."""

from operator import attrgetter

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.geocoding.formatting import format_name
from swingby.geocoding.gazetteer import (
    Town,
    TownMatch,
    find_postcode_town,
    format_town_region,
    search_similar_towns,
    search_towns,
)
from swingby.geocoding.points import Point, estimate_distance_km
from swingby.geocoding.query_parsing import Interpretation, parse_query
from swingby.geocoding.results import build_street_result, build_town_result
from swingby.geocoding.schemas import GeocodeQuery, GeocodeResult
from swingby.geocoding.search_keys import build_key
from swingby.geocoding.street_lookup import NAMED_CITY_RADIUS_KM
from swingby.geocoding.street_search import NEARBY_RADIUS_KM, NameMatch, StreetSearch, classify_name_match

MAX_RESULT_COUNT = 8
MAX_TOWNS_PER_LOCALITY = 3


def _build_area_results(search: StreetSearch, towns: list[Town], street_line: str) -> list[GeocodeResult]:
    """Locate street_line at the query's postcode, or in towns if it has none or they contradict it."""
    if search.postcode_town:
        postcode_point = search.postcode_town.point
        for town in towns or [search.postcode_town]:
            if estimate_distance_km(postcode_point, town.point) < NAMED_CITY_RADIUS_KM:
                positioned_town = town._replace(point=postcode_point)
                return [build_town_result(positioned_town, street_line, search.query.postcode)]
    return [build_town_result(town, street_line) for town in towns]


def _choose_interpretation(search: StreetSearch) -> Interpretation:
    """Prefer one whose locality names a town, and among those one whose street name certainly ends."""
    located = [interpretation for interpretation, towns in search.towns_by_interpretation.items() if towns]
    return max(located, key=attrgetter("is_delimited"), default=search.query.interpretations[-1])


def _build_unknown_street_results(search: StreetSearch) -> list[GeocodeResult]:
    if not search.query.interpretations:
        return _build_area_results(search, [], "")
    interpretation = _choose_interpretation(search)
    street_line = f"{search.query.house_number} {format_name(interpretation.street)}"
    return _build_area_results(search, search.towns_by_interpretation[interpretation], street_line)


def _search_towns(text: str, origin: Point | None, postcode: str) -> list[TownMatch]:
    # A town name that precedes a postcode is finished.
    return [match for match in search_towns(text, origin) if match.is_exact_name or not postcode]


def _resolve_locality(interpretation: Interpretation, origin: Point | None, postcode: str) -> list[Town]:
    matches = _search_towns(interpretation.locality, origin, postcode)
    if not matches and interpretation.is_delimited:
        matches = search_similar_towns(interpretation.locality, origin)
    # An unfinished town name counts only where the street name has certainly ended.
    is_unfinished = interpretation.is_delimited and bool(matches) and not matches[0].is_exact_name
    towns = [match.town for match in matches if is_unfinished or match.is_exact_name]
    # People who name a town near them do not mean its distant namesakes.
    if origin and towns and estimate_distance_km(origin, towns[0].point) < NEARBY_RADIUS_KM:
        towns = [town for town in towns if estimate_distance_km(origin, town.point) < NEARBY_RADIUS_KM]
    return towns[:MAX_TOWNS_PER_LOCALITY]


def _build_search(query: GeocodeQuery) -> StreetSearch:
    parsed_query = parse_query(query.q)
    origin = None if query.lat is None or query.lng is None else Point(query.lat, query.lng)
    postcode_town = find_postcode_town(parsed_query.postcode)
    if postcode_town:
        origin = postcode_town.point
        # In "CA 94105", CA is the state and not the start of a street name.
        if build_key(parsed_query.text) == build_key(format_town_region(postcode_town)):
            parsed_query = parse_query(parsed_query.postcode)
    towns_by_interpretation = {
        interpretation: _resolve_locality(interpretation, origin, parsed_query.postcode)
        for interpretation in parsed_query.interpretations
    }
    return StreetSearch(parsed_query, origin, postcode_town, towns_by_interpretation)


async def search_addresses(session: AsyncSession, query: GeocodeQuery) -> list[GeocodeResult]:
    """Return the best matches for query.q, with at most two SQL statements."""
    search = _build_search(query)
    town_matches = _search_towns(search.query.text, search.origin, search.query.postcode)[:MAX_RESULT_COUNT]
    candidates = await search.find_by_prefix(session)
    if not candidates and not any(match.is_exact_name for match in town_matches):
        candidates = await search.find_by_similarity(session)

    # Some streets precede the towns and postcodes, but never so many that they fill the list.
    if town_matches:
        area_results = _build_area_results(search, [match.town for match in town_matches], "")
        leading_count = min(sum(map(search.is_nearby, candidates)), MAX_RESULT_COUNT - 2)
    else:
        is_street_known = any(classify_name_match(candidate) < NameMatch.SIMILAR for candidate in candidates)
        area_results = [] if is_street_known else _build_unknown_street_results(search)
        leading_count = MAX_RESULT_COUNT - 1

    street_results = [
        build_street_result(street, address, search.query.house_number) for street, address, _ in candidates
    ]
    results = street_results[:leading_count] + area_results + street_results[leading_count:]
    return _remove_duplicates(results)[:MAX_RESULT_COUNT]


def _remove_duplicates(results: list[GeocodeResult]) -> list[GeocodeResult]:
    results_by_address: dict[str, GeocodeResult] = {}
    for result in results:
        results_by_address.setdefault(result.address, result)
    return list(results_by_address.values())
