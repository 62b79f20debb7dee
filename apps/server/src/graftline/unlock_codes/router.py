from fastapi import APIRouter

from graftline.auth.dependencies import CurrentWriter
from graftline.auth.models import Role
from graftline.dependencies import CurrentTime, Database
from graftline.errors import ApiError, ErrorCode
from graftline.rate_limits.service import UNLOCK_CODE_LIMIT, count_attempt, refund_attempt
from graftline.sites.editor import open_member_editor
from graftline.unlock_codes import service
from graftline.unlock_codes.models import UnlockCodeKind
from graftline.unlock_codes.schemas import (
    RedemptionReply,
    RedemptionRequest,
    UnlockCodeReply,
    UnlockCodeRequest,
)

router = APIRouter(tags=["unlock codes"])


@router.post("/unlock-codes")
def create_unlock_code(
    body: UnlockCodeRequest, member: CurrentWriter, database: Database, now: CurrentTime
) -> UnlockCodeReply:
    if body.kind == UnlockCodeKind.RECOVERY and member.role != Role.ADMIN:
        raise ApiError(403, ErrorCode.FORBIDDEN, "The role must be admin when kind is recovery.", "kind")
    with database.begin() as session:
        editor = open_member_editor(session, member, now)
        return UnlockCodeReply.model_validate(service.store_unlock_code(editor, body.kind, body))


@router.post("/unlock-codes/redeem")
def redeem_unlock_code(
    body: RedemptionRequest, member: CurrentWriter, database: Database, now: CurrentTime
) -> RedemptionReply:
    count_attempt(database, UNLOCK_CODE_LIMIT, member.id, now)
    with database.begin() as session:
        code = service.redeem_unlock_code(open_member_editor(session, member, now), body.lookup_id)
        refund_attempt(session, UNLOCK_CODE_LIMIT, member.id)
        return RedemptionReply.model_validate(code)
