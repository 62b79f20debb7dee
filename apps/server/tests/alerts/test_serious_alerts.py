from datetime import timedelta

import pytest

from graftline.alerts.delivery import deliver_due_alerts
from graftline.auth.models import Role
from graftline.dependencies import get_mail_queue
from graftline.mail.queue import DELIVER_SERIOUS_ALERTS_TASK, MailQueue
from graftline.mail.smtp import MailDeliveryError
from graftline.settings import Settings
from graftline.worker import create_worker
from tests.support.accounts import update_member
from tests.support.clients import add_member
from tests.support.items import build_child_create, build_strike, build_update
from tests.support.mail import get_mail_body
from tests.support.processes import run_hung_server
from tests.support.sync import add_child, apply_items, push_items, save_record


@pytest.fixture
def deliver_alerts(database, clock, investigator_client):
    """Return a function that delivers the due alerts in this process and lists their recipients."""
    # An alert that is due only in the future is safe from a worker that another test has started.
    clock.advance(timedelta(minutes=10))

    def deliver_alerts():
        mails = []
        deliver_due_alerts(database, mails.append, clock.now)
        return sorted(mail.recipient for mail in mails)

    return deliver_alerts


@pytest.fixture
def second_investigator_client(app, admin_client):
    return add_member(app, admin_client.site_id, Role.INVESTIGATOR, "Second Investigator")


def test_worker_mails_only_the_study_and_the_subject_id(mailbox, admin_client, investigator_client, patient):
    add_child(admin_client, "toxicities", patient, serious=True)

    [message] = mailbox.receive_messages()

    assert (message["To"], message["Subject"]) == (
        investigator_client.email,
        "Serious adverse event recorded",
    )
    assert get_mail_body(message) == (
        "A serious adverse event was recorded at your site.\n\n"
        "Study: First Study\nSubject ID: S-001\n\n"
        "To review it, open Graftline and choose Serious on the Activity tab.\n"
    )


def test_each_investigator_is_alerted_when_a_toxicity_becomes_serious(
    deliver_alerts, admin_client, investigator_client, second_investigator_client, toxicity
):
    apply_items(admin_client, build_update(toxicity, serious=True))

    assert deliver_alerts() == [investigator_client.email, second_investigator_client.email]


def test_investigator_of_another_site_is_not_alerted(
    app, deliver_alerts, investigator_client, other_site_client, toxicity
):
    add_member(app, other_site_client.site_id, Role.INVESTIGATOR, "Other Investigator")

    apply_items(investigator_client, build_update(toxicity, serious=True))

    assert deliver_alerts() == [investigator_client.email]


def test_investigator_who_is_deactivated_before_delivery_is_not_alerted(
    deliver_alerts, admin_client, investigator_client, toxicity
):
    apply_items(admin_client, build_update(toxicity, serious=True))

    update_member(admin_client, investigator_client, isActive=False).raise_for_status()

    assert deliver_alerts() == []


def test_toxicity_that_is_not_serious_alerts_no_one(deliver_alerts, admin_client, patient):
    add_child(admin_client, "toxicities", patient, serious=False)

    assert deliver_alerts() == []


def test_rejected_item_alerts_no_one(deliver_alerts, admin_client, patient):
    push_items(admin_client, build_child_create("toxicities", patient, serious=True, termCode="0"))

    assert deliver_alerts() == []


def test_toxicity_struck_before_it_is_sent_alerts_no_one(deliver_alerts, admin_client, toxicity):
    apply_items(admin_client, build_update(toxicity, serious=True), build_strike(toxicity))

    assert deliver_alerts() == []


def test_toxicity_that_becomes_serious_again_alerts_once(deliver_alerts, investigator_client, toxicity):
    recipients = []
    for is_serious in (True, False, True):
        toxicity = save_record(investigator_client, build_update(toxicity, serious=is_serious))
        recipients += deliver_alerts()

    assert recipients == [investigator_client.email]


@pytest.mark.usefixtures("second_investigator_client")
def test_only_the_failed_mail_is_sent_again(deliver_alerts, database, clock, investigator_client, toxicity):
    def refuse_first_investigator(mail):
        if mail.recipient == investigator_client.email:
            raise MailDeliveryError("injected failure")

    apply_items(investigator_client, build_update(toxicity, serious=True))
    deliver_due_alerts(database, refuse_first_investigator, clock.now)

    assert deliver_alerts() == [investigator_client.email]


def test_second_worker_skips_an_alert_that_is_being_sent(
    deliver_alerts, database, clock, admin_client, toxicity
):
    apply_items(admin_client, build_update(toxicity, serious=True))
    concurrent_deliveries = []

    deliver_due_alerts(database, lambda _mail: concurrent_deliveries.append(deliver_alerts()), clock.now)

    assert concurrent_deliveries == [[]]


def test_hung_broker_neither_fails_the_push_nor_loses_the_alert(
    monkeypatch, app, deliver_alerts, investigator_client, toxicity
):
    with run_hung_server() as port:
        mail_queue = MailQueue(Settings(redis_url=f"redis://127.0.0.1:{port}"))
        monkeypatch.setitem(app.dependency_overrides, get_mail_queue, lambda: mail_queue)
        apply_items(investigator_client, build_update(toxicity, serious=True))

    assert deliver_alerts() == [investigator_client.email]


def test_worker_looks_for_due_alerts_every_minute(settings):
    entries = create_worker(settings).conf.beat_schedule.values()

    assert [entry["schedule"] for entry in entries if entry["task"] == DELIVER_SERIOUS_ALERTS_TASK] == [60]
