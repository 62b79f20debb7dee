from typing import Literal

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from graftline.dependencies import AppRedis, Database
from graftline.schemas import ApiModel
from graftline.sites.models import Site

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok", "degraded"]


def check_database(database: sessionmaker[Session]) -> None:
    with database() as session:
        session.execute(select(Site.id).limit(1))


@router.get("/health")
async def get_health(database: Database, redis: AppRedis) -> Health:
    """Without MySQL the reply is 503. Without Redis it is `degraded`: sync works and mail does not."""
    await run_in_threadpool(check_database, database)
    try:
        await redis.ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
