from datetime import UTC, datetime
from typing import Literal


def format_timestamp(value: datetime, *, timespec: Literal["milliseconds", "microseconds"] = "milliseconds") -> str:
    """With the default timespec, matches JavaScript's Date.toISOString, so that the app can compare timestamps as strings."""
    return value.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)
