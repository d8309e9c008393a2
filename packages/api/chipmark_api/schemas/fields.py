from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, PlainSerializer

from chipmark_api.limits import MAX_TIMESTAMP, MIN_TIMESTAMP
from chipmark_api.timestamps import format_timestamp, truncate_to_milliseconds

# PostgreSQL cannot store NUL in text. pydantic itself rejects lone surrogates in a string that has constraints.
WITHOUT_NUL_PATTERN = r"^[^\x00]*$"


def validate_timestamp_range(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value <= MAX_TIMESTAMP:
        raise ValueError(f"year must be between {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year} in UTC")
    return value


BoundedDatetime = Annotated[AwareDatetime, AfterValidator(validate_timestamp_range)]

# Stored at the precision of the reply, so that the server and the app compare the same values.
Timestamp = Annotated[
    BoundedDatetime, AfterValidator(truncate_to_milliseconds), PlainSerializer(format_timestamp, when_used="json")
]
