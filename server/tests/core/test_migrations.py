from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, NullPool, create_engine, inspect

from dev.databases import build_alembic_config, create_temporary_database
from swingby.all_tables import metadata
from swingby.core.database import build_driver_url


def connect_to_database(database_url):
    return create_engine(build_driver_url(database_url), poolclass=NullPool).connect()


def test_database_at_head_has_no_difference_from_the_models(database_url):
    with connect_to_database(database_url) as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_database_at_head_has_the_check_constraints_of_the_models(database_url):
    expected_names = {
        constraint.name
        for table in metadata.tables.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    with connect_to_database(database_url) as connection:
        checks_by_table = inspect(connection).get_multi_check_constraints()

    assert {check["name"] for checks in checks_by_table.values() for check in checks} == expected_names


def test_downgrade_to_base_drops_every_table(database_url):
    with create_temporary_database(database_url) as temporary_url:
        command.downgrade(build_alembic_config(temporary_url), "base")

        with connect_to_database(temporary_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
