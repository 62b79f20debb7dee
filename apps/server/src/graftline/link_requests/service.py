from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from graftline.auth.models import User
from graftline.database.columns import generate_id
from graftline.link_requests.attachments import store_attachment
from graftline.link_requests.models import LinkRequest
from graftline.link_requests.schemas import LinkRequestForm
from graftline.mail.outgoing_mail import OutgoingMail
from graftline.sites.models import Site

LINK_REQUEST_TEXT = """\
A site asks to link Graftline to its record system.

Site: {site.name} ({site.id})
Record system: {request.system_name}
Contact: {request.contact_name}, {request.contact_email}
Sent from the account: {user.email}

{request.message}
"""


def list_link_requests(session: Session, user_id: str) -> Sequence[LinkRequest]:
    query = select(LinkRequest).filter_by(user_id=user_id).order_by(LinkRequest.created_at.desc())
    return session.scalars(query).all()


def create_link_request(session: Session, user_id: str, form: LinkRequestForm, now: datetime) -> LinkRequest:
    fields = form.model_dump(by_alias=False, exclude={"attachment"})
    link_request = LinkRequest(id=generate_id(), user_id=user_id, created_at=now, **fields)
    if form.attachment is not None:
        store_attachment(link_request, form.attachment)
    session.add(link_request)
    session.flush()
    return link_request


def build_link_request_mail(session: Session, link_request: LinkRequest, recipient: str) -> OutgoingMail:
    user = session.get_one(User, link_request.user_id)
    site = session.get_one(Site, user.site_id)
    return OutgoingMail(
        recipient=recipient,
        subject="Request to link Graftline to a record system",
        text=LINK_REQUEST_TEXT.format(site=site, user=user, request=link_request),
        reply_to=link_request.contact_email,
    )
