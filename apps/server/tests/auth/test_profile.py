from graftline.auth.passwords import hash_password
from graftline.auth.service import replace_password
from tests.support.accounts import get_error, list_entity_events, pull_changes, refresh_session, sign_in
from tests.support.clients import PASSWORD, SignedInClient, build_site_request
from tests.support.processes import run_in_thread
from tests.support.statements import watch_statements
from tests.support.sync import pull_page

NEW_PASSWORD = "a new password"


def change_password(client, current_password=PASSWORD):
    return client.post(
        "/auth/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    )


def test_changed_password_signs_in(anonymous_client, admin_client):
    change_password(admin_client)

    assert sign_in(anonymous_client, admin_client.email, NEW_PASSWORD).status_code == 200


def test_changing_the_password_replaces_every_session(app, admin_client):
    new_client = SignedInClient(app, change_password(admin_client).json())

    assert refresh_session(new_client).status_code == 200
    assert get_error(refresh_session(admin_client)) == (401, "invalid_token")


def test_wrong_current_password_does_not_end_the_session(admin_client):
    assert get_error(change_password(admin_client, "wrong")) == (403, "wrong_password")
    assert refresh_session(admin_client).status_code == 200


def test_password_change_in_flight_does_not_undo_a_reset(database, admin_client, monkeypatch):
    def reset_while_hashing(password):
        with database.begin() as session:
            replace_password(session, admin_client.user_id, hash_password("the reset password"))
        return hash_password(password)

    monkeypatch.setattr("graftline.auth.router.hash_password", reset_while_hashing)

    change_password(admin_client)

    assert sign_in(admin_client, admin_client.email, "the reset password").status_code == 200


def test_name_is_stored_on_one_line(new_user_client):
    new_user_client.patch("/profile", json={"displayName": "  Study \n Nurse "})

    assert refresh_session(new_user_client).json()["user"]["displayName"] == "Study Nurse"


def test_phones_pull_a_new_name(admin_client, monitor_client):
    previous_page = pull_page(admin_client)

    monitor_client.patch("/profile", json={"displayName": "Sponsor Monitor"})

    members = pull_changes(admin_client, previous_page)["members"]
    assert [member["displayName"] for member in members] == ["Sponsor Monitor"]


def test_new_name_is_audited(admin_client):
    admin_client.patch("/profile", json={"displayName": "Site Admin"})

    event = list_entity_events(admin_client, "members")[-1]
    assert (event["field"], event["oldValue"], event["newValue"]) == (
        "displayName",
        '"Admin"',
        '"Site Admin"',
    )


def test_new_name_is_audited_if_the_user_gets_a_site_during_the_request(new_user_client):
    unsent_requests = [build_site_request()]

    def create_site_before_the_name_is_stored(statement):
        if statement.startswith("UPDATE users") and unsent_requests:
            run_in_thread(lambda: new_user_client.post("/sites", json=unsent_requests.pop()))

    with watch_statements(create_site_before_the_name_is_stored):
        new_user_client.patch("/profile", json={"displayName": "Site Admin"})

    assert list_entity_events(new_user_client, "members")[-1]["newValue"] == '"Site Admin"'


def test_profile_cannot_set_the_role(coordinator_client):
    response = coordinator_client.patch("/profile", json={"displayName": "Coordinator", "role": "admin"})

    assert get_error(response) == (422, "invalid_request")
