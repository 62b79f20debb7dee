"""Appends to a site's hash-chained audit trail. No other module writes to `audit_events`."""

import hashlib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from operator import itemgetter
from typing import Any

from pydantic import JsonValue
from pydantic_core import to_json
from sqlalchemy.orm import Session

from graftline.audit.models import audit_events
from graftline.audit.schemas import AuditAction, EntityType
from graftline.database.bulk_insert import insert_rows
from graftline.database.columns import generate_id
from graftline.records.fields import format_timestamp
from graftline.sites.models import Site

# Stored hashes depend on this list and its order.
HASHED_COLUMNS = (
    "site_id",
    "sequence",
    "id",
    "entity_type",
    "entity_id",
    "parent_id",
    "patient_id",
    "action",
    "field",
    "old_value",
    "new_value",
    "reason",
    "user_id",
    "at",
    "item_id",
    "recorded_at",
    "first_applied_at",
    "version",
    "is_applied",
    "is_cascade",
    "is_conflict",
    "other_user_id",
)
get_hashed_values = itemgetter(*HASHED_COLUMNS)


@dataclass(kw_only=True)
class AuditChange:
    """An audit event before it has a position in the chain. `AuditEvent` describes the fields."""

    entity_type: EntityType
    entity_id: str
    action: AuditAction
    user_id: str | None
    field: str | None = None
    old_value: JsonValue = None
    new_value: JsonValue = None
    reason: str | None = None
    parent_id: str | None = None
    patient_id: str | None = None
    item_id: str | None = None
    recorded_at: datetime | None = None
    first_applied_at: datetime | None = None
    version: int | None = None
    is_applied: bool = True
    is_cascade: bool = False
    other_user_id: str | None = None

    @property
    def is_conflict(self) -> bool:
        return self.other_user_id is not None


def encode_value(value: JsonValue) -> str | None:
    return None if value is None else to_json(value).decode()


def compute_chain_hash(previous_hash: str, event: Mapping[Any, Any]) -> str:
    values = get_hashed_values(event)
    content = [format_timestamp(value) if isinstance(value, datetime) else value for value in values]
    return hashlib.sha256(previous_hash.encode() + to_json(content)).hexdigest()


def append_audit_events(session: Session, site: Site, changes: Sequence[AuditChange], now: datetime) -> None:
    """Store `changes` under the next sequences of `site`, which must come from `lock_site`."""
    if not changes:
        return
    events = []
    chain_hash = site.last_chain_hash
    for sequence, change in enumerate(changes, start=site.sequence + 1):
        event = vars(change) | {
            "site_id": site.id,
            "sequence": sequence,
            "id": generate_id(),
            "at": now,
            "old_value": encode_value(change.old_value),
            "new_value": encode_value(change.new_value),
            "is_conflict": change.is_conflict,
        }
        chain_hash = event["chain_hash"] = compute_chain_hash(chain_hash, event)
        events.append(event)
    insert_rows(session.connection(), audit_events, events)
    site.sequence += len(events)
    site.last_chain_hash = chain_hash
