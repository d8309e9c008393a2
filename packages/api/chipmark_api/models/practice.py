from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from chipmark_api import limits
from chipmark_api.enums import Language, LeapResult, SessionMode, Zone
from chipmark_api.models.base import Base


def build_range_check(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(f"{column_name} BETWEEN {minimum} AND {maximum}", name=f"{column_name}_range")


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (build_range_check("weekly_goal", 1, limits.MAX_WEEKLY_GOAL),)

    id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    weekly_goal: Mapped[int]
    language: Mapped[Language | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    wiped_at: Mapped[datetime | None]
    # The latest server_updated_at among all rows of the account.
    server_updated_at: Mapped[datetime]


class Club(Base):
    __tablename__ = "clubs"
    __table_args__ = (CheckConstraint(f"char_length(name) BETWEEN 1 AND {limits.MAX_CLUB_NAME_LENGTH}", name="name_length"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    archived: Mapped[bool]
    deleted: Mapped[bool]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    server_updated_at: Mapped[datetime]


class PracticeSession(Base):
    """A saved session. Recordings stay on the phone, and a deleted session becomes a SessionTombstone."""

    __tablename__ = "sessions"
    __table_args__ = (
        ForeignKeyConstraint(["user_id", "club_id"], ["clubs.user_id", "clubs.id"]),
        Index(None, "user_id", "server_updated_at"),
        build_range_check("distance_m", 1, limits.MAX_DISTANCE_M),
        build_range_check("utc_offset_minutes", -limits.MAX_UTC_OFFSET_MINUTES, limits.MAX_UTC_OFFSET_MINUTES),
        build_range_check("duration_s", 0, limits.MAX_DURATION_S),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    mode: Mapped[SessionMode]
    club_id: Mapped[UUID]
    distance_m: Mapped[int]
    started_at: Mapped[datetime]
    utc_offset_minutes: Mapped[int]
    duration_s: Mapped[int | None]
    updated_at: Mapped[datetime]
    server_updated_at: Mapped[datetime]


class SessionTombstone(Base):
    __tablename__ = "session_tombstones"
    __table_args__ = (Index(None, "user_id", "server_updated_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    server_updated_at: Mapped[datetime]


class Shot(Base):
    __tablename__ = "shots"
    __table_args__ = (
        ForeignKeyConstraint(["user_id", "session_id"], ["sessions.user_id", "sessions.id"], ondelete="CASCADE"),
        UniqueConstraint("user_id", "session_id", "seq"),
        build_range_check("seq", 1, limits.MAX_SHOTS_PER_SESSION),
        build_range_check("ladder_no", 1, limits.MAX_SHOTS_PER_SESSION),
        build_range_check("x_cm", -limits.MAX_OFFSET_CM, limits.MAX_OFFSET_CM),
        build_range_check("y_cm", -limits.MAX_OFFSET_CM, limits.MAX_OFFSET_CM),
        CheckConstraint("num_nonnulls(zone, leap_result) = 1", name="zone_or_leap_result"),
        CheckConstraint("(leap_result IS NULL) = (ladder_no IS NULL)", name="ladder_no_with_leap_result"),
        CheckConstraint("num_nonnulls(x_cm, y_cm) = CASE WHEN zone <> 'holed' THEN 2 ELSE 0 END", name="offset_with_zone"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    session_id: Mapped[UUID]
    seq: Mapped[int]
    x_cm: Mapped[int | None]
    y_cm: Mapped[int | None]
    zone: Mapped[Zone | None]
    leap_result: Mapped[LeapResult | None]
    ladder_no: Mapped[int | None]
    shot_at: Mapped[datetime]
