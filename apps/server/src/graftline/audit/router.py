from typing import Annotated

from fastapi import APIRouter, Query

from graftline.audit.schemas import AuditPage, AuditQuery
from graftline.audit.service import read_audit_page
from graftline.auth.dependencies import CurrentMember
from graftline.dependencies import Database

router = APIRouter(tags=["audit"])


@router.get("/audit")
def list_audit_events(
    query: Annotated[AuditQuery, Query()], member: CurrentMember, database: Database
) -> AuditPage:
    """List audit events, newest first. A `recordId` also matches the events that have it as `parentId`."""
    with database() as session:
        return read_audit_page(session, member, query)
