"""Reads the audit trail in pages, newest first."""

import json

from sqlalchemy import ColumnElement, select, true, union
from sqlalchemy.orm import Session

from graftline.audit.chain import encode_value
from graftline.audit.models import audit_events
from graftline.audit.schemas import AuditEvent, AuditPage, AuditQuery
from graftline.auth.dependencies import SiteMember
from graftline.auth.models import Role
from graftline.records.types.patient import IDENTIFIER_FIELDS


def build_alternative_conditions(query: AuditQuery) -> list[ColumnElement[bool]]:
    """An event matches `query` if it meets any of the returned conditions, each of which has an index."""
    if query.record_id:
        return [audit_events.c.entity_id == query.record_id, audit_events.c.parent_id == query.record_id]
    if query.patient_id:
        return [audit_events.c.patient_id == query.patient_id]
    return [true()]


def list_page_sequences(session: Session, site_id: str, query: AuditQuery) -> list[int]:
    """Return the sequences of the page, newest first, and one more if a further page exists."""
    newest = select(audit_events.c.sequence).filter_by(site_id=site_id)
    if query.before is not None:
        newest = newest.where(audit_events.c.sequence < query.before)
    newest = newest.order_by(audit_events.c.sequence.desc()).limit(query.limit + 1)
    # With OR instead of UNION, MySQL would scan the site's whole trail.
    conditions = build_alternative_conditions(query)
    sequences = session.scalars(union(*(newest.where(condition) for condition in conditions)))
    return sorted(sequences, reverse=True)[: query.limit + 1]


def remove_identifiers(event: AuditEvent) -> None:
    if event.field in IDENTIFIER_FIELDS:
        event.old_value = event.new_value = None
    elif event.entity_type == "patients" and event.action == "create" and event.new_value:
        event.new_value = encode_value(json.loads(event.new_value) | dict.fromkeys(IDENTIFIER_FIELDS))


def read_audit_page(session: Session, member: SiteMember, query: AuditQuery) -> AuditPage:
    sequences = list_page_sequences(session, member.site_id, query)
    rows = session.execute(
        select(audit_events)
        .filter_by(site_id=member.site_id)
        .where(audit_events.c.sequence.in_(sequences[: query.limit]))
        .order_by(audit_events.c.sequence.desc())
    )
    events = [AuditEvent.model_validate(row._asdict()) for row in rows]
    if member.role == Role.MONITOR:
        for event in events:
            remove_identifiers(event)
    return AuditPage(events=events, next_before=events[-1].sequence if len(sequences) > query.limit else None)
