"""Index credit balances by grant, for the recipient names in the list of grants."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_credit_balances_credit_grant_id_user_id", "credit_balances", ["credit_grant_id", "user_id"]
    )


def downgrade() -> None:
    op.drop_index("ix_credit_balances_credit_grant_id_user_id", "credit_balances")
