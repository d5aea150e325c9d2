from uuid import UUID

from sqlmodel import Field

from swingby.adapters.interfaces import DevicePlatform
from swingby.core.tables import Table, build_enum_type


class DeviceToken(Table, table=True):
    __tablename__ = "device_tokens"

    token: str = Field(primary_key=True)
    platform: DevicePlatform = Field(sa_type=build_enum_type(DevicePlatform))
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    auth_session_id: UUID = Field(foreign_key="auth_sessions.id", ondelete="CASCADE", index=True)
