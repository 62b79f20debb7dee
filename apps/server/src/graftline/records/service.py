"""The write path of clinical records: load, apply each edit in memory, save with the audit events."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any

from graftline.audit.chain import append_audit_events
from graftline.auth.models import Role
from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.create import create_record
from graftline.records.record_type import Edit, RecordType
from graftline.records.registry import RECORD_TYPES
from graftline.records.store import RecordStore
from graftline.records.strike import strike_record
from graftline.records.types.patient import PATIENT
from graftline.records.update import update_record


def load_affected_records(store: RecordStore, edits: Sequence[Edit]) -> None:
    """Load all that `edits` can read or change, in a number of queries that does not grow with them."""
    record_ids: defaultdict[RecordType[Any], set[str]] = defaultdict(set)
    changed_ids: defaultdict[RecordType[Any], set[str]] = defaultdict(set)
    for edit in edits:
        record_type = edit.record_type
        record_ids[record_type].add(edit.record_id)
        if edit.action != "create":
            changed_ids[record_type].add(edit.record_id)
        elif record_type is not PATIENT:
            record_ids[PATIENT].add(edit.values["patient_id"])
            if record_type.parent_type and record_type.parent_field:
                record_ids[record_type.parent_type].add(edit.values[record_type.parent_field])

    for record_type in RECORD_TYPES:
        store.load_records(record_type, "id", record_ids[record_type])
        if record_type.parent_type and record_type.parent_field:
            store.load_records(record_type, record_type.parent_field, changed_ids[record_type.parent_type])
        if edits_of_type := [edit for edit in edits if edit.record_type is record_type]:
            record_type.load_related(store, edits_of_type)


def apply_edit(batch: Batch, edit: Edit) -> None:
    """Add the edit's changes to `batch`, or raise `ApiError` or `MissingRecordError` and add none."""
    if batch.author.role == Role.MONITOR:
        raise ApiError(403, ErrorCode.FORBIDDEN, "The monitor role cannot write records.")
    if edit.action == "confirm" and batch.author.role != Role.INVESTIGATOR:
        raise ApiError(403, ErrorCode.FORBIDDEN, "The action confirm requires the investigator role.")
    match edit.action:
        case "create":
            create_record(batch, edit)
        case "update" | "confirm":
            update_record(batch, edit)
        case "strike":
            strike_record(batch, edit)


def save_batch(batch: Batch) -> None:
    batch.store.save_changed_records(RECORD_TYPES)
    append_audit_events(batch.session, batch.site, batch.changes, batch.now)
