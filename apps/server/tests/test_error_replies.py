import json

import pytest

from tests.support.accounts import get_error
from tests.support.clients import PASSWORD

JSON_HEADERS = {"Content-Type": "application/json"}
CREDENTIALS = {"email": "nurse@example.org", "password": PASSWORD}
LONE_SURROGATE = "unpaired \ud83d"


def test_unknown_route_has_the_error_shape(anonymous_client):
    assert anonymous_client.get("/unknown").json() == {
        "code": "not_found",
        "message": "Not Found",
        "field": None,
    }


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff", b"[" * 100_000],
    ids=["empty", "truncated", "array", "binary", "nested"],
)
def test_malformed_body_is_an_invalid_request(anonymous_client, body):
    response = anonymous_client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/signup", CREDENTIALS | {"email": LONE_SURROGATE}),
        ("/auth/signup", CREDENTIALS | {"password": LONE_SURROGATE}),
        ("/auth/signup", CREDENTIALS | {"displayName": LONE_SURROGATE}),
        ("/auth/reset/confirm", CREDENTIALS | {"code": LONE_SURROGATE}),
        ("/auth/refresh", {"refreshToken": LONE_SURROGATE}),
    ],
)
def test_invalid_unicode_is_an_invalid_request(anonymous_client, path, body):
    response = anonymous_client.post(path, content=json.dumps(body), headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("fields", [{"email": "private"}, {"password": "private"}, {"private": 1}])
def test_validation_error_does_not_quote_the_input(anonymous_client, fields):
    response = anonymous_client.post("/auth/signup", json=CREDENTIALS | fields)

    assert response.status_code == 422
    assert "private" not in response.text
