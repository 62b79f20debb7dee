import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.support.accounts import get_error
from tests.support.apps import serve_app
from tests.support.processes import WAIT_TIMEOUT_SECONDS

MEGABYTE = 1024 * 1024


@pytest.fixture
def connection(clock):
    with (
        serve_app(clock) as port,
        closing(HTTPConnection("127.0.0.1", port, WAIT_TIMEOUT_SECONDS)) as connection,
    ):
        yield connection


def send_headers(connection, path, headers):
    connection.putrequest("POST", path)
    for name, value in headers.items():
        connection.putheader(name, value)
    connection.endheaders()


def receive_error(connection):
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


def test_body_of_two_megabytes_is_read(anonymous_client):
    body = '{"refreshToken": "unknown"}'.ljust(2 * MEGABYTE)

    response = anonymous_client.post(
        "/auth/refresh", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("path", "content_type", "byte_count"),
    [
        ("/sync", "application/json", 2 * MEGABYTE + 1),
        ("/link-requests", "multipart/form-data; boundary=x", 11 * MEGABYTE),
    ],
)
def test_declared_length_is_refused_before_the_body_is_sent(connection, path, content_type, byte_count):
    send_headers(connection, path, {"Content-Type": content_type, "Content-Length": byte_count})

    assert receive_error(connection) == (413, "request_too_large")


def test_chunked_body_is_refused_before_it_ends(connection):
    chunk = bytes(2 * MEGABYTE + 1)
    send_headers(connection, "/sync", {"Content-Type": "application/json", "Transfer-Encoding": "chunked"})

    connection.send(b"%x\r\n%b\r\n" % (len(chunk), chunk))

    assert receive_error(connection) == (413, "request_too_large")
