from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from chipmark_api.schemas.rows import Club, Profile, SessionFields, Shot

ExportFormat = Literal["json", "csv"]
CsvDelimiter = Literal[",", ";"]


class ExportedShot(Shot):
    session_id: UUID


class ExportDocument(BaseModel):
    format_version: Literal[1]
    profile: Profile
    clubs: list[Club]
    sessions: list[SessionFields]
    shots: list[ExportedShot]
