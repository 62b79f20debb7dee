from collections.abc import Sequence
from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import Column, Date, ForeignKey, Index, String

from graftline.audit.chain import AuditChange
from graftline.database.columns import SHA256_TYPE, UUID_TYPE
from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.fields import CalendarDate, StrictModel, constrain_text
from graftline.records.record_type import Edit, RecordType
from graftline.records.rules import RuleError, check_not_future
from graftline.records.schemas import Record
from graftline.records.store import RecordStore
from graftline.records.tables import define_record_table
from graftline.schemas import HexDigest, UuidString
from graftline.sites.models import Study

# A monitor never receives these fields.
IDENTIFIER_FIELDS = ("mrnEnc", "mrnIndex", "dobEnc")

# Base64 of AES-GCM output. Its IV and tag alone take 40 characters, so a plaintext MRN is too short.
Ciphertext = Annotated[
    str, StringConstraints(min_length=40, max_length=512, pattern=r"^[A-Za-z0-9+/]+={0,2}$")
]
Initials = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=12, pattern=r"^(\p{L}\p{M}*){2,3}$")
]


class PatientPayload(StrictModel):
    study_id: UuidString
    subject_id: Annotated[str, constrain_text(40)]
    initials: Initials
    mrn_enc: Ciphertext | None
    mrn_index: HexDigest | None
    dob_enc: Ciphertext | None
    transplant_date: CalendarDate | None
    off_study_date: CalendarDate | None
    off_study_reason: Annotated[str, constrain_text(200)] | None


class Patient(PatientPayload, Record):
    pass


patients = define_record_table(
    "patients",
    Column("study_id", UUID_TYPE, ForeignKey(Study.id), nullable=False),
    # The collation lets the index find a subject ID in any letter case.
    Column("subject_id", String(40, collation="utf8mb4_unicode_520_ci"), nullable=False),
    Column("initials", String(12), nullable=False),
    Column("mrn_enc", String(512)),
    Column("mrn_index", SHA256_TYPE),
    Column("dob_enc", String(512)),
    Column("transplant_date", Date),
    Column("off_study_date", Date),
    Column("off_study_reason", String(200)),
    Index(None, "site_id", "subject_id"),
)


def get_enrollment_key(patient: Patient) -> tuple[str, str]:
    return patient.study_id, patient.subject_id.casefold()


def was_enrolled_before_restore(batch: Batch, patient: Patient) -> bool:
    writes = batch.list_writes(patient.id, None, "studyId", "subjectId")
    return all(batch.is_before_restore(write.first_applied_at) for write in writes)


def check_enrollment(batch: Batch, edit: Edit, patient: Patient) -> None:
    if patient.study_id not in batch.ctcae_versions_by_study_id:
        raise RuleError(ErrorCode.UNKNOWN_STUDY, "studyId", "must be a study of the site")
    enrollment_key = get_enrollment_key(patient)
    for other in batch.store.list_records(PATIENT):
        if get_enrollment_key(other) != enrollment_key or not other.is_active:
            continue
        # Both enrollments were accepted once, so the strike or update between them is yet to be replayed.
        if edit.is_replay and was_enrolled_before_restore(batch, other):
            continue
        message = "subjectId belongs to another active patient of the study."
        raise ApiError(409, ErrorCode.DUPLICATE_SUBJECT_ID, message, "subjectId")


class PatientType(RecordType[Patient]):
    name = "patients"
    table = patients
    payload_schema = PatientPayload
    record_schema = Patient
    updatable_fields = tuple(PatientPayload.model_fields)

    def load_related(self, store: RecordStore, edits: Sequence[Edit]) -> None:
        new_subject_ids = {edit.values["subject_id"] for edit in edits if "subject_id" in edit.values}
        edited_patients = (store.find_record(self, edit.record_id) for edit in edits)
        stored_subject_ids = {patient.subject_id for patient in edited_patients if patient}
        store.load_records(self, "subject_id", new_subject_ids | stored_subject_ids)

    def check_values(self, record: Patient, now: datetime) -> None:
        if (record.mrn_enc is None) != (record.mrn_index is None):
            raise RuleError(ErrorCode.INVALID_VALUE, "mrnIndex", "must be set together with mrnEnc")
        if (record.off_study_date is None) != (record.off_study_reason is None):
            raise RuleError(
                ErrorCode.INVALID_VALUE, "offStudyReason", "must be set together with offStudyDate"
            )
        check_not_future("offStudyDate", record.off_study_date, now)

    def prepare_create(self, batch: Batch, edit: Edit, record: Patient, change: AuditChange) -> None:
        check_enrollment(batch, edit, record)

    def check_update(self, batch: Batch, edit: Edit, stored: Patient, merged: Patient) -> None:
        if get_enrollment_key(merged) != get_enrollment_key(stored):
            check_enrollment(batch, edit, merged)


PATIENT = PatientType()
