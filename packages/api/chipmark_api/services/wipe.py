from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete

from chipmark_api import models, schemas
from chipmark_api.database import Database
from chipmark_api.limits import MIN_TIMESTAMP
from chipmark_api.services import profiles
from chipmark_api.services.account_write import begin_account_write
from chipmark_api.services.changes import add_tombstone
from chipmark_api.timestamps import truncate_to_milliseconds


def wipe_data(database: Database, *, user_id: UUID, expected_wiped_at: datetime | None) -> schemas.WipeResponse:
    with begin_account_write(database, user_id=user_id, expected_wiped_at=expected_wiped_at) as write:
        delete_sessions = delete(models.PracticeSession).filter_by(user_id=user_id).returning(models.PracticeSession.id)
        for session_id in write.transaction.scalars(delete_sessions).all():
            add_tombstone(write, session_id)
        write.transaction.execute(delete(models.Club).filter_by(user_id=user_id))
        # Phones send wiped_at back at millisecond precision, and detect a wipe only if the value differs from the previous one.
        earliest_wiped_at = (write.profile.wiped_at or MIN_TIMESTAMP) + timedelta(milliseconds=1)
        write.profile.wiped_at = max(truncate_to_milliseconds(write.database_time), earliest_wiped_at)
        return schemas.WipeResponse(profile=profiles.serialize_profile(write.profile))
