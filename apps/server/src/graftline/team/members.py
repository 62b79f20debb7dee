from sqlalchemy.orm import Session

from graftline.auth.models import Role, User
from graftline.auth.sessions import end_all_sessions
from graftline.errors import ApiError, ErrorCode
from graftline.sites.editor import SiteEditor
from graftline.sites.tenancy import get_in_site, select_in_site
from graftline.team.models import Invitation
from graftline.team.schemas import MemberUpdate, Team


def load_team(session: Session, site_id: str) -> Team:
    members = session.scalars(select_in_site(User, site_id))
    sorted_members = sorted(members, key=lambda member: member.display_name.casefold())
    invitations = session.scalars(select_in_site(Invitation, site_id).order_by(Invitation.email)).all()
    return Team.model_validate({"members": sorted_members, "invitations": invitations})


def update_member(editor: SiteEditor, user_id: str, update: MemberUpdate) -> User:
    member = get_in_site(editor.session, User, editor.site.id, user_id)
    is_reactivation = update.is_active and not member.is_active
    editor.update_row("members", member, update.model_dump(by_alias=False, exclude_none=True))
    require_active_admin(editor.session, editor.site.id)
    if is_reactivation:
        # Sessions outlive a deactivation only so that phones learn of it. A lost phone must stay out.
        end_all_sessions(editor.session, member.id)
    return member


def require_active_admin(session: Session, site_id: str) -> None:
    if (
        session.scalar(select_in_site(User, site_id).filter_by(role=Role.ADMIN, is_active=True).limit(1))
        is None
    ):
        raise ApiError(409, ErrorCode.LAST_ADMIN, "A site must keep one active admin.")
