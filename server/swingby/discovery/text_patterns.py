"""Turns what the user typed into SQL patterns for the output of build_search_text."""

from swingby.core.text_folding import split_folded_words

MAX_TERM_COUNT = 8
# "burger" finds "cheeseburger", but "tea" does not find "steak".
MIN_INFIX_LENGTH = 5
MIN_PLURAL_LENGTH = 4
TYPO_TERM_LENGTHS = range(4, 20)


def split_terms(text: str) -> list[str]:
    """Return terms of letters and digits only, which need no escaping in LIKE or a regular expression."""
    return split_folded_words(text)[:MAX_TERM_COUNT]


def build_like_pattern(term: str) -> str:
    stem = term.removesuffix("s") if len(term) >= MIN_PLURAL_LENGTH else term
    # Scripts such as Chinese have no spaces between words.
    can_be_infix = len(stem) >= MIN_INFIX_LENGTH or not stem.isascii()
    return f"%{stem}%" if can_be_infix else f"% {stem}%"


def build_typo_pattern(term: str) -> str:
    """Return a regular expression for a word that starts with term or is one edit away from it."""
    alternatives = [term]
    if len(term) in TYPO_TERM_LENGTHS:
        for index, letter in enumerate(term):
            prefix, suffix = term[:index], term[index + 1 :]
            substitution_or_deletion = f"{prefix}[^ ]?{suffix} "
            insertion = f"{prefix}.{letter}{suffix} "
            transposition = f"{prefix}{suffix[:1]}{letter}{suffix[1:]} "
            alternatives += [substitution_or_deletion, insertion, transposition]
    return f" (?:{'|'.join(alternatives)})"
