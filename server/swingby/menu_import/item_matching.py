from collections import defaultdict
from collections.abc import Sequence
from typing import Protocol

from swingby.menus.models import MenuItem

DEFAULT_CATEGORY = "Menu"


class NamedItem(Protocol):
    @property
    def name(self) -> str: ...

    @property
    def category(self) -> str | None: ...


def build_item_key(item: NamedItem) -> tuple[str, str]:
    return (item.category or DEFAULT_CATEGORY).casefold(), item.name.casefold()


def match_items(
    incoming_items: Sequence[NamedItem], current_items: Sequence[MenuItem]
) -> list[MenuItem | None]:
    """Return the current item that each incoming item updates, if any.

    Category and name are tried first. Among the rest, a name that is unique on both sides is the same item
    if either side has no category; otherwise it may be another item, such as a lunch and a dinner burger.
    """
    candidates_by_key: dict[tuple[str, str], list[MenuItem]] = defaultdict(list)
    for current_item in current_items:
        candidates_by_key[build_item_key(current_item)].append(current_item)

    matches: list[MenuItem | None] = []
    unmatched_indexes_by_name: dict[str, list[int]] = defaultdict(list)
    for index, item in enumerate(incoming_items):
        if candidates := candidates_by_key[build_item_key(item)]:
            matches.append(candidates.pop(0))
        else:
            matches.append(None)
            unmatched_indexes_by_name[item.name.casefold()].append(index)

    candidates_by_name: dict[str, list[MenuItem]] = defaultdict(list)
    for (_, name), candidates in candidates_by_key.items():
        candidates_by_name[name] += candidates
    for name, indexes in unmatched_indexes_by_name.items():
        if len(indexes) == len(candidates_by_name[name]) == 1:
            [index], [candidate] = indexes, candidates_by_name[name]
            if not incoming_items[index].category or candidate.category == DEFAULT_CATEGORY:
                matches[index] = candidate
    return matches
