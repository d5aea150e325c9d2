from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, text

from swingby.core.tables import Table, ValidatedJson
from swingby.media.schemas import Photo
from swingby.menus.schemas import Allergen, DietaryTag, ModifierGroup, TimeWindow


class MenuItem(Table, table=True):
    __tablename__ = "menu_items"
    __table_args__ = (
        CheckConstraint("price_cents >= 0", name="price_not_negative"),
        Index(None, "next_restock_at", postgresql_where=text("next_restock_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    restaurant_id: UUID = Field(foreign_key="restaurants.id", ondelete="CASCADE", index=True)
    # Categories appear in the order of their first item.
    sort_index: int
    category: str
    name: str
    # The words of name.
    search_text: str
    description: str
    price_cents: int
    available: bool
    sold_out_until: datetime | None = None
    # No sold_out_until of the item or its options is earlier.
    next_restock_at: datetime | None = None
    photo: Photo | None = Field(default=None, sa_type=ValidatedJson(Photo))
    illustration: str | None
    dietary_tags: list[DietaryTag] = Field(sa_type=ValidatedJson(list[DietaryTag]))
    allergens: list[Allergen] = Field(sa_type=ValidatedJson(list[Allergen]))
    time_window: TimeWindow | None = Field(sa_type=ValidatedJson(TimeWindow))
    modifier_groups: list[ModifierGroup] = Field(sa_type=ValidatedJson(list[ModifierGroup]))
