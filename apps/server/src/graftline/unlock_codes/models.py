from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from graftline.database.columns import SHA256_TYPE, UUID_TYPE, Base
from graftline.sites.models import Site


class UnlockCodeKind(StrEnum):
    PAIRING = auto()
    RECOVERY = auto()


class UnlockCode(Base):
    """The site key, wrapped on a phone with a code that the server never sees."""

    __tablename__ = "unlock_codes"
    __table_args__ = (UniqueConstraint("site_id", "lookup_id"),)

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True)
    site_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(Site.id))
    kind: Mapped[UnlockCodeKind]
    lookup_id: Mapped[str] = mapped_column(SHA256_TYPE)
    wrapped_key: Mapped[str] = mapped_column(String(256))
    expires_at: Mapped[datetime | None]
