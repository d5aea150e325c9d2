from uuid import UUID

from sqlmodel import Field

from swingby.core.tables import Table


class Favorite(Table, table=True):
    __tablename__ = "favorites"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    restaurant_id: UUID = Field(
        foreign_key="restaurants.id", ondelete="CASCADE", primary_key=True, index=True
    )
