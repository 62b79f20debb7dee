from graftline.records.batch import Batch
from graftline.records.record_type import Edit, RecordT, RecordType
from graftline.records.registry import list_child_types


def add_strike(batch: Batch, edit: Edit, record_type: RecordType[RecordT], record: RecordT) -> None:
    change = batch.describe_change(edit, record_type, record, "strike")
    change.field = "status"
    change.old_value = record.status
    change.new_value = "struck"
    change.is_cascade = record_type is not edit.record_type
    # The first strike's reason and author are final. A second strike goes to the audit trail only.
    change.is_applied = record.is_active
    change.other_user_id = record.struck_by
    strike_values = {"status": "struck", "struck_reason": edit.reason, "struck_by": batch.author.id}
    batch.add_change(record_type, record.model_copy(update=strike_values), change)


def strike_record(batch: Batch, edit: Edit) -> None:
    add_strike(batch, edit, edit.record_type, batch.store.get_record(edit.record_type, edit.record_id))
    for child_type in list_child_types(edit.record_type):
        for child in batch.store.list_children(child_type, edit.record_id):
            if child.is_active:
                add_strike(batch, edit, child_type, child)
