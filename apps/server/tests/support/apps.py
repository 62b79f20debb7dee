from contextlib import contextmanager

import httpx
from fastapi.testclient import TestClient

from graftline.app import create_app
from graftline.registration.npi_registry import CmsNpiRegistry
from graftline.settings import Settings
from tests.support.clock import FakeClock


def create_npi_registry(handle_request):
    return CmsNpiRegistry(httpx.AsyncClient(transport=httpx.MockTransport(handle_request)))


@contextmanager
def run_app(headers=None, **setting_overrides):
    """Yield a client of a started app that has the environment's settings, except `setting_overrides`."""
    npi_registry = create_npi_registry(lambda _request: httpx.Response(503))
    app = create_app(Settings(**setting_overrides), npi_registry, FakeClock())
    with TestClient(app, headers=headers) as client:
        yield client
