from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from swingby.core.approval import ApprovalStatus
from swingby.core.tables import Table, build_enum_type


class Company(Table, table=True):
    __tablename__ = "companies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    status: ApprovalStatus = Field(sa_type=build_enum_type(ApprovalStatus))
    name: str
    time_zone: str
    created_at: datetime


class CompanyMember(Table, table=True):
    __tablename__ = "company_members"

    # The primary key, because a person belongs to one company at a time.
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    company_id: UUID = Field(foreign_key="companies.id", index=True)
    is_admin: bool
    meal_plan_id: UUID | None = Field(default=None, foreign_key="meal_plans.id", index=True)
    joined_at: datetime
