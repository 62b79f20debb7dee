"""Defines record tables, and converts between their rows and the API's JSON."""

from collections.abc import Iterable
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    ColumnElement,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Integer,
    Select,
    String,
    Table,
    UniqueConstraint,
    func,
    null,
    select,
    true,
)
from sqlalchemy.schema import SchemaItem

from graftline.database.columns import UUID_TYPE, Base, UtcDateTime
from graftline.schemas import ApiModel
from graftline.sites.models import Site


def define_record_table(name: str, *items: SchemaItem) -> Table:
    return Table(
        name,
        Base.metadata,
        # InnoDB stores rows in primary key order, so inserts append and a pull reads adjacent rows.
        Column("site_id", UUID_TYPE, ForeignKey(Site.id), primary_key=True),
        Column("created_sequence", BigInteger, primary_key=True),
        Column("id", UUID_TYPE, nullable=False),
        Column("patient_id", UUID_TYPE, nullable=False),
        Column("version", Integer, nullable=False),
        Column("sequence", BigInteger, nullable=False),
        Column("status", String(32), nullable=False),
        Column("struck_reason", String(500)),
        Column("struck_by", UUID_TYPE),
        Column("created_by", UUID_TYPE, nullable=False),
        Column("created_at", UtcDateTime, nullable=False),
        *items,
        # An id is unique only within its site: a collision across sites would reveal the other record.
        UniqueConstraint("site_id", "id"),
        Index(None, "site_id", "sequence"),
    )


def reference_record(column_name: str, table: Table) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(["site_id", column_name], [table.c.site_id, table.c.id])


def build_rows(table: Table, records: Iterable[ApiModel]) -> list[dict[str, object]]:
    """Rename only the top-level keys: the content of a JSON column keeps the API's camelCase."""
    column_names = {to_camel(column.name): column.name for column in table.columns}
    return [
        {column_names[field]: value for field, value in record.model_dump().items()} for record in records
    ]


def convert_to_json_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, Boolean):
        # The column itself is a TINYINT, which JSON_OBJECT would write as 0 or 1.
        return column.is_(true())
    if isinstance(column.type, UtcDateTime):
        return func.date_format(column, "%Y-%m-%dT%H:%i:%s.%fZ")
    return column


@cache
def build_json_object(table: Table, hidden_fields: tuple[str, ...]) -> ColumnElement[str]:
    arguments: list[object] = []
    for column in table.columns:
        field = to_camel(column.name)
        arguments += [field, null() if field in hidden_fields else convert_to_json_value(column)]
    return func.json_object(*arguments, type_=String).label("json")


def select_json(table: Table, site_id: str, hidden_fields: tuple[str, ...] = ()) -> Select[str]:
    """Select the site's rows as the API's JSON text, with null in `hidden_fields`.

    MySQL builds the text because PyMySQL decodes each cell in Python, which would dominate a pull.
    """
    return select(build_json_object(table, hidden_fields)).where(table.c.site_id == site_id)
