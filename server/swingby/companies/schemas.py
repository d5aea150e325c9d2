from uuid import UUID

from swingby.core.approval import ApprovalStatus
from swingby.core.field_types import Name, TimeZoneName
from swingby.core.schemas import ApiModel


class CompanyCreate(ApiModel):
    name: Name
    time_zone: TimeZoneName


class CompanySummary(ApiModel):
    id: UUID
    name: str
    status: ApprovalStatus
    time_zone: str
