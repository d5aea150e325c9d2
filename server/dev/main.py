"""The dev server: python -m dev.main --help"""

import asyncio
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.application import create_dev_app
from dev.databases import create_temporary_database, prepare_database
from dev.seed.seeding import seed_database
from dev.settings import DevEnvironment, build_dev_settings
from swingby.core.settings import load_environment


def run_dev_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    empty: Annotated[bool, typer.Option("--empty", help="Skip the seed data.")] = False,
    temporary_database: Annotated[
        bool, typer.Option("--temporary-database", help="Use a new database and drop it on exit.")
    ] = False,
) -> None:
    """Serve the API with fake mail, push and card vault."""
    environment = load_environment(DevEnvironment)
    # uvicorn raises SIGTERM again after its shutdown; the default action would skip the cleanup below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())

    with ExitStack() as exit_stack:
        if temporary_database:
            database_url = exit_stack.enter_context(create_temporary_database(environment.database_url))
            media_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        else:
            database_url, media_directory = environment.database_url, environment.media_directory
            prepare_database(database_url)
        app = create_dev_app(build_dev_settings(database_url, media_directory))

        async def seed_and_serve() -> None:
            if not empty:
                await seed_database(app.state.runtime, environment.seed_photo_directory)
            await uvicorn.Server(uvicorn.Config(app, host, port, access_log=False, date_header=False)).serve()

        asyncio.run(seed_and_serve())


if __name__ == "__main__":
    typer.run(run_dev_server)
