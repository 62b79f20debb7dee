"""Turns one untrusted element of a push into an `Edit`."""

import re
from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from graftline.errors import ApiError, ErrorCode
from graftline.records.fields import StrictModel
from graftline.records.record_type import Edit
from graftline.records.registry import RECORD_TYPES
from graftline.records.rules import RuleError
from graftline.schemas import UUID_PATTERN
from graftline.sync.item_schemas import ITEM_SCHEMAS, OutboxItemBase

RECORD_TYPES_BY_NAME = {str(record_type.name): record_type for record_type in RECORD_TYPES}


@dataclass(frozen=True)
class MalformedItem:
    """An item that fails its schema. `id` and `record_id` are empty if they are malformed too."""

    id: str
    record_id: str
    error: ApiError


def convert_item_error(error: ValidationError) -> ApiError:
    detail = error.errors(include_input=False)[0]
    # An unknown key ends its location and is the caller's input, which no reply repeats.
    location = detail["loc"][:-1] if detail["type"] == "extra_forbidden" else detail["loc"]
    if len(location) > 1 and location[0] == "payload":
        location = location[1:]
    return ApiError(422, ErrorCode.INVALID_VALUE, detail["msg"], str(location[0]) if location else None)


def validate_item(fields: dict[str, object]) -> OutboxItemBase:
    table, action = fields.get("table"), fields.get("action")
    if not isinstance(table, str) or table not in RECORD_TYPES_BY_NAME:
        raise RuleError(ErrorCode.INVALID_VALUE, "table", "must name a writable table")
    if not isinstance(action, str) or (table, action) not in ITEM_SCHEMAS:
        raise RuleError(ErrorCode.INVALID_VALUE, "action", f"must be one that {table} takes")
    try:
        return ITEM_SCHEMAS[table, action].model_validate(fields)
    except ValidationError as error:
        raise convert_item_error(error) from None


def get_given_values(model: StrictModel | None) -> dict[str, Any]:
    if model is None:
        return {}
    given_names = model.model_fields_set
    return {name: value for name, value in vars(model).items() if name in given_names}


def build_edit(item: OutboxItemBase) -> Edit:
    shown_values = get_given_values(item.previous_values)
    # A confirm writes the value that the investigator saw, so no unseen value is ever confirmed.
    values = shown_values if item.action == "confirm" else get_given_values(item.payload)
    if item.action == "update" and not values:
        raise RuleError(ErrorCode.INVALID_VALUE, "payload", "must have at least one field")
    if item.action == "update" and values.keys() != shown_values.keys():
        raise RuleError(ErrorCode.INVALID_VALUE, "previousValues", "must have the same fields as payload")
    return Edit(
        id=item.id,
        record_type=RECORD_TYPES_BY_NAME[item.table],
        action=item.action,
        record_id=item.record_id,
        version=item.version,
        values=values,
        shown_values=shown_values,
        reason=item.reason,
        recorded_at=item.recorded_at,
        first_applied_at=item.first_applied_at,
    )


def read_uuid(value: object) -> str:
    return value if isinstance(value, str) and re.fullmatch(UUID_PATTERN, value) else ""


def parse_item(item: object) -> Edit | MalformedItem:
    fields = item if isinstance(item, dict) else {}
    try:
        return build_edit(validate_item(fields))
    except ApiError as error:
        return MalformedItem(read_uuid(fields.get("id")), read_uuid(fields.get("recordId")), error)
