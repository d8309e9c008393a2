import hmac
import secrets
import string
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from chipmark_api import models, schemas
from chipmark_api.config import Settings
from chipmark_api.context import AppContext
from chipmark_api.errors import ApiError, ErrorCode
from chipmark_api.limits import RESET_CODE_LENGTH
from chipmark_api.services import accounts, authentication, rate_limits, tokens
from chipmark_api.services.hashing import calculate_keyed_hash

RESET_CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


def hash_reset_code(settings: Settings, *, user_id: UUID, reset_code: str) -> str:
    return calculate_keyed_hash(settings, f"reset-code {user_id} {reset_code}")


def issue_reset_code(context: AppContext, *, email: str) -> str | None:
    """Replaces the account's earlier code. Returns None when no account has this email."""
    rate_limits.count_request(context, rate_limits.build_reset_request_limit(email=email))
    reset_code = "".join(secrets.choice(string.digits) for _ in range(RESET_CODE_LENGTH))
    with context.database.begin_transaction() as transaction:
        account = accounts.find_account(transaction, email=email, for_update=True)
        if account is None:
            return None
        transaction.merge(
            models.ResetCode(
                user_id=account.id,
                code_hash=hash_reset_code(context.settings, user_id=account.id, reset_code=reset_code),
                failed_attempt_count=0,
                expires_at=func.now() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
            )
        )
    return reset_code


def redeem_reset_code(transaction: Session, *, settings: Settings, user_id: UUID, reset_code: str) -> bool:
    """Deletes a matching code and returns True, or counts a failed attempt. The caller holds the lock on the account."""
    stored_code = transaction.scalar(
        select(models.ResetCode)
        .filter_by(user_id=user_id)
        .where(models.ResetCode.expires_at > func.now(), models.ResetCode.failed_attempt_count < MAX_ATTEMPT_COUNT)
        .with_for_update()
    )
    if stored_code is None:
        return False
    if not hmac.compare_digest(stored_code.code_hash, hash_reset_code(settings, user_id=user_id, reset_code=reset_code)):
        stored_code.failed_attempt_count += 1
        return False
    transaction.delete(stored_code)
    return True


def reset_password(context: AppContext, *, email: str, reset_code: str, password: str) -> schemas.SignInResponse:
    password_hash = context.password_hasher.hash_password(password)
    with context.database.begin_transaction() as transaction:
        account = accounts.find_account(transaction, email=email, for_update=True)
        if account and redeem_reset_code(transaction, settings=context.settings, user_id=account.id, reset_code=reset_code):
            account.password_hash = password_hash
            tokens.revoke_all_tokens(transaction, user_id=account.id)
            return authentication.complete_sign_in(transaction, settings=context.settings, account=account)
    # Raised after the commit, so that the failed attempt stays counted.
    raise ApiError(ErrorCode.INVALID_RESET_CODE, "reset_code is incorrect, expired or already used")
