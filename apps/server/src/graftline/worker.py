"""The Celery worker's tasks and their schedule."""

from functools import partial
from typing import Any

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.exc import NoResultFound, OperationalError

from graftline.alerts.delivery import deliver_due_alerts
from graftline.auth.password_reset import build_reset_mail, issue_reset_code
from graftline.clock import get_system_time
from graftline.database.engine import create_database_engine, create_session_factory
from graftline.database.expired_rows import delete_expired_rows
from graftline.link_requests.attachments import load_attachment
from graftline.link_requests.models import LinkRequest
from graftline.link_requests.service import build_link_request_mail
from graftline.mail.outgoing_mail import OutgoingMail
from graftline.mail.queue import (
    DELIVER_LINK_REQUEST_TASK,
    DELIVER_MAIL_TASK,
    DELIVER_RESET_CODE_TASK,
    DELIVER_SERIOUS_ALERTS_TASK,
    create_celery_app,
)
from graftline.mail.smtp import MailDeliveryError, send_mail
from graftline.settings import Settings

# The delay doubles from 1 second to 10 minutes, and the retries last about a day. NoResultFound means that
# the request that queued the task has not committed yet.
RETRY_OPTIONS: dict[str, Any] = {
    "autoretry_for": (MailDeliveryError, OperationalError, NoResultFound),
    "retry_backoff": True,
    "retry_backoff_max": 600,
    "retry_jitter": False,
    "max_retries": 150,
}
ALERT_SWEEP_SECONDS = 60


def create_worker(settings: Settings) -> Celery:
    database = create_session_factory(create_database_engine(str(settings.database_url)))
    celery = create_celery_app(settings)
    celery.conf.update(
        # A late acknowledgment returns the task of a killed worker to the queue.
        task_acks_late=True,
        # By default the worker exits after 100 failed reconnections.
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
    )

    @celery.task(name=DELIVER_MAIL_TASK, **RETRY_OPTIONS)
    def deliver_mail(mail_fields: dict[str, str]) -> None:
        send_mail(settings, OutgoingMail(**mail_fields))

    @celery.task(name=DELIVER_RESET_CODE_TASK, **RETRY_OPTIONS)
    def deliver_reset_code(email: str) -> None:
        with database.begin() as session:
            code = issue_reset_code(session, email, settings.secret_key, get_system_time())
        if code is not None:
            send_mail(settings, build_reset_mail(email, code))

    @celery.task(name=DELIVER_LINK_REQUEST_TASK, **RETRY_OPTIONS)
    def deliver_link_request(link_request_id: str) -> None:
        with database() as session:
            link_request = session.get_one(LinkRequest, link_request_id)
            mail = build_link_request_mail(session, link_request, settings.link_request_recipient)
            attachment = load_attachment(link_request)
        send_mail(settings, mail, attachment)

    @celery.task(name=DELIVER_SERIOUS_ALERTS_TASK)
    def deliver_serious_alerts() -> None:
        deliver_due_alerts(database, partial(send_mail, settings), get_system_time())

    @celery.task(name="purge_expired_rows")
    def purge_expired_rows() -> None:
        with database.begin() as session:
            delete_expired_rows(session, get_system_time())

    celery.add_periodic_task(ALERT_SWEEP_SECONDS, deliver_serious_alerts.s(), expires=ALERT_SWEEP_SECONDS)
    celery.add_periodic_task(crontab(minute=30), purge_expired_rows.s())
    return celery


def start_worker(settings: Settings) -> None:
    create_worker(settings).worker_main(
        [
            "--quiet",
            "worker",
            "--loglevel=INFO",
            "--pool=solo",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
            "--beat",
            # The default scheduler writes a state file, which these schedules do not need.
            "--scheduler=celery.beat:Scheduler",
        ]
    )
