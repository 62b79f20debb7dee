from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from graftline.auth.models import User
from graftline.database.columns import UUID_TYPE, Base


class Registration(Base):
    """A user's "Stay informed" form. An opt-in is stored as the time of consent, or null."""

    __tablename__ = "registrations"

    user_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(User.id), primary_key=True)
    name: Mapped[str] = mapped_column(String(120))
    role: Mapped[str] = mapped_column(String(120))
    organization: Mapped[str] = mapped_column(String(120))
    npi: Mapped[str | None] = mapped_column(String(10))
    provider_name: Mapped[str | None] = mapped_column(String(300))
    newsletter_opt_in_at: Mapped[datetime | None]
    updates_opt_in_at: Mapped[datetime | None]

    @property
    def newsletter_opt_in(self) -> bool:
        return self.newsletter_opt_in_at is not None

    @property
    def updates_opt_in(self) -> bool:
        return self.updates_opt_in_at is not None
