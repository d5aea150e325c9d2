"""Create the tables for accounts, restaurants, orders, teams, companies and background work."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "pending",
                "approved",
                "suspended",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "outbox_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_tasks")),
    )
    op.create_index(op.f("ix_outbox_tasks_kind_run_at"), "outbox_tasks", ["kind", "run_at"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_window_ends_at"), "rate_limit_counters", ["window_ends_at"], unique=False
    )
    op.create_table(
        "restaurants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "pending",
                "approved",
                "suspended",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("cuisines", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("photo", postgresql.JSONB(), nullable=True),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("hours", postgresql.JSONB(), nullable=False),
        sa.Column("closed_dates", postgresql.JSONB(), nullable=False),
        sa.Column("accepting_orders", sa.Boolean(), nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("prep_minutes_default", sa.Integer(), nullable=False),
        sa.Column("slot_capacity", sa.Integer(), nullable=True),
        sa.Column("pickup_instructions", sa.String(), nullable=False),
        sa.Column("tax_rate_percent", sa.Numeric(precision=5, scale=3), nullable=False),
        sa.Column("loyalty_enabled", sa.Boolean(), nullable=False),
        sa.Column("stamps_for_reward", sa.Integer(), nullable=False),
        sa.Column("reward_value_cents", sa.Integer(), nullable=False),
        sa.Column("accepts_points", sa.Boolean(), nullable=False),
        sa.Column("menu_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "position_x",
            sa.Float(),
            sa.Computed("6371000 * cos(radians(lat)) * cos(radians(lng))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "position_y",
            sa.Float(),
            sa.Computed("6371000 * cos(radians(lat)) * sin(radians(lng))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "position_z",
            sa.Float(),
            sa.Computed("6371000 * sin(radians(lat))", persisted=True),
            nullable=False,
        ),
        sa.Column("menu_search_text", sa.Text(), server_default="", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurants")),
    )
    op.create_index(
        "ix_restaurants_position",
        "restaurants",
        ["position_x", "position_y", "position_z"],
        unique=False,
        postgresql_include=["id"],
        postgresql_where=sa.text("restaurants.status = 'approved'"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("customer", "admin", "staff", name="userrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notification_settings", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "credit_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("message", sa.String(), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_credit_grants_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_grants")),
    )
    op.create_index(op.f("ix_credit_grants_company_id"), "credit_grants", ["company_id"], unique=False)
    op.create_table(
        "favorites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_favorites_restaurant_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favorites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "restaurant_id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_restaurant_id"), "favorites", ["restaurant_id"], unique=False)
    op.create_table(
        "incentives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("bonus_percent", sa.Integer(), nullable=False),
        sa.Column("ends_at", sa.Date(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_incentives_company_id")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_incentives_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_incentives")),
    )
    op.create_index(
        op.f("ix_incentives_company_id_restaurant_id"),
        "incentives",
        ["company_id", "restaurant_id"],
        unique=False,
    )
    op.create_index(op.f("ix_incentives_restaurant_id"), "incentives", ["restaurant_id"], unique=False)
    op.create_table(
        "meal_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "week", "month", name="planperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("allowed_days", postgresql.JSONB(), nullable=False),
        sa.Column("restaurant_ids", postgresql.JSONB(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_meal_plans_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meal_plans")),
    )
    op.create_index(op.f("ix_meal_plans_company_id"), "meal_plans", ["company_id"], unique=False)
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.Column("sold_out_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_restock_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("photo", postgresql.JSONB(), nullable=True),
        sa.Column("illustration", sa.String(), nullable=True),
        sa.Column("dietary_tags", postgresql.JSONB(), nullable=False),
        sa.Column("allergens", postgresql.JSONB(), nullable=False),
        sa.Column("time_window", postgresql.JSONB(), nullable=True),
        sa.Column("modifier_groups", postgresql.JSONB(), nullable=False),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_menu_items_price_not_negative")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"],
            ["restaurants.id"],
            name=op.f("fk_menu_items_restaurant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
    )
    op.create_index(
        op.f("ix_menu_items_next_restock_at"),
        "menu_items",
        ["next_restock_at"],
        unique=False,
        postgresql_where=sa.text("next_restock_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_menu_items_restaurant_id"), "menu_items", ["restaurant_id"], unique=False)
    op.create_table(
        "payment_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("provider_ref", sa.String(), nullable=False),
        sa.Column("brand", sa.String(), nullable=False),
        sa.Column("last4", sa.String(), nullable=False),
        sa.Column("exp_month", sa.Integer(), nullable=False),
        sa.Column("exp_year", sa.Integer(), nullable=False),
        sa.Column(
            "label",
            sa.Enum("personal", "company", name="cardlabel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_payment_methods_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_methods")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_payment_methods_provider_ref")),
    )
    op.create_index(
        op.f("ix_payment_methods_deleted_at"),
        "payment_methods",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payment_methods_user_id"), "payment_methods", ["user_id"], unique=False)
    op.create_index(
        "uq_payment_methods_default",
        "payment_methods",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "points_balances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.CheckConstraint("points >= 0", name=op.f("ck_points_balances_points_not_negative")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_points_balances_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_points_balances")),
    )
    op.create_table(
        "saved_places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("home", "work", name="placekind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_places_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_places")),
        sa.UniqueConstraint("user_id", "kind", name=op.f("uq_saved_places_user_id_kind")),
    )
    op.create_table(
        "staff_members",
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_owner", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"],
            ["restaurants.id"],
            name=op.f("fk_staff_members_restaurant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_staff_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("restaurant_id", "user_id", name=op.f("pk_staff_members")),
    )
    op.create_index(op.f("ix_staff_members_user_id"), "staff_members", ["user_id"], unique=False)
    op.create_table(
        "stamp_cards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("stamps", sa.Integer(), nullable=False),
        sa.Column("rewards_available", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "stamps >= 0 AND rewards_available >= 0", name=op.f("ck_stamp_cards_counts_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"],
            ["restaurants.id"],
            name=op.f("fk_stamp_cards_restaurant_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stamp_cards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "restaurant_id", name=op.f("pk_stamp_cards")),
    )
    op.create_index(op.f("ix_stamp_cards_restaurant_id"), "stamp_cards", ["restaurant_id"], unique=False)
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("invite_code", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_teams_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("company_id", name=op.f("uq_teams_company_id")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_teams_invite_code")),
    )
    op.create_table(
        "company_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("meal_plan_id", sa.Uuid(), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_company_members_company_id")),
        sa.ForeignKeyConstraint(
            ["meal_plan_id"], ["meal_plans.id"], name=op.f("fk_company_members_meal_plan_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_company_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_company_members")),
    )
    op.create_index(op.f("ix_company_members_company_id"), "company_members", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_company_members_meal_plan_id"), "company_members", ["meal_plan_id"], unique=False
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_auth_session_id"), "device_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=True),
        sa.Column("meal_plan_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=True),
        sa.Column("is_owner", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(company_id, restaurant_id) = 1", name=op.f("ck_invitations_one_inviter")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_invitations_company_id")),
        sa.ForeignKeyConstraint(
            ["meal_plan_id"], ["meal_plans.id"], name=op.f("fk_invitations_meal_plan_id")
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_invitations_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("company_id", "email", name=op.f("uq_invitations_company_id_email")),
        sa.UniqueConstraint("restaurant_id", "email", name=op.f("uq_invitations_restaurant_id_email")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_table(
        "runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("runner_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "sent",
                "ready",
                "collected",
                "cancelled",
                name="runstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pickup_code", sa.String(), nullable=False),
        sa.Column("drop_off_note", sa.String(), nullable=False),
        sa.Column(
            "cancellation_cause",
            sa.Enum(
                "runner",
                "no_colleague_orders",
                "no_orders_remain",
                name="runcancellationcause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("detached_order_id", sa.Uuid(), nullable=True),
        sa.Column("awarded_points", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cutoff_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["restaurant_id"], ["restaurants.id"], name=op.f("fk_runs_restaurant_id")),
        sa.ForeignKeyConstraint(
            ["runner_id"], ["users.id"], name=op.f("fk_runs_runner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_runs_team_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_runs")),
    )
    op.create_index(
        op.f("ix_runs_cutoff_at"),
        "runs",
        ["cutoff_at"],
        unique=False,
        postgresql_where=sa.text("runs.state = 'open'"),
    )
    op.create_index(op.f("ix_runs_restaurant_id_state"), "runs", ["restaurant_id", "state"], unique=False)
    op.create_index(op.f("ix_runs_runner_id"), "runs", ["runner_id"], unique=False)
    op.create_index(op.f("ix_runs_team_id_created_at"), "runs", ["team_id", "created_at"], unique=False)
    op.create_table(
        "team_members",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_owner", sa.Boolean(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_team_members_team_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_team_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("team_id", "user_id", name=op.f("pk_team_members")),
    )
    op.create_index(op.f("ix_team_members_user_id"), "team_members", ["user_id"], unique=False)
    op.create_table(
        "credit_balances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("credit_grant_id", sa.Uuid(), nullable=False),
        sa.Column("remaining_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint("remaining_cents >= 0", name=op.f("ck_credit_balances_remaining_not_negative")),
        sa.ForeignKeyConstraint(
            ["credit_grant_id"], ["credit_grants.id"], name=op.f("fk_credit_balances_credit_grant_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["company_members.user_id"],
            name=op.f("fk_credit_balances_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "credit_grant_id", name=op.f("pk_credit_balances")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending_payment",
                "placed",
                "accepted",
                "ready",
                "collected",
                "rejected",
                "cancelled",
                name="orderstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("pickup_code", sa.String(), nullable=False),
        sa.Column("subtotal_cents", sa.Integer(), nullable=False),
        sa.Column("tax_cents", sa.Integer(), nullable=False),
        sa.Column("perk_credit_cents", sa.Integer(), nullable=False),
        sa.Column("stamp_reward_cents", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("card", postgresql.JSONB(), nullable=True),
        sa.Column("payment_attempt_id", sa.Uuid(), nullable=True),
        sa.Column("payment_intent_id", sa.String(), nullable=True),
        sa.Column("pickup_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("slot_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("promised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "rejection_cause",
            sa.Enum(
                "staff", "timeout", "capture_failed", name="rejectioncause", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("rejection_reason", sa.String(), nullable=True),
        sa.Column(
            "stamp_outcome",
            sa.Enum("stamp_added", "reward_earned", name="stampoutcome", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("placed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "least(subtotal_cents, tax_cents, perk_credit_cents, stamp_reward_cents, total_cents) >= 0",
            name=op.f("ck_orders_amounts_not_negative"),
        ),
        sa.CheckConstraint(
            "total_cents = subtotal_cents + tax_cents - perk_credit_cents - stamp_reward_cents",
            name=op.f("ck_orders_amounts_add_up"),
        ),
        sa.ForeignKeyConstraint(["restaurant_id"], ["restaurants.id"], name=op.f("fk_orders_restaurant_id")),
        sa.ForeignKeyConstraint(["run_id"], ["runs.id"], name=op.f("fk_orders_run_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(
        op.f("ix_orders_restaurant_id_due_at"), "orders", ["restaurant_id", "due_at"], unique=False
    )
    op.create_index(op.f("ix_orders_run_id"), "orders", ["run_id"], unique=False)
    op.create_index(
        op.f("ix_orders_state_due_at"),
        "orders",
        ["state", "due_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('pending_payment', 'placed')"),
    )
    op.create_index(op.f("ix_orders_user_id_created_at"), "orders", ["user_id", "created_at"], unique=False)
    op.create_index(op.f("ix_orders_user_id_due_at"), "orders", ["user_id", "due_at"], unique=False)
    op.create_table(
        "points_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "platform_run",
                "colleague_gift",
                "redemption",
                name="pointssource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("colleague_count", sa.Integer(), nullable=True),
        sa.Column("from_user_id", sa.Uuid(), nullable=True),
        sa.Column("to_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_points_entries_from_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_points_entries_restaurant_id")
        ),
        sa.ForeignKeyConstraint(["run_id"], ["runs.id"], name=op.f("fk_points_entries_run_id")),
        sa.ForeignKeyConstraint(
            ["to_user_id"], ["users.id"], name=op.f("fk_points_entries_to_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_points_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_entries")),
        sa.UniqueConstraint(
            "run_id", "from_user_id", "user_id", name=op.f("uq_points_entries_run_id_from_user_id_user_id")
        ),
    )
    op.create_index(op.f("ix_points_entries_from_user_id"), "points_entries", ["from_user_id"], unique=False)
    op.create_index(
        op.f("ix_points_entries_restaurant_id"), "points_entries", ["restaurant_id"], unique=False
    )
    op.create_index(op.f("ix_points_entries_to_user_id"), "points_entries", ["to_user_id"], unique=False)
    op.create_index(
        op.f("ix_points_entries_user_id_created_at"),
        "points_entries",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_points_entries_run_award",
        "points_entries",
        ["run_id"],
        unique=True,
        postgresql_where=sa.text("source = 'platform_run'"),
    )
    op.create_table(
        "run_participants",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"], ["runs.id"], name=op.f("fk_run_participants_run_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_run_participants_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("run_id", "user_id", name=op.f("pk_run_participants")),
    )
    op.create_index(op.f("ix_run_participants_user_id"), "run_participants", ["user_id"], unique=False)
    op.create_table(
        "payment_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("payment_method_id", sa.Uuid(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("request_hash", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("authorizing", "authorized", "failed", name="attemptstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payment_intent_id", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_payment_attempts_amount_positive")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_payment_attempts_order_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_payment_attempts_payment_method_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_attempts")),
    )
    op.create_index(
        op.f("ix_payment_attempts_created_at"),
        "payment_attempts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.create_index(op.f("ix_payment_attempts_order_id"), "payment_attempts", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_payment_attempts_payment_method_id"), "payment_attempts", ["payment_method_id"], unique=False
    )
    op.create_table(
        "perk_charges",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("charge_index", sa.Integer(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("meal_plan_id", sa.Uuid(), nullable=True),
        sa.Column("credit_grant_id", sa.Uuid(), nullable=True),
        sa.Column("spend_date", sa.Date(), nullable=False),
        sa.Column("debit_cents", sa.Integer(), nullable=False),
        sa.Column("covered_cents", sa.Integer(), nullable=False),
        sa.Column("is_billable", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "debit_cents > 0 AND covered_cents >= debit_cents", name=op.f("ck_perk_charges_amounts_valid")
        ),
        sa.CheckConstraint(
            "num_nonnulls(meal_plan_id, credit_grant_id) = 1", name=op.f("ck_perk_charges_one_source")
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_perk_charges_company_id")),
        sa.ForeignKeyConstraint(
            ["credit_grant_id"], ["credit_grants.id"], name=op.f("fk_perk_charges_credit_grant_id")
        ),
        sa.ForeignKeyConstraint(
            ["meal_plan_id"], ["meal_plans.id"], name=op.f("fk_perk_charges_meal_plan_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_perk_charges_order_id")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_perk_charges_restaurant_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_perk_charges_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("order_id", "charge_index", name=op.f("pk_perk_charges")),
    )
    op.create_index(
        op.f("ix_perk_charges_company_id_spend_date"),
        "perk_charges",
        ["company_id", "spend_date"],
        unique=False,
    )
    op.create_index(op.f("ix_perk_charges_restaurant_id"), "perk_charges", ["restaurant_id"], unique=False)
    op.create_index(
        op.f("ix_perk_charges_user_id_spend_date"), "perk_charges", ["user_id", "spend_date"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_perk_charges_user_id_spend_date"), table_name="perk_charges")
    op.drop_index(op.f("ix_perk_charges_restaurant_id"), table_name="perk_charges")
    op.drop_index(op.f("ix_perk_charges_company_id_spend_date"), table_name="perk_charges")
    op.drop_table("perk_charges")
    op.drop_index(op.f("ix_payment_attempts_payment_method_id"), table_name="payment_attempts")
    op.drop_index(op.f("ix_payment_attempts_order_id"), table_name="payment_attempts")
    op.drop_index(
        op.f("ix_payment_attempts_created_at"),
        table_name="payment_attempts",
        postgresql_where=sa.text("settled_at IS NULL"),
    )
    op.drop_table("payment_attempts")
    op.drop_index(op.f("ix_run_participants_user_id"), table_name="run_participants")
    op.drop_table("run_participants")
    op.drop_index(
        "uq_points_entries_run_award",
        table_name="points_entries",
        postgresql_where=sa.text("source = 'platform_run'"),
    )
    op.drop_index(op.f("ix_points_entries_user_id_created_at"), table_name="points_entries")
    op.drop_index(op.f("ix_points_entries_to_user_id"), table_name="points_entries")
    op.drop_index(op.f("ix_points_entries_restaurant_id"), table_name="points_entries")
    op.drop_index(op.f("ix_points_entries_from_user_id"), table_name="points_entries")
    op.drop_table("points_entries")
    op.drop_index(op.f("ix_orders_user_id_due_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_user_id_created_at"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_state_due_at"),
        table_name="orders",
        postgresql_where=sa.text("state IN ('pending_payment', 'placed')"),
    )
    op.drop_index(op.f("ix_orders_run_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_restaurant_id_due_at"), table_name="orders")
    op.drop_table("orders")
    op.drop_table("credit_balances")
    op.drop_index(op.f("ix_team_members_user_id"), table_name="team_members")
    op.drop_table("team_members")
    op.drop_index(op.f("ix_runs_team_id_created_at"), table_name="runs")
    op.drop_index(op.f("ix_runs_runner_id"), table_name="runs")
    op.drop_index(op.f("ix_runs_restaurant_id_state"), table_name="runs")
    op.drop_index(
        op.f("ix_runs_cutoff_at"), table_name="runs", postgresql_where=sa.text("runs.state = 'open'")
    )
    op.drop_table("runs")
    op.drop_index(op.f("ix_invitations_email"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_auth_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_company_members_meal_plan_id"), table_name="company_members")
    op.drop_index(op.f("ix_company_members_company_id"), table_name="company_members")
    op.drop_table("company_members")
    op.drop_table("teams")
    op.drop_index(op.f("ix_stamp_cards_restaurant_id"), table_name="stamp_cards")
    op.drop_table("stamp_cards")
    op.drop_index(op.f("ix_staff_members_user_id"), table_name="staff_members")
    op.drop_table("staff_members")
    op.drop_table("saved_places")
    op.drop_table("points_balances")
    op.drop_index(
        "uq_payment_methods_default", table_name="payment_methods", postgresql_where=sa.text("is_default")
    )
    op.drop_index(op.f("ix_payment_methods_user_id"), table_name="payment_methods")
    op.drop_index(
        op.f("ix_payment_methods_deleted_at"),
        table_name="payment_methods",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_table("payment_methods")
    op.drop_index(op.f("ix_menu_items_restaurant_id"), table_name="menu_items")
    op.drop_index(
        op.f("ix_menu_items_next_restock_at"),
        table_name="menu_items",
        postgresql_where=sa.text("next_restock_at IS NOT NULL"),
    )
    op.drop_table("menu_items")
    op.drop_index(op.f("ix_meal_plans_company_id"), table_name="meal_plans")
    op.drop_table("meal_plans")
    op.drop_index(op.f("ix_incentives_restaurant_id"), table_name="incentives")
    op.drop_index(op.f("ix_incentives_company_id_restaurant_id"), table_name="incentives")
    op.drop_table("incentives")
    op.drop_index(op.f("ix_favorites_restaurant_id"), table_name="favorites")
    op.drop_table("favorites")
    op.drop_index(op.f("ix_credit_grants_company_id"), table_name="credit_grants")
    op.drop_table("credit_grants")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(
        op.f("ix_users_deletion_requested_at"),
        table_name="users",
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(
        "ix_restaurants_position",
        table_name="restaurants",
        postgresql_include=["id"],
        postgresql_where=sa.text("restaurants.status = 'approved'"),
    )
    op.drop_table("restaurants")
    op.drop_index(op.f("ix_rate_limit_counters_window_ends_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("ix_outbox_tasks_kind_run_at"), table_name="outbox_tasks")
    op.drop_table("outbox_tasks")
    op.drop_table("companies")
