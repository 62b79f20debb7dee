"""Hands route handlers what `create_app` was given.

The getters are coroutines because FastAPI would run each plain function on its thread pool.
"""

from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from graftline.clock import Clock
from graftline.live.hub import LiveHub
from graftline.mail.queue import MailQueue
from graftline.registration.npi_registry import NpiRegistry
from graftline.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> sessionmaker[Session]:
    database: sessionmaker[Session] = connection.app.state.database
    return database


async def get_read_engine(connection: HTTPConnection) -> Engine:
    read_engine: Engine = connection.app.state.read_engine
    return read_engine


async def get_mail_queue(connection: HTTPConnection) -> MailQueue:
    mail_queue: MailQueue = connection.app.state.mail_queue
    return mail_queue


async def get_npi_registry(connection: HTTPConnection) -> NpiRegistry:
    npi_registry: NpiRegistry = connection.app.state.npi_registry
    return npi_registry


async def get_live_hub(connection: HTTPConnection) -> LiveHub:
    live_hub: LiveHub = connection.app.state.live_hub
    return live_hub


async def get_redis(connection: HTTPConnection) -> Redis:
    redis: Redis = connection.app.state.redis
    return redis


async def get_clock(connection: HTTPConnection) -> Clock:
    clock: Clock = connection.app.state.clock
    return clock


AppClock = Annotated[Clock, Depends(get_clock)]


async def get_current_time(clock: AppClock) -> datetime:
    return clock()


AppSettings = Annotated[Settings, Depends(get_settings)]
AppMailQueue = Annotated[MailQueue, Depends(get_mail_queue)]
AppNpiRegistry = Annotated[NpiRegistry, Depends(get_npi_registry)]
AppLiveHub = Annotated[LiveHub, Depends(get_live_hub)]
AppRedis = Annotated[Redis, Depends(get_redis)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]

# A handler commits with `with database.begin() as session`. A dependency that yielded a session would
# hold its connection and locks while it waits for a thread, and starve the pool under load.
Database = Annotated[sessionmaker[Session], Depends(get_database)]
# For the queries that every sync makes. It spares them a session and the round trip of a rollback.
ReadEngine = Annotated[Engine, Depends(get_read_engine)]
