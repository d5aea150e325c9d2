from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from swingby.accounts.schemas import UserResponse
from swingby.companies.schemas import CompanySummary
from swingby.core.field_types import EmailAddress, SearchText, constrain_line
from swingby.core.pagination import Page, PageQuery
from swingby.core.schemas import ApiModel
from swingby.perks.schemas import MealPlanFields
from swingby.spreadsheets.reading import MAX_DATA_ROW_COUNT


class AccountResponse(UserResponse):
    currency: str = Field(description="The ISO 4217 code of every amount on this server.")
    company: CompanySummary | None = Field(description="The user administers it if role is admin.")


class CompanyResponse(CompanySummary):
    member_count: int
    invitation_count: int
    is_time_zone_locked: bool = Field(description="True once the company has funded an order.")


class PeopleQuery(PageQuery):
    q: Annotated[SearchText, Field(description="Part of a name or an e-mail address.")] = ""


class CompanyMemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    email: str
    is_admin: bool
    meal_plan_id: UUID | None
    joined_at: datetime


class CompanyMemberUpdate(ApiModel):
    is_admin: bool


class CompanyInvitationRequest(ApiModel):
    # Plain text: thousands of addresses are validated in a thread, not while the request is parsed.
    emails: Annotated[
        list[Annotated[str, constrain_line(320)]], Field(min_length=1, max_length=MAX_DATA_ROW_COUNT)
    ]
    meal_plan_id: UUID | None = None


class InvitationCounts(ApiModel):
    invited_count: int
    skipped_count: int = Field(description="Addresses that were already invited or belong to members.")


class SentInvitation(ApiModel):
    id: UUID
    email: str
    meal_plan_id: UUID | None
    sent_at: datetime


class ReceivedInvitation(ApiModel):
    id: UUID
    company_id: UUID | None
    restaurant_id: UUID | None
    is_owner: bool
    inviter_name: str
    meal_plan: MealPlanFields | None


class RosterPerson(ApiModel):
    row_number: int
    email: str
    name: str
    inactive_status: str | None = Field(description="The file's word for a person who should start unticked.")
    membership: Literal["member", "invited"] | None = None


RosterErrorCode = Literal["missing_email", "invalid_email", "duplicate_email"]


class RosterRowError(ApiModel):
    row_number: int
    code: RosterErrorCode
    value: str


class RosterPreview(ApiModel):
    email_column: str = Field(description="The header of the column that was read; empty without a header.")
    people: list[RosterPerson]
    row_errors: list[RosterRowError]


class StaffInvitationRequest(ApiModel):
    email: EmailAddress
    is_owner: bool = False


class StaffInvitation(ApiModel):
    id: UUID
    email: str
    is_owner: bool
    sent_at: datetime


class StaffMemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    email: str
    is_owner: bool


class StaffResponse(Page[StaffMemberResponse]):
    invitations: list[StaffInvitation]
