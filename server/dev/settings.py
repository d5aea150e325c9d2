from pathlib import Path

from pydantic_settings import SettingsConfigDict

from swingby.core.settings import DatabaseEnvironment, DatabaseUrl, Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DEV_SECRET_KEY = "development-only-secret-key-0123456789"


class DevEnvironment(DatabaseEnvironment):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY / ".env", extra="ignore")

    database_url: DatabaseUrl = "postgresql:///swingby"
    media_directory: Path = SERVER_DIRECTORY / "media"
    seed_photo_directory: Path | None = None


def build_dev_settings(database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        media_directory=media_directory,
        currency="USD",
        requires_operator_approval=False,
    )
