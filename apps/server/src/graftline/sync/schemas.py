from datetime import datetime
from functools import reduce
from operator import or_
from typing import Annotated, Literal

from pydantic import Field, PlainValidator

from graftline.auth.models import Role
from graftline.errors import ErrorReply
from graftline.records.fields import SequenceNumber, Timestamp
from graftline.records.types.acute_assessment import AcuteAssessment
from graftline.records.types.chronic_assessment import ChronicAssessment
from graftline.records.types.comment import Comment
from graftline.records.types.drug_course import DrugCourse
from graftline.records.types.patient import Patient
from graftline.records.types.score_entry import ScoreEntry
from graftline.records.types.toxicity import Toxicity
from graftline.schemas import ApiModel, UuidString
from graftline.signatures.schemas import Signature
from graftline.sites.schemas import Study
from graftline.sync.item_schemas import ITEM_SCHEMAS

MAXIMUM_ITEM_COUNT = 500

# OpenAPI shows the union, but `parse_item` validates each item, so that a bad one cannot fail its batch.
UnvalidatedItem = Annotated[
    object, PlainValidator(lambda item: item, json_schema_input_type=reduce(or_, ITEM_SCHEMAS.values()))
]


class PushRequest(ApiModel):
    user_id: UuidString
    history_id: UuidString | None
    items: Annotated[list[UnvalidatedItem], Field(max_length=MAXIMUM_ITEM_COUNT)]
    since: SequenceNumber | None = Field(default=None, description="The cursor of the pull that will follow.")


class ItemError(ErrorReply):
    status: int


class ItemResult(ApiModel):
    id: str = Field(description="Empty if the item has no valid id.")
    outcome: Literal["applied", "conflict", "blocked", "rejected"]
    error: ItemError | None = Field(description="Set if the outcome is rejected.")
    first_applied_at: Timestamp | None = Field(description="Set if the outcome is applied or conflict.")


class PushReplyHeader(ApiModel):
    history_id: str
    server_time: datetime
    results: list[ItemResult] = Field(description="In the order of the request's items.")


class PulledSite(ApiModel):
    id: str
    name: str


class PulledMember(ApiModel):
    id: str
    display_name: str
    role: Role
    is_active: bool
    sequence: int


class PulledRecords(ApiModel):
    patients: list[Patient]
    toxicities: list[Toxicity]
    score_entries: list[ScoreEntry]
    comments: list[Comment]
    acute_assessments: list[AcuteAssessment]
    chronic_assessments: list[ChronicAssessment]
    drug_courses: list[DrugCourse]
    signatures: list[Signature]


class PullPageHeader(ApiModel):
    history_id: str
    server_time: datetime
    since: int
    cursor: int = Field(description="The next request's `since`.")
    site_sequence: int
    has_more: bool
    site: PulledSite
    studies: list[Study]
    members: list[PulledMember]


class PullPage(PullPageHeader):
    """The studies, members and records whose sequence is above `since` and at most `cursor`."""

    records: PulledRecords


class PushReply(PushReplyHeader):
    page: PullPage | None = Field(
        description="What a pull from `since` returns after this push. Null if that is over 200 changes."
    )
