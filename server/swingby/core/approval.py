from enum import StrEnum

from swingby.core.settings import Settings


class ApprovalStatus(StrEnum):
    DRAFT = "draft"
    PENDING = "pending"
    APPROVED = "approved"
    SUSPENDED = "suspended"


def get_submitted_status(settings: Settings) -> ApprovalStatus:
    return ApprovalStatus.PENDING if settings.requires_operator_approval else ApprovalStatus.APPROVED
