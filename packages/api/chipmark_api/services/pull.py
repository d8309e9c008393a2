from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, select, union_all
from sqlalchemy.orm import Session

from chipmark_api import models, schemas
from chipmark_api.database import Database
from chipmark_api.limits import MAX_SESSIONS_PER_PULL, MIN_TIMESTAMP
from chipmark_api.services import profiles, queries
from chipmark_api.timestamps import format_timestamp


def pull_changes(database: Database, *, user_id: UUID, since: datetime | None) -> schemas.PullResponse:
    since = since or MIN_TIMESTAMP
    with database.begin_snapshot() as transaction:
        profile = profiles.get_profile(transaction, user_id=user_id)
        changed_sessions = find_changed_sessions(transaction, user_id=user_id, since=since, limit=MAX_SESSIONS_PER_PULL + 1)
        has_more = len(changed_sessions) > MAX_SESSIONS_PER_PULL
        page = changed_sessions[:MAX_SESSIONS_PER_PULL]
        cursor = page[-1].server_updated_at if has_more else profile.server_updated_at
        return schemas.PullResponse(
            profile=profiles.serialize_profile(profile),
            clubs=queries.load_clubs(transaction, user_id=user_id, condition=models.Club.server_updated_at > since),
            sessions=queries.load_sessions(transaction, user_id=user_id, session_ids=[row.id for row in page]),
            cursor=format_timestamp(cursor, timespec="microseconds"),
            has_more=has_more,
        )


def find_changed_sessions(transaction: Session, *, user_id: UUID, since: datetime, limit: int) -> Sequence[Row[UUID, datetime]]:
    """Returns the id and server_updated_at of sessions and tombstones, oldest change first."""
    changed_rows = union_all(
        *(
            select(model.id, model.server_updated_at).where(model.user_id == user_id, model.server_updated_at > since)
            for model in (models.PracticeSession, models.SessionTombstone)
        )
    )
    return transaction.execute(changed_rows.order_by("server_updated_at").limit(limit)).all()
