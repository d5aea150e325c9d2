"""Index charges by meal plan."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(op.f("ix_perk_charges_meal_plan_id"), "perk_charges", ["meal_plan_id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_perk_charges_meal_plan_id"), table_name="perk_charges")
