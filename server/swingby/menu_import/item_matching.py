from collections import Counter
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
    if either side has no category; otherwise it may be another dish, such as a lunch and a dinner burger.
    """
    items_by_key: dict[tuple[str, str], list[MenuItem]] = {}
    for item in current_items:
        items_by_key.setdefault(build_item_key(item), []).append(item)
    matches = [
        candidates.pop(0) if (candidates := items_by_key.get(build_item_key(item))) else None
        for item in incoming_items
    ]

    unmatched_items = [item for items in items_by_key.values() for item in items]
    unmatched_incoming = [item for item, match in zip(incoming_items, matches, strict=True) if match is None]
    current_counts = Counter(item.name.casefold() for item in unmatched_items)
    incoming_counts = Counter(item.name.casefold() for item in unmatched_incoming)
    items_by_unique_name = {
        name: item
        for item in unmatched_items
        if current_counts[name := item.name.casefold()] == incoming_counts[name] == 1
    }

    def match_by_name(item: NamedItem) -> MenuItem | None:
        candidate = items_by_unique_name.get(item.name.casefold())
        return (
            candidate if candidate and (not item.category or candidate.category == DEFAULT_CATEGORY) else None
        )

    return [match or match_by_name(item) for item, match in zip(incoming_items, matches, strict=True)]
