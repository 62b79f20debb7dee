from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from graftline.database.columns import SHA256_TYPE, UUID_TYPE, Base, generate_id
from graftline.sites.models import Site


class Role(StrEnum):
    COORDINATOR = auto()
    INVESTIGATOR = auto()
    ADMIN = auto()
    MONITOR = auto()


class User(Base):
    """An account. `site_id` and `role` are null until it creates or joins a site."""

    __tablename__ = "users"
    __table_args__ = (Index(None, "site_id", "sequence"),)

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True, default=generate_id)
    email: Mapped[str] = mapped_column(String(254), unique=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    display_name: Mapped[str] = mapped_column(String(254))
    site_id: Mapped[str | None] = mapped_column(UUID_TYPE, ForeignKey(Site.id))
    role: Mapped[Role | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]


class RefreshToken(Base):
    """One signed-in session. Access tokens name it, so deleting the row revokes them too."""

    __tablename__ = "refresh_tokens"

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True)
    user_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(User.id))
    token_hash: Mapped[str] = mapped_column(SHA256_TYPE, unique=True)
    expires_at: Mapped[datetime]


class ResetCode(Base):
    __tablename__ = "reset_codes"

    code_hash: Mapped[str] = mapped_column(SHA256_TYPE, primary_key=True)
    user_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(User.id))
    expires_at: Mapped[datetime]
