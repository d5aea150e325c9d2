from uuid import UUID

import typer

from swingby.core.approval import ApprovalStatus
from swingby.core.commands import run_with_session
from swingby.restaurants import service
from swingby.restaurants.models import Restaurant

commands = typer.Typer(help="Review the restaurants that merchants have registered.")


def _print_restaurant(restaurant: Restaurant) -> None:
    typer.echo(f"{restaurant.id}\t{restaurant.status}\t{restaurant.name}\t{restaurant.address}")


def _set_status(restaurant_id: UUID, status: ApprovalStatus) -> None:
    _print_restaurant(
        run_with_session(lambda session: service.set_restaurant_status(session, restaurant_id, status))
    )


@commands.command("list")
def list_restaurants(status: ApprovalStatus | None = None) -> None:
    """Print id, status, name and address of each restaurant."""
    for restaurant in run_with_session(lambda session: service.list_restaurants(session, status)):
        _print_restaurant(restaurant)


@commands.command("approve")
def approve_restaurant(restaurant_id: UUID) -> None:
    """List a restaurant and let it take orders."""
    _set_status(restaurant_id, ApprovalStatus.APPROVED)


@commands.command("suspend")
def suspend_restaurant(restaurant_id: UUID) -> None:
    """Unlist a restaurant and refuse new orders. Its staff can finish the open ones."""
    _set_status(restaurant_id, ApprovalStatus.SUSPENDED)
