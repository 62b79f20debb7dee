"""Builds one page of a pull as JSON text, without decoding its records."""

from datetime import datetime

from sqlalchemy import Table
from sqlalchemy.orm import Session

from graftline.audit.restore import check_history
from graftline.auth.dependencies import SiteMember
from graftline.auth.models import Role, User
from graftline.records.models import TABLES_BY_API_NAME
from graftline.records.tables import select_json
from graftline.records.types.patient import IDENTIFIER_FIELDS
from graftline.sites.models import Site, Study
from graftline.sites.tenancy import select_in_site
from graftline.sync.schemas import PullPageHeader

# No two rows of a site share a sequence, so this also bounds the rows of a page.
PAGE_SEQUENCE_COUNT = 5000


def read_records_json(session: Session, member: SiteMember, table: Table, sequences: range) -> str:
    if not sequences:
        return "[]"
    hidden_fields = IDENTIFIER_FIELDS if member.role == Role.MONITOR else ()
    query = (
        select_json(table, member.site_id, hidden_fields)
        .where(table.c.sequence.between(sequences[0], sequences[-1]))
        # gzip finds a repeated patient or toxicity id only within the last 32 KB.
        .order_by(table.c.patient_id, table.c.sequence)
    )
    return f"[{','.join(session.scalars(query).all())}]"


def list_changed_rows(
    session: Session, site_id: str, model: type[Study | User], sequences: range
) -> list[object]:
    if not sequences:
        return []
    query = select_in_site(model, site_id).where(model.sequence.between(sequences[0], sequences[-1]))
    return list(session.scalars(query))


def read_page_json(
    session: Session, member: SiteMember, since: int, history_id: str | None, now: datetime
) -> str:
    """Return the JSON text of a `PullPage`."""
    # Each query is bounded by this sequence, or a commit between two queries would be half in the page.
    site = session.get_one(Site, member.site_id)
    check_history(site, history_id, since)
    cursor = min(since + PAGE_SEQUENCE_COUNT, site.sequence)
    sequences = range(since + 1, cursor + 1)

    studies = list_changed_rows(session, site.id, Study, sequences)
    members = list_changed_rows(session, site.id, User, sequences)
    records_json = ",".join(
        f'"{name}":{read_records_json(session, member, table, sequences)}'
        for name, table in TABLES_BY_API_NAME.items()
    )
    if sequences:
        # A row that changed during those queries has moved to a later page, so this one is not the last.
        session.refresh(site)

    header = PullPageHeader(
        history_id=site.history_id,
        server_time=now,
        cursor=cursor,
        site_sequence=site.sequence,
        has_more=cursor < site.sequence,
        site=site,
        studies=studies,
        members=members,
    )
    return header.model_dump_json().removesuffix("}") + ',"records":{' + records_json + "}}"
