from collections import Counter
from datetime import timedelta

import pytest

from tests.support.accounts import (
    create_unlock_code,
    get_error,
    join_site,
    redeem_unlock_code,
    request_reset,
    sign_in,
)
from tests.support.apps import run_app
from tests.support.clients import PASSWORD, build_wrapped_site_key
from tests.support.processes import run_hung_server, run_in_parallel

UNKNOWN_EMAIL = "unknown@example.org"


def fail_sign_in(client, email, attempt_count=10):
    for _ in range(attempt_count):
        sign_in(client, email, "wrong")


@pytest.mark.parametrize(
    ("path", "body", "max_attempts", "expected_status"),
    [
        ("/auth/signup", {"email": "admin@example.org", "password": PASSWORD}, 10, 409),
        ("/auth/login", {"email": "admin@example.org", "password": "wrong"}, 10, 401),
        ("/auth/login", {"email": UNKNOWN_EMAIL, "password": "wrong"}, 10, 401),
        ("/auth/reset", {"email": UNKNOWN_EMAIL}, 5, 202),
        ("/auth/reset/confirm", {"email": UNKNOWN_EMAIL, "code": "wrong", "password": PASSWORD}, 10, 400),
        ("/auth/password", {"currentPassword": "wrong", "newPassword": PASSWORD}, 10, 403),
        ("/unlock-codes/redeem", {"lookupId": "0" * 64}, 10, 400),
        ("/team/invite", {"email": "admin@example.org", "role": "admin"}, 50, 409),
    ],
)
def test_parallel_attempts_stop_at_the_limit(admin_client, path, body, max_attempts, expected_status):
    responses = run_in_parallel([lambda: admin_client.post(path, json=body)] * (max_attempts + 5))

    assert Counter(response.status_code for response in responses) == {expected_status: max_attempts, 429: 5}


def test_invitation_code_attempts_stop_at_the_limit(new_user_client):
    responses = run_in_parallel([lambda: join_site(new_user_client, "wrong")] * 15)

    assert Counter(response.status_code for response in responses) == {400: 10, 429: 5}


def test_limit_also_refuses_the_correct_password(anonymous_client, admin_client):
    fail_sign_in(anonymous_client, admin_client.email.upper())

    assert get_error(sign_in(anonymous_client, admin_client.email)) == (429, "rate_limited")


def test_limit_does_not_affect_a_colleague_on_the_same_network(
    anonymous_client, admin_client, coordinator_client
):
    fail_sign_in(anonymous_client, admin_client.email)

    assert sign_in(anonymous_client, coordinator_client.email).status_code == 200


def test_limit_ends_fifteen_minutes_after_the_first_attempt(anonymous_client, admin_client, clock):
    fail_sign_in(anonymous_client, admin_client.email)
    clock.advance(timedelta(minutes=14))
    assert sign_in(anonymous_client, admin_client.email).status_code == 429

    clock.advance(timedelta(minutes=1))
    assert sign_in(anonymous_client, admin_client.email).status_code == 200


def test_limit_applies_again_in_the_next_window(anonymous_client, clock):
    fail_sign_in(anonymous_client, UNKNOWN_EMAIL, attempt_count=1)
    clock.advance(timedelta(minutes=15))

    fail_sign_in(anonymous_client, UNKNOWN_EMAIL)

    assert sign_in(anonymous_client, UNKNOWN_EMAIL).status_code == 429


def test_successful_sign_in_clears_the_count(anonymous_client, admin_client):
    fail_sign_in(anonymous_client, admin_client.email, attempt_count=9)
    sign_in(anonymous_client, admin_client.email)

    assert sign_in(anonymous_client, admin_client.email).status_code == 200


def test_password_reset_lifts_the_sign_in_limit(anonymous_client, admin_client, mailbox):
    fail_sign_in(anonymous_client, admin_client.email)
    request_reset(anonymous_client, admin_client.email)

    confirmation = {"email": admin_client.email, "code": mailbox.receive_code(), "password": PASSWORD}
    anonymous_client.post("/auth/reset/confirm", json=confirmation)

    assert sign_in(anonymous_client, admin_client.email).status_code == 200


def test_successful_unlocks_are_not_counted(admin_client):
    recovery_code = build_wrapped_site_key()
    create_unlock_code(admin_client, "recovery", recovery_code)

    assert {redeem_unlock_code(admin_client, recovery_code).status_code for _ in range(11)} == {200}


def test_limit_holds_without_redis(admin_client):
    with run_hung_server() as port, run_app(redis_url=f"redis://127.0.0.1:{port}") as client:
        fail_sign_in(client, admin_client.email)

        assert get_error(sign_in(client, admin_client.email)) == (429, "rate_limited")
