from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, UniqueConstraint, text

from swingby.core.tables import Table, build_enum_type
from swingby.rewards.schemas import PointsSource


class StampCard(Table, table=True):
    __tablename__ = "stamp_cards"
    __table_args__ = (CheckConstraint("stamps >= 0 AND rewards_available >= 0", name="counts_not_negative"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    restaurant_id: UUID = Field(
        foreign_key="restaurants.id", ondelete="CASCADE", primary_key=True, index=True
    )
    stamps: int = 0
    rewards_available: int = 0
    updated_at: datetime


class PointsBalance(Table, table=True):
    """The sum of a user's PointsEntry rows, stored so that the database can refuse a negative one."""

    __tablename__ = "points_balances"
    __table_args__ = (CheckConstraint("points >= 0", name="points_not_negative"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    points: int


class PointsEntry(Table, table=True):
    """A gift has two entries, one for each user, with the same from_user_id and to_user_id."""

    __tablename__ = "points_entries"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        UniqueConstraint("run_id", "from_user_id", "user_id"),
        Index(
            "uq_points_entries_run_award",
            "run_id",
            unique=True,
            postgresql_where=text("source = 'platform_run'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    amount: int
    source: PointsSource = Field(sa_type=build_enum_type(PointsSource))
    restaurant_id: UUID = Field(foreign_key="restaurants.id", index=True)
    run_id: UUID | None = Field(default=None, foreign_key="runs.id")
    colleague_count: int | None = None
    from_user_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL", index=True)
    to_user_id: UUID | None = Field(default=None, foreign_key="users.id", ondelete="SET NULL", index=True)
    created_at: datetime
