from typing import Annotated

from pydantic import StringConstraints

from graftline.auth.models import Role
from graftline.schemas import BLANK_AS_NONE, SINGLE_LINE, ApiModel, EmailAddress

EnteredPassword = Annotated[str, StringConstraints(min_length=1, max_length=128)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]
MailedCode = Annotated[str, StringConstraints(min_length=1, max_length=64)]
# As long as an e-mail address, which is the default name.
DisplayName = Annotated[str, StringConstraints(min_length=1, max_length=254), SINGLE_LINE]


class User(ApiModel):
    id: str
    email: str
    display_name: str
    site_id: str | None
    role: Role | None


class Session(ApiModel):
    access_token: str
    refresh_token: str
    user: User


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    display_name: Annotated[DisplayName | None, BLANK_AS_NONE] = None


class SignInRequest(ApiModel):
    email: EmailAddress
    password: EnteredPassword


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, StringConstraints(max_length=128)]


class ResetRequest(ApiModel):
    email: EmailAddress


class ResetConfirmation(ApiModel):
    email: EmailAddress
    code: MailedCode
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword


class ProfileUpdate(ApiModel):
    display_name: DisplayName
