"""Further apps in the test process. Each has the environment's settings, except `setting_overrides`."""

import socket
import threading
from contextlib import contextmanager

import httpx
import uvicorn
from fastapi.testclient import TestClient

from graftline.app import create_app
from graftline.registration.npi_registry import CmsNpiRegistry
from graftline.settings import Settings
from tests.support.clock import FakeClock
from tests.support.processes import WAIT_TIMEOUT_SECONDS, wait_until


def create_npi_registry(handle_request):
    return CmsNpiRegistry(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)))


def create_test_app(clock, **setting_overrides):
    npi_registry = create_npi_registry(lambda _request: httpx.Response(503))
    return create_app(Settings(**setting_overrides), npi_registry, clock)


def run_app(headers=None, **setting_overrides):
    """Return a client that starts its app when it is entered."""
    return TestClient(create_test_app(FakeClock(), **setting_overrides), headers=headers)


@contextmanager
def serve_app(clock, **setting_overrides):
    """Yield the port of a Uvicorn server on another thread."""
    server = uvicorn.Server(uvicorn.Config(create_test_app(clock, **setting_overrides), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            wait_until(lambda: not thread.is_alive())


def connect_client(port, signed_in_client):
    """Return an HTTP client of the server on `port`, with the token of `signed_in_client`."""
    return httpx.Client(
        base_url=f"http://127.0.0.1:{port}",
        headers=signed_in_client.headers,
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
    )
