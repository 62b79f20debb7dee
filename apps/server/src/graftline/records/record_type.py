"""The interface between the generic write path and one kind of clinical record."""

from __future__ import annotations

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TYPE_CHECKING, Any, Generic, Literal, TypeVar

from sqlalchemy import Table

from graftline.audit.chain import AuditChange
from graftline.records.fields import StrictModel, TableName
from graftline.records.schemas import Record

if TYPE_CHECKING:
    from graftline.records.batch import Batch
    from graftline.records.store import RecordStore

RecordT = TypeVar("RecordT", bound=Record)
EditAction = Literal["create", "update", "strike", "confirm"]


@dataclass(kw_only=True)
class Edit:
    """A well-formed outbox item. The keys of `values` and `shown_values` are snake_case field names."""

    id: str
    record_type: RecordType[Any]
    action: EditAction
    record_id: str
    version: int
    values: dict[str, Any]
    shown_values: dict[str, Any]
    reason: str | None
    recorded_at: datetime
    first_applied_at: datetime | None

    @property
    def is_replay(self) -> bool:
        """Whether the server accepted this edit once already, and then lost it in a restore."""
        return self.first_applied_at is not None


class RecordType(Generic[RecordT]):
    """A subclass names its schemas and table, and overrides the hooks that its rules need.

    A hook refuses an edit by raising `ApiError` or `MissingRecordError`.
    """

    name: TableName
    table: Table
    payload_schema: type[StrictModel]
    record_schema: type[RecordT]
    updatable_fields: tuple[str, ...] = ()
    # The schemas of `previousValues` in a create and in a confirm, for a type that takes them.
    create_shown_schema: type[StrictModel] | None = None
    confirm_shown_schema: type[StrictModel] | None = None
    # The field that holds the `parentId` of the record's audit events.
    parent_field: str | None = None
    # The type that `parent_field` refers to, if striking that record strikes this one.
    parent_type: RecordType[Any] | None = None

    def get_parent_id(self, record: RecordT) -> str | None:
        return getattr(record, self.parent_field) if self.parent_field else None

    def load_related(self, store: RecordStore, edits: Sequence[Edit]) -> None:
        """Load what the hooks read besides each record of `edits`, its ancestors and its children."""

    def build_server_fields(self, batch: Batch, edit: Edit) -> dict[str, object]:
        """Return the fields of a new record that are neither in its payload nor in `Record`."""
        return {}

    def check_values(self, record: RecordT, now: datetime) -> None:
        """Check the fields of a new or merged record against each other."""

    def prepare_create(self, batch: Batch, edit: Edit, record: RecordT, change: AuditChange) -> None:
        """Check a new record against stored ones. The hook may complete `record` and its audit `change`."""

    def get_update_target(self, batch: Batch, record: RecordT) -> RecordT:
        """Return the record that an update addressed to `record` changes."""
        return record

    def list_update_scope(self, batch: Batch, record: RecordT) -> list[RecordT]:
        """Return the records that share their updatable fields with `record`, itself included."""
        return [record]

    def check_update(self, batch: Batch, edit: Edit, stored: RecordT, merged: RecordT) -> None:
        """Check an update against its author's rights and other stored records."""

    def check_parent_update(self, record: RecordT, changed_values: dict[str, Any]) -> None:
        """Check the values that an update changes in the parent of the active `record`."""

    def cascade_change(self, batch: Batch, edit: Edit, stored: RecordT | None, record: RecordT) -> None:
        """Make the changes that follow from a create (`stored` is None) or an update. It must not raise."""
