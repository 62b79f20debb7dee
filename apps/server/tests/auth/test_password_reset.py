from datetime import timedelta

import pytest

from tests.support.accounts import get_error, refresh_session, request_reset, sign_in, update_member
from tests.support.clients import SignedInClient
from tests.support.processes import run_in_parallel
from tests.support.services import dump_database

NEW_PASSWORD = "a new password"


@pytest.fixture
def reset_code(anonymous_client, admin_client, mailbox):
    request_reset(anonymous_client, admin_client.email)
    return mailbox.receive_code()


def confirm_reset(client, reset_code, email="admin@example.org"):
    return client.post(
        "/auth/reset/confirm", json={"email": email, "code": reset_code, "password": NEW_PASSWORD}
    )


def test_mailed_code_replaces_the_password(anonymous_client, admin_client, reset_code):
    confirm_reset(anonymous_client, reset_code)

    assert sign_in(anonymous_client, admin_client.email, NEW_PASSWORD).status_code == 200
    assert sign_in(anonymous_client, admin_client.email).status_code == 401


def test_reset_signs_the_user_in(app, anonymous_client, reset_code):
    client = SignedInClient(app, confirm_reset(anonymous_client, reset_code).json())

    assert client.get("/team").status_code == 200


def test_reset_ends_every_earlier_session(anonymous_client, admin_client, reset_code):
    confirm_reset(anonymous_client, reset_code)

    assert get_error(admin_client.get("/team")) == (401, "invalid_token")
    assert get_error(refresh_session(admin_client)) == (401, "invalid_token")


def test_code_works_once(anonymous_client, reset_code):
    confirm_reset(anonymous_client, reset_code)

    assert get_error(confirm_reset(anonymous_client, reset_code)) == (400, "invalid_code")


def test_code_works_once_in_parallel_requests(anonymous_client, reset_code):
    responses = run_in_parallel([lambda: confirm_reset(anonymous_client, reset_code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


def test_code_expires_after_thirty_minutes(anonymous_client, clock, reset_code):
    # The worker dated the code by the system clock.
    clock.reset()
    clock.advance(timedelta(minutes=30))

    assert get_error(confirm_reset(anonymous_client, reset_code)) == (400, "invalid_code")


def test_code_does_not_work_for_another_address(anonymous_client, coordinator_client, reset_code):
    assert get_error(confirm_reset(anonymous_client, reset_code, coordinator_client.email)) == (
        400,
        "invalid_code",
    )


def test_first_code_still_works_after_a_second_request(anonymous_client, admin_client, mailbox, reset_code):
    request_reset(anonymous_client, admin_client.email)
    mailbox.receive_code()

    assert confirm_reset(anonymous_client, reset_code).status_code == 200


def test_using_one_code_revokes_the_others(anonymous_client, admin_client, mailbox, reset_code):
    request_reset(anonymous_client, admin_client.email)
    confirm_reset(anonymous_client, mailbox.receive_code())

    assert get_error(confirm_reset(anonymous_client, reset_code)) == (400, "invalid_code")


def test_code_is_not_stored(engine, reset_code):
    assert reset_code.replace("-", "") not in dump_database(engine).replace("-", "")


def test_unknown_address_gets_the_same_reply(anonymous_client, admin_client, mailbox):
    expected_content = request_reset(anonymous_client, admin_client.email).content
    mailbox.receive_code()

    response = request_reset(anonymous_client, "unknown@example.org")

    assert (response.status_code, response.content) == (202, expected_content)


def test_unknown_address_gets_no_mail(anonymous_client, mailbox):
    request_reset(anonymous_client, "unknown@example.org")

    assert mailbox.receive_messages() == []


def test_deactivated_account_gets_no_mail(anonymous_client, admin_client, coordinator_client, mailbox):
    update_member(admin_client, coordinator_client, isActive=False)

    request_reset(anonymous_client, coordinator_client.email)

    assert mailbox.receive_messages() == []
