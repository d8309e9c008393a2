from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, StrictBool, StrictInt, StringConstraints

from chipmark_api import limits
from chipmark_api.enums import Language, LeapResult, SessionMode, Zone
from chipmark_api.schemas.fields import WITHOUT_NUL_PATTERN, Timestamp

ClubName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=limits.MAX_CLUB_NAME_LENGTH, pattern=WITHOUT_NUL_PATTERN)
]
OffsetCm = Annotated[StrictInt, Field(ge=-limits.MAX_OFFSET_CM, le=limits.MAX_OFFSET_CM)]
SequenceNumber = Annotated[StrictInt, Field(ge=1, le=limits.MAX_SHOTS_PER_SESSION)]


class Profile(BaseModel):
    id: UUID
    weekly_goal: StrictInt = Field(ge=1, le=limits.MAX_WEEKLY_GOAL)
    language: Language | None
    created_at: Timestamp
    updated_at: Timestamp


class AccountProfile(Profile):
    wiped_at: Timestamp | None


class Club(BaseModel):
    id: UUID
    name: ClubName
    archived: StrictBool
    deleted: StrictBool
    created_at: Timestamp
    updated_at: Timestamp


class Shot(BaseModel):
    """A target shot has a zone and, unless it is holed, an offset. A Leap Frog shot has a leap_result and a ladder_no."""

    id: UUID
    seq: SequenceNumber
    x_cm: OffsetCm | None
    y_cm: OffsetCm | None
    zone: Zone | None
    leap_result: LeapResult | None
    ladder_no: SequenceNumber | None
    shot_at: Timestamp


class SessionFields(BaseModel):
    """A session without its shots."""

    id: UUID
    mode: SessionMode
    club_id: UUID
    distance_m: StrictInt = Field(ge=1, le=limits.MAX_DISTANCE_M)
    started_at: Timestamp
    utc_offset_minutes: StrictInt = Field(ge=-limits.MAX_UTC_OFFSET_MINUTES, le=limits.MAX_UTC_OFFSET_MINUTES)
    duration_s: StrictInt | None = Field(ge=0, le=limits.MAX_DURATION_S)
    status: Literal["saved"]
    updated_at: Timestamp
    deleted: Literal[False]


class PracticeSession(SessionFields):
    shots: list[Shot] = Field(min_length=1, max_length=limits.MAX_SHOTS_PER_SESSION, fail_fast=True)


class SessionTombstone(BaseModel):
    id: UUID
    deleted: Literal[True]
