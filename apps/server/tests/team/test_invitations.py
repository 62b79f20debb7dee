import re
from datetime import timedelta

import pytest

from tests.support.accounts import get_error, invite_member, join_site, list_entity_events, refresh_session
from tests.support.clients import SignedInClient, add_user
from tests.support.mail import get_mail_body
from tests.support.processes import run_in_parallel
from tests.support.services import dump_database
from tests.support.sync import pull_page

pytestmark = pytest.mark.usefixtures("mailbox")


@pytest.fixture
def invitation(admin_client, new_user_client):
    return invite_member(admin_client, new_user_client.email, "investigator").raise_for_status().json()


@pytest.fixture
def invitation_code(invitation, mailbox):
    return mailbox.receive_code()


def list_invitations(admin_client):
    return admin_client.get("/team").json()["invitations"]


def test_mailed_code_joins_the_site_in_the_invited_role(admin_client, new_user_client, invitation_code):
    user = join_site(new_user_client, invitation_code).json()["user"]

    assert (user["siteId"], user["role"]) == (admin_client.site_id, "investigator")


def test_phones_pull_the_new_member(admin_client, new_user_client, invitation_code):
    join_site(new_user_client, invitation_code)

    assert new_user_client.user_id in [member["id"] for member in pull_page(admin_client)["members"]]


def test_mail_names_the_inviter_site_and_role(admin_client, mailbox):
    invite_member(admin_client, "nurse@example.org", "investigator")

    [message] = mailbox.receive_messages()
    assert message["To"] == "nurse@example.org"
    assert "Admin invited you to join Transplant Unit on Graftline as investigator." in get_mail_body(message)


def test_mail_links_to_the_app_with_an_encoded_address(admin_client, mailbox):
    invite_member(admin_client, "nurse+ward@example.org")

    [message] = mailbox.receive_messages()
    assert re.search(
        r"^graftline://join\?code=[\w-]{14}&email=nurse%2Bward%40example.org$",
        get_mail_body(message),
        re.MULTILINE,
    )


def test_markup_in_a_name_stays_text_in_the_mail(admin_client, mailbox):
    admin_client.patch("/profile", json={"displayName": "<b>Admin</b>"})

    invite_member(admin_client, "nurse@example.org")

    [message] = mailbox.receive_messages()
    assert "&lt;b&gt;Admin&lt;/b&gt;" in get_mail_body(message, "html")


def test_team_lists_an_open_invitation(admin_client, invitation):
    assert list_invitations(admin_client) == [invitation]


def test_joining_closes_the_invitation(admin_client, new_user_client, invitation_code):
    join_site(new_user_client, invitation_code)

    assert list_invitations(admin_client) == []


def test_code_works_once_in_parallel_requests(new_user_client, invitation_code):
    responses = run_in_parallel([lambda: join_site(new_user_client, invitation_code)] * 5)

    assert [response.status_code for response in responses if not response.is_client_error] == [200]


def test_code_expires_after_seven_days(app, clock, new_user_client, invitation_code):
    clock.advance(timedelta(days=7))
    client = SignedInClient(app, refresh_session(new_user_client).json())

    assert get_error(join_site(client, invitation_code)) == (400, "invalid_code")


def test_code_does_not_work_for_another_address(app, invitation_code):
    assert get_error(join_site(add_user(app, "Other User"), invitation_code)) == (400, "invalid_code")


def test_code_is_not_stored(engine, invitation_code):
    assert invitation_code.replace("-", "") not in dump_database(engine).replace("-", "")


def test_revoked_code_does_not_work(admin_client, new_user_client, invitation, invitation_code):
    admin_client.post(f"/team/invitations/{invitation['id']}/revoke")

    assert get_error(join_site(new_user_client, invitation_code)) == (400, "invalid_code")


def test_resending_replaces_the_code(admin_client, new_user_client, mailbox, invitation, invitation_code):
    admin_client.post(f"/team/invitations/{invitation['id']}/resend")

    assert get_error(join_site(new_user_client, invitation_code)) == (400, "invalid_code")
    assert join_site(new_user_client, mailbox.receive_code()).status_code == 200


def test_inviting_an_address_again_replaces_its_invitation(admin_client, invitation):
    replacement = invite_member(admin_client, invitation["email"], "monitor").json()

    assert list_invitations(admin_client) == [replacement]


def test_inviting_a_member_is_refused(admin_client, coordinator_client):
    assert get_error(invite_member(admin_client, coordinator_client.email)) == (409, "already_member")


def test_member_of_another_site_cannot_join(admin_client, other_site_client, mailbox):
    invite_member(admin_client, other_site_client.email)

    assert get_error(join_site(other_site_client, mailbox.receive_code())) == (409, "already_member")


def test_invitation_and_acceptance_are_audited(admin_client, new_user_client, invitation_code):
    join_site(new_user_client, invitation_code)

    events = list_entity_events(admin_client, "invitations")
    assert [(event["action"], event["field"], event["userId"]) for event in events] == [
        ("create", None, admin_client.user_id),
        ("update", "accepted", new_user_client.user_id),
    ]
