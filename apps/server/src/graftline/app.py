import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from graftline.api import build_api
from graftline.clock import Clock, get_system_time
from graftline.database.engine import create_database_engine, create_session_factory
from graftline.live.commit_listener import listen_for_site_commits
from graftline.live.hub import LiveHub
from graftline.live.redis_relay import RedisRelay, create_redis_client
from graftline.mail.queue import MailQueue
from graftline.middleware.body_limit import BodyLimitMiddleware
from graftline.middleware.request_log import RequestLogMiddleware
from graftline.registration.npi_registry import CmsNpiRegistry, NpiRegistry
from graftline.settings import Settings, load_settings

GZIP_LEVEL = 5
QUERY_TIMEOUT_SECONDS = 30
# More objects than a full push holds, so that a collection does not traverse a batch that is still in use.
GC_ALLOCATION_THRESHOLD = 50_000


def create_app(settings: Settings, npi_registry: NpiRegistry, clock: Clock = get_system_time) -> FastAPI:
    engine = create_database_engine(str(settings.database_url), QUERY_TIMEOUT_SECONDS)
    read_engine = create_database_engine(str(settings.database_url), QUERY_TIMEOUT_SECONDS, is_read_only=True)
    database = create_session_factory(engine)
    redis = create_redis_client(str(settings.redis_url))
    live_hub = LiveHub()

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        relay = RedisRelay(redis, settings.redis_key_prefix, live_hub)
        listen_for_site_commits(database, relay.announce_sequence)
        async with relay.relay_messages():
            yield
        await redis.aclose()
        engine.dispose()
        read_engine.dispose()

    app = build_api(run_lifespan)
    app.state.settings = settings
    app.state.clock = clock
    app.state.database = database
    app.state.read_engine = read_engine
    app.state.redis = redis
    app.state.live_hub = live_hub
    app.state.mail_queue = MailQueue(settings)
    app.state.npi_registry = npi_registry
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    # Libraries stay at WARNING: at INFO, httpx logs each URL, with its NPI.
    logging.getLogger("graftline").setLevel(logging.INFO)
    app = create_app(load_settings(), CmsNpiRegistry(httpx.AsyncClient()))
    # Otherwise each full collection traverses every module and schema, and stalls all requests meanwhile.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
