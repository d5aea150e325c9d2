"""Combines imported streets with the bundled towns and postcodes into one result list."""

from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.geocoding.formatting import format_address, format_name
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
from swingby.geocoding.schemas import GeocodeQuery, GeocodeResult, Precision
from swingby.geocoding.search_keys import build_key
from swingby.geocoding.street_lookup import NAMED_CITY_RADIUS_KM, Candidate
from swingby.geocoding.street_search import NEARBY_RADIUS_KM, NameMatch, StreetSearch, classify_name_match

MAX_RESULT_COUNT = 8
MAX_TOWNS_PER_LOCALITY = 3


def _build_street_result(candidate: Candidate, house_number: str) -> GeocodeResult:
    street, address, _ = candidate
    # A whole street can span several postcodes, so it shows one only in place of a missing city.
    postcode = address.postcode if house_number or not street.city else ""
    return GeocodeResult(
        address=format_address(f"{house_number} {street.name}", street.city, street.region, postcode),
        lat=address.lat,
        lng=address.lng,
        precision=Precision.ADDRESS if address.number == house_number else Precision.STREET,
    )


def _build_town_result(town: Town, street_line: str = "", postcode: str = "") -> GeocodeResult:
    return GeocodeResult(
        address=format_address(street_line, town.name, format_town_region(town), postcode),
        lat=town.point.lat,
        lng=town.point.lng,
        precision=Precision.POSTCODE if postcode else Precision.TOWN,
    )


def _build_area_results(search: StreetSearch, towns: list[Town], street_line: str) -> list[GeocodeResult]:
    """Locate street_line at the query's postcode, or in towns if it has none or they contradict it."""
    if search.postcode_town:
        postcode_point = search.postcode_town.point
        for town in towns or [search.postcode_town]:
            if estimate_distance_km(postcode_point, town.point) < NAMED_CITY_RADIUS_KM:
                positioned_town = town._replace(point=postcode_point)
                return [_build_town_result(positioned_town, street_line, search.query.postcode)]
    return [_build_town_result(town, street_line) for town in towns]


def _build_unknown_street_results(search: StreetSearch) -> list[GeocodeResult]:
    if not search.query.interpretations:
        return _build_area_results(search, [], "")
    with_towns = [item for item, towns in search.towns_by_interpretation.items() if towns]
    interpretation = max(
        with_towns, key=lambda item: item.is_delimited, default=search.query.interpretations[-1]
    )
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
        item: _resolve_locality(item, origin, parsed_query.postcode) for item in parsed_query.interpretations
    }
    return StreetSearch(parsed_query, origin, postcode_town, towns_by_interpretation)


async def search_addresses(session: AsyncSession, query: GeocodeQuery) -> list[GeocodeResult]:
    """Return the best matches for query.q, with at most two SQL statements."""
    search = _build_search(query)
    town_matches = _search_towns(search.query.text, search.origin, search.query.postcode)[:MAX_RESULT_COUNT]
    candidates = await search.find_by_prefix(session)
    if not candidates and not any(match.is_exact_name for match in town_matches):
        candidates = await search.find_by_similarity(session)

    if town_matches:
        area_results = _build_area_results(search, [match.town for match in town_matches], "")
        leading_candidates = [item for item in candidates if search.is_nearby(item)][: MAX_RESULT_COUNT - 2]
    else:
        is_street_known = any(classify_name_match(item) < NameMatch.SIMILAR for item in candidates)
        area_results = [] if is_street_known else _build_unknown_street_results(search)
        leading_candidates = candidates[: MAX_RESULT_COUNT - 1]

    results = [_build_street_result(candidate, search.query.house_number) for candidate in candidates]
    results = results[: len(leading_candidates)] + area_results + results[len(leading_candidates) :]
    result_by_address: dict[str, GeocodeResult] = {}
    for result in results:
        result_by_address.setdefault(result.address, result)
    return list(result_by_address.values())[:MAX_RESULT_COUNT]
