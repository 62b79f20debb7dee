from datetime import datetime, timedelta
from functools import cache

import jwt
from pydantic import SecretStr

from graftline.auth.models import User
from graftline.errors import ApiError, ErrorCode

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGNING_ALGORITHM = "HS256"


class InvalidTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, ErrorCode.INVALID_TOKEN, "The token is missing, invalid, expired or revoked.")


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)


def encode_access_token(user: User, refresh_token_id: str, secret_key: SecretStr, now: datetime) -> str:
    claims = {
        "sub": user.id,
        "siteId": user.site_id,
        "role": user.role,
        "sid": refresh_token_id,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(secret_key), SIGNING_ALGORITHM)


def verify_access_token(access_token: str, secret_key: SecretStr, now: datetime) -> str:
    """Check the signature and the expiry, and return the id of the session's refresh token."""
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(secret_key),
            [SIGNING_ALGORITHM],
            # PyJWT would compare `exp` with the system clock instead of `now`.
            options={"require": ["exp", "sid"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    if claims["exp"] <= now.timestamp():
        raise InvalidTokenError
    return str(claims["sid"])
