from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from chipmark_api import models
from chipmark_api.database import Database
from chipmark_api.errors import ApiError, ErrorCode
from chipmark_api.services import profiles


@dataclass(frozen=True)
class AccountWrite:
    """A transaction that holds the lock on one account's profile row."""

    transaction: Session
    profile: models.Profile
    database_time: datetime

    def allocate_server_updated_at(self) -> datetime:
        """Returns a value above every earlier one of the account, even if the database clock moved back."""
        self.profile.server_updated_at = max(self.database_time, self.profile.server_updated_at + timedelta(microseconds=1))
        return self.profile.server_updated_at


@contextmanager
def begin_account_write(database: Database, *, user_id: UUID, expected_wiped_at: datetime | None) -> Iterator[AccountWrite]:
    """Serializes the account's writes. Without the lock they could commit out of order, and a reader's cursor would skip rows."""
    with database.begin_transaction() as transaction:
        profile = profiles.get_profile(transaction, user_id=user_id, for_update=True)
        if profile.wiped_at != expected_wiped_at:
            raise ApiError(ErrorCode.WIPE_CONFLICT, f"expected_wiped_at is {expected_wiped_at}, but wiped_at is {profile.wiped_at}")
        yield AccountWrite(transaction, profile, database_time=transaction.execute(select(func.clock_timestamp())).scalar_one())
