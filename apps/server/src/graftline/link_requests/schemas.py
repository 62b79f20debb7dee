from datetime import datetime
from typing import Annotated

from fastapi import UploadFile
from pydantic import StringConstraints

from graftline.schemas import ApiModel, EmailAddress, Name


class LinkRequestForm(ApiModel):
    contact_name: Name
    contact_email: EmailAddress
    system_name: Name
    message: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=4000)]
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
