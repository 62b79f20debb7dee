"""Identifies the caller. Site and role come from the database, so a change applies to the next request."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from graftline.auth import schemas
from graftline.auth.access_tokens import InvalidTokenError, verify_access_token
from graftline.auth.models import Role
from graftline.auth.sessions import get_session_user
from graftline.dependencies import AppSettings, CurrentTime, ReadEngine
from graftline.errors import ApiError, ErrorCode

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


class SiteRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, ErrorCode.SITE_REQUIRED, "The account does not belong to a site.")


@dataclass(frozen=True)
class SiteMember:
    id: str
    site_id: str
    role: Role
    display_name: str


def get_current_user(
    credentials: BearerCredentials, read_engine: ReadEngine, settings: AppSettings, now: CurrentTime
) -> schemas.User:
    if credentials is None:
        raise InvalidTokenError
    refresh_token_id = verify_access_token(credentials.credentials, settings.secret_key, now)
    # The connection returns to the pool here, before the handler asks for its own.
    with read_engine.connect() as connection:
        return get_session_user(connection, refresh_token_id)


CurrentUser = Annotated[schemas.User, Depends(get_current_user)]


async def get_current_member(user: CurrentUser) -> SiteMember:
    if user.site_id is None or user.role is None:
        raise SiteRequiredError
    return SiteMember(id=user.id, site_id=user.site_id, role=user.role, display_name=user.display_name)


CurrentMember = Annotated[SiteMember, Depends(get_current_member)]


def require_role(*allowed_roles: Role) -> Callable[[SiteMember], Awaitable[SiteMember]]:
    async def get_allowed_member(member: CurrentMember) -> SiteMember:
        if member.role not in allowed_roles:
            raise ApiError(403, ErrorCode.FORBIDDEN, f"The role must be {' or '.join(allowed_roles)}.")
        return member

    return get_allowed_member


CurrentAdmin = Annotated[SiteMember, Depends(require_role(Role.ADMIN))]
CurrentInvestigator = Annotated[SiteMember, Depends(require_role(Role.INVESTIGATOR))]
CurrentWriter = Annotated[SiteMember, Depends(require_role(Role.COORDINATOR, Role.INVESTIGATOR, Role.ADMIN))]
