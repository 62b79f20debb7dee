from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from graftline.database.columns import SHA256_TYPE, Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(SHA256_TYPE, primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
