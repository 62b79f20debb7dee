"""Reset and invitation codes: 60 random bits, written as XXXX-XXXX-XXXX in Crockford's base 32."""

import hmac
import secrets

from pydantic import SecretStr

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4
AMBIGUOUS_CHARACTERS = str.maketrans("OIL", "011")


def generate_code() -> str:
    groups = ("".join(secrets.choice(CODE_ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT))
    return "-".join(groups)


def normalize_code(entered_code: str) -> str:
    """Accept any letter case and separators, and the mail's whole "Code: ..." line."""
    code = entered_code.strip().upper().removeprefix("CODE:")
    return "".join(filter(str.isalnum, code)).translate(AMBIGUOUS_CHARACTERS)


def hash_code(code: str, email: str, secret_key: SecretStr) -> str:
    """Bind `code` to `email`. The key prevents guessing codes offline from a copy of the database."""
    message = f"{email}:{normalize_code(code)}"
    return hmac.new(secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
