from swingby.companies import approval
from swingby.core.approval_commands import create_approval_commands

commands = create_approval_commands(
    "Review companies. Only an approved one can invite people, and only its credit pays.",
    approval.list_companies,
    approval.set_company_status,
    format_record=lambda company: f"{company.id}\t{company.status}\t{company.name}",
)
