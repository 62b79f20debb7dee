"""The base model and the field types that every package's schemas share."""

import unicodedata
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, EmailStr, StringConstraints
from pydantic.alias_generators import to_camel

UUID_PATTERN = r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"


def normalize_email_address(address: str) -> str:
    # A mail header would decode "=?...?=" (RFC 2047) into arbitrary text, line breaks included.
    if "=?" in address:
        raise ValueError('the address must not contain "=?"')
    # Many SMTP servers refuse any other form, and by then the user has been told that the mail is sent.
    ascii_address = validate_email(address, check_deliverability=False).ascii_email
    if ascii_address is None:
        raise ValueError("the address must have only ASCII characters before the @")
    return ascii_address.lower()


def normalize_single_line(value: object) -> object:
    if not isinstance(value, str):
        return value
    line = " ".join(value.split())
    if any(unicodedata.category(character) == "Cc" for character in set(line)):
        raise ValueError("the text must not contain control characters")
    return line


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


SINGLE_LINE = BeforeValidator(normalize_single_line)
BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, StringConstraints(min_length=1, max_length=120), SINGLE_LINE]
UuidString = Annotated[str, StringConstraints(pattern=UUID_PATTERN)]
HexDigest = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
EmailAddress = Annotated[EmailStr, SINGLE_LINE, AfterValidator(normalize_email_address)]


class ApiModel(BaseModel):
    """A request or reply body: snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        extra="forbid",
    )
