"""Applies one change of a push. An upsert applies only when its updated_at is newer than the stored one."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete, insert
from sqlalchemy.exc import IntegrityError

from chipmark_api import models, schemas
from chipmark_api.services.account_write import AccountWrite

EDITABLE_PROFILE_FIELDS = ("weekly_goal", "language", "updated_at")
EDITABLE_CLUB_FIELDS = ("name", "archived", "deleted", "updated_at")
# A session's mode, duration and shots never change after its first upload.
EDITABLE_SESSION_FIELDS = ("club_id", "distance_m", "started_at", "utc_offset_minutes", "updated_at")


class InvalidChangeError(Exception):
    """The change passed schema validation but contradicts the account's stored rows."""


def apply_change(write: AccountWrite, change: schemas.Change) -> None:
    match change:
        case schemas.ProfileUpsert():
            upsert_profile(write, change.payload)
        case schemas.ClubUpsert():
            upsert_club(write, change.payload)
        case schemas.SessionUpsert():
            upsert_session(write, change.payload)
        case schemas.SessionDelete():
            delete_session(write, change.row_id)


def update_if_newer(
    write: AccountWrite,
    row: models.Profile | models.Club | models.PracticeSession,
    payload: schemas.Profile | schemas.Club | schemas.PracticeSession,
    field_names: Iterable[str],
) -> None:
    if payload.updated_at <= row.updated_at:
        return
    for field_name in field_names:
        setattr(row, field_name, getattr(payload, field_name))
    row.server_updated_at = write.allocate_server_updated_at()


def upsert_profile(write: AccountWrite, profile: schemas.Profile) -> None:
    if profile.id != write.profile.id:
        raise InvalidChangeError(f"row_id {profile.id} is not the account's id")
    update_if_newer(write, write.profile, profile, EDITABLE_PROFILE_FIELDS)


def upsert_club(write: AccountWrite, club: schemas.Club) -> None:
    stored_club = write.transaction.get(models.Club, (write.profile.id, club.id))
    if stored_club is None:
        server_updated_at = write.allocate_server_updated_at()
        write.transaction.add(models.Club(user_id=write.profile.id, server_updated_at=server_updated_at, **club.model_dump()))
    else:
        update_if_newer(write, stored_club, club, EDITABLE_CLUB_FIELDS)


def upsert_session(write: AccountWrite, session: schemas.PracticeSession) -> None:
    if is_session_deleted(write, session.id):
        return
    if write.transaction.get(models.Club, (write.profile.id, session.club_id)) is None:
        raise InvalidChangeError(f"club_id {session.club_id} is unknown")
    stored_session = write.transaction.get(models.PracticeSession, (write.profile.id, session.id))
    if stored_session is None:
        insert_session(write, session)
    else:
        update_if_newer(write, stored_session, session, EDITABLE_SESSION_FIELDS)


def insert_session(write: AccountWrite, session: schemas.PracticeSession) -> None:
    user_id = write.profile.id
    session_row = {
        "user_id": user_id,
        "server_updated_at": write.allocate_server_updated_at(),
        **session.model_dump(exclude={"status", "deleted", "shots"}),
    }
    shot_rows = [{"user_id": user_id, "session_id": session.id, **shot.model_dump()} for shot in session.shots]
    write.transaction.execute(insert(models.PracticeSession), session_row)
    try:
        # Without render_nulls, SQLAlchemy starts a new statement whenever the set of null columns changes.
        write.transaction.execute(insert(models.Shot).execution_options(render_nulls=True), shot_rows)
    except IntegrityError as error:
        # Schema validation covers every constraint on shots except the primary key.
        raise InvalidChangeError("shots contains an id that is repeated or belongs to another session") from error


def is_session_deleted(write: AccountWrite, session_id: UUID) -> bool:
    return write.transaction.get(models.SessionTombstone, (write.profile.id, session_id)) is not None


def delete_session(write: AccountWrite, session_id: UUID) -> None:
    """Leaves a tombstone even for an unknown session_id, because its upload may still arrive."""
    if is_session_deleted(write, session_id):
        return
    write.transaction.execute(delete(models.PracticeSession).filter_by(user_id=write.profile.id, id=session_id))
    add_tombstone(write, session_id)


def add_tombstone(write: AccountWrite, session_id: UUID) -> None:
    server_updated_at = write.allocate_server_updated_at()
    write.transaction.add(models.SessionTombstone(user_id=write.profile.id, id=session_id, server_updated_at=server_updated_at))
