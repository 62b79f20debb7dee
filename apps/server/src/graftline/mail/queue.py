"""The API's side of the Celery queue. `graftline.worker` defines the tasks."""

import logging
from contextlib import suppress
from dataclasses import asdict

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from graftline.errors import ApiError, ErrorCode
from graftline.mail.outgoing_mail import OutgoingMail
from graftline.settings import Settings

logger = logging.getLogger(__name__)

DELIVER_MAIL_TASK = "deliver_mail"
DELIVER_RESET_CODE_TASK = "deliver_reset_code"
DELIVER_LINK_REQUEST_TASK = "deliver_link_request"
DELIVER_SERIOUS_ALERTS_TASK = "deliver_serious_alerts"

# With Celery's defaults, a request would wait for minutes on a broker that does not answer.
PUBLISH_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1, "max_retries": 0}


def create_celery_app(settings: Settings) -> Celery:
    celery = Celery("graftline", broker=str(settings.redis_url), set_as_current=False)
    celery.conf.update(
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        # Without this, Celery does not verify the certificate of a rediss:// broker.
        broker_use_ssl=settings.redis_url.scheme == "rediss" and {"ssl_cert_reqs": "required"},
        task_ignore_result=True,
    )
    return celery


class MailQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery_app(settings)

    def enqueue_mail(self, mail: OutgoingMail) -> None:
        self._enqueue_task(DELIVER_MAIL_TASK, asdict(mail))

    def enqueue_reset_code(self, email: str) -> None:
        self._enqueue_task(DELIVER_RESET_CODE_TASK, email)

    def enqueue_link_request(self, link_request_id: str) -> None:
        self._enqueue_task(DELIVER_LINK_REQUEST_TASK, link_request_id)

    def enqueue_serious_alerts(self) -> None:
        """The alerts are in the database, so if the broker is down the worker's schedule delivers them."""
        with suppress(ApiError):
            self._enqueue_task(DELIVER_SERIOUS_ALERTS_TASK)

    def _enqueue_task(self, task_name: str, *arguments: object) -> None:
        try:
            with self._celery.connection_for_write(transport_options=PUBLISH_OPTIONS) as connection:
                self._celery.send_task(
                    task_name, arguments, argsrepr="(hidden)", connection=connection, retry=False
                )
        except (OperationalError, RedisError) as error:
            logger.error("Could not enqueue %s: %s", task_name, type(error).__name__)
            raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "The mail queue is unavailable.") from None
