from datetime import datetime

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from graftline.auth.models import User
from graftline.database.columns import UUID_TYPE, Base

MAX_FILE_NAME_LENGTH = 120


class LinkRequest(Base):
    """A member's request to link their site to a record system."""

    __tablename__ = "link_requests"

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True)
    user_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(User.id))
    contact_name: Mapped[str] = mapped_column(String(120))
    contact_email: Mapped[str] = mapped_column(String(254))
    system_name: Mapped[str] = mapped_column(String(120))
    message: Mapped[str] = mapped_column(Text)
    attachment_name: Mapped[str | None] = mapped_column(String(MAX_FILE_NAME_LENGTH))
    # PyMySQL sends bytes as hex, which would take 10 MB past MariaDB's default packet limit of 16 MB.
    attachment_base64: Mapped[str | None] = mapped_column(MEDIUMTEXT, deferred=True)
    created_at: Mapped[datetime]
