from datetime import datetime
from uuid import UUID

from sqlmodel import CheckConstraint, Field

from swingby.core.tables import Table


class StampCard(Table, table=True):
    __tablename__ = "stamp_cards"
    __table_args__ = (CheckConstraint("stamps >= 0 AND rewards_available >= 0", name="counts_not_negative"),)

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    restaurant_id: UUID = Field(foreign_key="restaurants.id", ondelete="CASCADE", primary_key=True)
    stamps: int = 0
    rewards_available: int = 0
    updated_at: datetime
