"""The field types that record schemas share. None of them converts between JSON types."""

import re
from datetime import UTC, date, datetime
from functools import lru_cache
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from graftline.schemas import ApiModel

TableName = Literal[
    "patients",
    "toxicities",
    "scoreEntries",
    "comments",
    "acuteAssessments",
    "chronicAssessments",
    "drugCourses",
]

DATE_PATTERN = re.compile(r"(19|20)\d\d-\d\d-\d\d", re.ASCII)
TIMESTAMP_PATTERN = re.compile(DATE_PATTERN.pattern + r"T\d\d:\d\d:\d\d(\.\d{1,6})?(Z|\+00:00)", re.ASCII)


class StrictModel(ApiModel):
    model_config = ConfigDict(strict=True, allow_inf_nan=False)


def parse_date(value: object) -> object:
    if not isinstance(value, str):
        return value
    if not DATE_PATTERN.fullmatch(value):
        raise ValueError("expected YYYY-MM-DD with a year from 1900 to 2099")
    return date.fromisoformat(value)


def parse_timestamp(value: object) -> object:
    if not isinstance(value, str):
        return value
    if not TIMESTAMP_PATTERN.fullmatch(value):
        raise ValueError("expected an ISO 8601 time in UTC with a year from 1900 to 2099")
    return datetime.fromisoformat(value)


@lru_cache
def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Trim the text, count its length in code points and refuse NUL."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def limit_decimal_places(place_count: int) -> AfterValidator:
    """Refuse a number that its DECIMAL column would round."""

    def check_decimal_places(value: float) -> float:
        if round(value, place_count) != value:
            raise ValueError(f"expected at most {place_count} decimal places")
        return value

    return AfterValidator(check_decimal_places)


def check_distinct(values: list[str]) -> list[str]:
    if len(set(values)) != len(values):
        raise ValueError("expected distinct items")
    return values


CalendarDate = Annotated[date, BeforeValidator(parse_date)]
Timestamp = Annotated[
    datetime,
    BeforeValidator(parse_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
# The upper bound is the largest integer that JavaScript represents exactly.
SequenceNumber = Annotated[int, Field(ge=0, lt=2**53)]
