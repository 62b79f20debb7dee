from typing import Annotated

from fastapi import APIRouter, Form

from graftline.auth.dependencies import CurrentMember, CurrentWriter
from graftline.dependencies import AppMailQueue, CurrentTime, Database
from graftline.link_requests import service
from graftline.link_requests.schemas import LinkRequest, LinkRequestForm, LinkRequestList
from graftline.rate_limits.service import LINK_REQUEST_LIMIT, count_attempt

router = APIRouter(tags=["link requests"])


@router.get("/link-requests")
def list_link_requests(member: CurrentMember, database: Database) -> LinkRequestList:
    """List the caller's own requests, newest first."""
    with database() as session:
        return LinkRequestList(link_requests=service.list_link_requests(session, member.id))


@router.post("/link-requests")
def create_link_request(
    form: Annotated[LinkRequestForm, Form(media_type="multipart/form-data")],
    member: CurrentWriter,
    database: Database,
    mail_queue: AppMailQueue,
    now: CurrentTime,
) -> LinkRequest:
    count_attempt(database, LINK_REQUEST_LIMIT, member.id, now)
    with database.begin() as session:
        link_request = service.create_link_request(session, member.id, form, now)
        # Queued before the commit, so a request that cannot be mailed is not stored either.
        mail_queue.enqueue_link_request(link_request.id)
        return LinkRequest.model_validate(link_request)
