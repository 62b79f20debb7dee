"""The phone computes the severity. The server stores what the clinician saw."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field
from sqlalchemy import JSON, Column, Date, SmallInteger, String

from graftline.errors import ErrorCode
from graftline.records.fields import CalendarDate, StrictModel, check_distinct
from graftline.records.record_type import RecordType
from graftline.records.rules import RuleError, check_not_future
from graftline.records.schemas import Record
from graftline.records.tables import define_record_table, reference_record
from graftline.records.types.patient import patients
from graftline.schemas import UuidString

Organ = Literal["skin", "mouth", "eyes", "giTract", "liver", "lungs", "jointsFascia", "genitalTract"]
OrganScore = Annotated[int, Field(ge=0, le=3)]


class OrganScores(StrictModel):
    """Null means not assessed."""

    skin: OrganScore | None
    mouth: OrganScore | None
    eyes: OrganScore | None
    gi_tract: OrganScore | None
    liver: OrganScore | None
    lungs: OrganScore | None
    joints_fascia: OrganScore | None
    genital_tract: OrganScore | None


class ChronicAssessmentPayload(StrictModel):
    patient_id: UuidString
    date: CalendarDate
    scores: OrganScores
    fev1_pct: Annotated[int, Field(ge=5, le=200)] | None
    non_gvhd_organs: Annotated[list[Organ], Field(max_length=8), AfterValidator(check_distinct)]
    severity: Literal["none", "mild", "moderate", "severe"]


class ChronicAssessment(ChronicAssessmentPayload, Record):
    pass


chronic_assessments = define_record_table(
    "chronic_assessments",
    Column("date", Date, nullable=False),
    Column("scores", JSON, nullable=False),
    Column("fev1_pct", SmallInteger),
    Column("non_gvhd_organs", JSON, nullable=False),
    Column("severity", String(32), nullable=False),
    reference_record("patient_id", patients),
)


class ChronicAssessmentType(RecordType[ChronicAssessment]):
    name = "chronicAssessments"
    table = chronic_assessments
    payload_schema = ChronicAssessmentPayload
    record_schema = ChronicAssessment

    def check_values(self, record: ChronicAssessment, now: datetime) -> None:
        check_not_future("date", record.date, now)
        if all(score is None for _organ, score in record.scores):
            raise RuleError(ErrorCode.EMPTY_ASSESSMENT, "scores", "requires at least one organ score")


CHRONIC_ASSESSMENT = ChronicAssessmentType()
