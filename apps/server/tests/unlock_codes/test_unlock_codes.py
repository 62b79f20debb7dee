from datetime import datetime, timedelta

import pytest

from tests.support.accounts import (
    create_unlock_code,
    get_error,
    list_entity_events,
    redeem_unlock_code,
    refresh_session,
)
from tests.support.clients import SignedInClient, build_wrapped_site_key
from tests.support.processes import run_in_parallel


def add_unlock_code(client, kind):
    site_key = build_wrapped_site_key()
    create_unlock_code(client, kind, site_key).raise_for_status()
    return site_key


@pytest.fixture
def pairing_code(investigator_client):
    return add_unlock_code(investigator_client, "pairing")


@pytest.fixture
def recovery_code(admin_client):
    return add_unlock_code(admin_client, "recovery")


def test_pairing_code_gives_a_colleague_the_wrapped_key(coordinator_client, pairing_code):
    assert (
        redeem_unlock_code(coordinator_client, pairing_code).json()["wrappedKey"]
        == pairing_code["wrappedKey"]
    )


def test_reply_states_when_a_pairing_code_expires(coordinator_client, clock):
    reply = create_unlock_code(coordinator_client, "pairing", build_wrapped_site_key()).json()

    assert datetime.fromisoformat(reply["expiresAt"]) == clock.now + timedelta(minutes=15)


def test_pairing_code_works_once_in_parallel_requests(coordinator_client, pairing_code):
    responses = run_in_parallel([lambda: redeem_unlock_code(coordinator_client, pairing_code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_pairing_code_expires_after_fifteen_minutes(app, clock, coordinator_client, pairing_code):
    clock.advance(timedelta(minutes=15))
    client = SignedInClient(app, refresh_session(coordinator_client).json())

    assert get_error(redeem_unlock_code(client, pairing_code)) == (400, "invalid_code")


def test_recovery_code_works_again_weeks_later(app, clock, coordinator_client, recovery_code):
    redeem_unlock_code(coordinator_client, recovery_code)
    clock.advance(timedelta(weeks=4))
    client = SignedInClient(app, refresh_session(coordinator_client).json())

    assert redeem_unlock_code(client, recovery_code).status_code == 200


def test_new_recovery_code_revokes_the_previous_one(admin_client, recovery_code):
    add_unlock_code(admin_client, "recovery")

    assert get_error(redeem_unlock_code(admin_client, recovery_code)) == (400, "invalid_code")


def test_retry_keeps_the_recovery_code(admin_client, recovery_code):
    assert create_unlock_code(admin_client, "recovery", recovery_code).json() == {"expiresAt": None}
    assert redeem_unlock_code(admin_client, recovery_code).status_code == 200


def test_recovery_code_cannot_become_a_pairing_code(coordinator_client, recovery_code):
    assert get_error(create_unlock_code(coordinator_client, "pairing", recovery_code)) == (
        422,
        "invalid_request",
    )


def test_only_an_admin_replaces_the_recovery_code(coordinator_client):
    response = create_unlock_code(coordinator_client, "recovery", build_wrapped_site_key())

    assert get_error(response) == (403, "forbidden")


def test_monitor_cannot_redeem_a_code(monitor_client, recovery_code):
    assert get_error(redeem_unlock_code(monitor_client, recovery_code)) == (403, "forbidden")


def test_code_does_not_work_in_another_site(other_site_client, recovery_code):
    assert get_error(redeem_unlock_code(other_site_client, recovery_code)) == (400, "invalid_code")


def test_audit_trail_shows_who_made_and_used_a_code(investigator_client, coordinator_client, pairing_code):
    redeem_unlock_code(coordinator_client, pairing_code)

    events = list_entity_events(coordinator_client, "unlockCodes")[-2:]
    assert [(event["action"], event["field"], event["userId"]) for event in events] == [
        ("create", None, investigator_client.user_id),
        ("update", "redeemed", coordinator_client.user_id),
    ]


@pytest.mark.parametrize("field", ["lookupId", "wrappedKey"])
def test_audit_trail_omits_the_code_itself(monitor_client, recovery_code, field):
    assert recovery_code[field] not in monitor_client.get("/audit").raise_for_status().text
