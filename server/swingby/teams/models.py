from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from swingby.core.tables import Table


class Team(Table, table=True):
    __tablename__ = "teams"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    company_id: UUID | None = Field(default=None, foreign_key="companies.id", unique=True)
    invite_code: str = Field(unique=True)
    created_at: datetime


class TeamMember(Table, table=True):
    __tablename__ = "team_members"

    team_id: UUID = Field(foreign_key="teams.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    is_owner: bool
    joined_at: datetime
