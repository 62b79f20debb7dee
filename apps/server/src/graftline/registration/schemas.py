from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from graftline.registration.npi import Npi
from graftline.schemas import BLANK_AS_NONE, SINGLE_LINE, ApiModel, Name

ProviderName = Annotated[str, StringConstraints(max_length=300), SINGLE_LINE]


class RegistrationRequest(ApiModel):
    name: Name
    role: Name = Field(description="The user's job title, unrelated to their role in the site.")
    organization: Name
    npi: Annotated[Npi | None, BLANK_AS_NONE] = None
    provider_name: Annotated[ProviderName | None, BLANK_AS_NONE] = Field(
        default=None, description="The registry's name for `npi`, as the user confirmed it."
    )
    newsletter_opt_in: bool = False
    updates_opt_in: bool = False


class Registration(ApiModel):
    name: str
    role: str
    organization: str
    npi: str | None
    provider_name: str | None
    newsletter_opt_in: bool
    newsletter_opt_in_at: datetime | None
    updates_opt_in: bool
    updates_opt_in_at: datetime | None


class RegistrationReply(ApiModel):
    registration: Registration | None


class NpiMatch(ApiModel):
    npi: str
    provider_name: str | None
