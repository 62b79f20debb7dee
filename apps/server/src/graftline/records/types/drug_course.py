"""A row is one dose entry. The entries of a course share `course_id`, the id of its first entry."""

from collections.abc import Iterable, Sequence
from datetime import date
from typing import Annotated, Literal

from pydantic import Field
from sqlalchemy import Column, Date, Index, Numeric, String

from graftline.audit.chain import AuditChange
from graftline.database.columns import UUID_TYPE
from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.fields import CalendarDate, StrictModel, constrain_text, limit_decimal_places
from graftline.records.record_type import Edit, RecordType
from graftline.records.rules import MissingRecordError, RuleError
from graftline.records.schemas import Record
from graftline.records.store import RecordStore
from graftline.records.tables import define_record_table, reference_record
from graftline.records.types.patient import patients
from graftline.schemas import UuidString

Dose = Annotated[float, Field(gt=0, le=1_000_000), limit_decimal_places(4)]
DoseUnit = Literal["mg", "mcg", "mg/kg", "mg/m2"]


class DrugCoursePayload(StrictModel):
    patient_id: UuidString
    course_id: UuidString
    drug: Annotated[str, constrain_text(100)]
    dose: Dose
    unit: DoseUnit
    route: Annotated[str, constrain_text(60)]
    frequency: Annotated[str, constrain_text(60)]
    start_date: CalendarDate
    stop_date: CalendarDate | None
    target_trough: Annotated[str, constrain_text(60)] | None
    notes: Annotated[str, constrain_text(1000)] | None


class DrugCourse(DrugCoursePayload, Record):
    change_reason: str | None


class ShownDose(StrictModel):
    dose: Dose
    unit: DoseUnit


drug_courses = define_record_table(
    "drug_courses",
    Column("course_id", UUID_TYPE, nullable=False),
    Column("drug", String(100), nullable=False),
    Column("dose", Numeric(11, 4), nullable=False),
    Column("unit", String(32), nullable=False),
    Column("route", String(60), nullable=False),
    Column("frequency", String(60), nullable=False),
    Column("start_date", Date, nullable=False),
    Column("stop_date", Date),
    Column("target_trough", String(60)),
    Column("notes", String(1000)),
    Column("change_reason", String(500)),
    reference_record("patient_id", patients),
    Index(None, "site_id", "course_id"),
)


def list_active_entries(batch: Batch, course_id: str) -> list[DrugCourse]:
    return [entry for entry in batch.store.list_children(DRUG_COURSE, course_id) if entry.is_active]


def find_latest_entry(entries: Iterable[DrugCourse]) -> DrugCourse | None:
    return max(entries, key=lambda entry: (entry.start_date, entry.created_sequence), default=None)


def check_stop_date(stop_date: date | None, entries: Iterable[DrugCourse]) -> None:
    """Only the course's start bounds the stop date: a course can stop before a planned dose begins."""
    if stop_date and stop_date < min(entry.start_date for entry in entries):
        raise RuleError(ErrorCode.STOP_BEFORE_START, "stopDate", "must not precede the course's startDate")


def describe_dose_change(batch: Batch, edit: Edit, record: DrugCourse, change: AuditChange) -> None:
    """Give `change` the dose that `record` replaces, or the unseen dose that it conflicts with."""
    entries = list_active_entries(batch, record.course_id)
    latest = find_latest_entry(entries)
    replaced = find_latest_entry(entry for entry in entries if entry.start_date <= record.start_date)
    if latest and edit.shown_values and edit.shown_values != {"dose": latest.dose, "unit": latest.unit}:
        change.other_user_id = latest.created_by
        replaced = latest
    if replaced:
        change.field = "dose"
        change.old_value = {"dose": replaced.dose, "unit": replaced.unit}


def join_course(batch: Batch, edit: Edit, record: DrugCourse) -> None:
    """Check a later entry against its course, and give it the course's stop date."""
    entries = batch.store.list_children(DRUG_COURSE, record.course_id)
    if not entries:
        raise MissingRecordError
    # A struck entry keeps the stop date that it had, so of those the last one struck is the most recent.
    newest = max(entries, key=lambda entry: (entry.is_active, entry.sequence))
    if (record.patient_id, record.drug) != (newest.patient_id, newest.drug):
        raise RuleError(ErrorCode.INVALID_VALUE, "courseId", "must be a course of the same patient and drug")
    # A replayed entry existed before the strikes, which another phone happened to replay first.
    if not newest.is_active and not edit.is_replay:
        raise ApiError(409, ErrorCode.COURSE_STRUCK, "Every entry of courseId is struck.", "courseId")
    record.stop_date = newest.stop_date or record.stop_date


class DrugCourseType(RecordType[DrugCourse]):
    name = "drugCourses"
    table = drug_courses
    payload_schema = DrugCoursePayload
    record_schema = DrugCourse
    updatable_fields = ("stop_date",)
    create_shown_schema = ShownDose
    parent_field = "course_id"

    def load_related(self, store: RecordStore, edits: Sequence[Edit]) -> None:
        course_ids = {edit.values["course_id"] for edit in edits if edit.action == "create"}
        course_ids.update(entry.course_id for entry in store.list_records(self))
        store.load_records(self, "course_id", course_ids)

    def build_server_fields(self, batch: Batch, edit: Edit) -> dict[str, object]:
        return {"change_reason": edit.reason}

    def prepare_create(self, batch: Batch, edit: Edit, record: DrugCourse, change: AuditChange) -> None:
        requested_stop_date = record.stop_date
        if record.course_id != record.id:
            join_course(batch, edit, record)
            describe_dose_change(batch, edit, record, change)
        check_stop_date(requested_stop_date, [record, *batch.store.list_children(self, record.course_id)])

    def get_update_target(self, batch: Batch, record: DrugCourse) -> DrugCourse:
        """The stop date belongs to the course, so it still applies if its entry was struck meanwhile."""
        if record.is_active:
            return record
        return find_latest_entry(list_active_entries(batch, record.course_id)) or record

    def list_update_scope(self, batch: Batch, record: DrugCourse) -> list[DrugCourse]:
        return batch.store.list_children(self, record.course_id)

    def check_update(self, batch: Batch, edit: Edit, stored: DrugCourse, merged: DrugCourse) -> None:
        if merged.stop_date is None:
            raise RuleError(ErrorCode.INVALID_VALUE, "stopDate", "cannot be cleared")
        if not edit.is_replay:
            check_stop_date(merged.stop_date, list_active_entries(batch, merged.course_id))

    def cascade_change(self, batch: Batch, edit: Edit, stored: DrugCourse | None, record: DrugCourse) -> None:
        for entry in list_active_entries(batch, record.course_id):
            batch.cascade_value(edit, entry, "stop_date", record.stop_date)


DRUG_COURSE = DrugCourseType()
