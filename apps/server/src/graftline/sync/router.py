from typing import Annotated

from fastapi import APIRouter, Query, Response

from graftline.audit.restore import check_history
from graftline.auth.dependencies import CurrentMember
from graftline.dependencies import CurrentTime, Database
from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.fields import SequenceNumber
from graftline.schemas import UuidString
from graftline.sites.tenancy import lock_site
from graftline.sync.parse_item import parse_item
from graftline.sync.pull import read_page_json
from graftline.sync.push import push_items
from graftline.sync.schemas import PullPage, PushReply, PushRequest

router = APIRouter(tags=["sync"])


@router.post("/sync")
def push_changes(body: PushRequest, member: CurrentMember, database: Database, now: CurrentTime) -> PushReply:
    """Apply outbox items in order. An item that was accepted before changes nothing."""
    if body.user_id != member.id:
        raise ApiError(403, ErrorCode.FORBIDDEN, "userId must be the id of the signed-in user.", "userId")
    items = [parse_item(item) for item in body.items]
    with database.begin() as session:
        site = lock_site(session, member.site_id)
        check_history(site, body.history_id)
        results = push_items(Batch(session, site, member, now), items)
    return PushReply(history_id=site.history_id, server_time=now, results=results)


@router.get("/sync", response_model=PullPage)
def pull_changes(
    member: CurrentMember,
    database: Database,
    now: CurrentTime,
    since: Annotated[SequenceNumber, Query()] = 0,
    history_id: Annotated[UuidString | None, Query(alias="historyId")] = None,
) -> Response:
    """Return one page of what changed after the sequence `since`."""
    with database() as session:
        page_json = read_page_json(session, member, since, history_id, now)
    return Response(page_json, media_type="application/json")
