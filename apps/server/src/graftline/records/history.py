"""Reads from the audit trail who wrote a record's fields, and when."""

import json
from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from pydantic import JsonValue
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from graftline.audit.models import audit_events


class Write(NamedTuple):
    """One applied change of a record. `field` is camelCase, or None for the record's creation."""

    field: str | None
    old_value: JsonValue
    user_id: str | None
    first_applied_at: datetime


def load_writes(session: Session, site_id: str, record_ids: Collection[str]) -> dict[str, list[Write]]:
    """Return the writes of each record, oldest first."""
    columns = audit_events.c
    first_applied_at = func.coalesce(columns.first_applied_at, columns.at)
    rows = session.execute(
        select(columns.entity_id, columns.field, columns.old_value, columns.user_id, first_applied_at)
        .where(columns.site_id == site_id, columns.entity_id.in_(record_ids), columns.is_applied)
        .order_by(columns.entity_id, columns.sequence)
    )
    writes = defaultdict(list)
    for record_id, field, old_value, user_id, time in rows:
        writes[record_id].append(Write(field, json.loads(old_value or "null"), user_id, time))
    return writes
