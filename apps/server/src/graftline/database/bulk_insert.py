"""Inserts many rows at once.

`Session.execute` builds several dictionaries for each row, which took a sixth of a large push's CPU time.
"""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any

from sqlalchemy import Column, Dialect, Table
from sqlalchemy.orm import Session

Rows = Sequence[Mapping[str, object]]


@cache
def build_insert_sql(table: Table, updates_duplicates: bool) -> str:
    names = [f"`{column.name}`" for column in table.columns]
    sql = f"INSERT INTO {table.name} ({', '.join(names)}) VALUES ({', '.join(['%s'] * len(names))})"
    if not updates_duplicates:
        return sql
    return f"{sql} ON DUPLICATE KEY UPDATE {', '.join(f'{name} = VALUES({name})' for name in names)}"


def convert_column_values(column: Column[Any], rows: Rows, dialect: Dialect) -> Iterable[object]:
    values = [row[column.name] for row in rows]
    convert_value = column.type.dialect_impl(dialect).bind_processor(dialect)
    return map(convert_value, values) if convert_value else values


def insert_rows(session: Session, table: Table, rows: Rows, *, updates_duplicates: bool = False) -> None:
    """Each of `rows` must have every column of `table`."""
    session.flush()
    connection = session.connection()
    values_by_column = [convert_column_values(column, rows, connection.dialect) for column in table.columns]
    sql = build_insert_sql(table, updates_duplicates)
    connection.exec_driver_sql(sql, list(zip(*values_by_column, strict=True)))
