from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query, Request, Response

from graftline.alerts.service import store_serious_alerts
from graftline.audit.restore import check_history
from graftline.auth.dependencies import CurrentMember
from graftline.auth.membership import require_unchanged_membership
from graftline.dependencies import AppClock, AppMailQueue, CurrentTime, Database
from graftline.errors import ApiError, ErrorCode
from graftline.records.batch import Batch
from graftline.records.fields import SequenceNumber
from graftline.schemas import UuidString
from graftline.sites.tenancy import lock_site
from graftline.sync.page_response import build_page_response
from graftline.sync.parse_item import parse_item
from graftline.sync.pull import read_page_json
from graftline.sync.push import push_items
from graftline.sync.schemas import PullPage, PushReply, PushRequest

router = APIRouter(tags=["sync"])


@router.post("/sync")
def push_changes(
    body: PushRequest,
    member: CurrentMember,
    database: Database,
    clock: AppClock,
    mail_queue: AppMailQueue,
    background_tasks: BackgroundTasks,
) -> PushReply:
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
    return PushReply(history_id=site.history_id, server_time=now, results=results)


@router.get("/sync", response_model=PullPage)
def pull_changes(
    request: Request,
    member: CurrentMember,
    database: Database,
    now: CurrentTime,
    since: Annotated[SequenceNumber, Query()] = 0,
    history_id: Annotated[UuidString | None, Query(alias="historyId")] = None,
) -> Response:
    """Return one page of what changed after the sequence `since`."""
    with database() as session:
        page_json = read_page_json(session, member, since, history_id, now)
    return build_page_response(request, page_json)
