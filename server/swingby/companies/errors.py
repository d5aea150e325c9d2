from swingby.companies.models import Company
from swingby.core.errors import ConflictError


class CompanyNotApprovedError(ConflictError):
    code = "company_not_approved"

    def __init__(self, company: Company) -> None:
        super().__init__(f"company {company.id} is not approved: status={company.status}")


class TimeZoneLockedError(ConflictError):
    code = "time_zone_locked"

    def __init__(self, company: Company) -> None:
        super().__init__(
            f"company {company.id} has funded an order, so time_zone={company.time_zone} is final"
        )
