from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from chipmark_api import models, schemas
from chipmark_api.database import Database
from chipmark_api.errors import ApiError, ErrorCode
from chipmark_api.services import profiles, queries
from chipmark_api.services.account_write import AccountWrite, begin_account_write
from chipmark_api.services.changes import InvalidChangeError, apply_change


def push_changes(
    database: Database, *, user_id: UUID, expected_wiped_at: datetime | None, changes: Sequence[schemas.Change]
) -> schemas.PushResponse:
    with begin_account_write(database, user_id=user_id, expected_wiped_at=expected_wiped_at) as write:
        for change_index, change in enumerate(changes):
            try:
                apply_change(write, change)
            except InvalidChangeError as error:
                raise ApiError(ErrorCode.INVALID_CHANGE, str(error), change_index=change_index) from error
        return build_push_response(write, changes)


def build_push_response(write: AccountWrite, changes: Sequence[schemas.Change]) -> schemas.PushResponse:
    """Includes each session's club: another phone may have moved the session to a club that this phone has not pulled yet."""
    session_ids = list(dict.fromkeys(change.row_id for change in changes if change.table == "sessions"))
    sessions = queries.load_sessions(write.transaction, user_id=write.profile.id, session_ids=session_ids)
    club_ids = {change.row_id for change in changes if change.table == "clubs"}
    club_ids |= {session.club_id for session in sessions if isinstance(session, schemas.PracticeSession)}
    clubs = queries.load_clubs(write.transaction, user_id=write.profile.id, condition=models.Club.id.in_(club_ids))
    return schemas.PushResponse(profile=profiles.serialize_profile(write.profile), clubs=clubs, sessions=sessions)
