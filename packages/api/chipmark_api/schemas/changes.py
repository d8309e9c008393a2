from typing import Annotated, Generic, Literal, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Discriminator, Tag, model_validator

from chipmark_api.schemas.rows import Club, PracticeSession, Profile
from chipmark_api.schemas.shot_rules import validate_shots

PayloadT = TypeVar("PayloadT", bound=Profile | Club | PracticeSession)


class Upsert(BaseModel, Generic[PayloadT]):
    row_id: UUID
    op: Literal["upsert"]
    payload: PayloadT

    @model_validator(mode="after")
    def validate_row_id(self) -> Self:
        if self.row_id != self.payload.id:
            raise ValueError(f"row_id {self.row_id} differs from payload.id {self.payload.id}")
        return self


class ProfileUpsert(Upsert[Profile]):
    table: Literal["profiles"]


class ClubUpsert(Upsert[Club]):
    table: Literal["clubs"]


class SessionUpsert(Upsert[PracticeSession]):
    table: Literal["sessions"]
    payload: Annotated[PracticeSession, AfterValidator(validate_shots)]


class SessionDelete(BaseModel):
    table: Literal["sessions"]
    row_id: UUID
    op: Literal["delete"]


def get_change_tag(change: object) -> str | None:
    """Selects the union member, so that a validation error describes that member alone."""
    fields = dict(change) if isinstance(change, BaseModel) else change
    match fields:
        case {"table": "profiles" | "clubs" | "sessions" as table, "op": "upsert" | "delete" as op}:
            return f"{op}_{table}"
        case _:
            return None


Change = Annotated[
    Annotated[ProfileUpsert, Tag("upsert_profiles")]
    | Annotated[ClubUpsert, Tag("upsert_clubs")]
    | Annotated[SessionUpsert, Tag("upsert_sessions")]
    | Annotated[SessionDelete, Tag("delete_sessions")],
    Discriminator(
        get_change_tag,
        custom_error_type="unsupported_change",
        custom_error_message="table must be profiles, clubs or sessions; op must be upsert, or delete for sessions",
    ),
]
