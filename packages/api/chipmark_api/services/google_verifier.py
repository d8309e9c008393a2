from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from typing import Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Response
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from chipmark_api.errors import ApiError, ErrorCode

CERTIFICATE_TIMEOUT_S = 5
CLOCK_SKEW_S = 10

Transport = Callable[..., Response]


@dataclass(frozen=True)
class GoogleIdentity:
    subject: str
    email: str


class GoogleVerifier(Protocol):
    def verify_id_token(self, id_token: str) -> GoogleIdentity:
        """Raises ApiError with invalid_google_token or google_unavailable."""


def create_caching_transport() -> Transport:
    """google-auth's default transport fetches the certificates on every call, with a 120 s timeout."""
    return partial(Request(session=CacheControl(requests.Session())), timeout=CERTIFICATE_TIMEOUT_S)


@dataclass(frozen=True)
class GoogleIdTokenVerifier:
    client_ids: list[str]
    transport: Transport = field(default_factory=create_caching_transport)

    def verify_id_token(self, id_token: str) -> GoogleIdentity:
        try:
            claims = verify_oauth2_token(id_token, self.transport, audience=self.client_ids, clock_skew_in_seconds=CLOCK_SKEW_S)
        except TransportError as error:
            raise ApiError(ErrorCode.GOOGLE_UNAVAILABLE, "could not fetch Google's certificates") from error
        except (GoogleAuthError, ValueError, RecursionError):
            # RecursionError comes from deeply nested JSON in a token segment.
            # The cause is dropped because google-auth's messages can contain the token.
            raise ApiError(ErrorCode.INVALID_GOOGLE_TOKEN, "id_token failed verification") from None
        if claims.get("email_verified") is not True:
            raise ApiError(ErrorCode.INVALID_GOOGLE_TOKEN, "id_token has no verified email")
        return GoogleIdentity(subject=claims["sub"], email=claims["email"].lower())
