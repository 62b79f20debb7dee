from datetime import timedelta

import pytest

from graftline.auth.models import Role
from tests.support.accounts import (
    get_error,
    list_entity_events,
    pull_changes,
    refresh_session,
    sign_in,
    update_member,
)
from tests.support.clients import add_member
from tests.support.processes import run_in_parallel
from tests.support.sync import pull_page


@pytest.fixture
def deactivated_client(admin_client, coordinator_client):
    update_member(admin_client, coordinator_client, isActive=False).raise_for_status()
    return coordinator_client


@pytest.mark.usefixtures("coordinator_client", "other_site_client")
def test_team_lists_only_the_members_of_the_site(admin_client):
    members = admin_client.get("/team").json()["members"]

    assert [member["email"] for member in members] == ["admin@example.org", "coordinator@example.org"]


def test_new_role_applies_to_the_next_request(admin_client, coordinator_client):
    assert get_error(coordinator_client.get("/team")) == (403, "forbidden")

    update_member(admin_client, coordinator_client, role="admin")

    assert coordinator_client.get("/team").status_code == 200


def test_phones_pull_a_new_role(admin_client, coordinator_client):
    previous_page = pull_page(coordinator_client)

    update_member(admin_client, coordinator_client, role="monitor")

    assert [member["role"] for member in pull_changes(coordinator_client, previous_page)["members"]] == [
        "monitor"
    ]


def test_new_role_is_audited(admin_client, coordinator_client):
    update_member(admin_client, coordinator_client, role="monitor")

    event = list_entity_events(admin_client, "members")[-1]
    assert (event["oldValue"], event["newValue"], event["userId"]) == (
        '"coordinator"',
        '"monitor"',
        admin_client.user_id,
    )


def test_deactivation_applies_to_the_next_request(deactivated_client):
    assert get_error(deactivated_client.get("/audit")) == (401, "account_deactivated")


def test_deactivated_member_cannot_refresh(deactivated_client):
    assert get_error(refresh_session(deactivated_client)) == (401, "account_deactivated")


def test_phone_learns_of_a_deactivation_after_its_session_expired(deactivated_client, clock):
    clock.advance(timedelta(days=90))

    assert get_error(refresh_session(deactivated_client)) == (401, "account_deactivated")


def test_deactivated_member_cannot_sign_in(anonymous_client, deactivated_client):
    assert get_error(sign_in(anonymous_client, deactivated_client.email)) == (401, "account_deactivated")


def test_wrong_password_does_not_reveal_a_deactivation(anonymous_client, deactivated_client):
    assert get_error(sign_in(anonymous_client, deactivated_client.email, "wrong")) == (
        401,
        "invalid_credentials",
    )


@pytest.mark.usefixtures("deactivated_client")
def test_phones_keep_the_name_of_a_deactivated_member(admin_client):
    members = pull_page(admin_client)["members"]

    assert [member["displayName"] for member in members if not member["isActive"]] == ["Coordinator"]


def test_reactivated_member_can_sign_in(anonymous_client, admin_client, deactivated_client):
    update_member(admin_client, deactivated_client, isActive=True)

    assert sign_in(anonymous_client, deactivated_client.email).status_code == 200


def test_reactivation_does_not_restore_earlier_sessions(admin_client, deactivated_client):
    update_member(admin_client, deactivated_client, isActive=True)

    assert get_error(refresh_session(deactivated_client)) == (401, "invalid_token")


@pytest.mark.parametrize("fields", [{"role": "coordinator"}, {"isActive": False}])
def test_site_keeps_its_last_admin(admin_client, fields):
    assert get_error(update_member(admin_client, admin_client, **fields)) == (409, "last_admin")
    assert admin_client.get("/team").status_code == 200


def test_two_admins_cannot_deactivate_each_other_in_parallel(app, admin_client):
    second_admin_client = add_member(app, admin_client.site_id, Role.ADMIN, "Second Admin")

    responses = run_in_parallel(
        [
            lambda: update_member(admin_client, second_admin_client, isActive=False),
            lambda: update_member(second_admin_client, admin_client, isActive=False),
        ]
    )

    assert [response.status_code for response in responses if not response.is_client_error] == [200]


def test_member_of_another_site_looks_missing(admin_client, other_site_client):
    assert get_error(update_member(admin_client, other_site_client, isActive=False)) == (404, "not_found")
