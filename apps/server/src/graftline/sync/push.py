"""Applies a batch of outbox items and gives each its own result."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, func, select

from graftline.audit.models import audit_events
from graftline.errors import ApiError
from graftline.records.batch import Batch
from graftline.records.record_type import Edit
from graftline.records.rules import MissingRecordError
from graftline.records.service import apply_edit, load_affected_records, save_batch
from graftline.sync.parse_item import MalformedItem
from graftline.sync.schemas import ItemError, ItemResult

ACCEPTED_ITEMS_QUERY = (
    select(
        audit_events.c.item_id,
        func.max(audit_events.c.is_conflict),
        func.min(func.coalesce(audit_events.c.first_applied_at, audit_events.c.at)),
    )
    .where(audit_events.c.site_id == bindparam("site_id"), audit_events.c.item_id.in_(bindparam("item_ids")))
    .group_by(audit_events.c.item_id)
)


def build_accepted_result(item_id: str, is_conflict: bool, first_applied_at: datetime) -> ItemResult:
    return ItemResult(
        id=item_id,
        outcome="conflict" if is_conflict else "applied",
        error=None,
        first_applied_at=first_applied_at,
    )


def build_blocked_result(item_id: str) -> ItemResult:
    return ItemResult(id=item_id, outcome="blocked", error=None, first_applied_at=None)


def build_rejected_result(item_id: str, error: ApiError) -> ItemResult:
    return ItemResult(
        id=item_id, outcome="rejected", error=ItemError.model_validate(error), first_applied_at=None
    )


def load_accepted_results(batch: Batch, item_ids: list[str]) -> dict[str, ItemResult]:
    """Return the results of the items that were accepted before. Each of them left an audit event."""
    parameters = {"site_id": batch.site.id, "item_ids": item_ids}
    rows = batch.session.connection().execute(ACCEPTED_ITEMS_QUERY, parameters)
    return {row.item_id: build_accepted_result(*row) for row in rows}


def apply_item(batch: Batch, item: Edit | MalformedItem) -> ItemResult:
    if isinstance(item, MalformedItem):
        return build_rejected_result(item.id, item.error)
    # Only a restore makes the server lose an accepted item, so no other item gets a replay's exemptions.
    if item.first_applied_at and not batch.is_before_restore(item.first_applied_at):
        item.first_applied_at = None
    first_change_index = len(batch.changes)
    try:
        apply_edit(batch, item)
    except MissingRecordError:
        return build_blocked_result(item.id)
    except ApiError as error:
        return build_rejected_result(item.id, error)
    is_conflict = any(change.is_conflict for change in batch.changes[first_change_index:])
    return build_accepted_result(item.id, is_conflict, item.first_applied_at or batch.now)


def push_items(batch: Batch, items: Sequence[Edit | MalformedItem]) -> list[ItemResult]:
    accepted_results = load_accepted_results(batch, [item.id for item in items])
    new_edits = [item for item in items if isinstance(item, Edit) and item.id not in accepted_results]
    load_affected_records(batch.store, new_edits)

    results = []
    waiting_record_ids: set[str] = set()
    for item in items:
        if item.id in accepted_results:
            result = accepted_results[item.id]
        elif isinstance(item, Edit) and item.record_id in waiting_record_ids:
            result = build_blocked_result(item.id)
        else:
            result = apply_item(batch, item)

        if result.outcome in ("applied", "conflict"):
            accepted_results[item.id] = result
        else:
            waiting_record_ids.add(item.record_id)
        results.append(result)

    save_batch(batch)
    return results
