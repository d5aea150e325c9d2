from pathlib import Path

from swingby.core.context import Runtime


async def seed_database(runtime: Runtime, photo_directory: Path | None) -> None:
    pass
