"""Hashes and checks passwords. Hashing is slow, so callers do it outside their transaction."""

import unicodedata
from datetime import datetime

from passlib.context import CryptContext
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from graftline.auth.models import User
from graftline.errors import ApiError, ErrorCode
from graftline.rate_limits.service import PASSWORD_CONFIRMATION_LIMIT, clear_attempts, count_attempt

# Argon2id with 19 MiB a hash: the default of 64 MiB would let concurrent sign-ins exhaust memory.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect.")


def normalize_password(password: str) -> str:
    """Keyboards and password managers encode an accented letter as either one code point or two."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(normalize_password(password))


def is_correct_password(user: User, password: str) -> bool:
    return PASSWORD_CONTEXT.verify(normalize_password(password), user.password_hash)


def verify_credentials(database: sessionmaker[Session], email: str, password: str) -> User:
    with database() as session:
        user = session.scalar(select(User).filter_by(email=email))
    if user is None:
        # An unknown address must take as long as a wrong password.
        PASSWORD_CONTEXT.dummy_verify()
        raise InvalidCredentialsError
    if not is_correct_password(user, password):
        raise InvalidCredentialsError
    return user


def confirm_password(
    database: sessionmaker[Session], user_id: str, password: str, now: datetime, field: str = "password"
) -> User:
    """Check, under a rate limit, the password that a signed-in user entered again in `field`."""
    count_attempt(database, PASSWORD_CONFIRMATION_LIMIT, user_id, now)
    with database() as session:
        user = session.get_one(User, user_id)
    if not is_correct_password(user, password):
        raise ApiError(403, ErrorCode.WRONG_PASSWORD, f"{field} is incorrect.", field)
    with database.begin() as session:
        clear_attempts(session, PASSWORD_CONFIRMATION_LIMIT, user_id)
    return user
