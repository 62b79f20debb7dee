from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from graftline.records.fields import SequenceNumber, TableName
from graftline.schemas import ApiModel, UuidString

EntityType = Literal[TableName, "signatures", "sites", "studies", "members", "invitations", "unlockCodes"]
AuditAction = Literal["create", "update", "strike", "comment", "confirm", "sign"]


class AuditEvent(ApiModel):
    id: str
    site_id: str
    sequence: int
    entity_type: EntityType
    entity_id: str
    parent_id: str | None = Field(description="The record's toxicityId or courseId.")
    patient_id: str | None
    action: AuditAction
    field: str | None
    old_value: str | None = Field(description="JSON text.")
    new_value: str | None = Field(description="JSON text.")
    reason: str | None
    user_id: str | None = Field(description="Null only for the event of a database restore.")
    at: datetime = Field(description="The server's time.")
    item_id: str | None = Field(description="The outbox item that caused the event.")
    recorded_at: datetime | None = Field(description="The phone's time.")
    first_applied_at: datetime | None = Field(description="Set if the item was replayed after a restore.")
    version: int | None = Field(description="The record version that the edit was made on.")
    is_applied: bool = Field(description="False if the edit came too late to change the record.")
    is_cascade: bool = Field(description="True if the server derived the change from the item's own.")
    is_conflict: bool
    other_user_id: str | None = Field(description="The author of the change that this one conflicts with.")
    chain_hash: str


class AuditQuery(ApiModel):
    """The narrowest of the given ids selects the events. Without one, the query covers the whole site."""

    record_id: UuidString | None = None
    patient_id: UuidString | None = None
    before: SequenceNumber | None = None
    limit: Annotated[int, Field(ge=1, le=1000)] = 50


class AuditPage(ApiModel):
    events: list[AuditEvent]
    next_before: int | None
