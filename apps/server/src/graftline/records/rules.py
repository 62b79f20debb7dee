from datetime import date, datetime, timedelta

from graftline.errors import ApiError, ErrorCode

MAXIMUM_UTC_OFFSET = timedelta(hours=14)


class MissingRecordError(Exception):
    """An edit refers to a record that the site does not have, or not yet."""


class RuleError(ApiError):
    """A value breaks a clinical rule."""

    def __init__(self, code: ErrorCode, field: str, requirement: str) -> None:
        super().__init__(422, code, f"{field} {requirement}.", field)


def check_not_future(field: str, value: date | None, now: datetime) -> None:
    """Accept a date that has begun anywhere on Earth, since the server does not know the phone's zone."""
    if value is not None and value > (now + MAXIMUM_UTC_OFFSET).date():
        raise RuleError(ErrorCode.FUTURE_DATE, field, "must not be in the future")
