"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold across workers."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, func
from sqlalchemy.dialects.postgresql import insert

from chipmark_api.config import Settings
from chipmark_api.context import AppContext
from chipmark_api.errors import ApiError, ErrorCode
from chipmark_api.models import RateLimitCounter
from chipmark_api.services.hashing import calculate_keyed_hash


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_request_count: int
    window: timedelta


def build_address_limit(settings: Settings, *, client_address: str) -> RateLimit:
    return RateLimit(
        f"address {client_address}", max_request_count=settings.auth_requests_per_address, window=timedelta(minutes=15)
    )


def build_sign_in_limit(*, email: str, client_address: str) -> RateLimit:
    return RateLimit(f"sign-in {email} {client_address}", max_request_count=10, window=timedelta(minutes=15))


def build_reset_request_limit(*, email: str) -> RateLimit:
    return RateLimit(f"reset-request {email}", max_request_count=5, window=timedelta(hours=1))


def count_request(context: AppContext, limit: RateLimit) -> None:
    """Raises rate_limited above limit.max_request_count. Commits at once, so a request that fails later still counts."""
    is_expired = RateLimitCounter.expires_at <= func.now()
    new_expires_at = func.now() + limit.window
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=calculate_keyed_hash(context.settings, limit.key), request_count=1, expires_at=new_expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, new_expires_at), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    )
    with context.database.begin_transaction() as transaction:
        request_count, expires_at, database_time = transaction.execute(statement).one()
    if request_count > limit.max_request_count:
        message = f"more than {limit.max_request_count} requests in {limit.window.total_seconds():.0f} s"
        raise ApiError(ErrorCode.RATE_LIMITED, message, retry_after_s=math.ceil((expires_at - database_time).total_seconds()))


def clear_counter(context: AppContext, limit: RateLimit) -> None:
    with context.database.begin_transaction() as transaction:
        transaction.execute(delete(RateLimitCounter).filter_by(key_hash=calculate_keyed_hash(context.settings, limit.key)))
