from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, UniqueConstraint

from swingby.core.tables import Table, build_enum_type


class UserRole(StrEnum):
    CUSTOMER = "customer"
    ADMIN = "admin"
    STAFF = "staff"


class User(Table, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    # Empty until the user has chosen one.
    display_name: str = ""
    role: UserRole = Field(default=UserRole.CUSTOMER, sa_type=build_enum_type(UserRole))
    created_at: datetime


class AuthSession(Table, table=True):
    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime


class SignInCode(Table, table=True):
    __tablename__ = "sign_in_codes"

    email: str = Field(primary_key=True)
    code_hash: str
    failed_attempt_count: int = 0
    expires_at: datetime = Field(index=True)


class PlaceKind(StrEnum):
    HOME = "home"
    WORK = "work"


class SavedPlace(Table, table=True):
    __tablename__ = "saved_places"
    __table_args__ = (UniqueConstraint("user_id", "kind"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    kind: PlaceKind = Field(sa_type=build_enum_type(PlaceKind))
    label: str
    address: str
    lat: float
    lng: float
