"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("code_hash", sa.String(length=255), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("permit_zones", sa.JSON(), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("trial_started_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deletion_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_users_deletion_requested_at"), "users", ["deletion_requested_at"], unique=False
    )
    op.create_table(
        "daily_usage",
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_daily_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("photo_path", sa.String(length=64), nullable=False),
        sa.Column("taken_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("address", sa.String(length=500), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("priority", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("analyzing", "done", "failed", name="scanstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "unreadable", "server_error", name="failurereason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("uploaded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("requeue_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_spot", sa.Boolean(), nullable=False),
        sa.Column("confidence", sa.Double(), nullable=False),
        sa.Column(
            "verdict",
            sa.Enum("no", "yes_limited", "yes", name="verdict", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("park_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "move_reason",
            sa.Enum(
                "no_stopping",
                "tow_away",
                "street_cleaning",
                "no_parking",
                "loading",
                "permit_only",
                "time_limit",
                "meter_starts",
                "meter_ends",
                name="movereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("allowed_from", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("extended_park_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "headline_side",
            sa.Enum("left", "right", "both", name="side", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "unsigned_side",
            sa.Enum("left", "right", "both", name="side", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("sides", sa.JSON(), nullable=False),
        sa.Column("unread_panels", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_scans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("photo_path", name=op.f("uq_scans_photo_path")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_scans_expires_at"), "scans", ["expires_at"], unique=False)
    op.create_index("ix_scans_history", "scans", ["user_id", "taken_at", "id"], unique=False)
    op.create_index(op.f("ix_scans_requeue_at"), "scans", ["requeue_at"], unique=False)
    op.create_index("ix_scans_spot", "scans", ["user_id", "is_spot", "taken_at"], unique=False)
    op.create_index("ix_scans_status", "scans", ["user_id", "status", "taken_at"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.String(length=1000, collation="ascii_bin"), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("monthly", "yearly", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "past_due",
                "canceled",
                "expired",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("current_period_end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("fetched_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("next_refresh_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_subscriptions_store_next_refresh_at"),
        "subscriptions",
        ["store", "next_refresh_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subscriptions_store_provider_ref"),
        "subscriptions",
        ["store", "provider_ref"],
        unique=True,
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("user_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("scan_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("deadline", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("lead_minutes", sa.Integer(), nullable=False),
        sa.Column("is_canceled", sa.Boolean(), nullable=False),
        sa.Column("local_notification_id", sa.String(length=255), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_reminders_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("scan_id", name=op.f("uq_reminders_scan_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "sign_rules",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("scan_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "no_parking",
                "no_stopping",
                "time_limit",
                "meter",
                "permit",
                "street_cleaning",
                "loading",
                "tow_away",
                "other",
                name="rulekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "side",
            sa.Enum("left", "right", "both", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("days", sa.JSON(), nullable=False),
        sa.Column("start_time", sa.String(length=5), nullable=False),
        sa.Column("end_time", sa.String(length=5), nullable=False),
        sa.Column("weeks_of_month", sa.JSON(), nullable=True),
        sa.Column("days_of_month", sa.JSON(), nullable=True),
        sa.Column("start_date", sa.String(length=10), nullable=True),
        sa.Column("end_date", sa.String(length=10), nullable=True),
        sa.Column("includes_holidays", sa.Boolean(), nullable=False),
        sa.Column("max_minutes", sa.Integer(), nullable=True),
        sa.Column("permit_zone", sa.Text(), nullable=True),
        sa.Column("condition", sa.Text(), nullable=True),
        sa.Column("exceptions", sa.JSON(), nullable=False),
        sa.Column("raw_text", sa.Text(), nullable=False),
        sa.Column("box", sa.JSON(), nullable=False),
        sa.Column("active_now", sa.Boolean(), nullable=False),
        sa.Column("next_start", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("is_exempt", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_sign_rules_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_sign_rules_scan_id"), "sign_rules", ["scan_id"], unique=False)


def downgrade() -> None:
    op.drop_table("sign_rules")
    op.drop_table("reminders")
    op.drop_table("user_sessions")
    op.drop_table("subscriptions")
    op.drop_table("scans")
    op.drop_table("daily_usage")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
