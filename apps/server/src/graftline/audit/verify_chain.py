from collections.abc import Iterator

from sqlalchemy import select
from sqlalchemy.orm import Session

from graftline.audit.chain import compute_chain_hash
from graftline.audit.models import audit_events
from graftline.audit.paging import read_pages
from graftline.sites.models import INITIAL_CHAIN_HASH, Site


def describe_missing_events(first_sequence: int, last_sequence: int) -> str:
    if first_sequence == last_sequence:
        return f"event {first_sequence} is missing"
    return f"events {first_sequence} to {last_sequence} are missing"


def find_chain_problems(session: Session, site: Site) -> Iterator[str]:
    sequence, chain_hash = 0, INITIAL_CHAIN_HASH
    for events in read_pages(
        session, select(audit_events).filter_by(site_id=site.id), audit_events.c.sequence
    ):
        for event in events:
            if event["sequence"] > sequence + 1:
                yield describe_missing_events(sequence + 1, event["sequence"] - 1)
            elif event["chain_hash"] != compute_chain_hash(chain_hash, event):
                yield f"event {event['sequence']} does not match its chain_hash"
            # Continuing from the stored hash reports one altered event once, not every event after it.
            sequence, chain_hash = event["sequence"], event["chain_hash"]

    # No later event covers the last one, so the site's row does.
    if sequence < site.sequence:
        yield describe_missing_events(sequence + 1, site.sequence)
    elif (sequence, chain_hash) != (site.sequence, site.last_chain_hash):
        yield f"event {sequence} does not match the site's sequence and last_chain_hash"
