"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.CheckConstraint("password_hash IS NOT NULL OR google_subject IS NOT NULL", name=op.f("ck_accounts_has_credential")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_accounts_google_subject")),
    )
    op.create_table(
        "deleted_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_accounts")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(op.f("ix_rate_limit_counters_expires_at"), "rate_limit_counters", ["expires_at"], unique=False)
    op.create_table(
        "access_tokens",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["accounts.id"], name=op.f("fk_access_tokens_accounts"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_access_tokens")),
    )
    op.create_index(op.f("ix_access_tokens_expires_at"), "access_tokens", ["expires_at"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("weekly_goal", sa.Integer(), nullable=False),
        sa.Column("language", sa.Enum("en", "pl", "de", "fr", "es", "cs", name="profile_language"), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wiped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("weekly_goal BETWEEN 1 AND 14", name=op.f("ck_profiles_weekly_goal_range")),
        sa.ForeignKeyConstraint(["id"], ["accounts.id"], name=op.f("fk_profiles_accounts"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["accounts.id"], name=op.f("fk_reset_codes_accounts"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_reset_codes")),
    )
    op.create_index(op.f("ix_reset_codes_expires_at"), "reset_codes", ["expires_at"], unique=False)
    op.create_table(
        "clubs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(name) BETWEEN 1 AND 20", name=op.f("ck_clubs_name_length")),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], name=op.f("fk_clubs_profiles"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_clubs")),
    )
    op.create_table(
        "session_tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], name=op.f("fk_session_tombstones_profiles"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_session_tombstones")),
    )
    op.create_index(
        op.f("ix_session_tombstones_user_id_server_updated_at"),
        "session_tombstones",
        ["user_id", "server_updated_at"],
        unique=False,
    )
    op.create_table(
        "sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("mode", sa.Enum("target", "leapfrog", name="session_mode"), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column("duration_s", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("server_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("distance_m BETWEEN 1 AND 40", name=op.f("ck_sessions_distance_m_range")),
        sa.CheckConstraint("duration_s BETWEEN 0 AND 2147483647", name=op.f("ck_sessions_duration_s_range")),
        sa.CheckConstraint("utc_offset_minutes BETWEEN -840 AND 840", name=op.f("ck_sessions_utc_offset_minutes_range")),
        sa.ForeignKeyConstraint(["user_id", "club_id"], ["clubs.user_id", "clubs.id"], name=op.f("fk_sessions_clubs")),
        sa.ForeignKeyConstraint(["user_id"], ["profiles.id"], name=op.f("fk_sessions_profiles"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id_server_updated_at"), "sessions", ["user_id", "server_updated_at"], unique=False)
    op.create_table(
        "shots",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.Integer(), nullable=False),
        sa.Column("x_cm", sa.Integer(), nullable=True),
        sa.Column("y_cm", sa.Integer(), nullable=True),
        sa.Column("zone", sa.Enum("holed", "ft1", "ft3", "out", name="shot_zone"), nullable=True),
        sa.Column("leap_result", sa.Enum("mark", "farther", "not_farther", name="shot_leap_result"), nullable=True),
        sa.Column("ladder_no", sa.Integer(), nullable=True),
        sa.Column("shot_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(x_cm, y_cm) = CASE WHEN zone <> 'holed' THEN 2 ELSE 0 END", name=op.f("ck_shots_offset_with_zone")
        ),
        sa.CheckConstraint("(leap_result IS NULL) = (ladder_no IS NULL)", name=op.f("ck_shots_ladder_no_with_leap_result")),
        sa.CheckConstraint("ladder_no BETWEEN 1 AND 1000", name=op.f("ck_shots_ladder_no_range")),
        sa.CheckConstraint("num_nonnulls(zone, leap_result) = 1", name=op.f("ck_shots_zone_or_leap_result")),
        sa.CheckConstraint("seq BETWEEN 1 AND 1000", name=op.f("ck_shots_seq_range")),
        sa.CheckConstraint("x_cm BETWEEN -1500 AND 1500", name=op.f("ck_shots_x_cm_range")),
        sa.CheckConstraint("y_cm BETWEEN -1500 AND 1500", name=op.f("ck_shots_y_cm_range")),
        sa.ForeignKeyConstraint(
            ["user_id", "session_id"], ["sessions.user_id", "sessions.id"], name=op.f("fk_shots_sessions"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_shots")),
        sa.UniqueConstraint("user_id", "session_id", "seq", name=op.f("uq_shots_user_id_session_id_seq")),
    )


def downgrade() -> None:
    op.drop_table("shots")
    op.drop_index(op.f("ix_sessions_user_id_server_updated_at"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_session_tombstones_user_id_server_updated_at"), table_name="session_tombstones")
    op.drop_table("session_tombstones")
    op.drop_table("clubs")
    op.drop_index(op.f("ix_reset_codes_expires_at"), table_name="reset_codes")
    op.drop_table("reset_codes")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_access_tokens_expires_at"), table_name="access_tokens")
    op.drop_table("access_tokens")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("deleted_accounts")
    op.drop_table("accounts")
    op.execute("DROP TYPE profile_language, session_mode, shot_zone, shot_leap_result")
