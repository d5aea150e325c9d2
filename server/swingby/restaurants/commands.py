from swingby.core.approval_commands import create_approval_commands
from swingby.restaurants import approval

commands = create_approval_commands(
    "Review restaurants. Only an approved one is listed and takes new orders.",
    approval.list_restaurants,
    approval.set_restaurant_status,
    format_record=lambda record: f"{record.id}\t{record.status}\t{record.name}\t{record.address}",
)
