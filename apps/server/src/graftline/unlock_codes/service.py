from datetime import timedelta

from sqlalchemy.orm import Session

from graftline.database.columns import generate_id
from graftline.errors import ApiError, ErrorCode
from graftline.sites.editor import SiteEditor
from graftline.sites.tenancy import select_in_site
from graftline.unlock_codes.models import UnlockCode, UnlockCodeKind
from graftline.unlock_codes.schemas import WrappedSiteKey

PAIRING_CODE_LIFETIME = timedelta(minutes=15)


def find_unlock_code(session: Session, site_id: str, lookup_id: str) -> UnlockCode | None:
    return session.scalar(select_in_site(UnlockCode, site_id).filter_by(lookup_id=lookup_id))


def store_unlock_code(editor: SiteEditor, kind: UnlockCodeKind, site_key: WrappedSiteKey) -> UnlockCode:
    """Store a code; a recovery code replaces the previous one. A retry returns the stored code."""
    stored_code = find_unlock_code(editor.session, editor.site.id, site_key.lookup_id)
    if stored_code is not None:
        if stored_code.kind != kind:
            raise ApiError(
                422, ErrorCode.INVALID_REQUEST, "lookupId is in use with another kind.", "lookupId"
            )
        return stored_code

    if kind == UnlockCodeKind.RECOVERY:
        revoke_recovery_code(editor)
    code = UnlockCode(
        id=generate_id(),
        site_id=editor.site.id,
        kind=kind,
        lookup_id=site_key.lookup_id,
        wrapped_key=site_key.wrapped_key,
        expires_at=editor.now + PAIRING_CODE_LIFETIME if kind == UnlockCodeKind.PAIRING else None,
    )
    editor.session.add(code)
    editor.audit_create("unlockCodes", code.id, {"kind": kind})
    return code


def revoke_recovery_code(editor: SiteEditor) -> None:
    code = editor.session.scalar(
        select_in_site(UnlockCode, editor.site.id).filter_by(kind=UnlockCodeKind.RECOVERY)
    )
    if code is not None:
        editor.session.delete(code)
        editor.audit_update("unlockCodes", code.id, "revoked", None, {"kind": code.kind})


def redeem_unlock_code(editor: SiteEditor, lookup_id: str) -> UnlockCode:
    code = find_unlock_code(editor.session, editor.site.id, lookup_id)
    if code is None or (code.expires_at is not None and code.expires_at <= editor.now):
        raise ApiError(400, ErrorCode.INVALID_CODE, "lookupId is unknown, used or expired.", "lookupId")
    if code.kind == UnlockCodeKind.PAIRING:
        editor.session.delete(code)
    editor.audit_update("unlockCodes", code.id, "redeemed", None, {"kind": code.kind})
    return code
