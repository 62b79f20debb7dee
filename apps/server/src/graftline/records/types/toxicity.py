from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field
from sqlalchemy import JSON, Boolean, Column, Date, String

from graftline.audit.chain import AuditChange
from graftline.auth.models import Role
from graftline.database.columns import UUID_TYPE, UtcDateTime
from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.ctcae import TermRules, get_term_rules
from graftline.records.fields import CalendarDate, StrictModel, Timestamp, check_distinct, constrain_text
from graftline.records.record_type import Edit, RecordType
from graftline.records.rules import RuleError, check_not_future
from graftline.records.schemas import Record
from graftline.records.tables import define_record_table, reference_record
from graftline.records.types.patient import PATIENT, patients
from graftline.schemas import UuidString

Attribution = Literal["unrelated", "unlikely", "possible", "probable", "definite"]
Outcome = Literal["recovered", "recoveredWithSequelae", "recovering", "notRecovered", "fatal", "unknown"]
ActionTaken = Literal[
    "doseNotChanged",
    "doseReduced",
    "doseIncreased",
    "drugInterrupted",
    "drugWithdrawn",
    "notApplicable",
    "unknown",
]
SeriousCriterion = Literal[
    "death", "lifeThreatening", "hospitalization", "disability", "congenitalAnomaly", "medicallyImportant"
]

RECOVERED_OUTCOMES = ("recovered", "recoveredWithSequelae")
IMMUTABLE_FIELDS = ("patient_id", "term_code", "verbatim_term")


class ToxicityPayload(StrictModel):
    patient_id: UuidString
    term_code: Annotated[str, constrain_text(16)]
    verbatim_term: Annotated[str, constrain_text(200)] | None
    attribution: Attribution
    serious: bool
    onset_date: CalendarDate
    resolved_date: CalendarDate | None
    outcome: Outcome | None
    action_taken: ActionTaken | None
    expectedness: Literal["expected", "unexpected"] | None
    present_at_baseline: bool
    serious_criteria: Annotated[list[SeriousCriterion], Field(max_length=6), AfterValidator(check_distinct)]
    aware_at: Timestamp | None
    reported_at: Timestamp | None


class Toxicity(ToxicityPayload, Record):
    attribution_set_by: str


class ShownAttribution(StrictModel):
    attribution: Attribution


toxicities = define_record_table(
    "toxicities",
    Column("term_code", String(16), nullable=False),
    Column("verbatim_term", String(200)),
    Column("attribution", String(32), nullable=False),
    Column("attribution_set_by", UUID_TYPE, nullable=False),
    Column("serious", Boolean, nullable=False),
    Column("onset_date", Date, nullable=False),
    Column("resolved_date", Date),
    Column("outcome", String(32)),
    Column("action_taken", String(32)),
    Column("expectedness", String(32)),
    Column("present_at_baseline", Boolean, nullable=False),
    Column("serious_criteria", JSON, nullable=False),
    Column("aware_at", UtcDateTime),
    Column("reported_at", UtcDateTime),
    reference_record("patient_id", patients),
)


def get_toxicity_term_rules(batch: Batch, toxicity: Toxicity) -> TermRules:
    patient = batch.store.get_record(PATIENT, toxicity.patient_id)
    return get_term_rules(batch.ctcae_versions_by_study_id[patient.study_id], toxicity.term_code)


def truncate_to_minute(time: datetime) -> datetime:
    """Users enter times to the minute, while a time that defaults to the present has seconds too."""
    return time.replace(second=0, microsecond=0)


class ToxicityType(RecordType[Toxicity]):
    name = "toxicities"
    table = toxicities
    payload_schema = ToxicityPayload
    record_schema = Toxicity
    updatable_fields = tuple(name for name in ToxicityPayload.model_fields if name not in IMMUTABLE_FIELDS)
    confirm_shown_schema = ShownAttribution

    def build_server_fields(self, batch: Batch, edit: Edit) -> dict[str, object]:
        return {"attribution_set_by": batch.author.id}

    def check_values(self, record: Toxicity, now: datetime) -> None:
        check_not_future("onsetDate", record.onset_date, now)
        check_not_future("resolvedDate", record.resolved_date, now)
        check_not_future("awareAt", record.aware_at.date() if record.aware_at else None, now)
        check_not_future("reportedAt", record.reported_at.date() if record.reported_at else None, now)
        if record.resolved_date and record.resolved_date < record.onset_date:
            raise RuleError(ErrorCode.DATE_BEFORE_ONSET, "resolvedDate", "must not precede onsetDate")
        if record.outcome in RECOVERED_OUTCOMES and record.resolved_date is None:
            raise RuleError(ErrorCode.RESOLVED_DATE_REQUIRED, "resolvedDate", "is required by this outcome")
        if (
            record.aware_at
            and record.reported_at
            and record.reported_at < truncate_to_minute(record.aware_at)
        ):
            raise RuleError(ErrorCode.REPORTED_BEFORE_AWARE, "reportedAt", "must not precede awareAt")

    def prepare_create(self, batch: Batch, edit: Edit, record: Toxicity, change: AuditChange) -> None:
        if get_toxicity_term_rules(batch, record).requires_verbatim_term and record.verbatim_term is None:
            raise RuleError(ErrorCode.VERBATIM_TERM_REQUIRED, "verbatimTerm", "is required by this termCode")

    def check_update(self, batch: Batch, edit: Edit, stored: Toxicity, merged: Toxicity) -> None:
        may_attribute = batch.author.id == stored.attribution_set_by or batch.author.role == Role.INVESTIGATOR
        if merged.attribution != stored.attribution and not may_attribute:
            message = "Only attributionSetBy or an investigator can change attribution."
            raise ApiError(403, ErrorCode.ATTRIBUTION_LOCKED, message, "attribution")

    def cascade_change(self, batch: Batch, edit: Edit, stored: Toxicity | None, record: Toxicity) -> None:
        if stored is None or "attribution" not in edit.values:
            return
        # An investigator who writes the stored value confirms it; anyone else must not take it over that way.
        if batch.author.role == Role.INVESTIGATOR or stored.attribution != record.attribution:
            batch.cascade_value(edit, record, "attribution_set_by", batch.author.id)


TOXICITY = ToxicityType()
