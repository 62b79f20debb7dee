"""Derives one outbox item schema for each table and action from the record types."""

from collections.abc import Iterator
from typing import Annotated, Any, Literal

from pydantic import Field, create_model
from pydantic_core import MISSING

from graftline.records.fields import StrictModel, Timestamp, constrain_text
from graftline.records.record_type import EditAction, RecordType
from graftline.records.registry import RECORD_TYPES
from graftline.schemas import UuidString

MAXIMUM_REASON_LENGTH = 500
StrikeReason = Annotated[str, constrain_text(MAXIMUM_REASON_LENGTH, min_length=3)]


class EmptyPayload(StrictModel):
    pass


class OutboxItemBase(StrictModel):
    id: UuidString
    table: str
    action: EditAction
    record_id: UuidString
    version: Annotated[int, Field(ge=0, lt=2**31)]
    payload: StrictModel
    previous_values: StrictModel | None = None
    reason: Annotated[str, constrain_text(MAXIMUM_REASON_LENGTH)] | None = None
    recorded_at: Timestamp
    first_applied_at: Timestamp | None = Field(
        default=None, description="From the item's first result, when it is sent again after a restore."
    )


def build_update_schema(record_type: RecordType[Any]) -> type[StrictModel]:
    """Return a schema with the updatable fields of the payload, each of which may be absent."""
    payload_fields = record_type.payload_schema.model_fields
    fields: dict[str, Any] = {
        name: (payload_fields[name].rebuild_annotation(), MISSING) for name in record_type.updatable_fields
    }
    return create_model(f"{record_type.record_schema.__name__}Update", __base__=StrictModel, **fields)


def list_action_fields(record_type: RecordType[Any]) -> Iterator[tuple[EditAction, dict[str, Any]]]:
    """Yield each action of the type, with the definitions that narrow the fields of `OutboxItemBase`."""
    shown_in_create = record_type.create_shown_schema | None if record_type.create_shown_schema else None
    yield "create", {"payload": record_type.payload_schema, "previous_values": (shown_in_create, None)}
    yield "strike", {"payload": EmptyPayload, "previous_values": (None, None), "reason": StrikeReason}
    if record_type.updatable_fields:
        update_schema = build_update_schema(record_type)
        yield "update", {"payload": update_schema, "previous_values": update_schema}
    if record_type.confirm_shown_schema:
        yield "confirm", {"payload": EmptyPayload, "previous_values": record_type.confirm_shown_schema}


def build_item_schema(
    record_type: RecordType[Any], action: EditAction, action_fields: dict[str, Any]
) -> type[OutboxItemBase]:
    name = f"{record_type.record_schema.__name__}{action.title()}Item"
    fields: dict[str, Any] = {"table": Literal[record_type.name], "action": Literal[action], **action_fields}
    return create_model(name, __base__=OutboxItemBase, **fields)


ITEM_SCHEMAS: dict[tuple[str, str], type[OutboxItemBase]] = {
    (record_type.name, action): build_item_schema(record_type, action, action_fields)
    for record_type in RECORD_TYPES
    for action, action_fields in list_action_fields(record_type)
}
