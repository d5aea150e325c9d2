from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, UniqueConstraint, text

from swingby.core.schemas import ApiModel
from swingby.core.tables import Table, ValidatedJson, build_enum_type


class UserRole(StrEnum):
    CUSTOMER = "customer"
    ADMIN = "admin"
    STAFF = "staff"


class NotificationSettings(ApiModel):
    """Whether the user wants the pushes of each PushCategory."""

    order_ready: bool = True
    order_updates: bool = True
    team_runs: bool = True
    perks: bool = True
    queue_alerts: bool = True


class User(Table, table=True):
    __tablename__ = "users"
    __table_args__ = (
        Index(None, "deletion_requested_at", postgresql_where=text("deletion_requested_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    # Empty until the user has chosen one.
    display_name: str = ""
    role: UserRole = Field(default=UserRole.CUSTOMER, sa_type=build_enum_type(UserRole))
    notification_settings: NotificationSettings = Field(
        default_factory=NotificationSettings, sa_type=ValidatedJson(NotificationSettings)
    )
    created_at: datetime
    deletion_requested_at: datetime | None = None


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
