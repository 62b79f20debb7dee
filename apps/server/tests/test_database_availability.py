from functools import partial

import pytest

from tests.support.accounts import add_study, get_error
from tests.support.apps import run_app, serve_app
from tests.support.live import open_socket, receive_close_code
from tests.support.processes import run_in_parallel
from tests.support.tcp_proxy import run_tcp_proxy


@pytest.fixture
def mysql_proxy(settings):
    with run_tcp_proxy(settings.database_url) as proxy:
        yield proxy


@pytest.fixture
def proxied_client(admin_client, mysql_proxy):
    """The admin's client of an API that has a pooled connection through the proxy."""
    with run_app(admin_client.headers, database_url=mysql_proxy.url) as client:
        client.get("/team").raise_for_status()
        yield client


def test_health_is_ok_with_both_services(proxied_client):
    assert proxied_client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/team"])
def test_outage_is_reported_as_unavailable(proxied_client, mysql_proxy, path):
    mysql_proxy.is_available = False

    assert get_error(proxied_client.get(path)) == (503, "database_unavailable")


def test_service_resumes_when_mysql_returns(proxied_client, mysql_proxy):
    mysql_proxy.is_available = False
    proxied_client.get("/team")

    mysql_proxy.is_available = True

    assert proxied_client.get("/team").status_code == 200


def test_outage_closes_a_socket_without_refusing_its_token(clock, admin_client, mysql_proxy):
    mysql_proxy.is_available = False

    with (
        serve_app(clock, database_url=mysql_proxy.url) as port,
        open_socket(port, admin_client.access_token) as socket,
    ):
        assert receive_close_code(socket) == 4503


def test_more_requests_than_threads_and_connections_all_succeed(admin_client):
    with run_app(admin_client.headers) as client:
        studies = run_in_parallel([partial(add_study, client, f"Study {index}") for index in range(100)])

    assert len({study["sequence"] for study in studies}) == 100
