from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from graftline.api import build_api
from graftline.clock import Clock, get_system_time
from graftline.database.engine import create_database_engine, create_session_factory
from graftline.settings import Settings

GZIP_LEVEL = 5


def create_app(settings: Settings, *, clock: Clock = get_system_time) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.state.clock = clock
    app.state.database = create_session_factory(create_database_engine(str(settings.database_url)))
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    return app
