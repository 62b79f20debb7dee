from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from graftline.auth.access_tokens import InvalidTokenError
from graftline.auth.dependencies import SiteMember
from graftline.auth.models import User
from graftline.auth.sessions import require_active_account

MEMBERSHIP_QUERY = select(User.role, User.is_active).filter_by(id=bindparam("user_id"))


def require_unchanged_membership(session: Session, member: SiteMember) -> None:
    """Call it after `lock_site`: an admin can change `member` while the request waits for the lock."""
    user = session.connection().execute(MEMBERSHIP_QUERY, {"user_id": member.id}).one()
    require_active_account(user.is_active)
    if user.role != member.role:
        # The phone refreshes its session and repeats the request, which the new role then decides.
        raise InvalidTokenError
