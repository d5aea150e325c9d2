"""Reduces every spelling of a name to one key: "Second Street" and "02ND ST." both become "2nd st"."""

import re
from typing import NamedTuple

from swingby.core.text_folding import WORD_PATTERN, fold_text

# fmt: off
STREET_TYPES = {
    "alley": "aly", "av": "ave", "avenue": "ave", "boulevard": "blvd", "circle": "cir", "court": "ct",
    "crescent": "cres", "crossing": "xing", "drive": "dr", "expressway": "expy", "freeway": "fwy",
    "highway": "hwy", "lane": "ln", "parkway": "pkwy", "place": "pl", "plaza": "plz", "road": "rd",
    "square": "sq", "street": "st", "terrace": "ter", "trail": "trl", "tunnel": "tunl", "wy": "way",
}
DIRECTIONS = {
    "north": "n", "south": "s", "east": "e", "west": "w",
    "northeast": "ne", "northwest": "nw", "southeast": "se", "southwest": "sw",
}
ORDINALS = {
    "first": "1st", "second": "2nd", "third": "3rd", "fourth": "4th", "fifth": "5th", "sixth": "6th",
    "seventh": "7th", "eighth": "8th", "ninth": "9th", "tenth": "10th", "eleventh": "11th",
    "twelfth": "12th", "thirteenth": "13th", "fourteenth": "14th", "fifteenth": "15th",
    "sixteenth": "16th", "seventeenth": "17th", "eighteenth": "18th", "nineteenth": "19th",
    "twentieth": "20th",
}
# fmt: on
NAME_PARTS = {"saint": "st", "fort": "ft", "mount": "mt", "doctor": "dr", "junior": "jr"}
ABBREVIATIONS = STREET_TYPES | DIRECTIONS | ORDINALS | NAME_PARTS

_DETACHED_NAME_PREFIX = re.compile(r"\b(mc|o) (?=\w{4})(?!street)")


class KeyRange(NamedTuple):
    """The keys from start (inclusive) to end (exclusive), in code point order."""

    start: str
    end: str


def split_words(text: str) -> list[str]:
    """Return the folded words of text. "Mc Allister" and "O Farrell" are one word, but "O Street" is two."""
    return WORD_PATTERN.findall(_DETACHED_NAME_PREFIX.sub(r"\1", fold_text(text)))


def build_key(text: str) -> str:
    return " ".join(ABBREVIATIONS.get(word, word.lstrip("0") or "0") for word in split_words(text))


def build_core_key(street_name: str) -> str:
    """Return the key of street_name without the parts that people omit: article, direction and type."""
    words = build_key(street_name).split()
    for suffixes in (DIRECTIONS.values(), STREET_TYPES.values()):
        if len(words) > 1 and words[-1] in suffixes:
            words.pop()
    if len(words) > 1 and words[0] in ("the", *DIRECTIONS.values()):
        words.pop(0)
    return " ".join(words)


def build_whole_word_range(key: str) -> KeyRange:
    """Return the range of key itself and of the keys that continue it with further words."""
    # "!" directly follows the space in code point order.
    return KeyRange(key, f"{key}!")


def build_prefix_ranges(text: str) -> list[KeyRange]:
    """Return the ranges of the keys that complete text, whose last word may be unfinished."""
    *leading_words, last_word = split_words(text)
    leading_key = build_key(" ".join(leading_words))
    prefix = f"{leading_key} {last_word}".lstrip()
    abbreviated_keys = {build_key(text)} | {
        f"{leading_key} {abbreviation}".lstrip()
        for word, abbreviation in ABBREVIATIONS.items()
        if word.startswith(last_word)
    }
    return [
        KeyRange(prefix, f"{prefix}\U0010ffff"),
        *(build_whole_word_range(key) for key in sorted(abbreviated_keys) if not key.startswith(prefix)),
    ]


def parse_number_value(house_number: str) -> int | None:
    """Return the first integer in house_number, truncated to the digits that an INTEGER column holds."""
    match = re.search(r"[0-9]{1,9}", house_number)
    return int(match[0]) if match else None
