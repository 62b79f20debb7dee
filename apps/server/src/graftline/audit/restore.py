"""Records that the database was restored from a backup."""

from datetime import datetime
from typing import Protocol

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from graftline.audit.chain import AuditChange, append_audit_events
from graftline.audit.models import audit_events
from graftline.database.columns import generate_id
from graftline.errors import ApiError, ErrorCode
from graftline.sites.models import Site
from graftline.sites.tenancy import lock_site

HISTORY_FIELD = "historyId"


class SiteHistory(Protocol):
    """A `Site`, or a row with these of its columns."""

    @property
    def history_id(self) -> str: ...

    @property
    def sequence(self) -> int: ...


def mark_site_restored(session: Session, site_id: str, now: datetime) -> None:
    """Give the site a new history id, which makes its phones replay their edits."""
    site = lock_site(session, site_id)
    previous_history_id, site.history_id = site.history_id, generate_id()
    change = AuditChange(
        entity_type="sites",
        entity_id=site.id,
        action="update",
        user_id=None,
        field=HISTORY_FIELD,
        old_value=previous_history_id,
        new_value=site.history_id,
    )
    append_audit_events(session, site, [change], now)


def mark_sites_restored(session: Session, now: datetime) -> int:
    """Mark every site, and return the site count."""
    site_ids = session.scalars(select(Site.id)).all()
    for site_id in site_ids:
        mark_site_restored(session, site_id, now)
    return len(site_ids)


def find_last_restore_time(session: Session, site_id: str) -> datetime | None:
    query = select(func.max(audit_events.c.at)).filter_by(
        site_id=site_id, entity_id=site_id, field=HISTORY_FIELD
    )
    restored_at: datetime | None = session.scalar(query)
    return restored_at


def check_history(site: SiteHistory, history_id: str | None, known_sequence: int = 0) -> None:
    """Refuse a caller whose `history_id` or `known_sequence` stems from before a restore."""
    if history_id not in (None, site.history_id) or known_sequence > site.sequence:
        raise ApiError(
            409, ErrorCode.HISTORY_CHANGED, "The database was restored since the caller's last pull."
        )
