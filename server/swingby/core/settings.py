from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import AfterValidator, AnyUrl, Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


@dataclass(frozen=True)
class Settings:
    database_url: str
    secret_key: str
    media_directory: Path
    currency: str
    requires_operator_approval: bool = True


def _validate_url(url: str) -> str:
    AnyUrl(url)
    return url


DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://")]
HttpUrl = Annotated[str, Field(pattern=r"^https?://[^/]"), AfterValidator(_validate_url)]
SmtpUrl = Annotated[str, Field(pattern=r"^smtps?://[^/]"), AfterValidator(_validate_url)]


class DatabaseEnvironment(BaseSettings):
    # An empty variable counts as missing: as a path, it would mean the working directory.
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: DatabaseUrl


class ProductionEnvironment(DatabaseEnvironment):
    secret_key: Annotated[str, Field(min_length=32)]
    smtp_url: SmtpUrl
    mail_from: Annotated[str, Field(pattern="@")]
    card_vault_url: HttpUrl
    card_vault_api_key: Annotated[str, Field(min_length=1)]
    push_gateway_url: HttpUrl
    ios_bundle_id: str = "app.swingby"
    media_directory: Path
    currency: Annotated[str, Field(pattern=r"^[A-Z]{3}$")]


EnvironmentT = TypeVar("EnvironmentT", bound=BaseSettings)


def load_environment(environment_class: type[EnvironmentT]) -> EnvironmentT:
    """Read environment_class from the environment, or exit naming every missing or invalid variable."""
    try:
        return environment_class()
    except ValidationError as error:
        problems = [f"  {str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise SystemExit("\n".join(["Missing or invalid environment variables:", *problems])) from None
