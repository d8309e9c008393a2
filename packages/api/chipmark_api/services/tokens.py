from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from chipmark_api import models
from chipmark_api.config import Settings
from chipmark_api.context import AppContext
from chipmark_api.database import Database
from chipmark_api.errors import AccountDeletedError, ApiError, ErrorCode

SIGNING_ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_signing_key.get_secret_value(), SIGNING_ALGORITHM)


def issue_access_token(transaction: Session, *, settings: Settings, user_id: UUID) -> str:
    token = models.AccessToken(user_id=user_id, id=uuid4(), expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    transaction.add(token)
    payload = {"sub": str(user_id), "jti": str(token.id), "exp": token.expires_at}
    return jwt.encode(payload, load_signing_key(settings))


def decode_access_token(settings: Settings, *, access_token: str) -> TokenClaims:
    try:
        payload = jwt.decode(access_token, load_signing_key(settings), options={"require": ["exp", "sub", "jti"]})
        return TokenClaims(user_id=UUID(payload["sub"]), token_id=UUID(payload["jti"]))
    except (jwt.InvalidTokenError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the bearer token is invalid or expired") from error


def verify_access_token(context: AppContext, *, access_token: str) -> TokenClaims:
    claims = decode_access_token(context.settings, access_token=access_token)
    with context.database.begin_transaction() as transaction:
        if transaction.get(models.AccessToken, (claims.user_id, claims.token_id)) is not None:
            return claims
        if transaction.get(models.DeletedAccount, claims.user_id) is not None:
            raise AccountDeletedError
    raise ApiError(ErrorCode.INVALID_TOKEN, "the bearer token was revoked")


def revoke_token(database: Database, *, claims: TokenClaims) -> None:
    with database.begin_transaction() as transaction:
        transaction.execute(delete(models.AccessToken).filter_by(user_id=claims.user_id, id=claims.token_id))


def revoke_all_tokens(transaction: Session, *, user_id: UUID) -> None:
    transaction.execute(delete(models.AccessToken).filter_by(user_id=user_id))
