from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from chipmark_api.context import AppContext
from chipmark_api.errors import ApiError, ErrorCode
from chipmark_api.services import tokens


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    """uvicorn takes the address from X-Forwarded-For when the peer is a trusted proxy. A Unix socket peer has none."""
    return request.client.host if request.client else ""


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_request(context: Context, credentials: BearerCredentials) -> tokens.TokenClaims:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "the Authorization header has no bearer token")
    return tokens.verify_access_token(context, access_token=credentials.credentials)


Claims = Annotated[tokens.TokenClaims, Depends(authenticate_request)]
