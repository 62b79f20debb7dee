"""Builds one page of a pull as JSON text, without decoding its records."""

from datetime import datetime
from functools import cache

from sqlalchemy import Select, Table, bindparam, func, select
from sqlalchemy.orm import Session

from graftline.audit.restore import check_history
from graftline.auth.dependencies import SiteMember
from graftline.auth.models import Role, User
from graftline.records.json_rows import select_json
from graftline.records.models import TABLES_BY_API_NAME
from graftline.records.types.patient import IDENTIFIER_FIELDS
from graftline.sites.models import Site, Study
from graftline.sites.tenancy import select_in_site
from graftline.sync.schemas import PullPageHeader

# No two rows of a site share a sequence, so this also bounds the rows of a page. Smaller pages compress
# worse, because each repeats the ids of most current patients.
PAGE_SEQUENCE_COUNT = 10_000

PULLED_TABLES = {"studies": Study.__table__, "members": User.__table__, **TABLES_BY_API_NAME}
LAST_SEQUENCES_QUERY = select(
    *(
        select(func.max(table.c.sequence)).where(table.c.site_id == bindparam("site_id")).label(name)
        for name, table in PULLED_TABLES.items()
    )
)


def find_changed_tables(session: Session, site: Site, since: int) -> set[str]:
    """Return the names of the tables that changed after `since`. Most pulls need only one or two."""
    if since == site.sequence:
        return set()
    last_sequences = session.execute(LAST_SEQUENCES_QUERY, {"site_id": site.id}).mappings().one()
    return {name for name in PULLED_TABLES if (last_sequences[name] or 0) > since}


@cache
def build_page_query(table: Table, hidden_fields: tuple[str, ...]) -> Select[str]:
    return (
        select_json(table, bindparam("site_id"), hidden_fields)
        .where(table.c.sequence > bindparam("since"), table.c.sequence <= bindparam("cursor"))
        # gzip finds a repeated patient or toxicity id only within the last 32 KB.
        .order_by(table.c.patient_id, table.c.sequence)
    )


def read_records_json(session: Session, member: SiteMember, table: Table, since: int, cursor: int) -> str:
    hidden_fields = IDENTIFIER_FIELDS if member.role == Role.MONITOR else ()
    parameters = {"site_id": member.site_id, "since": since, "cursor": cursor}
    return f"[{','.join(session.scalars(build_page_query(table, hidden_fields), parameters).all())}]"


def list_changed_rows(
    session: Session, site: Site, model: type[Study | User], since: int, cursor: int
) -> list[object]:
    return list(
        session.scalars(select_in_site(model, site.id).where(model.sequence.between(since + 1, cursor)))
    )


def read_page_json(
    session: Session, member: SiteMember, since: int, history_id: str | None, now: datetime
) -> str:
    """Return the JSON text of a `PullPage`."""
    # Each query is bounded by this sequence, or a commit between two queries would be half in the page.
    site = session.get_one(Site, member.site_id)
    check_history(site, history_id, since)
    cursor = min(since + PAGE_SEQUENCE_COUNT, site.sequence)

    changed_tables = find_changed_tables(session, site, since)
    studies = list_changed_rows(session, site, Study, since, cursor) if "studies" in changed_tables else []
    members = list_changed_rows(session, site, User, since, cursor) if "members" in changed_tables else []
    json_by_table = {
        name: read_records_json(session, member, table, since, cursor) if name in changed_tables else "[]"
        for name, table in TABLES_BY_API_NAME.items()
    }
    if changed_tables:
        # A row that changed during those queries has moved to a later page, so this one is not the last.
        session.refresh(site, ["sequence"])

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
    records_json = ",".join(f'"{name}":{text}' for name, text in json_by_table.items())
    return header.model_dump_json().removesuffix("}") + ',"records":{' + records_json + "}}"
