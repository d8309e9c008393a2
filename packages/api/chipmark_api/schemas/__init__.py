from chipmark_api.schemas.auth import (
    GoogleSignInRequest,
    ResetCodeRequest,
    ResetConfirmRequest,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
)
from chipmark_api.schemas.changes import Change, ClubUpsert, ProfileUpsert, SessionDelete, SessionUpsert
from chipmark_api.schemas.export import CsvDelimiter, ExportDocument, ExportedShot, ExportFormat
from chipmark_api.schemas.rows import AccountProfile, Club, PracticeSession, Profile, SessionFields, SessionTombstone, Shot
from chipmark_api.schemas.status import ErrorResponse, HealthResponse
from chipmark_api.schemas.sync import Cursor, PullResponse, PushRequest, PushResponse, WipeRequest, WipeResponse

__all__ = [
    "AccountProfile",
    "SignInResponse",
    "Change",
    "Club",
    "ClubUpsert",
    "CsvDelimiter",
    "Cursor",
    "ErrorResponse",
    "ExportDocument",
    "ExportFormat",
    "ExportedShot",
    "GoogleSignInRequest",
    "HealthResponse",
    "PracticeSession",
    "Profile",
    "ProfileUpsert",
    "PullResponse",
    "PushRequest",
    "PushResponse",
    "ResetCodeRequest",
    "ResetConfirmRequest",
    "SessionDelete",
    "SessionFields",
    "SessionTombstone",
    "SessionUpsert",
    "Shot",
    "SignInRequest",
    "SignUpRequest",
    "WipeRequest",
    "WipeResponse",
]
