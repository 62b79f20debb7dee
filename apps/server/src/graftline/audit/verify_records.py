"""Rebuilds each record from its audit events, independently of the write path, and compares the two."""

import json
from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import RowMapping, Table, exists, select
from sqlalchemy.orm import Session

from graftline.audit.models import audit_events
from graftline.audit.paging import read_pages
from graftline.records.fields import format_timestamp
from graftline.records.json_rows import select_json

CREATING_ACTIONS = ("create", "comment", "sign")
# These belong to the account, which exists before it joins a site.
UNAUDITED_FIELDS = {"members": ("email", "passwordHash", "createdAt")}


def get_event_values(event: RowMapping) -> dict[str, Any]:
    """Return the fields that an applied event sets in its record."""
    new_value = json.loads(event["new_value"] or "null")
    match event["action"]:
        case "sign":
            return dict(new_value)
        case "create" | "comment":
            return {
                "id": event["entity_id"],
                "siteId": event["site_id"],
                "patientId": event["patient_id"],
                "createdSequence": event["sequence"],
                "createdBy": event["user_id"],
                "createdAt": format_timestamp(event["first_applied_at"] or event["at"]),
                "status": "active",
                "struckReason": None,
                "struckBy": None,
                **new_value,
            }
        case "strike":
            return {"status": "struck", "struckReason": event["reason"], "struckBy": event["user_id"]}
        case _:
            return {event["field"]: new_value}


def rebuild_record(events: Sequence[RowMapping]) -> dict[str, Any]:
    record = {"sequence": events[-1]["sequence"], "version": len({event["item_id"] for event in events})}
    for event in events:
        record |= get_event_values(event)
    return record


def load_applied_events(
    session: Session, site_id: str, entity_type: str, record_ids: list[str]
) -> dict[str, list[RowMapping]]:
    query = (
        select(audit_events)
        .filter_by(site_id=site_id, entity_type=entity_type)
        .where(audit_events.c.entity_id.in_(record_ids))
        .order_by(audit_events.c.entity_id, audit_events.c.sequence)
    )
    events_by_record_id = defaultdict(list)
    for event in session.execute(query).mappings():
        if event["is_applied"]:
            events_by_record_id[event["entity_id"]].append(event)
    return events_by_record_id


def compare_record(stored: dict[str, Any], events: Sequence[RowMapping]) -> Iterator[str]:
    if not events:
        yield "has no audit event"
        return
    expected = rebuild_record(events)
    # Only field names are reported, because the values can be clinical data.
    if fields := sorted(field for field, value in stored.items() if value != expected.get(field)):
        yield f"differs from its audit events in {', '.join(fields)}"


def find_record_problems(session: Session, site_id: str, entity_type: str, table: Table) -> Iterator[str]:
    """Yield a line for each altered, added or removed row of `table`. The site's chain must be intact."""
    for rows in read_pages(session, select_json(table, site_id).add_columns(table.c.id), table.c.id):
        events = load_applied_events(session, site_id, entity_type, [row["id"] for row in rows])
        for row in rows:
            stored = json.loads(row["json"])
            for field in UNAUDITED_FIELDS.get(entity_type, ()):
                del stored[field]
            for problem in compare_record(stored, events.get(row["id"], [])):
                yield f"{table.name} row {row['id']} {problem}"

    has_row = exists().where(table.c.site_id == site_id, table.c.id == audit_events.c.entity_id)
    removed_ids = (
        select(audit_events.c.entity_id)
        .filter_by(site_id=site_id, entity_type=entity_type)
        .where(audit_events.c.action.in_(CREATING_ACTIONS), ~has_row)
    )
    for record_id in session.scalars(removed_ids):
        yield f"{table.name} row {record_id} is missing"
