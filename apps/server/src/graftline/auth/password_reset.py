from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from graftline.auth.mailed_codes import generate_code, hash_code
from graftline.auth.models import ResetCode, User
from graftline.errors import ApiError, ErrorCode
from graftline.mail.outgoing_mail import OutgoingMail

RESET_CODE_LIFETIME_MINUTES = 30

RESET_MAIL_TEXT = """\
To choose a new password, enter this code in Graftline.

Code: {code}

The code works once and expires in {lifetime_minutes} minutes.

If you did not ask for it, ignore this message. Your password has not changed.
"""


def issue_reset_code(session: Session, email: str, secret_key: SecretStr, now: datetime) -> str | None:
    """Store and return a new code, or return None if `email` has no active account."""
    user = session.scalar(select(User).filter_by(email=email, is_active=True))
    if user is None:
        return None
    code = generate_code()
    expires_at = now + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES)
    session.add(
        ResetCode(code_hash=hash_code(code, email, secret_key), user_id=user.id, expires_at=expires_at)
    )
    return code


def build_reset_mail(email: str, code: str) -> OutgoingMail:
    text = RESET_MAIL_TEXT.format(code=code, lifetime_minutes=RESET_CODE_LIFETIME_MINUTES)
    return OutgoingMail(recipient=email, subject="Reset your Graftline password", text=text)


def verify_reset_code(session: Session, email: str, code: str, secret_key: SecretStr, now: datetime) -> User:
    # The user is locked before the code is read, so of two parallel uses the second finds it deleted.
    user = session.scalar(select(User).filter_by(email=email).with_for_update())
    reset_code = session.get(ResetCode, hash_code(code, email, secret_key))
    if user is None or reset_code is None or reset_code.expires_at <= now:
        raise ApiError(400, ErrorCode.INVALID_CODE, "code is incorrect, used or expired.", "code")
    return user
