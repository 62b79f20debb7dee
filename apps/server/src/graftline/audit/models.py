from sqlalchemy import BigInteger, Boolean, Column, ForeignKey, Index, Integer, String, Table, Text

from graftline.database.columns import SHA256_TYPE, UUID_TYPE, Base, UtcDateTime
from graftline.sites.models import Site

audit_events = Table(
    "audit_events",
    Base.metadata,
    Column("site_id", UUID_TYPE, ForeignKey(Site.id), primary_key=True),
    Column("sequence", BigInteger, primary_key=True),
    Column("id", UUID_TYPE, nullable=False),
    Column("entity_type", String(32), nullable=False),
    Column("entity_id", UUID_TYPE, nullable=False),
    Column("parent_id", UUID_TYPE),
    Column("patient_id", UUID_TYPE),
    Column("action", String(32), nullable=False),
    Column("field", String(64)),
    # TEXT, because a JSON column would rewrite the text that `chain_hash` covers.
    Column("old_value", Text),
    Column("new_value", Text),
    Column("reason", String(500)),
    Column("user_id", UUID_TYPE),
    Column("at", UtcDateTime, nullable=False),
    Column("item_id", UUID_TYPE),
    Column("recorded_at", UtcDateTime),
    Column("first_applied_at", UtcDateTime),
    Column("version", Integer),
    Column("is_applied", Boolean, nullable=False),
    Column("is_cascade", Boolean, nullable=False),
    Column("is_conflict", Boolean, nullable=False),
    Column("other_user_id", UUID_TYPE),
    Column("chain_hash", SHA256_TYPE, nullable=False),
    Index(None, "site_id", "entity_id", "sequence"),
    Index(None, "site_id", "parent_id", "sequence"),
    Index(None, "site_id", "patient_id", "sequence"),
    Index(None, "site_id", "item_id"),
)
