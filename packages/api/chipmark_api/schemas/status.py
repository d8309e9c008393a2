from typing import Literal

from pydantic import BaseModel, Field

from chipmark_api.errors import ErrorCode


class ErrorResponse(BaseModel):
    error_code: ErrorCode
    message: str = Field(description="For developers; the app translates error_code.")
    change_index: int | None = Field(description="With invalid_change, the index of that change in the request.")


class HealthResponse(BaseModel):
    status: Literal["ok"]
