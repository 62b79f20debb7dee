from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from graftline.schemas import ApiModel, HexDigest
from graftline.unlock_codes.models import UnlockCodeKind


class WrappedSiteKey(ApiModel):
    lookup_id: HexDigest
    wrapped_key: Annotated[str, StringConstraints(max_length=256, pattern=r"^[A-Za-z0-9+/]+={0,2}$")]


class UnlockCodeRequest(WrappedSiteKey):
    kind: UnlockCodeKind


class UnlockCodeReply(ApiModel):
    expires_at: datetime | None


class RedemptionRequest(ApiModel):
    lookup_id: HexDigest


class RedemptionReply(ApiModel):
    wrapped_key: str
