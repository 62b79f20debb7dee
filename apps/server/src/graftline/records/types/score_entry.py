from datetime import date, datetime
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import Column, Date, SmallInteger

from graftline.audit.chain import AuditChange
from graftline.database.columns import UUID_TYPE
from graftline.errors import ErrorCode
from graftline.records.batch import Batch
from graftline.records.fields import CalendarDate, StrictModel
from graftline.records.record_type import Edit, RecordType
from graftline.records.rules import RuleError, check_not_future
from graftline.records.schemas import Record
from graftline.records.tables import define_record_table, reference_record
from graftline.records.types.toxicity import TOXICITY, Toxicity, get_toxicity_term_rules, toxicities
from graftline.schemas import UuidString

FATAL_GRADE = 5
FATAL_TOXICITY_VALUES = {"serious": True, "outcome": "fatal"}


class ScoreEntryPayload(StrictModel):
    patient_id: UuidString
    toxicity_id: UuidString
    grade: Annotated[int, Field(ge=1, le=5)]
    assessed_on: CalendarDate


class ScoreEntry(ScoreEntryPayload, Record):
    pass


score_entries = define_record_table(
    "score_entries",
    Column("toxicity_id", UUID_TYPE, nullable=False),
    Column("grade", SmallInteger, nullable=False),
    Column("assessed_on", Date, nullable=False),
    reference_record("toxicity_id", toxicities),
)


def precedes_every_onset(batch: Batch, assessed_on: date, toxicity: Toxicity) -> bool:
    """Former onset dates count too, because an offline phone may have shown one of them."""
    return assessed_on < toxicity.onset_date and all(
        assessed_on < date.fromisoformat(str(write.old_value))
        for write in batch.list_writes(toxicity.id, "onsetDate")
    )


class ScoreEntryType(RecordType[ScoreEntry]):
    name = "scoreEntries"
    table = score_entries
    payload_schema = ScoreEntryPayload
    record_schema = ScoreEntry
    parent_field = "toxicity_id"
    parent_type = TOXICITY

    def check_values(self, record: ScoreEntry, now: datetime) -> None:
        check_not_future("assessedOn", record.assessed_on, now)

    def prepare_create(self, batch: Batch, edit: Edit, record: ScoreEntry, change: AuditChange) -> None:
        toxicity = batch.store.get_record(TOXICITY, record.toxicity_id)
        if record.grade not in get_toxicity_term_rules(batch, toxicity).grades:
            raise RuleError(ErrorCode.UNDEFINED_GRADE, "grade", "must be defined for the toxicity's term")
        # A replayed score may rely on an earlier onset that another phone has yet to replay.
        if not edit.is_replay and precedes_every_onset(batch, record.assessed_on, toxicity):
            raise RuleError(ErrorCode.DATE_BEFORE_ONSET, "assessedOn", "must not precede onsetDate")

    def check_parent_update(self, record: ScoreEntry, changed_values: dict[str, Any]) -> None:
        if "onset_date" in changed_values and changed_values["onset_date"] > record.assessed_on:
            raise RuleError(ErrorCode.ONSET_AFTER_SCORE, "onsetDate", "must not follow a score's assessedOn")
        if record.grade == FATAL_GRADE:
            for field, value in FATAL_TOXICITY_VALUES.items():
                if field in changed_values and changed_values[field] != value:
                    raise RuleError(ErrorCode.GRADE_FIVE_IS_FATAL, field, "contradicts a score of grade 5")


SCORE_ENTRY = ScoreEntryType()
