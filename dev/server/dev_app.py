"""The server's development entry point: the real app with a fake NPI registry."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from fake_npi_registry import FakeNpiRegistry
from graftline.app import create_app
from graftline.settings import load_settings


def create_dev_app() -> FastAPI:
    app = create_app(load_settings(), FakeNpiRegistry())
    # The browser preview has its own origin. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
