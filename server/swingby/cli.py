"""The operator's commands: python -m swingby.cli --help"""

import typer

import swingby.all_tables  # noqa: F401
from swingby.companies.commands import commands as company_commands
from swingby.geocoding.commands import commands as address_commands
from swingby.outbox.commands import commands as outbox_commands
from swingby.restaurants.commands import commands as restaurant_commands

cli = typer.Typer(help="Operate a Swingby server. Only DATABASE_URL is required.", add_completion=False)
cli.add_typer(restaurant_commands, name="restaurants")
cli.add_typer(company_commands, name="companies")
cli.add_typer(address_commands, name="addresses")
cli.add_typer(outbox_commands, name="outbox")

if __name__ == "__main__":
    cli()
