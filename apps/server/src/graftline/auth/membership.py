from sqlalchemy.orm import Session

from graftline.auth.access_tokens import InvalidTokenError
from graftline.auth.dependencies import SiteMember
from graftline.auth.models import User
from graftline.auth.sessions import require_active_user


def require_unchanged_membership(session: Session, member: SiteMember) -> None:
    """Call it after `lock_site`: an admin can change `member` while the request waits for the lock."""
    user = session.get_one(User, member.id)
    require_active_user(user)
    if user.role != member.role:
        # The phone refreshes its session and repeats the request, which the new role then decides.
        raise InvalidTokenError
