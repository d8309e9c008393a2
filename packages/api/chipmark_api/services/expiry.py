from sqlalchemy import delete, func, select, tuple_

from chipmark_api import models
from chipmark_api.database import Database


def delete_expired_rows(database: Database) -> None:
    """Skips locked rows, so it neither waits for nor deadlocks with a concurrent request."""
    with database.begin_transaction() as transaction:
        for model in (models.RateLimitCounter, models.ResetCode, models.AccessToken):
            primary_key = model.__table__.primary_key
            expired_keys = select(*primary_key).where(model.expires_at <= func.now()).with_for_update(skip_locked=True)
            transaction.execute(delete(model).where(tuple_(*primary_key).in_(expired_keys)))
