from typing import Any

from graftline.records.record_type import RecordType
from graftline.records.types.acute_assessment import ACUTE_ASSESSMENT
from graftline.records.types.chronic_assessment import CHRONIC_ASSESSMENT
from graftline.records.types.comment import COMMENT
from graftline.records.types.drug_course import DRUG_COURSE
from graftline.records.types.patient import PATIENT
from graftline.records.types.score_entry import SCORE_ENTRY
from graftline.records.types.toxicity import TOXICITY

# Each type follows the types that its foreign keys refer to.
RECORD_TYPES: tuple[RecordType[Any], ...] = (
    PATIENT,
    TOXICITY,
    SCORE_ENTRY,
    COMMENT,
    ACUTE_ASSESSMENT,
    CHRONIC_ASSESSMENT,
    DRUG_COURSE,
)


def list_child_types(parent_type: RecordType[Any]) -> list[RecordType[Any]]:
    return [record_type for record_type in RECORD_TYPES if record_type.parent_type is parent_type]
