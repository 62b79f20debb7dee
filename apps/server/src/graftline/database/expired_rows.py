from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from graftline.auth.models import RefreshToken, ResetCode, User
from graftline.rate_limits.models import RateLimitCounter
from graftline.unlock_codes.models import UnlockCode


def delete_expired_rows(session: Session, now: datetime) -> None:
    """Reclaim space. Every reader checks `expires_at` itself, so nothing depends on this having run."""
    for model in (ResetCode, UnlockCode, RateLimitCounter):
        session.execute(delete(model).where(model.expires_at <= now))
    # A deactivated user's tokens stay, so that a phone learns of the deactivation however late it connects.
    active_user_ids = select(User.id).filter_by(is_active=True)
    session.execute(
        delete(RefreshToken).where(RefreshToken.expires_at <= now, RefreshToken.user_id.in_(active_user_ids))
    )
