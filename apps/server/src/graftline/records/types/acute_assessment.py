"""The phone computes the stages and the grade. The server stores what the clinician saw."""

from datetime import datetime
from typing import Annotated

from pydantic import Field
from sqlalchemy import Boolean, Column, Date, Numeric, SmallInteger, String

from graftline.errors import ErrorCode
from graftline.records.fields import CalendarDate, StrictModel, limit_decimal_places
from graftline.records.record_type import RecordType
from graftline.records.rules import RuleError, check_not_future
from graftline.records.schemas import Record
from graftline.records.tables import define_record_table, reference_record
from graftline.records.types.patient import patients
from graftline.schemas import UuidString
from graftline.sites.models import AcuteCriteria

Stage = Annotated[int, Field(ge=0, le=4)]


class AcuteAssessmentPayload(StrictModel):
    patient_id: UuidString
    date: CalendarDate
    # Strict mode would accept only the enum's members, not their string values.
    criteria: Annotated[AcuteCriteria, Field(strict=False)]
    skin_bsa_pct: Annotated[int, Field(ge=0, le=100)] | None
    has_bullae_or_desquamation: bool
    bilirubin_mg_dl: Annotated[float, Field(ge=0, le=50), limit_decimal_places(2)] | None
    stool_ml_day: Annotated[int, Field(ge=0, le=10_000)] | None
    upper_gi: bool
    has_severe_pain_or_ileus: bool
    pediatric_weight_kg: Annotated[float, Field(ge=1, le=150), limit_decimal_places(2)] | None
    skin_stage: Stage | None
    liver_stage: Stage | None
    gi_stage: Stage | None
    overall_grade: Annotated[int, Field(ge=0, le=4)]


class AcuteAssessment(AcuteAssessmentPayload, Record):
    pass


acute_assessments = define_record_table(
    "acute_assessments",
    Column("date", Date, nullable=False),
    Column("criteria", String(32), nullable=False),
    Column("skin_bsa_pct", SmallInteger),
    Column("has_bullae_or_desquamation", Boolean, nullable=False),
    Column("bilirubin_mg_dl", Numeric(4, 2)),
    Column("stool_ml_day", SmallInteger),
    Column("upper_gi", Boolean, nullable=False),
    Column("has_severe_pain_or_ileus", Boolean, nullable=False),
    Column("pediatric_weight_kg", Numeric(5, 2)),
    Column("skin_stage", SmallInteger),
    Column("liver_stage", SmallInteger),
    Column("gi_stage", SmallInteger),
    Column("overall_grade", SmallInteger, nullable=False),
    reference_record("patient_id", patients),
)


class AcuteAssessmentType(RecordType[AcuteAssessment]):
    name = "acuteAssessments"
    table = acute_assessments
    payload_schema = AcuteAssessmentPayload
    record_schema = AcuteAssessment

    def check_values(self, record: AcuteAssessment, now: datetime) -> None:
        check_not_future("date", record.date, now)
        if record.skin_stage is None and record.liver_stage is None and record.gi_stage is None:
            raise RuleError(ErrorCode.EMPTY_ASSESSMENT, "overallGrade", "requires at least one organ stage")


ACUTE_ASSESSMENT = AcuteAssessmentType()
