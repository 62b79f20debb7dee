"""Decides, in the transaction of a push, which serious adverse events the investigators are mailed about."""

from sqlalchemy import insert, select

from graftline.alerts.models import SeriousAlert
from graftline.auth.models import Role, User
from graftline.records.batch import Batch
from graftline.records.types.toxicity import TOXICITY


def find_newly_serious_ids(batch: Batch) -> set[str]:
    """A toxicity that the same batch strikes, or marks as not serious again, needs no alert."""
    flagged_ids = {
        change.entity_id for change in batch.changes if change.action == "create" or change.field == "serious"
    }
    return {
        toxicity.id
        for toxicity in batch.store.list_changed_records(TOXICITY)
        if toxicity.id in flagged_ids and toxicity.serious and toxicity.is_active
    }


def store_serious_alerts(batch: Batch) -> int:
    """Store the alerts that the saved `batch` calls for, at most once a toxicity. Return their number."""
    toxicity_ids = find_newly_serious_ids(batch)
    if not toxicity_ids:
        return 0
    session, site_id = batch.session, batch.site.id
    alerted_ids = session.scalars(
        select(SeriousAlert.toxicity_id)
        .filter_by(site_id=site_id)
        .where(SeriousAlert.toxicity_id.in_(toxicity_ids))
    ).all()
    recipient_ids = session.scalars(
        select(User.id).filter_by(site_id=site_id, role=Role.INVESTIGATOR, is_active=True)
    ).all()
    alerts = [
        {
            "site_id": site_id,
            "toxicity_id": toxicity_id,
            "recipient_id": recipient_id,
            "created_at": batch.now,
            "next_attempt_at": batch.now,
        }
        for toxicity_id in toxicity_ids.difference(alerted_ids)
        for recipient_id in recipient_ids
    ]
    if alerts:
        session.execute(insert(SeriousAlert), alerts)
    return len(alerts)
