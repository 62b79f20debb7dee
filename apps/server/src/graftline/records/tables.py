"""The columns and keys that every record table has."""

from sqlalchemy import (
    BigInteger,
    Column,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    Integer,
    String,
    Table,
    UniqueConstraint,
)
from sqlalchemy.schema import SchemaItem

from graftline.database.columns import UUID_TYPE, Base, UtcDateTime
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
