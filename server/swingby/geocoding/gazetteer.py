"""Looks up towns and US postcodes in the bundled data."""

import math
from collections.abc import Iterator
from difflib import SequenceMatcher
from functools import cache
from typing import NamedTuple

from swingby.geocoding.points import Point, estimate_distance_km
from swingby.geocoding.search_keys import build_key, build_prefix_ranges, build_whole_word_range, split_words
from swingby.geocoding.sorted_table import LARGE_TOWNS, POSTCODES, REGIONS, SMALL_TOWNS

# Score weights, in powers of ten of population.
EXACT_NAME_WEIGHT = 1.5
DISTANCE_WEIGHT = 1.5
MIN_POPULATION = 100
MIN_DISTANCE_KM = 10

TYPO_FREE_PREFIX_LENGTH = 3
MIN_TYPO_SIMILARITY = 0.85
MAX_TYPO_CANDIDATE_COUNT = 20


class Town(NamedTuple):
    name: str
    region_id: str
    point: Point


class TownMatch(NamedTuple):
    town: Town
    population: int
    is_exact_name: bool


class Region(NamedTuple):
    label: str
    country_label: str
    qualifier_keys: list[str]


@cache
def _get_region(region_id: str) -> Region:
    [[_, label, country_label, *qualifier_keys]] = REGIONS.find_rows(region_id)
    return Region(label, country_label, qualifier_keys)


def format_town_region(town: Town) -> str:
    """Return the text after the town's name: "TX", "Ontario, Canada", or for Zürich "Switzerland"."""
    region = _get_region(town.region_id)
    if region.country_label and build_key(town.name) in build_key(region.label):
        return region.country_label
    return ", ".join(filter(None, [region.label, region.country_label]))


def find_postcode_town(postcode: str) -> Town | None:
    """Return the town of a US postcode, positioned at the center of the postcode."""
    rows = POSTCODES.find_rows(postcode)
    if not rows:
        return None
    _, name, region_id, lat, lng = rows[0]
    return Town(name, region_id, Point(float(lat), float(lng)))


def _match_towns(name: str, qualifier: str) -> Iterator[TownMatch]:
    """Yield the towns that start with name, in a region or country that starts with qualifier."""
    name_key = build_key(name)
    name_ranges = [build_whole_word_range(name_key)] if qualifier else build_prefix_ranges(name)
    rows = [
        row
        for table in (LARGE_TOWNS, SMALL_TOWNS)
        for name_range in name_ranges
        for row in table.find_rows_in_range(name_range)
    ]
    qualifier_key = build_key(qualifier)
    for key, town_name, region_id, lat, lng, population in rows:
        if not qualifier or any(
            region_key.startswith(qualifier_key) for region_key in _get_region(region_id).qualifier_keys
        ):
            town = Town(town_name, region_id, Point(float(lat), float(lng)))
            yield TownMatch(town, int(population), key == name_key)


def _calculate_score(match: TownMatch, origin: Point | None) -> float:
    return (
        math.log10(max(match.population, MIN_POPULATION))
        + EXACT_NAME_WEIGHT * match.is_exact_name
        - DISTANCE_WEIGHT * math.log10(max(estimate_distance_km(origin, match.town.point), MIN_DISTANCE_KM))
    )


def search_towns(text: str, origin: Point | None) -> list[TownMatch]:
    """Return the matches for a name with an optional region and country, large and near towns first."""
    words = split_words(text)
    matches: list[TownMatch] = []
    for name_length in range(1, len(words) + 1):
        qualifier = " ".join(words[name_length:])
        prefix_matches = list(_match_towns(" ".join(words[:name_length]), qualifier))
        # A complete qualifier excludes its completions: "MI" is Michigan, not the start of Missouri.
        complete_matches = [
            match
            for match in prefix_matches
            if qualifier and qualifier in _get_region(match.town.region_id).qualifier_keys
        ]
        matches += complete_matches or prefix_matches
    return sorted(matches, key=lambda match: _calculate_score(match, origin), reverse=True)


def search_similar_towns(text: str, origin: Point | None) -> list[TownMatch]:
    """Return the towns whose name the start of text misspells."""
    text_key = build_key(text)

    def is_similar(name_key: str) -> bool:
        typed_name = " ".join(text_key.split()[: len(name_key.split())])
        similarity = SequenceMatcher(None, typed_name, name_key).ratio()
        # An identical name is no typo: the region that follows it has ruled the town out.
        return MIN_TYPO_SIMILARITY <= similarity < 1

    if len(text_key) <= TYPO_FREE_PREFIX_LENGTH:
        return []
    matches = search_towns(text_key[:TYPO_FREE_PREFIX_LENGTH], origin)[:MAX_TYPO_CANDIDATE_COUNT]
    return [match for match in matches if is_similar(build_key(match.town.name))]
