from collections.abc import Callable

from sqlalchemy import event
from sqlalchemy.orm import Session, UOWTransaction, sessionmaker

from graftline.sites.models import Site

FLUSHED_SEQUENCES_KEY = "flushed_site_sequences"


def listen_for_site_commits(database: sessionmaker[Session], on_commit: Callable[[str, int], object]) -> None:
    """Call `on_commit(site_id, sequence)` after each commit that changed a site's row.

    Every audited write advances `Site.sequence`, so no route has to announce its own changes.
    """

    @event.listens_for(database, "after_flush")
    def collect_sequences(session: Session, _flush_context: UOWTransaction) -> None:
        for row in session.dirty:
            if isinstance(row, Site):
                session.info.setdefault(FLUSHED_SEQUENCES_KEY, {})[row.id] = row.sequence

    @event.listens_for(database, "after_commit")
    def report_sequences(session: Session) -> None:
        for site_id, sequence in session.info.pop(FLUSHED_SEQUENCES_KEY, {}).items():
            on_commit(site_id, sequence)
