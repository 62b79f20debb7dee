from datetime import timedelta

import pytest
from redis import Redis

from graftline.live import router
from tests.support.accounts import add_study, update_member
from tests.support.apps import connect_client, serve_app
from tests.support.live import connect_socket, open_socket, receive_close_code, receive_sequence
from tests.support.processes import run_api, run_hung_server, wait_until
from tests.support.sync import pull_page
from tests.support.tcp_proxy import run_tcp_proxy


@pytest.fixture(autouse=True)
def disable_rechecks(monkeypatch):
    """A recheck reads the sequence from MySQL, which would hide a lost notification."""
    monkeypatch.setattr(router, "RECHECK_INTERVAL_SECONDS", 3600)


@pytest.fixture
def frequent_rechecks(monkeypatch):
    monkeypatch.setattr(router, "RECHECK_INTERVAL_SECONDS", 0.02)


@pytest.fixture
def api_port(clock):
    with serve_app(clock) as api_port:
        yield api_port


def add_study_on_port(api_port, admin_client):
    with connect_client(api_port, admin_client) as client:
        return add_study(client)


def count_subscribers(settings):
    with Redis.from_url(str(settings.redis_url)) as redis:
        [(_channel, subscriber_count)] = redis.pubsub_numsub(f"{settings.redis_key_prefix}:site-sequences")
    return subscriber_count


def test_socket_starts_with_the_current_sequence(api_port, admin_client):
    with open_socket(api_port, admin_client.access_token) as socket:
        assert receive_sequence(socket) == pull_page(admin_client)["siteSequence"]


def test_rolled_back_write_is_not_announced(api_port, admin_client):
    with (
        open_socket(api_port, admin_client.access_token) as socket,
        connect_client(api_port, admin_client) as client,
    ):
        receive_sequence(socket)

        assert update_member(client, admin_client, role="monitor", isActive=False).status_code == 409
        study = add_study(client)

        assert receive_sequence(socket) == study["sequence"]


def test_write_of_another_site_is_not_announced(api_port, admin_client, other_site_client):
    with open_socket(api_port, admin_client.access_token) as socket:
        receive_sequence(socket)

        for _ in range(3):
            add_study_on_port(api_port, other_site_client)
        study = add_study_on_port(api_port, admin_client)

        assert receive_sequence(socket) == study["sequence"]


def test_write_in_another_process_is_announced(api_port, admin_client, monitor_client):
    with run_api() as other_port, open_socket(api_port, monitor_client.access_token) as socket:
        receive_sequence(socket)

        study = add_study_on_port(other_port, admin_client)

        assert receive_sequence(socket) == study["sequence"]


def test_announcements_resume_when_redis_returns(settings, clock, admin_client):
    with (
        run_tcp_proxy(settings.redis_url) as proxy,
        serve_app(clock, redis_url=proxy.url) as api_port,
        open_socket(api_port, admin_client.access_token) as socket,
    ):
        receive_sequence(socket)
        # The other subscriber is the app behind admin_client.
        wait_until(lambda: count_subscribers(settings) == 2)
        proxy.is_available = False
        wait_until(lambda: count_subscribers(settings) == 1)
        proxy.is_available = True
        wait_until(lambda: count_subscribers(settings) == 2)

        study = add_study(admin_client)

        assert receive_sequence(socket) == study["sequence"]


@pytest.mark.usefixtures("frequent_rechecks")
def test_recheck_finds_a_write_that_redis_did_not_deliver(clock, admin_client):
    with (
        run_hung_server() as redis_port,
        serve_app(clock, redis_url=f"redis://127.0.0.1:{redis_port}") as api_port,
        open_socket(api_port, admin_client.access_token) as socket,
    ):
        receive_sequence(socket)

        study = add_study(admin_client)

        assert receive_sequence(socket) == study["sequence"]


@pytest.mark.usefixtures("frequent_rechecks")
def test_socket_closes_when_its_token_expires(api_port, clock, admin_client):
    with open_socket(api_port, admin_client.access_token) as socket:
        receive_sequence(socket)

        clock.advance(timedelta(minutes=15))

        assert receive_close_code(socket) == 4401


@pytest.mark.usefixtures("frequent_rechecks")
def test_socket_closes_when_its_user_is_deactivated(api_port, admin_client, coordinator_client):
    with open_socket(api_port, coordinator_client.access_token) as socket:
        receive_sequence(socket)

        update_member(admin_client, coordinator_client, isActive=False)

        assert receive_close_code(socket) == 4401


def test_account_without_a_site_is_refused(api_port, new_user_client):
    with open_socket(api_port, new_user_client.access_token) as socket:
        assert receive_close_code(socket) == 4403


@pytest.mark.parametrize("message", ['{"accessToken": "wrong"}', "{}", "not JSON", b"\xff"])
def test_invalid_first_message_is_refused(api_port, message):
    with connect_socket(api_port) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 4401


def test_socket_that_sends_no_token_is_closed(api_port, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with connect_socket(api_port) as socket:
        assert receive_close_code(socket) == 4401
