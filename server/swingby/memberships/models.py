from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, UniqueConstraint

from swingby.core.tables import Table


class Invitation(Table, table=True):
    """An open invitation. Accepting, declining or withdrawing it deletes the row."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("company_id", "email"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(index=True)
    company_id: UUID = Field(foreign_key="companies.id")
    meal_plan_id: UUID | None = Field(foreign_key="meal_plans.id")
    sent_at: datetime
