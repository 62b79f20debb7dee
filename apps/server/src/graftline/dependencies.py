"""Hands route handlers what `create_app` was given.

The getters are coroutines because FastAPI would run each plain function on its thread pool.
"""

from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.orm import Session, sessionmaker

from graftline.clock import Clock
from graftline.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> sessionmaker[Session]:
    database: sessionmaker[Session] = connection.app.state.database
    return database


async def get_current_time(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.clock
    return clock()


AppSettings = Annotated[Settings, Depends(get_settings)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]

# A handler commits with `with database.begin() as session`. A dependency that yielded a session would
# hold its connection and locks while it waits for a thread, and starve the pool under load.
Database = Annotated[sessionmaker[Session], Depends(get_database)]
