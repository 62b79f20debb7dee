import logging

import pytest

from graftline.team import members
from tests.support.accounts import get_error

PRIVATE_VALUE = "1234567893"


@pytest.fixture(autouse=True)
def capture_request_log(caplog):
    caplog.set_level(logging.INFO, logger="graftline")


@pytest.fixture
def failing_team_route(monkeypatch):
    def raise_error(_session, _site_id):
        raise ValueError(PRIVATE_VALUE)

    monkeypatch.setattr(members, "load_team", raise_error)


def test_request_is_logged_under_the_id_in_its_reply(admin_client, caplog):
    request_id = admin_client.get("/team").headers["X-Request-Id"]

    assert f"request_id={request_id} method=GET route=/team status=200" in caplog.text


@pytest.mark.parametrize("url", ["/registration/npi/{}", "/team?search={}", "/unknown/{}"])
def test_log_omits_values_in_the_url(admin_client, caplog, url):
    response = admin_client.get(url.format(PRIVATE_VALUE))

    assert response.headers["X-Request-Id"] in caplog.text
    assert PRIVATE_VALUE not in caplog.text


@pytest.mark.usefixtures("failing_team_route")
def test_unhandled_exception_gets_an_error_reply(admin_client):
    assert get_error(admin_client.get("/team")) == (500, "internal_error")


@pytest.mark.usefixtures("failing_team_route")
def test_unhandled_exception_is_logged_without_its_message(admin_client, caplog):
    admin_client.get("/team")

    assert "exception=ValueError" in caplog.text
    assert PRIVATE_VALUE not in caplog.text


def test_reply_must_not_be_cached(admin_client):
    assert admin_client.get("/team").headers["Cache-Control"] == "no-store"
