from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from chipmark_api.limits import MAX_REQUEST_BODY_BYTES


class BodyLimitMiddleware:
    """Counts the request body as it streams in. FastAPI's max_body_size replies in plain text, without an error_code."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_REQUEST_BODY_BYTES:
                # FastAPI converts any other exception type to 400 while it reads the body.
                raise HTTPException(413, f"request body exceeds {MAX_REQUEST_BODY_BYTES} bytes")
            return message

        await self._app(scope, receive_within_limit, send)
