from datetime import datetime

from passlib.context import CryptContext
from sqlalchemy.orm import Session, sessionmaker

from graftline.auth.models import User
from graftline.errors import ApiError, ErrorCode

# Argon2id with 19 MiB a hash: the default of 64 MiB would let concurrent sign-ins exhaust memory.
PASSWORD_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def confirm_password(
    database: sessionmaker[Session], user_id: str, password: str, now: datetime, field: str = "password"
) -> None:
    """Check the password that a signed-in user entered again. Call it outside any transaction."""
    with database() as session:
        user = session.get_one(User, user_id)
    if not PASSWORD_CONTEXT.verify(password, user.password_hash):
        raise ApiError(403, ErrorCode.WRONG_PASSWORD, f"{field} is incorrect.", field)
