"""What migrations share. Released migrations depend on these definitions, so they must not change."""

from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

UUID = mysql.CHAR(36, charset="ascii", collation="ascii_bin")
SHA256 = mysql.CHAR(64, charset="ascii", collation="ascii_bin")
DATETIME = mysql.DATETIME(fsp=6)


def create_table(name: str, *items: SchemaItem) -> None:
    """Create a table that compares text exactly, whatever the database's default collation is."""
    op.create_table(name, *items, mysql_engine="InnoDB", mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")
