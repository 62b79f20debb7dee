"""The `verify-audit` command."""

from collections.abc import Iterator
from typing import TextIO

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from graftline.audit.verify_chain import find_chain_problems
from graftline.audit.verify_records import find_record_problems
from graftline.auth.models import User
from graftline.database.columns import Base
from graftline.records.models import TABLES_BY_API_NAME
from graftline.sites.models import Site, Study

TABLES_BY_ENTITY_TYPE = {
    **TABLES_BY_API_NAME,
    "studies": Base.metadata.tables[Study.__tablename__],
    "members": Base.metadata.tables[User.__tablename__],
}


def find_site_problems(session: Session, site: Site) -> Iterator[str]:
    is_chain_intact = True
    for problem in find_chain_problems(session, site):
        is_chain_intact = False
        yield problem
    # The events of a broken chain are no evidence of what the records should hold.
    if is_chain_intact:
        for entity_type, table in TABLES_BY_ENTITY_TYPE.items():
            yield from find_record_problems(session, site.id, entity_type, table)


def verify_site(database: sessionmaker[Session], site_id: str, output: TextIO) -> int:
    with database() as session:
        # One snapshot lets the check run beside the API, without a lock.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        site = session.get_one(Site, site_id)
        problem_count = 0
        for problem in find_site_problems(session, site):
            problem_count += 1
            print(f"Site {site.id}: {problem}", file=output)
    if problem_count == 0:
        print(f"Site {site.id}: verified to event {site.sequence}, {site.last_chain_hash}", file=output)
    return problem_count


def verify_sites(database: sessionmaker[Session], output: TextIO) -> int:
    """Write a report on every site to `output`, and return the number of problems."""
    with database() as session:
        site_ids = session.scalars(select(Site.id).order_by(Site.id)).all()
    return sum(verify_site(database, site_id, output) for site_id in site_ids)
