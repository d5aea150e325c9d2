"""Create the text search extension and the geocoding tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "streets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("region", sa.String(), nullable=False),
        sa.Column("name_key", sa.Text(collation="C"), nullable=False),
        sa.Column("core_key", sa.Text(collation="C"), nullable=False),
        sa.Column("city_key", sa.String(), nullable=False),
        sa.Column("area_key", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_streets"),
        sa.UniqueConstraint("name_key", "city_key", "area_key", name="uq_streets_name_key_city_key_area_key"),
    )
    op.create_index("ix_streets_core_key", "streets", ["core_key"])
    op.create_index(
        "ix_streets_core_key_trigrams",
        "streets",
        ["core_key"],
        postgresql_using="gin",
        postgresql_ops={"core_key": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "street_addresses",
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(collation="C"), nullable=False),
        sa.Column("number_value", sa.Integer(), nullable=False),
        sa.Column("postcode", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(
            ["street_id"], ["streets.id"], name="fk_street_addresses_street_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("street_id", "number", name="pk_street_addresses"),
    )


def downgrade() -> None:
    op.drop_table("street_addresses")
    op.drop_table("streets")
    op.execute("DROP EXTENSION pg_trgm")
