"""Scopes queries to one site, and serializes that site's writes."""

from typing import TypeVar

from sqlalchemy import Connection, Select, bindparam, select
from sqlalchemy.orm import Session

from graftline.database.columns import Base
from graftline.errors import ApiError, ErrorCode
from graftline.sites.models import Site

Model = TypeVar("Model", bound=Base)

LOCK_SITE_QUERY = (
    select(Site)
    .filter_by(id=bindparam("site_id"))
    .with_for_update()
    .execution_options(populate_existing=True)
)
SITE_SEQUENCE_QUERY = select(Site.sequence).filter_by(id=bindparam("site_id"))


def lock_site(session: Session, site_id: str) -> Site:
    """Lock the site's row until the transaction ends, so that sequence order is commit order.

    Call it before any write: an insert that references the site takes a shared lock on the row, and two
    transactions that both upgrade theirs deadlock.
    """
    return session.scalars(LOCK_SITE_QUERY, {"site_id": site_id}).one()


def read_site_sequence(connection: Connection, site_id: str) -> int:
    return connection.scalars(SITE_SEQUENCE_QUERY, {"site_id": site_id}).one()


def select_in_site(model: type[Model], site_id: str) -> Select[Model]:
    return select(model).filter_by(site_id=site_id)


def get_in_site(session: Session, model: type[Model], site_id: str, row_id: str) -> Model:
    """Load a row by id. Another site's row gets the same 404 as a missing one."""
    row = session.scalar(select_in_site(model, site_id).filter_by(id=row_id))
    if row is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"{model.__name__} not found.")
    return row
