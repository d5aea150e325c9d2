"""Reduces text to what a search compares: no letter case, accents or punctuation."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[^\W_]+")

# Letters that Unicode does not decompose, and apostrophes, which do not separate words.
_REPLACEMENTS = str.maketrans("øłđı", "oldi", "'’‘`ʻ")


def fold_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(_REPLACEMENTS)
    return "".join(character for character in decomposed_text if not unicodedata.combining(character))


def split_folded_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def build_search_text(*texts: str) -> str:
    """Return the distinct folded words of texts, each with a space on both sides."""
    return f" {' '.join(dict.fromkeys(split_folded_words(' '.join(texts))))} "
