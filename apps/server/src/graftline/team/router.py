from typing import Annotated

from fastapi import APIRouter, Path

from graftline.auth.dependencies import CurrentAdmin, CurrentUser
from graftline.auth.mailed_codes import hash_code
from graftline.auth.schemas import Session
from graftline.auth.service import require_no_site
from graftline.auth.sessions import start_session
from graftline.dependencies import AppMailQueue, AppSettings, CurrentTime, Database
from graftline.rate_limits.service import INVITATION_CODE_LIMIT, INVITATION_MAIL_LIMIT, count_attempt
from graftline.schemas import UuidString
from graftline.sites.editor import open_member_editor
from graftline.team import invitations, members
from graftline.team.schemas import Invitation, InvitationRequest, JoinRequest, MemberUpdate, Team, TeamMember

router = APIRouter(tags=["team"])

InvitationId = Annotated[UuidString, Path(alias="invitationId")]
UserId = Annotated[UuidString, Path(alias="userId")]


@router.get("/team")
def get_team(admin: CurrentAdmin, database: Database) -> Team:
    """List the members and the open invitations. An expired invitation stays listed, to be resent."""
    with database() as session:
        return members.load_team(session, admin.site_id)


@router.patch("/team/members/{userId}")
def update_member(
    user_id: UserId, body: MemberUpdate, admin: CurrentAdmin, database: Database, now: CurrentTime
) -> TeamMember:
    with database.begin() as session:
        editor = open_member_editor(session, admin, now)
        return TeamMember.model_validate(members.update_member(editor, user_id, body))


@router.post("/team/invite")
def invite_member(
    body: InvitationRequest,
    admin: CurrentAdmin,
    database: Database,
    mail_queue: AppMailQueue,
    settings: AppSettings,
    now: CurrentTime,
) -> Invitation:
    count_attempt(database, INVITATION_MAIL_LIMIT, admin.id, now)
    with database.begin() as session:
        editor = open_member_editor(session, admin, now)
        invitation = invitations.invite_member(editor, body, mail_queue, settings.secret_key)
        return Invitation.model_validate(invitation)


@router.post("/team/invitations/{invitationId}/resend")
def resend_invitation(
    invitation_id: InvitationId,
    admin: CurrentAdmin,
    database: Database,
    mail_queue: AppMailQueue,
    settings: AppSettings,
    now: CurrentTime,
) -> Invitation:
    """Mail a new code. The earlier code stops working."""
    count_attempt(database, INVITATION_MAIL_LIMIT, admin.id, now)
    with database.begin() as session:
        editor = open_member_editor(session, admin, now)
        invitation = invitations.resend_invitation(editor, invitation_id, mail_queue, settings.secret_key)
        return Invitation.model_validate(invitation)


@router.post("/team/invitations/{invitationId}/revoke", status_code=204)
def revoke_invitation(
    invitation_id: InvitationId, admin: CurrentAdmin, database: Database, now: CurrentTime
) -> None:
    with database.begin() as session:
        invitations.revoke_invitation(open_member_editor(session, admin, now), invitation_id)


@router.post("/team/join")
def join_site(
    body: JoinRequest, caller: CurrentUser, database: Database, settings: AppSettings, now: CurrentTime
) -> Session:
    # Checked before the code, so that a retry after a lost reply is not told that its code is wrong.
    require_no_site(caller.site_id)
    count_attempt(database, INVITATION_CODE_LIMIT, caller.id, now)
    code_hash = hash_code(body.code, caller.email, settings.secret_key)
    with database.begin() as session:
        member = invitations.accept_invitation(session, caller.id, code_hash, now)
        return start_session(session, member, settings.secret_key, now)
