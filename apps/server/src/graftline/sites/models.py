from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from graftline.database.columns import SHA256_TYPE, UUID_TYPE, Base, generate_id

INITIAL_CHAIN_HASH = "0" * 64
CTCAE_VERSION = "5.0"


class AcuteCriteria(StrEnum):
    SEATTLE = auto()
    MAGIC = auto()


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
    # The sequence of the site's latest audit event. It changes only under `lock_site`.
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    history_id: Mapped[str] = mapped_column(UUID_TYPE, default=generate_id)
    last_chain_hash: Mapped[str] = mapped_column(SHA256_TYPE, default=INITIAL_CHAIN_HASH)
    created_at: Mapped[datetime]


class Study(Base):
    __tablename__ = "studies"
    __table_args__ = (Index(None, "site_id", "sequence"),)

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True)
    site_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(Site.id))
    name: Mapped[str] = mapped_column(String(120))
    protocol_no: Mapped[str | None] = mapped_column(String(60))
    ctcae_version: Mapped[str] = mapped_column(String(8))
    acute_criteria: Mapped[AcuteCriteria]
    sequence: Mapped[int] = mapped_column(BigInteger)
