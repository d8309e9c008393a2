from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, WithJsonSchema

from chipmark_api.limits import MAX_CHANGES_PER_PUSH
from chipmark_api.schemas.changes import Change
from chipmark_api.schemas.fields import BoundedDatetime, Timestamp
from chipmark_api.schemas.rows import AccountProfile, Club, PracticeSession, SessionTombstone

Cursor = Annotated[
    BoundedDatetime | None,
    BeforeValidator(lambda value: value or None),
    WithJsonSchema({"anyOf": [{"type": "string"}, {"type": "null"}]}),
]


class PushRequest(BaseModel):
    expected_wiped_at: Timestamp | None
    changes: list[Change] = Field(max_length=MAX_CHANGES_PER_PUSH, fail_fast=True)


class PushResponse(BaseModel):
    profile: AccountProfile
    clubs: list[Club]
    sessions: list[PracticeSession | SessionTombstone]


class PullResponse(PushResponse):
    cursor: str = Field(description="Opaque; the `since` of the next pull.")
    has_more: bool


class WipeRequest(BaseModel):
    expected_wiped_at: Timestamp | None


class WipeResponse(BaseModel):
    profile: AccountProfile
