from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, Index, Text, text

from swingby.core.approval import ApprovalStatus
from swingby.core.tables import Table, ValidatedJson, build_enum_type
from swingby.media.schemas import Photo
from swingby.restaurants.opening_hours import OpeningHours, Schedule, build_schedule
from swingby.restaurants.position import POSITION_COLUMNS

# A literal, because the planner cannot match a bound parameter to a partial index.
IS_LISTED = text(f"restaurants.status = '{ApprovalStatus.APPROVED}'")
# The words of all menu item names. The menus package keeps it current.
MENU_SEARCH_TEXT = Column("menu_search_text", Text, nullable=False, server_default="")
_SEARCH_ONLY_COLUMNS = (*POSITION_COLUMNS, MENU_SEARCH_TEXT)


class Restaurant(Table, table=True):
    __tablename__ = "restaurants"
    __table_args__ = (
        *_SEARCH_ONLY_COLUMNS,
        Index(
            "ix_restaurants_position",
            *POSITION_COLUMNS,
            postgresql_include=["id"],
            postgresql_where=IS_LISTED,
        ),
    )
    __mapper_args__ = {"exclude_properties": _SEARCH_ONLY_COLUMNS}

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    status: ApprovalStatus = Field(sa_type=build_enum_type(ApprovalStatus))
    name: str
    cuisines: list[str] = Field(sa_type=ARRAY(Text))
    # The words of name and cuisines.
    search_text: str
    photo: Photo | None = Field(default=None, sa_type=ValidatedJson(Photo))
    address: str
    lat: float
    lng: float
    time_zone: str
    hours: list[OpeningHours] = Field(sa_type=ValidatedJson(list[OpeningHours]))
    closed_dates: list[date] = Field(sa_type=ValidatedJson(list[date]))
    accepting_orders: bool
    paused_until: datetime | None = None
    prep_minutes_default: int
    slot_capacity: int | None
    pickup_instructions: str
    tax_rate_percent: Decimal = Field(max_digits=5, decimal_places=3)
    loyalty_enabled: bool
    stamps_for_reward: int
    reward_value_cents: int
    accepts_points: bool
    # Incremented by every menu change; it keys the menu cache and the ETag.
    menu_version: int = 0
    created_at: datetime

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def schedule(self) -> Schedule:
        return build_schedule(self.hours, self.time_zone, self.closed_dates)


class StaffMember(Table, table=True):
    __tablename__ = "staff_members"

    restaurant_id: UUID = Field(foreign_key="restaurants.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    is_owner: bool
