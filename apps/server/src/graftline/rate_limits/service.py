"""Counts attempts in MySQL, so the limits hold across API processes and while Redis is down.

A subject is an e-mail address or a user id, never an IP address, which a whole hospital can share.
"""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session, sessionmaker

from graftline.errors import ApiError, ErrorCode
from graftline.rate_limits.models import RateLimitCounter

WINDOW_MINUTES = 15


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int

    def hash_key(self, subject: str) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


SIGN_UP_LIMIT = RateLimit("sign-up", 10)
SIGN_IN_LIMIT = RateLimit("sign-in", 10)
PASSWORD_CONFIRMATION_LIMIT = RateLimit("password confirmation", 10)
RESET_REQUEST_LIMIT = RateLimit("reset request", 5)
RESET_CODE_LIMIT = RateLimit("reset code", 10)
INVITATION_MAIL_LIMIT = RateLimit("invitation mail", 50)
INVITATION_CODE_LIMIT = RateLimit("invitation code", 10)
UNLOCK_CODE_LIMIT = RateLimit("unlock code", 10)
NPI_LOOKUP_LIMIT = RateLimit("NPI lookup", 30)
LINK_REQUEST_LIMIT = RateLimit("link request", 5)


def count_attempt(database: sessionmaker[Session], limit: RateLimit, subject: str, now: datetime) -> None:
    """Count an attempt before it is made, and refuse it past `limit`.

    The count has its own transaction, so it survives the rollback of a failed attempt, and parallel
    attempts each get their own count.
    """
    key_hash = limit.hash_key(subject)
    window_end = now + timedelta(minutes=WINDOW_MINUTES)
    is_expired = RateLimitCounter.expires_at <= now
    statement = insert(RateLimitCounter).values(key_hash=key_hash, attempt_count=1, expires_at=window_end)
    # MySQL assigns from left to right, so expires_at must change last.
    assignments = [
        ("attempt_count", case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1)),
        ("expires_at", case((is_expired, statement.inserted.expires_at), else_=RateLimitCounter.expires_at)),
    ]
    with database.begin() as session:
        session.execute(statement.on_duplicate_key_update(assignments))
        attempt_count = session.get_one(RateLimitCounter, key_hash).attempt_count
    if attempt_count > limit.max_attempts:
        message = f"More than {limit.max_attempts} {limit.name} attempts in {WINDOW_MINUTES} minutes."
        raise ApiError(429, ErrorCode.RATE_LIMITED, message)


def clear_attempts(session: Session, limit: RateLimit, subject: str) -> None:
    session.execute(
        update(RateLimitCounter).filter_by(key_hash=limit.hash_key(subject)).values(attempt_count=0)
    )


def refund_attempt(session: Session, limit: RateLimit, subject: str) -> None:
    """Uncount one successful attempt, where a caller could succeed at will to clear its failed ones."""
    counter = update(RateLimitCounter).filter_by(key_hash=limit.hash_key(subject))
    session.execute(counter.values(attempt_count=RateLimitCounter.attempt_count - 1))
