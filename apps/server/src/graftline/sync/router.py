from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Request, Response

from graftline.alerts.service import store_serious_alerts
from graftline.audit.restore import check_history
from graftline.auth.dependencies import CurrentMember
from graftline.auth.membership import require_unchanged_membership
from graftline.dependencies import AppClock, AppMailQueue, CurrentTime, Database, ReadEngine
from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.fields import SequenceNumber
from graftline.schemas import UuidString
from graftline.sites.tenancy import lock_site
from graftline.sync.json_text import append_json_field
from graftline.sync.page_response import build_page_response
from graftline.sync.parse_item import parse_item
from graftline.sync.pull import read_page_json
from graftline.sync.push import push_items
from graftline.sync.schemas import PullPage, PushReply, PushReplyHeader, PushRequest

router = APIRouter(tags=["sync"])

# A small page saves the phone its second request. A large one would delay the push's results.
MAXIMUM_REPLY_CHANGE_COUNT = 200


@router.post("/sync", response_model=PushReply)
def push_changes(
    body: PushRequest,
    member: CurrentMember,
    database: Database,
    read_engine: ReadEngine,
    clock: AppClock,
    mail_queue: AppMailQueue,
    background_tasks: BackgroundTasks,
) -> Response:
    """Apply outbox items in order. An item that was accepted before changes nothing."""
    if body.user_id != member.id:
        raise ApiError(403, ErrorCode.FORBIDDEN, "userId must be the id of the signed-in user.", "userId")
    items = [parse_item(item) for item in body.items]
    with database.begin() as session:
        site = lock_site(session, member.site_id)
        require_unchanged_membership(session, member)
        check_history(site, body.history_id)
        # A replay orders edits by this time. Only under the lock does it follow the order of commits.
        now = clock()
        batch = Batch(session, site, member, now)
        results = push_items(batch, items)
        alert_count = store_serious_alerts(batch)
    if alert_count > 0:
        # This runs after the reply is sent, so a slow broker does not delay the phone.
        background_tasks.add_task(mail_queue.enqueue_serious_alerts)

    page_json = "null"
    if body.since is not None and 0 <= site.sequence - body.since <= MAXIMUM_REPLY_CHANGE_COUNT:
        with read_engine.connect() as connection:
            page_json = read_page_json(connection, member, body.since, site.history_id, now)
    header = PushReplyHeader(history_id=site.history_id, server_time=now, results=results)
    return Response(append_json_field(header, "page", page_json), media_type="application/json")


@router.get("/sync", response_model=PullPage)
def pull_changes(
    request: Request,
    member: CurrentMember,
    read_engine: ReadEngine,
    now: CurrentTime,
    since: Annotated[SequenceNumber, Query()] = 0,
    history_id: Annotated[UuidString | None, Query(alias="historyId")] = None,
) -> Response:
    """Return one page of what changed after the sequence `since`."""
    with read_engine.connect() as connection:
        page_json = read_page_json(connection, member, since, history_id, now)
    return build_page_response(request, page_json)
