from sqlalchemy import select
from sqlalchemy.orm import Session

from chipmark_api import models, schemas
from chipmark_api.config import Settings
from chipmark_api.context import AppContext
from chipmark_api.errors import ApiError, ErrorCode
from chipmark_api.services import accounts, profiles, rate_limits, tokens


def complete_sign_in(transaction: Session, *, settings: Settings, account: models.Account) -> schemas.SignInResponse:
    return schemas.SignInResponse(
        access_token=tokens.issue_access_token(transaction, settings=settings, user_id=account.id),
        email=account.email,
        profile=profiles.serialize_profile(profiles.get_profile(transaction, user_id=account.id)),
    )


def sign_up(context: AppContext, *, email: str, password: str) -> schemas.SignInResponse:
    password_hash = context.password_hasher.hash_password(password)
    with context.database.begin_transaction() as transaction:
        account = accounts.create_account(transaction, email=email, password_hash=password_hash)
        if account is None:
            raise ApiError(ErrorCode.EMAIL_TAKEN, "email is already registered")
        return complete_sign_in(transaction, settings=context.settings, account=account)


def sign_in_with_password(context: AppContext, *, email: str, password: str, client_address: str) -> schemas.SignInResponse:
    # Every attempt is counted first and a success clears the counter, so that concurrent guesses cannot exceed the limit.
    limit = rate_limits.build_sign_in_limit(email=email, client_address=client_address)
    rate_limits.count_request(context, limit)
    response = exchange_password_for_token(context, email=email, password=password)
    rate_limits.clear_counter(context, limit)
    return response


def exchange_password_for_token(context: AppContext, *, email: str, password: str) -> schemas.SignInResponse:
    """Verifies the hash between two transactions, so that bcrypt does not hold a pooled connection."""
    with context.database.begin_transaction() as transaction:
        password_hash = transaction.scalar(select(models.Account.password_hash).filter_by(email=email))
    if context.password_hasher.verify_password(password, password_hash):
        with context.database.begin_transaction() as transaction:
            account = accounts.find_account(transaction, email=email, for_update=True)
            # A password reset or an account deletion may have committed during the verification.
            if account is not None and account.password_hash == password_hash:
                return complete_sign_in(transaction, settings=context.settings, account=account)
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


def sign_in_with_google(context: AppContext, *, id_token: str) -> schemas.SignInResponse:
    identity = context.google_verifier.verify_id_token(id_token)
    with context.database.begin_transaction() as transaction:
        accounts.create_account(transaction, email=identity.email, google_subject=identity.subject)
        account = transaction.scalar(select(models.Account).filter_by(google_subject=identity.subject).with_for_update())
        if account is not None:
            return complete_sign_in(transaction, settings=context.settings, account=account)
        # Sign-up does not verify emails, so linking by email would share the account with whoever registered it first.
        email_owner = accounts.find_account(transaction, email=identity.email)
        if email_owner is not None and email_owner.password_hash is not None:
            raise ApiError(ErrorCode.PASSWORD_ACCOUNT_EXISTS, "email belongs to an account that signs in with a password")
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email belongs to an account with a different Google subject")
