"""Reads data/restaurants/*.toml. Each file has an owner, a restaurant, modifier groups and menu items."""

import tomllib
from pathlib import Path

from swingby.core.field_types import EmailAddress
from swingby.core.schemas import ApiModel
from swingby.menus.schemas import MenuItemCreate
from swingby.restaurants.opening_hours import END_OF_DAY
from swingby.restaurants.schemas import RestaurantCreate

RESTAURANT_DIRECTORY = Path(__file__).parent / "data" / "restaurants"
RESTAURANT_DEFAULTS = {
    "time_zone": "America/Los_Angeles",
    "tax_rate_percent": "8.625",
    "hours": [{"day": day, "open": "00:00", "close": END_OF_DAY} for day in range(1, 8)],
}


class SeedOwner(ApiModel):
    email: EmailAddress
    display_name: str


class RestaurantFile(ApiModel):
    owner: SeedOwner
    restaurant: RestaurantCreate
    menu_items: list[MenuItemCreate]
    restaurant_photo_name: str | None
    photo_names_by_item_name: dict[str, str]


def load_restaurant_files() -> list[RestaurantFile]:
    return [_load_restaurant_file(path) for path in sorted(RESTAURANT_DIRECTORY.glob("*.toml"))]


def _load_restaurant_file(path: Path) -> RestaurantFile:
    document = tomllib.loads(path.read_text(encoding="utf-8"))
    document["restaurant_photo_name"] = document["restaurant"].pop("photo", None)
    document["restaurant"] = RESTAURANT_DEFAULTS | document["restaurant"]

    groups_by_key = document.pop("modifier_groups", {})
    document["photo_names_by_item_name"] = {}
    for item in document["menu_items"]:
        item["modifier_groups"] = [groups_by_key[key] for key in item.get("modifier_groups", [])]
        if "photo" in item:
            document["photo_names_by_item_name"][item["name"]] = item.pop("photo")

    return RestaurantFile.model_validate(document, extra="forbid")
