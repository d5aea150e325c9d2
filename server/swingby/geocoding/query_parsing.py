"""Splits search text into house number, street, locality and postcode."""

import re
from typing import NamedTuple

from swingby.geocoding.search_keys import DIRECTIONS, STREET_TYPES, build_key, split_words

MAX_STREET_WORD_COUNT = 7

_UNIT = re.compile(
    r"""
    \b(?:suite|ste|apartment|apt|unit|floor|room|rm|building|bldg)\b\.?
        (?:\s*\#?\s*(?:[a-z]?-?\d[\w-]*|[a-z]\b)|\s*$)
    | \b\d+(?:st|nd|rd|th)\s+(?:floor|fl)\b
    | \bfl\.?\s*\d{1,2}\b(?=\s*,)  # Anywhere else, FL is Florida.
    | \#\s*[\w-]*
    """,
    re.IGNORECASE | re.VERBOSE,
)
_POSTCODE = re.compile(r"\b(\d{5})(?:-\d{0,4})?[\s,.]*(?:\b(?:usa?|united states)\W*)?$", re.IGNORECASE)
_HOUSE_NUMBER = r"(?P<number>[0-9]+(?:-[0-9]+)?[a-z]?(?: ?½| 1/2)?)"
_NUMBER_THEN_STREET = re.compile(rf"{_HOUSE_NUMBER}(?: (?P<street>.+))?", re.IGNORECASE)
_STREET_THEN_NUMBER = re.compile(
    rf"(?!(?:highway|hwy|route|pier) )(?P<street>\D+) {_HOUSE_NUMBER}", re.IGNORECASE
)


class Interpretation(NamedTuple):
    """One division of the text into a street name and a locality (town, region, country)."""

    street: str
    locality: str
    # True if a comma or a street type marks the end of the street name.
    is_delimited: bool


class ParsedQuery(NamedTuple):
    house_number: str
    postcode: str
    # The search text without unit and postcode.
    text: str
    # Longest locality first.
    interpretations: list[Interpretation]


def _split_house_number(segment: str) -> tuple[str, str]:
    match = _NUMBER_THEN_STREET.fullmatch(segment) or _STREET_THEN_NUMBER.fullmatch(segment)
    return (match["number"].upper(), match["street"] or "") if match else ("", segment)


def _list_interpretations(first_segment: str, later_segments: list[str]) -> list[Interpretation]:
    words = [word for word in first_segment.split() if split_words(word)]
    interpretations = []
    for word_count in range(1, min(len(words), MAX_STREET_WORD_COUNT) + 1):
        street_words, other_words = words[:word_count], words[word_count:]
        # Towns named Lane or West exist, but "Maiden Lane" is a street.
        if build_key(" ".join(other_words)) in (*STREET_TYPES.values(), *DIRECTIONS.values()):
            continue
        # Digits in a locality are an unfinished or foreign postcode.
        locality_words = split_words(" ".join(other_words + later_segments))
        locality = " ".join(word for word in locality_words if word.isalpha())
        is_delimited = not other_words or build_key(street_words[-1]) in STREET_TYPES.values()
        interpretations.append(Interpretation(" ".join(street_words), locality, is_delimited))
    return interpretations


def parse_query(search_text: str) -> ParsedQuery:
    text = _UNIT.sub(",", search_text)
    text = re.sub(r"^one (?=\w)", "1 ", text, flags=re.IGNORECASE)
    postcode_match = _POSTCODE.search(text)
    if postcode_match:
        text = text[: postcode_match.start()]
    text = re.sub(rf"^{_HOUSE_NUMBER},", r"\g<number> ", text, flags=re.IGNORECASE)

    segments = [" ".join(segment.split()) for segment in text.split(",") if split_words(segment)] or [""]
    house_number, street = _split_house_number(segments[0])
    # The name of a building or company may precede the street line.
    if not house_number and len(segments) > 1 and re.match(r"\d\S* \w", segments[1]):
        segments.pop(0)
        house_number, street = _split_house_number(segments[0])
    return ParsedQuery(
        house_number,
        postcode_match[1] if postcode_match else "",
        text,
        _list_interpretations(street, segments[1:]),
    )
