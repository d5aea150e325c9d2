from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from swingby.core.field_types import Cents, ClockTime, Name, constrain_line, constrain_text
from swingby.core.schemas import OMITTED, ApiModel
from swingby.media.schemas import Photo

MAX_MENU_ITEMS = 2000
MAX_GROUPS_PER_ITEM = 20
MAX_OPTIONS_PER_GROUP = 50

MenuItemName = Annotated[str, constrain_line(120, min_length=1)]
Description = Annotated[str, constrain_text(1000)]


class DietaryTag(StrEnum):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    GLUTEN_FREE = "gluten_free"
    HALAL = "halal"
    SPICY = "spicy"


class Allergen(StrEnum):
    MILK = "milk"
    EGGS = "eggs"
    FISH = "fish"
    SHELLFISH = "shellfish"
    TREE_NUTS = "tree_nuts"
    PEANUTS = "peanuts"
    WHEAT = "wheat"
    SOY = "soy"
    SESAME = "sesame"


class TimeWindow(ApiModel):
    """The local times, both inclusive, between which an item can be picked up. It may span midnight."""

    start: ClockTime
    end: ClockTime

    def contains_time(self, clock_time: str) -> bool:
        if self.start < self.end:
            return self.start <= clock_time <= self.end
        return clock_time >= self.start or clock_time <= self.end


class ModifierOptionInput(ApiModel):
    id: UUID | None = Field(default=None, description="The id of the existing option that this one edits.")
    name: Name
    price_cents: Cents = 0
    available: bool | None = Field(default=None, description="Null keeps an existing option's state.")


class ModifierGroupInput(ApiModel):
    name: Name
    required: bool = False
    min: Annotated[int, Field(ge=0, le=MAX_OPTIONS_PER_GROUP)] = 0
    max: Annotated[int, Field(ge=1, le=MAX_OPTIONS_PER_GROUP)] = 1
    options: Annotated[list[ModifierOptionInput], Field(min_length=1, max_length=MAX_OPTIONS_PER_GROUP)]

    @model_validator(mode="after")
    def validate_bounds(self) -> Self:
        if self.min > self.max:
            raise ValueError(f"min={self.min} exceeds max={self.max}")
        if self.min > len(self.options):
            raise ValueError(f"min={self.min} exceeds the option count {len(self.options)}")
        return self


ModifierGroupInputs = Annotated[list[ModifierGroupInput], Field(max_length=MAX_GROUPS_PER_ITEM)]


class ModifierOption(ApiModel):
    id: UUID
    name: str
    price_cents: int
    available: bool
    sold_out_until: datetime | None = None


class ModifierGroup(ApiModel):
    """A selection has min to max options. A group that is not required may also have none."""

    name: str
    required: bool
    min: int
    max: int
    options: list[ModifierOption]


class OptionalMenuItemFields(ApiModel):
    description: Description = ""
    available: bool = True
    illustration: Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]{1,60}$")] | None = None
    dietary_tags: Annotated[list[DietaryTag], Field(max_length=len(DietaryTag))] = []
    allergens: Annotated[list[Allergen], Field(max_length=len(Allergen))] = []
    time_window: TimeWindow | None = None
    modifier_groups: ModifierGroupInputs = []


class MenuItemCreate(OptionalMenuItemFields):
    id: UUID = Field(default_factory=uuid4, description="Posting the same id again overwrites that item.")
    category: Name
    name: MenuItemName
    price_cents: Cents


class MenuItemUpdate(OptionalMenuItemFields):
    """Only the fields present in the request change."""

    category: Name = OMITTED
    name: MenuItemName = OMITTED
    price_cents: Cents = OMITTED


class MenuItemResponse(ApiModel):
    id: UUID
    restaurant_id: UUID
    category: str
    name: str
    description: str
    price_cents: int
    available: bool
    sold_out_until: datetime | None = Field(description="Set while the item is sold out for today only.")
    photo: Photo | None
    illustration: str | None
    dietary_tags: list[DietaryTag]
    allergens: list[Allergen]
    time_window: TimeWindow | None
    modifier_groups: list[ModifierGroup]


class StockStatus(StrEnum):
    AVAILABLE = "available"
    SOLD_OUT_TODAY = "sold_out_today"
    SOLD_OUT = "sold_out"


class StockUpdate(ApiModel):
    status: StockStatus
    option_id: UUID | None = Field(default=None, description="Null for the item itself.")


class MenuOrder(ApiModel):
    menu_item_ids: Annotated[list[UUID], Field(max_length=MAX_MENU_ITEMS)]


class CategoryRename(ApiModel):
    name: Name
    new_name: Name


class CategoryDeletion(ApiModel):
    name: Name
