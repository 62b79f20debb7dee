from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from graftline.auth.models import Role, User
from graftline.auth.service import lock_user, require_no_site
from graftline.errors import ApiError, ErrorCode
from graftline.sites.editor import SiteEditor
from graftline.sites.models import Site
from graftline.sites.schemas import SiteRequest, StudyRequest
from graftline.sites.studies import create_study
from graftline.unlock_codes.models import UnlockCodeKind
from graftline.unlock_codes.service import find_unlock_code, store_unlock_code


def create_site(session: Session, user_id: str, request: SiteRequest, now: datetime) -> User:
    """Create a site with its first study and recovery code, and return the user as its admin."""
    user = lock_user(session, user_id)
    # A repeat with another recovery code is not a retry: the phone would show a code that unlocks nothing.
    if user.site_id == request.id and find_unlock_code(session, request.id, request.recovery_code.lookup_id):
        return user
    require_no_site(user.site_id)

    session.add(Site(id=request.id, name=request.name, created_at=now))
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, "id must be a new UUID.", "id") from None

    editor = SiteEditor(session, request.id, user_id, now)
    editor.audit_create("sites", request.id, {"name": request.name})
    editor.add_member(user, Role.ADMIN)
    create_study(editor, StudyRequest(name=request.study_name))
    store_unlock_code(editor, UnlockCodeKind.RECOVERY, request.recovery_code)
    return user
