from typing import Annotated

from sqlalchemy import Column, String

from graftline.audit.chain import AuditChange
from graftline.database.columns import UUID_TYPE
from graftline.records.batch import Batch
from graftline.records.fields import StrictModel, constrain_text
from graftline.records.record_type import Edit, RecordType
from graftline.records.schemas import Record
from graftline.records.tables import define_record_table, reference_record
from graftline.records.types.toxicity import TOXICITY, toxicities
from graftline.schemas import UuidString


class CommentPayload(StrictModel):
    patient_id: UuidString
    toxicity_id: UuidString
    text: Annotated[str, constrain_text(1000)]


class Comment(CommentPayload, Record):
    pass


comments = define_record_table(
    "comments",
    Column("toxicity_id", UUID_TYPE, nullable=False),
    Column("text", String(1000), nullable=False),
    reference_record("toxicity_id", toxicities),
)


class CommentType(RecordType[Comment]):
    name = "comments"
    table = comments
    payload_schema = CommentPayload
    record_schema = Comment
    parent_field = "toxicity_id"
    parent_type = TOXICITY

    def prepare_create(self, batch: Batch, edit: Edit, record: Comment, change: AuditChange) -> None:
        change.action = "comment"


COMMENT = CommentType()
