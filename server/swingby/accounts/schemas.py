from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from swingby.accounts.models import NotificationSettings, PlaceKind, UserRole
from swingby.core.field_types import Address, EmailAddress, Latitude, Longitude, Name, constrain_line
from swingby.core.schemas import OMITTED, ApiModel


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class SignInRequest(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: UserRole
    notification_settings: NotificationSettings
    created_at: datetime


class UserUpdate(ApiModel):
    """Only the fields present in the request change, also within notificationSettings."""

    display_name: Annotated[str, constrain_line(50, min_length=1)] = OMITTED
    notification_settings: NotificationSettings = OMITTED


class SignInResponse(ApiModel):
    token: str
    user: UserResponse


class SavedPlaceRequest(ApiModel):
    label: Name | None = None
    address: Address
    lat: Latitude
    lng: Longitude


class SavedPlaceResponse(ApiModel):
    id: UUID
    kind: PlaceKind
    label: str
    address: str
    lat: float
    lng: float
