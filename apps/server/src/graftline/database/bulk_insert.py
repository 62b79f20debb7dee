"""Inserts many rows as one JSON parameter.

With a VALUES list, PyMySQL escapes each cell in Python, which takes longer than MySQL needs to store it.
"""

from collections.abc import Iterable, Mapping
from functools import cache
from operator import itemgetter
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Boolean, Column, Connection, Integer, Table

from graftline.database.columns import UtcDateTime

# This many of the largest rows take under half of MySQL's default packet limit of 64 MB.
MAX_STATEMENT_ROW_COUNT = 1000


def define_json_column(column: Column[Any], index: int) -> str:
    """Read a cell as text where possible, so that only the INSERT converts it and refuses a bad value."""
    match column.type:
        case Boolean() | Integer():
            type_name = "BIGINT"
        case JSON():
            type_name = "JSON"
        case _:
            type_name = "LONGTEXT"
    return f"`{column.name}` {type_name} PATH '$[{index}]' ERROR ON ERROR"


def build_cell_sql(column: Column[Any]) -> str:
    cell = f"cells.`{column.name}`"
    return f"TRIM(TRAILING 'Z' FROM {cell})" if isinstance(column.type, UtcDateTime) else cell


@cache
def build_insert_sql(table: Table, updates_duplicates: bool) -> str:
    names = [f"`{column.name}`" for column in table.columns]
    definitions = [define_json_column(column, index) for index, column in enumerate(table.columns)]
    sql = (
        f"INSERT INTO {table.name} ({', '.join(names)})"
        f" SELECT {', '.join(map(build_cell_sql, table.columns))}"
        f" FROM JSON_TABLE(CONVERT(%s USING utf8mb4), '$[*]' COLUMNS ({', '.join(definitions)})) AS cells"
    )
    if not updates_duplicates:
        return sql
    return f"{sql} ON DUPLICATE KEY UPDATE {', '.join(f'{name} = VALUES({name})' for name in names)}"


def insert_rows(
    connection: Connection,
    table: Table,
    rows: Iterable[Mapping[str, object]],
    *,
    updates_duplicates: bool = False,
) -> None:
    """Each of `rows` must have every column of `table`, with its times in UTC."""
    get_cells = itemgetter(*table.columns.keys())
    cells_by_row = [get_cells(row) for row in rows]
    for start_index in range(0, len(cells_by_row), MAX_STATEMENT_ROW_COUNT):
        rows_json = to_json(cells_by_row[start_index : start_index + MAX_STATEMENT_ROW_COUNT])
        connection.exec_driver_sql(build_insert_sql(table, updates_duplicates), (rows_json,))
