from datetime import datetime

from graftline.auth.models import Role
from graftline.auth.schemas import MailedCode
from graftline.schemas import ApiModel, EmailAddress


class TeamMember(ApiModel):
    id: str
    email: str
    display_name: str
    role: Role
    is_active: bool


class Invitation(ApiModel):
    id: str
    email: str
    role: Role
    sent_at: datetime
    expires_at: datetime


class Team(ApiModel):
    members: list[TeamMember]
    invitations: list[Invitation]


class InvitationRequest(ApiModel):
    email: EmailAddress
    role: Role


class MemberUpdate(ApiModel):
    role: Role | None = None
    is_active: bool | None = None


class JoinRequest(ApiModel):
    code: MailedCode
