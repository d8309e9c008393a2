import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from chipmark_api import schemas
from chipmark_api.errors import STATUS_CODES, ApiError, ErrorCode

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    body = schemas.ErrorResponse(error_code=error.error_code, message=error.message, change_index=error.change_index)
    response = JSONResponse(body.model_dump(), status_code=STATUS_CODES[error.error_code])
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_s is not None:
        response.headers["Retry-After"] = str(error.retry_after_s)
    return response


def convert_validation_error(error: RequestValidationError) -> ApiError:
    """Reports the first failure without its `input`, which can hold a password or a lone surrogate."""
    failure = error.errors()[0]
    message = f"{'.'.join(map(str, failure['loc']))}: {failure['msg']}"
    match failure["loc"]:
        case ("body", "changes", int(change_index), *_):
            return ApiError(ErrorCode.INVALID_CHANGE, message, change_index=change_index)
        case ("body", "email"):
            return ApiError(ErrorCode.INVALID_EMAIL, message)
        case ("body", "reset_code"):
            return ApiError(ErrorCode.INVALID_RESET_CODE, message)
        case _:
            return ApiError(ErrorCode.INVALID_REQUEST, message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_code = ErrorCode.REQUEST_TOO_LARGE if error.status_code == 413 else ErrorCode.INVALID_REQUEST
        response = build_error_response(ApiError(error_code, error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable during %s %s: %s", request.method, request.url.path, error)
        return build_error_response(ApiError(ErrorCode.DATABASE_UNAVAILABLE, "the database did not respond"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, and uvicorn logs it.
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "internal server error"))
