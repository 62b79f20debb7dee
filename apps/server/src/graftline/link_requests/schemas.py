from datetime import datetime
from typing import Annotated

from fastapi import UploadFile
from pydantic import BeforeValidator, StringConstraints

from graftline.schemas import ApiModel, EmailAddress, Name


def normalize_line_breaks(value: object) -> object:
    """A form encodes each line break as CRLF, which the app counted as one character."""
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


MessageText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=4000),
    BeforeValidator(normalize_line_breaks),
]


class LinkRequestForm(ApiModel):
    contact_name: Name
    contact_email: EmailAddress
    system_name: Name
    message: MessageText
    attachment: UploadFile | None = None


class LinkRequest(ApiModel):
    id: str
    contact_name: str
    contact_email: str
    system_name: str
    message: str
    attachment_name: str | None
    created_at: datetime


class LinkRequestList(ApiModel):
    link_requests: list[LinkRequest]
