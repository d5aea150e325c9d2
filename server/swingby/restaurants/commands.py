from swingby.core.approval_commands import create_approval_commands
from swingby.restaurants import service

commands = create_approval_commands(
    "Review restaurants. Only an approved one is listed and takes new orders.",
    service.list_restaurants,
    service.set_restaurant_status,
    format_record=lambda record: f"{record.id}\t{record.status}\t{record.name}\t{record.address}",
)
