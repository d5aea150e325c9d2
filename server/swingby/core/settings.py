from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings


@dataclass(frozen=True)
class Settings:
    database_url: str
    secret_key: str
    media_directory: Path
    currency: str
    requires_operator_approval: bool = True


class DatabaseEnvironment(BaseSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]


class ProductionEnvironment(DatabaseEnvironment):
    secret_key: Annotated[str, Field(min_length=32)]
    smtp_url: Annotated[str, Field(pattern=r"^smtps?://")]
    mail_from: Annotated[str, Field(pattern="@")]
    card_vault_url: Annotated[str, Field(pattern=r"^https?://")]
    card_vault_api_key: Annotated[str, Field(min_length=1)]
    push_gateway_url: Annotated[str, Field(pattern=r"^https?://")]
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
