from sqlalchemy import BigInteger, Column, ForeignKey, String, Table, UniqueConstraint

from graftline.database.columns import SHA256_TYPE, UUID_TYPE, Base, UtcDateTime
from graftline.records.tables import reference_record
from graftline.records.types.toxicity import toxicities
from graftline.sites.models import Site

signatures = Table(
    "signatures",
    Base.metadata,
    Column("site_id", UUID_TYPE, ForeignKey(Site.id), primary_key=True),
    Column("sequence", BigInteger, primary_key=True),
    Column("id", UUID_TYPE, nullable=False),
    Column("patient_id", UUID_TYPE, nullable=False),
    Column("toxicity_id", UUID_TYPE, nullable=False),
    Column("signed_by", UUID_TYPE, nullable=False),
    Column("signer_name", String(254), nullable=False),
    Column("signed_at", UtcDateTime, nullable=False),
    Column("meaning", String(200), nullable=False),
    Column("content_hash", SHA256_TYPE, nullable=False),
    Column("signed_sequence", BigInteger, nullable=False),
    UniqueConstraint("site_id", "id"),
    reference_record("toxicity_id", toxicities),
)
