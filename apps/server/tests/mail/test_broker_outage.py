import pytest

from tests.support.accounts import (
    add_study,
    get_error,
    invite_member,
    list_link_requests,
    request_reset,
    send_link_request,
)
from tests.support.apps import run_app
from tests.support.processes import run_hung_server
from tests.support.tcp_proxy import run_tcp_proxy


@pytest.fixture
def redis_proxy(settings):
    with run_tcp_proxy(settings.redis_url) as proxy:
        proxy.is_available = False
        yield proxy


@pytest.fixture(params=["down", "hung"])
def outage_client(request, admin_client, redis_proxy):
    """The admin's client of an API whose Redis is down or hung."""
    with run_hung_server() as hung_port:
        redis_urls = {"down": redis_proxy.url, "hung": f"redis://127.0.0.1:{hung_port}"}
        with run_app(admin_client.headers, redis_url=redis_urls[request.param]) as client:
            yield client


def test_invitation_is_refused_and_not_stored(outage_client):
    assert get_error(invite_member(outage_client, "nurse@example.org")) == (503, "mail_unavailable")
    assert outage_client.get("/team").json()["invitations"] == []


def test_link_request_is_refused_and_not_stored(outage_client):
    assert get_error(send_link_request(outage_client)) == (503, "mail_unavailable")
    assert list_link_requests(outage_client) == []


def test_reset_is_refused_with_or_without_an_account(outage_client):
    errors = {
        get_error(request_reset(outage_client, email))
        for email in ["admin@example.org", "unknown@example.org"]
    }

    assert errors == {(503, "mail_unavailable")}


def test_audited_write_succeeds(outage_client):
    assert add_study(outage_client, "Second Study")["name"] == "Second Study"


def test_health_is_degraded(outage_client):
    assert outage_client.get("/health").json() == {"status": "degraded"}


def test_mail_resumes_when_redis_returns(admin_client, redis_proxy, mailbox):
    with run_app(admin_client.headers, redis_url=redis_proxy.url) as client:
        invite_member(client, "first@example.org")
        redis_proxy.is_available = True
        invite_member(client, "second@example.org")

    assert [message["To"] for message in mailbox.receive_messages()] == ["second@example.org"]
