from datetime import timedelta

import jwt
import pytest

from tests.support.accounts import get_error, refresh_session, sign_in
from tests.support.clients import SignedInClient
from tests.support.processes import run_in_parallel
from tests.support.services import dump_database


def sign_out(client):
    return client.post("/auth/logout", json={"refreshToken": client.refresh_token})


def test_access_token_works_for_fifteen_minutes(admin_client, clock):
    clock.advance(timedelta(minutes=14, seconds=58))
    assert admin_client.get("/team").status_code == 200

    clock.advance(timedelta(seconds=2))
    assert get_error(admin_client.get("/team")) == (401, "invalid_token")


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
def test_malformed_authorization_is_refused(anonymous_client, authorization):
    response = anonymous_client.get("/team", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(admin_client):
    claims = jwt.decode(admin_client.access_token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another key of at least 32 characters", "HS256"), "HS256")

    response = admin_client.get("/team", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "invalid_token")


def test_refresh_replaces_an_expired_access_token(app, admin_client, clock):
    clock.advance(timedelta(hours=1))

    client = SignedInClient(app, refresh_session(admin_client).json())

    assert client.get("/team").status_code == 200


def test_refresh_can_be_repeated_after_a_lost_reply(admin_client):
    refresh_session(admin_client)

    assert refresh_session(admin_client).status_code == 200


def test_parallel_refreshes_all_succeed(admin_client):
    responses = run_in_parallel([lambda: refresh_session(admin_client)] * 8)

    assert {response.status_code for response in responses} == {200}


def test_session_expires_after_thirty_idle_days(admin_client, clock):
    clock.advance(timedelta(days=30))

    assert get_error(refresh_session(admin_client)) == (401, "invalid_token")


def test_refresh_extends_the_session(admin_client, clock):
    clock.advance(timedelta(days=29))
    refresh_session(admin_client)
    clock.advance(timedelta(days=29))

    assert refresh_session(admin_client).status_code == 200


def test_sign_out_revokes_both_tokens(admin_client):
    sign_out(admin_client)

    assert get_error(refresh_session(admin_client)) == (401, "invalid_token")
    assert get_error(admin_client.get("/team")) == (401, "invalid_token")


def test_sign_out_keeps_the_session_of_another_phone(app, anonymous_client, admin_client):
    second_client = SignedInClient(app, sign_in(anonymous_client, admin_client.email).json())

    sign_out(admin_client)

    assert second_client.get("/team").status_code == 200


def test_refresh_token_is_not_stored(admin_client, engine):
    assert admin_client.refresh_token not in dump_database(engine)


def test_account_without_a_site_cannot_use_site_routes(new_user_client):
    assert get_error(new_user_client.get("/team")) == (403, "site_required")
