from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

from swingby.all_tables import metadata
from swingby.core.database import build_driver_url
from swingby.core.settings import DatabaseEnvironment, load_environment
from swingby.core.tables import ValidatedJson

# A migration names plain SQLAlchemy types, so that later changes to the application cannot alter it.
SOURCE_BY_COLUMN_TYPE: dict[type, str] = {
    AutoString: "sa.String()",
    UTCDateTime: "sa.DateTime(timezone=True)",
    ValidatedJson: "postgresql.JSONB()",
}


def render_item(_item_kind: str, item: object, _autogen_context: object) -> str | Literal[False]:
    return SOURCE_BY_COLUMN_TYPE.get(type(item), False)


def run_migrations() -> None:
    database_url = (
        context.config.attributes.get("database_url") or load_environment(DatabaseEnvironment).database_url
    )
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
