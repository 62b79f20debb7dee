from datetime import datetime

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from graftline.auth.models import Role
from graftline.database.columns import SHA256_TYPE, UUID_TYPE, Base
from graftline.sites.models import Site


class Invitation(Base):
    """An open invitation. Accepting or revoking it deletes the row; the audit trail keeps its history."""

    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("site_id", "email"),)

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True)
    site_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(Site.id))
    email: Mapped[str] = mapped_column(String(254))
    role: Mapped[Role]
    code_hash: Mapped[str] = mapped_column(SHA256_TYPE, unique=True)
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
