from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from chipmark_api import models
from chipmark_api.database import Database
from chipmark_api.limits import MIN_TIMESTAMP
from chipmark_api.services import profiles

DEFAULT_WEEKLY_GOAL = 3


def create_account(
    transaction: Session, *, email: str, password_hash: str | None = None, google_subject: str | None = None
) -> models.Account | None:
    """Returns None when email or google_subject already belongs to an account."""
    account = transaction.scalar(
        insert(models.Account)
        .values(id=uuid4(), email=email, password_hash=password_hash, google_subject=google_subject)
        .on_conflict_do_nothing()
        .returning(models.Account)
    )
    if account is None:
        return None
    transaction.execute(
        insert(models.Profile).values(
            id=account.id,
            weekly_goal=DEFAULT_WEEKLY_GOAL,
            created_at=func.now(),
            # The updated_at of any first edit is later than MIN_TIMESTAMP, whatever the phone's clock reads.
            updated_at=MIN_TIMESTAMP,
            server_updated_at=func.now(),
        )
    )
    return account


def find_account(transaction: Session, *, email: str, for_update: bool = False) -> models.Account | None:
    query = select(models.Account).filter_by(email=email)
    return transaction.scalar(query.with_for_update() if for_update else query)


def delete_account(database: Database, *, user_id: UUID) -> None:
    with database.begin_transaction() as transaction:
        # A push locks the profile first and the account second (for a foreign key check); the same order prevents a deadlock.
        profiles.get_profile(transaction, user_id=user_id, for_update=True)
        transaction.execute(delete(models.Account).filter_by(id=user_id))
        transaction.add(models.DeletedAccount(id=user_id))
