from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.record_type import Edit
from graftline.records.rules import RuleError
from graftline.records.schemas import Record
from graftline.records.types.patient import PATIENT

# The event's own columns give these fields, so its `newValue` omits them.
METADATA_FIELDS = set(Record.model_fields)
STRIKE_FIELDS = {"status", "struck_reason", "struck_by"}


def build_record(batch: Batch, edit: Edit) -> Record:
    metadata = {
        "id": edit.record_id,
        "site_id": batch.author.site_id,
        "patient_id": edit.values.get("patient_id", edit.record_id),
        "version": 0,
        "sequence": batch.next_sequence,
        "created_sequence": batch.next_sequence,
        "status": "active",
        "struck_reason": None,
        "struck_by": None,
        "created_by": batch.author.id,
        "created_at": edit.first_applied_at or batch.now,
    }
    schema: type[Record] = edit.record_type.record_schema
    return schema.model_validate(edit.values | metadata | edit.record_type.build_server_fields(batch, edit))


def check_patient_is_active(batch: Batch, edit: Edit, record: Record) -> None:
    patient = batch.store.get_record(PATIENT, record.patient_id)
    # A replayed record existed before the strike, which another phone happened to replay first.
    if not patient.is_active and not edit.is_replay:
        raise ApiError(409, ErrorCode.PATIENT_STRUCK, "patientId refers to a struck patient.", "patientId")


def get_parent(batch: Batch, edit: Edit, record: Record) -> Record | None:
    parent_id = edit.record_type.get_parent_id(record)
    if edit.record_type.parent_type is None or parent_id is None:
        return None
    parent: Record = batch.store.get_record(edit.record_type.parent_type, parent_id)
    if parent.patient_id != record.patient_id:
        raise RuleError(ErrorCode.INVALID_VALUE, "patientId", "must equal the parent record's patientId")
    return parent


def create_record(batch: Batch, edit: Edit) -> None:
    record_type = edit.record_type
    if batch.store.find_record(record_type, edit.record_id):
        raise ApiError(409, ErrorCode.RECORD_EXISTS, "A record with this recordId exists.", "recordId")
    record = build_record(batch, edit)
    if record_type is not PATIENT:
        check_patient_is_active(batch, edit, record)
    parent = get_parent(batch, edit, record)
    record_type.check_values(record, batch.now)
    change = batch.describe_change(edit, record_type, record, "create")
    record_type.prepare_create(batch, edit, record, change)

    if parent and not parent.is_active:
        record = record.model_copy(update={name: getattr(parent, name) for name in STRIKE_FIELDS})
        change.other_user_id = parent.struck_by
    omitted_fields = METADATA_FIELDS if record.is_active else METADATA_FIELDS - STRIKE_FIELDS
    change.new_value = record.model_dump(mode="json", exclude=omitted_fields)
    batch.add_change(record_type, record, change)
    record_type.cascade_change(batch, edit, None, record)
