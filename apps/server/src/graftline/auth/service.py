from datetime import datetime

from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from graftline.auth.models import ResetCode, User
from graftline.auth.passwords import InvalidCredentialsError
from graftline.auth.sessions import end_all_sessions
from graftline.errors import ApiError, ErrorCode
from graftline.sites.editor import SiteEditor


def lock_user(session: Session, user_id: str) -> User:
    """Lock the user's row. A transaction that also locks a site must lock the site first."""
    return session.get_one(User, user_id, with_for_update=True, populate_existing=True)


def require_no_site(site_id: str | None) -> None:
    if site_id is not None:
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, "The account already belongs to a site.")


def create_user(
    session: Session, email: str, password_hash: str, display_name: str | None, now: datetime
) -> User:
    user = User(email=email, password_hash=password_hash, display_name=display_name or email, created_at=now)
    session.add(user)
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(409, ErrorCode.EMAIL_TAKEN, "email already has an account.", "email") from None
    return user


def lock_verified_user(session: Session, verified_user: User) -> User:
    """Reload `verified_user`, and refuse if the password was replaced while it was being verified."""
    user = lock_user(session, verified_user.id)
    if user.password_hash != verified_user.password_hash:
        raise InvalidCredentialsError
    return user


def replace_password(session: Session, user_id: str, password_hash: str) -> None:
    """Store `password_hash`, and revoke the user's sessions and reset codes."""
    user = lock_user(session, user_id)
    user.password_hash = password_hash
    end_all_sessions(session, user_id)
    session.execute(delete(ResetCode).filter_by(user_id=user_id))


def rename_user(session: Session, user_id: str, display_name: str, now: datetime) -> User:
    # The condition is in the statement, so a user who joins a site meanwhile is not renamed unaudited.
    session.execute(update(User).filter_by(id=user_id, site_id=None).values(display_name=display_name))
    user = session.get_one(User, user_id)
    if user.site_id is not None:
        editor = SiteEditor(session, user.site_id, user_id, now)
        editor.update_row("members", lock_user(session, user_id), {"display_name": display_name})
    return user
