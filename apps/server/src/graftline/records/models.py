"""The tables that phones pull. Each record type defines its own, in `types/`."""

from sqlalchemy import Table

from graftline.records.registry import RECORD_TYPES
from graftline.signatures.models import signatures

TABLES_BY_API_NAME: dict[str, Table] = {
    **{record_type.name: record_type.table for record_type in RECORD_TYPES},
    "signatures": signatures,
}
