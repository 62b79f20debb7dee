from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from graftline.auth.models import User
from graftline.database.columns import UUID_TYPE, Base, generate_id
from graftline.records.tables import reference_record
from graftline.records.types.toxicity import toxicities


class SeriousAlert(Base):
    """One investigator's mail about a serious toxicity. It is in MySQL so that no broker outage loses it."""

    __tablename__ = "serious_alerts"
    __table_args__ = (
        UniqueConstraint("site_id", "toxicity_id", "recipient_id"),
        reference_record("toxicity_id", toxicities),
    )

    id: Mapped[str] = mapped_column(UUID_TYPE, primary_key=True, default=generate_id)
    site_id: Mapped[str] = mapped_column(UUID_TYPE)
    toxicity_id: Mapped[str] = mapped_column(UUID_TYPE)
    recipient_id: Mapped[str] = mapped_column(UUID_TYPE, ForeignKey(User.id))
    created_at: Mapped[datetime]
    # Null once nothing is left to send.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
