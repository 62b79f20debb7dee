from datetime import timedelta

import pytest
from sqlalchemy import select

from graftline.auth.models import RefreshToken
from graftline.database.expired_rows import delete_expired_rows
from graftline.mail.outgoing_mail import OutgoingMail
from graftline.mail.queue import MailQueue
from graftline.settings import Settings
from graftline.unlock_codes.models import UnlockCode
from tests.support.accounts import create_unlock_code, update_member
from tests.support.clients import build_wrapped_site_key
from tests.support.mail import get_mail_body, run_smtp_server
from tests.support.processes import run_worker
from tests.support.services import reserve_redis_key_prefix

MAIL = OutgoingMail("nurse@example.org", subject="Invitation", text="Code: AB01-CD23-EF45\n")


def deliver_after_one_refusal():
    with (
        run_smtp_server() as server,
        reserve_redis_key_prefix() as key_prefix,
        run_worker(smtp_port=server.port, redis_key_prefix=key_prefix),
    ):
        server.refusals.append(f"451 {MAIL.recipient} is busy")
        MailQueue(Settings(redis_key_prefix=key_prefix)).enqueue_mail(MAIL)
        return server.receive_message()


@pytest.mark.usefixtures("settings")
def test_refused_mail_is_sent_again():
    assert get_mail_body(deliver_after_one_refusal()) == MAIL.text


@pytest.mark.usefixtures("settings")
def test_log_names_a_failure_without_the_address_or_code(capfd):
    deliver_after_one_refusal()

    log = "".join(capfd.readouterr())
    assert "status 451" in log
    assert MAIL.recipient not in log
    assert "AB01" not in log


def test_purge_deletes_expired_pairing_codes_and_keeps_the_recovery_code(database, admin_client, clock):
    create_unlock_code(admin_client, "pairing", build_wrapped_site_key()).raise_for_status()

    with database.begin() as session:
        delete_expired_rows(session, clock.now + timedelta(hours=1))

        assert session.scalars(select(UnlockCode.kind)).all() == ["recovery"]


def test_purge_keeps_a_current_session(database, admin_client, clock):
    with database.begin() as session:
        delete_expired_rows(session, clock.now + timedelta(days=29))

    assert admin_client.get("/team").status_code == 200


def test_purge_keeps_an_expired_session_only_for_a_deactivated_member(
    database, admin_client, coordinator_client, clock
):
    update_member(admin_client, coordinator_client, isActive=False)

    with database.begin() as session:
        delete_expired_rows(session, clock.now + timedelta(days=31))

        assert session.scalars(select(RefreshToken.user_id)).all() == [coordinator_client.user_id]
