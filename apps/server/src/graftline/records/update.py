"""Applies an update or a confirm. The last write to reach the server wins, field by field."""

from dataclasses import replace

from graftline.audit.chain import AuditChange
from graftline.records.batch import Batch
from graftline.records.record_type import Edit
from graftline.records.registry import list_child_types
from graftline.records.schemas import Record


def find_superseding_author(batch: Batch, edit: Edit, stored: Record, field: str | None) -> str | None:
    """For a replayed edit, return the author of the last write to `field` that originally came after it."""
    if edit.first_applied_at is None:
        return None
    later_writes = [
        write
        for record in edit.record_type.list_update_scope(batch, stored)
        for write in batch.list_writes(record.id, field)
        if write.first_applied_at > edit.first_applied_at
    ]
    return max(later_writes, key=lambda write: write.first_applied_at).user_id if later_writes else None


def resolve_field_change(batch: Batch, edit: Edit, stored: Record, name: str) -> AuditChange:
    """Decide whether the edit's value for the field `name` is applied, and whom it conflicts with."""
    change = batch.describe_field_change(edit, stored, stored.model_copy(update=edit.values), name)
    change.action = edit.action
    if not stored.is_active:
        change.is_applied = False
        change.other_user_id = stored.struck_by
    elif superseding_author_id := find_superseding_author(batch, edit, stored, change.field):
        change.is_applied = False
        change.other_user_id = superseding_author_id
    elif getattr(stored, name) not in (edit.shown_values[name], edit.values[name]):
        writes = batch.list_writes(stored.id, change.field)
        change.other_user_id = writes[-1].user_id if writes else stored.created_by
    return change


def check_merged_record(batch: Batch, edit: Edit, stored: Record, merged: Record) -> None:
    edit.record_type.check_update(batch, edit, stored, merged)
    # Phones replay in any order, so a record passes through invalid states on its way to the last valid one.
    if edit.is_replay:
        return
    edit.record_type.check_values(merged, batch.now)
    changed_values = {name: value for name, value in edit.values.items() if value != getattr(stored, name)}
    for child_type in list_child_types(edit.record_type):
        for child in batch.store.list_children(child_type, stored.id):
            if child.is_active:
                child_type.check_parent_update(child, changed_values)


def update_record(batch: Batch, edit: Edit) -> None:
    record_type = edit.record_type
    stored = record_type.get_update_target(batch, batch.store.get_record(record_type, edit.record_id))
    changes = {name: resolve_field_change(batch, edit, stored, name) for name in edit.values}
    applied_values = {name: value for name, value in edit.values.items() if changes[name].is_applied}
    merged = stored.model_copy(update=applied_values)
    if applied_values:
        check_merged_record(batch, edit, stored, merged)
    for change in changes.values():
        batch.add_change(record_type, merged, change)
    if applied_values:
        record_type.cascade_change(batch, replace(edit, values=applied_values), stored, merged)
