from datetime import datetime, timedelta

from pydantic import JsonValue, SecretStr
from sqlalchemy import select
from sqlalchemy.orm import Session

from graftline.auth.mailed_codes import generate_code, hash_code
from graftline.auth.models import User
from graftline.auth.service import lock_user, require_no_site
from graftline.database.columns import generate_id
from graftline.errors import ApiError, ErrorCode
from graftline.mail.queue import MailQueue
from graftline.sites.editor import SiteEditor
from graftline.sites.tenancy import get_in_site, select_in_site
from graftline.team.invitation_mail import INVITATION_LIFETIME_DAYS, build_invitation_mail
from graftline.team.models import Invitation
from graftline.team.schemas import InvitationRequest


class InvalidInvitationCodeError(ApiError):
    def __init__(self) -> None:
        message = "code is incorrect, used, expired or for another e-mail address."
        super().__init__(400, ErrorCode.INVALID_CODE, message, "code")


def get_audit_values(invitation: Invitation) -> dict[str, JsonValue]:
    return {"email": invitation.email, "role": invitation.role}


def invite_member(
    editor: SiteEditor, request: InvitationRequest, mail_queue: MailQueue, secret_key: SecretStr
) -> Invitation:
    """Mail an invitation, which replaces an open one for the same address."""
    session = editor.session
    if session.scalar(select_in_site(User, editor.site.id).filter_by(email=request.email)):
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, "email belongs to a member of this site.", "email")
    open_invitation = session.scalar(
        select_in_site(Invitation, editor.site.id).filter_by(email=request.email)
    )
    if open_invitation is not None:
        revoke_invitation(editor, open_invitation.id)
        session.flush()

    invitation = Invitation(id=generate_id(), site_id=editor.site.id, email=request.email, role=request.role)
    editor.audit_create("invitations", invitation.id, get_audit_values(invitation))
    send_new_code(editor, invitation, mail_queue, secret_key)
    session.add(invitation)
    return invitation


def resend_invitation(
    editor: SiteEditor, invitation_id: str, mail_queue: MailQueue, secret_key: SecretStr
) -> Invitation:
    invitation = get_in_site(editor.session, Invitation, editor.site.id, invitation_id)
    editor.audit_update("invitations", invitation.id, "resent", None, get_audit_values(invitation))
    send_new_code(editor, invitation, mail_queue, secret_key)
    return invitation


def send_new_code(
    editor: SiteEditor, invitation: Invitation, mail_queue: MailQueue, secret_key: SecretStr
) -> None:
    """Replace the code and queue its mail. A broker failure rolls the transaction back."""
    code = generate_code()
    invitation.code_hash = hash_code(code, invitation.email, secret_key)
    invitation.sent_at = editor.now
    invitation.expires_at = editor.now + timedelta(days=INVITATION_LIFETIME_DAYS)
    inviter = editor.session.get_one(User, editor.user_id)
    mail_queue.enqueue_mail(build_invitation_mail(invitation, code, editor.site.name, inviter.display_name))


def revoke_invitation(editor: SiteEditor, invitation_id: str) -> None:
    invitation = get_in_site(editor.session, Invitation, editor.site.id, invitation_id)
    editor.session.delete(invitation)
    editor.audit_update("invitations", invitation.id, "revoked", None, get_audit_values(invitation))


def accept_invitation(session: Session, user_id: str, code_hash: str, now: datetime) -> User:
    site_id = session.scalar(select(Invitation.site_id).filter_by(code_hash=code_hash))
    if site_id is None:
        raise InvalidInvitationCodeError
    editor = SiteEditor(session, site_id, user_id, now)
    # The invitation can be revoked or used while this transaction waits for the site lock.
    invitation = session.scalar(select(Invitation).filter_by(code_hash=code_hash))
    if invitation is None or invitation.expires_at <= now:
        raise InvalidInvitationCodeError

    user = lock_user(session, user_id)
    require_no_site(user.site_id)
    session.delete(invitation)
    editor.audit_update("invitations", invitation.id, "accepted", None, get_audit_values(invitation))
    editor.add_member(user, invitation.role)
    return user
