from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import ColumnElement, RowMapping, Select
from sqlalchemy.orm import Session

PAGE_ROW_COUNT = 1000


def read_pages(
    session: Session, query: Select[*tuple[Any, ...]], key: ColumnElement[Any]
) -> Iterator[Sequence[RowMapping]]:
    """Yield the rows of `query` in the order of the unique column `key`, in constant memory."""
    query = query.order_by(key).limit(PAGE_ROW_COUNT)
    rows = session.execute(query).mappings().all()
    while rows:
        yield rows
        rows = session.execute(query.where(key > rows[-1][key])).mappings().all()
