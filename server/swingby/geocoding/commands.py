from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress, SpinnerColumn
from sqlmodel.ext.asyncio.session import AsyncSession

from swingby.core.commands import run_with_session
from swingby.geocoding.address_file import AddressFileReader, detect_file_encoding
from swingby.geocoding.address_import import import_addresses

commands = typer.Typer(help="Load street addresses for the address search.")


async def _import_file(session: AsyncSession, path: Path, reader: AddressFileReader) -> int:
    encoding = detect_file_encoding(path)
    # finished_text shows from the last line read until the commit.
    progress = Progress(
        *Progress.get_default_columns(),
        SpinnerColumn(finished_text="saving…"),
        console=Console(stderr=True),
        transient=True,
    )
    with progress, progress.open(path, "rt", encoding=encoding, newline="", description="Reading") as lines:
        return await import_addresses(session, reader.read_rows(lines))


@commands.command("import")
def import_address_file(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Import an OpenAddresses CSV file. An address that is already stored is updated, not duplicated."""
    reader = AddressFileReader()
    changed_count = run_with_session(lambda session: _import_file(session, file, reader))
    typer.echo(f"Valid rows: {reader.valid_count:,}")
    typer.echo(f"Addresses added or updated: {changed_count:,}")
    for description in reader.describe_skips():
        typer.echo(description)
