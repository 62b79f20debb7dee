"""Starts, checks, refreshes and ends signed-in sessions."""

import hashlib
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import Connection, bindparam, delete, select, update
from sqlalchemy.orm import Session

from graftline.auth import schemas
from graftline.auth.access_tokens import InvalidTokenError, encode_access_token
from graftline.auth.models import RefreshToken, User
from graftline.database.columns import generate_id
from graftline.errors import ApiError, ErrorCode

SESSION_IDLE_TIMEOUT = timedelta(days=30)

# Every request runs it, and building a query costs about as much as running it.
SESSION_USER_QUERY = (
    select(User.id, User.email, User.display_name, User.site_id, User.role, User.is_active)
    .join(RefreshToken)
    .where(RefreshToken.id == bindparam("refresh_token_id"))
)


def require_active_account(is_active: bool) -> None:
    if not is_active:
        raise ApiError(401, ErrorCode.ACCOUNT_DEACTIVATED, "The account is deactivated.")


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def start_session(session: Session, user: User, secret_key: SecretStr, now: datetime) -> schemas.Session:
    require_active_account(user.is_active)
    refresh_token = secrets.token_urlsafe(32)
    stored_token = RefreshToken(
        id=generate_id(),
        user_id=user.id,
        token_hash=hash_refresh_token(refresh_token),
        expires_at=now + SESSION_IDLE_TIMEOUT,
    )
    session.add(stored_token)
    return build_session_reply(
        user, encode_access_token(user, stored_token.id, secret_key, now), refresh_token
    )


def renew_session(
    session: Session, refresh_token: str, secret_key: SecretStr, now: datetime
) -> schemas.Session:
    """Issue a new access token. `refresh_token` is not rotated, so a lost reply cannot sign the user out."""
    stored_token = session.scalar(
        select(RefreshToken).filter_by(token_hash=hash_refresh_token(refresh_token))
    )
    if stored_token is None:
        raise InvalidTokenError
    # Deactivation is reported before expiry, because only deactivation makes the phone remove its data.
    user = session.get_one(User, stored_token.user_id)
    require_active_account(user.is_active)
    if stored_token.expires_at <= now:
        raise InvalidTokenError
    session.execute(
        update(RefreshToken).filter_by(id=stored_token.id).values(expires_at=now + SESSION_IDLE_TIMEOUT)
    )
    return build_session_reply(
        user, encode_access_token(user, stored_token.id, secret_key, now), refresh_token
    )


def build_session_reply(user: User, access_token: str, refresh_token: str) -> schemas.Session:
    return schemas.Session(
        access_token=access_token, refresh_token=refresh_token, user=schemas.User.model_validate(user)
    )


def end_session(session: Session, refresh_token: str) -> None:
    session.execute(delete(RefreshToken).filter_by(token_hash=hash_refresh_token(refresh_token)))


def end_all_sessions(session: Session, user_id: str) -> None:
    session.execute(delete(RefreshToken).filter_by(user_id=user_id))


def get_session_user(connection: Connection, refresh_token_id: str) -> schemas.User:
    user = connection.execute(SESSION_USER_QUERY, {"refresh_token_id": refresh_token_id}).one_or_none()
    if user is None:
        raise InvalidTokenError
    require_active_account(user.is_active)
    return schemas.User.model_validate(user)
