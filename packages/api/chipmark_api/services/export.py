from uuid import UUID

from sqlalchemy import select

from chipmark_api import schemas
from chipmark_api.database import Database
from chipmark_api.models import Club, PracticeSession, Shot
from chipmark_api.services import profiles, queries

FETCH_BATCH_SIZE = 1000


def build_export_document(database: Database, *, user_id: UUID) -> schemas.ExportDocument:
    """The row order is total, because the app builds the same bytes offline."""
    session_order = (PracticeSession.started_at, PracticeSession.id)
    session_query = queries.select_sessions(user_id).order_by(*session_order)
    shot_query = (
        queries.select_shots(user_id)
        .join(PracticeSession)
        .order_by(*session_order, Shot.seq)
        .execution_options(yield_per=FETCH_BATCH_SIZE)
    )
    is_club_used = Club.id.in_(select(PracticeSession.club_id).filter_by(user_id=user_id))
    with database.begin_snapshot() as transaction:
        return schemas.ExportDocument(
            format_version=1,
            profile=schemas.Profile.model_validate(profiles.get_profile(transaction, user_id=user_id), from_attributes=True),
            clubs=queries.load_clubs(transaction, user_id=user_id, condition=~Club.deleted | is_club_used),
            sessions=[schemas.SessionFields.model_validate(row) for row in queries.fetch_dicts(transaction, session_query)],
            shots=[schemas.ExportedShot.model_validate(row) for row in queries.fetch_dicts(transaction, shot_query)],
        )
