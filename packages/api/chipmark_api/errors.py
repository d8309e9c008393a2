from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_EMAIL = "invalid_email"
    INVALID_CREDENTIALS = "invalid_credentials"
    EMAIL_TAKEN = "email_taken"
    PASSWORD_ACCOUNT_EXISTS = "password_account_exists"
    INVALID_RESET_CODE = "invalid_reset_code"
    INVALID_GOOGLE_TOKEN = "invalid_google_token"
    GOOGLE_UNAVAILABLE = "google_unavailable"
    INVALID_TOKEN = "invalid_token"
    ACCOUNT_DELETED = "account_deleted"
    WIPE_CONFLICT = "wipe_conflict"
    INVALID_CHANGE = "invalid_change"
    REQUEST_TOO_LARGE = "request_too_large"
    RATE_LIMITED = "rate_limited"
    DATABASE_UNAVAILABLE = "database_unavailable"
    INTERNAL_ERROR = "internal_error"


STATUS_CODES = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_EMAIL: 422,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.PASSWORD_ACCOUNT_EXISTS: 409,
    ErrorCode.INVALID_RESET_CODE: 422,
    ErrorCode.INVALID_GOOGLE_TOKEN: 401,
    ErrorCode.GOOGLE_UNAVAILABLE: 503,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.WIPE_CONFLICT: 409,
    ErrorCode.INVALID_CHANGE: 422,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}


class ApiError(Exception):
    """An error that the client receives as an ErrorResponse. `message` must not contain a password, token or reset code."""

    def __init__(
        self, error_code: ErrorCode, message: str, *, change_index: int | None = None, retry_after_s: int | None = None
    ) -> None:
        super().__init__(message)
        self.error_code = error_code
        self.message = message
        self.change_index = change_index
        self.retry_after_s = retry_after_s


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "the account was deleted")
