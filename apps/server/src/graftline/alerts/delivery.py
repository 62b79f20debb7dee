"""The worker's side of the alerts. It runs after a push that stored one, and every minute."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from graftline.alerts.models import SeriousAlert
from graftline.auth.models import User
from graftline.mail.outgoing_mail import OutgoingMail
from graftline.mail.smtp import MailDeliveryError
from graftline.records.types.patient import patients
from graftline.records.types.toxicity import toxicities
from graftline.sites.models import Study

logger = logging.getLogger(__name__)

MAXIMUM_RETRY_DELAY = timedelta(minutes=10)

MailSender = Callable[[OutgoingMail], None]


def build_alert_mail(session: Session, alert: SeriousAlert, recipient: str) -> OutgoingMail:
    """Mail is not a secure channel, so it names the study and the subject ID and nothing else."""
    study_name, subject_id = session.execute(
        select(Study.name, patients.c.subject_id)
        .select_from(toxicities.join(patients).join(Study))
        .where(toxicities.c.site_id == alert.site_id, toxicities.c.id == alert.toxicity_id)
    ).one()
    text = (
        "A serious adverse event was recorded at your site.\n\n"
        f"Study: {study_name}\n"
        f"Subject ID: {subject_id}\n\n"
        "To review it, open Graftline and choose Serious on the Activity tab.\n"
    )
    return OutgoingMail(recipient, "Serious adverse event recorded", text)


def deliver_alert(session: Session, alert: SeriousAlert, send_mail: MailSender, now: datetime) -> None:
    recipient = session.get_one(User, alert.recipient_id)
    alert.next_attempt_at = None
    if not recipient.is_active:
        return
    try:
        send_mail(build_alert_mail(session, alert, recipient.email))
    except MailDeliveryError as error:
        logger.error("Could not deliver serious alert %s: %s", alert.id, error)
        # A delay equal to the alert's age doubles with each attempt.
        alert.next_attempt_at = now + min(now - alert.created_at, MAXIMUM_RETRY_DELAY)
    else:
        alert.sent_at = now


def deliver_due_alerts(database: sessionmaker[Session], send_mail: MailSender, now: datetime) -> None:
    due_alerts = select(SeriousAlert).where(SeriousAlert.next_attempt_at <= now)
    with database() as session:
        alert_ids = [alert.id for alert in session.scalars(due_alerts.order_by(SeriousAlert.next_attempt_at))]
    for alert_id in alert_ids:
        # The row lock keeps a second worker from sending the same mail.
        with database.begin() as session:
            if alert := session.scalar(due_alerts.filter_by(id=alert_id).with_for_update(skip_locked=True)):
                deliver_alert(session, alert, send_mail, now)
