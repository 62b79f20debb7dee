"""Builds one page of a pull as JSON text, without decoding its records."""

from datetime import datetime
from functools import cache

from sqlalchemy import ColumnElement, Connection, FromClause, Select, Table, and_, bindparam, func, select

from graftline.audit.restore import check_history
from graftline.auth.dependencies import SiteMember
from graftline.auth.models import Role, User
from graftline.records.json_rows import build_json_column
from graftline.records.models import TABLES_BY_API_NAME
from graftline.records.types.patient import IDENTIFIER_FIELDS
from graftline.sites.models import Site, Study
from graftline.sites.tenancy import read_site_sequence
from graftline.sync.json_text import append_json_field
from graftline.sync.schemas import PullPageHeader

# No two rows of a site share a sequence, so this also bounds the rows of a page. Smaller pages compress
# worse, because each repeats the ids of most current patients.
PAGE_SEQUENCE_COUNT = 10_000


def build_page_condition(table: FromClause) -> ColumnElement[bool]:
    return and_(
        table.c.site_id == bindparam("site_id"),
        table.c.sequence > bindparam("since"),
        table.c.sequence <= bindparam("cursor"),
    )


PULLED_TABLES = {"studies": Study.__table__, "members": User.__table__, **TABLES_BY_API_NAME}
# It also gives the last sequence in each table, because most pulls need to read only one or two of them.
SITE_QUERY = select(
    Site.id,
    Site.name,
    Site.sequence,
    Site.history_id,
    *(
        select(func.max(table.c.sequence)).where(table.c.site_id == bindparam("site_id")).label(name)
        for name, table in PULLED_TABLES.items()
    ),
).where(Site.id == bindparam("site_id"))
STUDIES_QUERY = select(Study).where(build_page_condition(Study.__table__))
MEMBERS_QUERY = select(User).where(build_page_condition(User.__table__))


@cache
def build_records_query(table: Table, hidden_fields: tuple[str, ...]) -> Select[str]:
    return (
        select(build_json_column(table, hidden_fields))
        .where(build_page_condition(table))
        # gzip finds a repeated patient or toxicity id only within the last 32 KB.
        .order_by(table.c.patient_id, table.c.sequence)
    )


def read_page_json(
    connection: Connection, member: SiteMember, since: int, history_id: str | None, now: datetime
) -> str:
    """Return the JSON text of a `PullPage`."""
    site = connection.execute(SITE_QUERY, {"site_id": member.site_id}).one()
    check_history(site, history_id, since)
    changed_tables = {name for name in PULLED_TABLES if (getattr(site, name) or 0) > since}
    # Each query is bounded by this sequence, or a commit between two queries would be half in the page.
    cursor = min(since + PAGE_SEQUENCE_COUNT, site.sequence)
    parameters = {"site_id": site.id, "since": since, "cursor": cursor}

    studies = connection.execute(STUDIES_QUERY, parameters).all() if "studies" in changed_tables else []
    members = connection.execute(MEMBERS_QUERY, parameters).all() if "members" in changed_tables else []
    hidden_fields = IDENTIFIER_FIELDS if member.role == Role.MONITOR else ()
    table_texts = []
    for name, table in TABLES_BY_API_NAME.items():
        query = build_records_query(table, hidden_fields)
        record_texts = connection.scalars(query, parameters).all() if name in changed_tables else []
        table_texts.append(f'"{name}":[{",".join(record_texts)}]')
    # A row that changed during those queries has moved to a later page, so this one is not the last.
    site_sequence = read_site_sequence(connection, site.id) if changed_tables else site.sequence

    header = PullPageHeader(
        history_id=site.history_id,
        server_time=now,
        since=since,
        cursor=cursor,
        site_sequence=site_sequence,
        has_more=cursor < site_sequence,
        site=site,
        studies=studies,
        members=members,
    )
    return append_json_field(header, "records", "{" + ",".join(table_texts) + "}")
