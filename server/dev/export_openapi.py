"""Writes openapi.json: python -m dev.export_openapi [--check]"""

import json
from typing import Annotated

import typer

from dev.fakes import FakeAdapters
from dev.settings import SERVER_DIRECTORY, DevEnvironment, build_dev_settings
from swingby.application import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def export_openapi(
    check: Annotated[bool, typer.Option("--check", help="Fail if the file is out of date.")] = False,
) -> None:
    environment = DevEnvironment()
    app = create_app(
        build_dev_settings(environment.database_url, environment.media_directory), FakeAdapters()
    )
    content = json.dumps(app.openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        raise SystemExit("server/openapi.json is out of date; run `npm run generate:api`")


if __name__ == "__main__":
    typer.run(export_openapi)
