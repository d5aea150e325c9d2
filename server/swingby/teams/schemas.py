from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from swingby.core.field_types import Name
from swingby.core.schemas import ApiModel

InviteCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9]{6}$")
]


class InviteCodeProposal(ApiModel):
    invite_code: InviteCode | None = Field(default=None, description="Replaced if it is missing or taken.")


class TeamCreate(InviteCodeProposal):
    id: UUID = Field(
        default_factory=uuid4, description="Posting the same id again returns the existing team."
    )
    name: Name


class TeamJoinRequest(ApiModel):
    invite_code: InviteCode


class TeamPreview(ApiModel):
    name: str
    member_count: int


class TeamFields(ApiModel):
    id: UUID
    name: str
    company_id: UUID | None
    invite_code: str


class TeamResponse(TeamFields):
    member_count: int
    is_owner: bool


class TeamMemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    is_owner: bool
    joined_at: datetime
