import random

import pytest

from graftline.link_requests.attachments import sanitize_file_name
from tests.support.accounts import LINK_REQUEST_FORM, get_error, list_link_requests, send_link_request
from tests.support.mail import get_mail_body

TEN_MEGABYTES = 10 * 1024 * 1024


def test_request_is_listed_afterwards(coordinator_client):
    send_link_request(coordinator_client, ("interface.pdf", b"%PDF"))

    [link_request] = list_link_requests(coordinator_client)
    assert link_request.items() >= (LINK_REQUEST_FORM | {"attachmentName": "interface.pdf"}).items()


def test_line_break_counts_as_one_character_of_the_message(coordinator_client):
    response = send_link_request(coordinator_client, message="x" * 3998 + "\r\nx")

    assert response.status_code == 200


def test_request_is_not_listed_for_another_user(coordinator_client, other_site_client):
    send_link_request(coordinator_client).raise_for_status()

    assert list_link_requests(other_site_client) == []


def test_request_is_mailed_to_the_configured_address(coordinator_client, mailbox):
    send_link_request(coordinator_client)

    message = mailbox.smtp_server.receive_message()
    assert (message["To"], message["Reply-To"]) == (
        "integrations@example.org",
        LINK_REQUEST_FORM["contactEmail"],
    )
    assert LINK_REQUEST_FORM["message"] in get_mail_body(message)


def test_attachment_of_ten_megabytes_is_mailed_unchanged(coordinator_client, mailbox):
    content = random.Random(0).randbytes(TEN_MEGABYTES)

    send_link_request(coordinator_client, ("interface.pdf", content)).raise_for_status()

    message = mailbox.smtp_server.receive_message()
    [attachment] = message.iter_attachments()
    assert attachment.get_filename() == "interface.pdf"
    assert attachment.get_content() == content


def test_larger_attachment_is_refused(coordinator_client):
    response = send_link_request(coordinator_client, ("interface.pdf", bytes(TEN_MEGABYTES + 1)))

    assert get_error(response) == (413, "request_too_large")


def test_contact_address_cannot_add_a_mail_header(coordinator_client):
    response = send_link_request(coordinator_client, contactEmail="it@example.org\r\nBcc: other@example.org")

    assert (response.status_code, response.json()["field"]) == (422, "contactEmail")


def test_sixth_request_in_fifteen_minutes_is_refused(coordinator_client):
    statuses = [send_link_request(coordinator_client).status_code for _ in range(6)]

    assert statuses == [200, 200, 200, 200, 200, 429]


@pytest.mark.parametrize(
    ("uploaded_name", "expected_name"),
    [
        ("HL7%20spe%CC%81cification (2).pdf", "HL7 spécification (2).pdf"),
        ("../notes.txt", "_notes.txt"),
        ("a\r\nBcc: b.txt", "a__Bcc_ b.txt"),
        ("=?utf-8?q?a=0A?=", "__utf-8_q_a_0A__"),
        ("x" * 200 + ".pdf", "x" * 116 + ".pdf"),
        ("..", "attachment"),
    ],
)
def test_file_name_keeps_only_safe_characters(uploaded_name, expected_name):
    assert sanitize_file_name(uploaded_name) == expected_name
