from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, UniqueConstraint

from swingby.core.tables import Table


class Invitation(Table, table=True):
    """An open invitation. Accepting, declining or withdrawing it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("company_id", "email"),
        UniqueConstraint("restaurant_id", "email"),
        CheckConstraint("num_nonnulls(company_id, restaurant_id) = 1", name="one_inviter"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    company_id: UUID | None = Field(default=None, foreign_key="companies.id")
    meal_plan_id: UUID | None = Field(default=None, foreign_key="meal_plans.id")
    restaurant_id: UUID | None = Field(default=None, foreign_key="restaurants.id")
    is_owner: bool = False
    sent_at: datetime
