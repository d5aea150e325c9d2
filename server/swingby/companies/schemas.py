from uuid import UUID

from swingby.core.approval import ApprovalStatus
from swingby.core.field_types import Name, TimeZoneName
from swingby.core.schemas import OMITTED, ApiModel


class CompanyCreate(ApiModel):
    name: Name
    time_zone: TimeZoneName


class CompanyUpdate(ApiModel):
    """Only the fields present in the request change."""

    name: Name = OMITTED
    time_zone: TimeZoneName = OMITTED


class CompanySummary(ApiModel):
    id: UUID
    name: str
    status: ApprovalStatus
    time_zone: str
