"""Index street addresses by position, for reverse geocoding."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index("ix_street_addresses_lat_lng", "street_addresses", ["lat", "lng"])


def downgrade() -> None:
    op.drop_index("ix_street_addresses_lat_lng", "street_addresses")
