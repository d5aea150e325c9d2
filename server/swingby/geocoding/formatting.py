"""Formats addresses as people write them."""

import re

UPPER_CASE_WORDS = {"ne", "nw", "se", "sw", "us", "ii", "iii", "mlk", "jfk"}
# Address registers drop apostrophes and case, and no rule separates OFARRELL from OCTAVIA.
IRREGULAR_NAMES = {
    name.replace("'", "").lower(): name
    for name in ("MacArthur", "MacDonald", "O'Brien", "O'Connell", "O'Connor", "O'Farrell", "O'Neill")
}


def _capitalize_word(match: re.Match[str]) -> str:
    word = match[0].lower()
    if word in UPPER_CASE_WORDS or re.fullmatch(r"\d+[a-z]", word):
        return word.upper()
    if word.startswith(("mc", "o'", "o’", "d'", "d’")):
        return word[:2].capitalize() + word[2:].capitalize()
    return IRREGULAR_NAMES.get(word, word.capitalize())


def format_name(name: str) -> str:
    """Capitalize a street or city name. A name in mixed case keeps its case."""
    name = re.sub(r"\b0+(?=[1-9]\d*(?:st|nd|rd|th)\b)", "", name, flags=re.IGNORECASE)
    return re.sub(r"[\w'’]+", _capitalize_word, name) if name.isupper() or name.islower() else name


def format_region(region: str) -> str:
    is_abbreviation = len(region) <= 3
    return region.upper() if is_abbreviation else format_name(region)


def format_address(street_line: str, city: str, region: str, postcode: str) -> str:
    """Return "415 Mission St, San Francisco, CA 94105", omitting the empty parts."""
    return ", ".join(filter(None, [street_line.strip(), city, f"{region} {postcode}".strip()]))
