import typer

commands = typer.Typer(help="Load street addresses for the address search.")
