"""The WebSocket that tells a site's phones that its sequence advanced. It carries no records."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial
from typing import NamedTuple

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, SecretStr, ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from graftline.auth.access_tokens import InvalidTokenError, verify_access_token
from graftline.auth.dependencies import SiteRequiredError
from graftline.auth.sessions import get_session_user
from graftline.clock import Clock
from graftline.dependencies import AppClock, AppLiveHub, AppSettings, ReadEngine
from graftline.errors import ApiError, ErrorCode
from graftline.live.hub import LiveHub, Subscription
from graftline.schemas import ApiModel
from graftline.sites.tenancy import read_site_sequence

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
RECHECK_INTERVAL_SECONDS = 5
# A socket closes with this number plus the HTTP status of the same refusal: 4401, 4403 or 4503.
CLOSE_CODE_BASE = 4000


class SiteState(NamedTuple):
    id: str
    sequence: int


SiteLoader = Callable[[], Awaitable[SiteState]]


class AuthenticationMessage(ApiModel):
    access_token: str = Field(max_length=2048)


@router.websocket("/sync/live")
async def serve_live_updates(
    websocket: WebSocket, hub: AppLiveHub, read_engine: ReadEngine, settings: AppSettings, clock: AppClock
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            access_token = await receive_access_token(websocket)
            load_site = partial(
                run_in_threadpool, load_authorized_site, read_engine, access_token, settings.secret_key, clock
            )
            await stream_sequences(websocket, hub, load_site)
        except ApiError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status, error.code)
        except SQLAlchemyError:
            await websocket.close(CLOSE_CODE_BASE + 503, ErrorCode.DATABASE_UNAVAILABLE)


async def receive_access_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError):
        raise InvalidTokenError from None


def load_authorized_site(
    read_engine: Engine, access_token: str, secret_key: SecretStr, clock: Clock
) -> SiteState:
    refresh_token_id = verify_access_token(access_token, secret_key, clock())
    with read_engine.connect() as connection:
        user = get_session_user(connection, refresh_token_id)
        if user.site_id is None:
            raise SiteRequiredError
        return SiteState(user.site_id, read_site_sequence(connection, user.site_id))


async def stream_sequences(websocket: WebSocket, hub: LiveHub, load_site: SiteLoader) -> None:
    """Return when the phone disconnects, or raise the error that ends the stream."""
    site = await load_site()
    with hub.subscribe_to_site(site.id) as subscription:
        disconnection = asyncio.create_task(wait_for_disconnect(websocket))
        tasks = [
            disconnection,
            asyncio.create_task(recheck_site(subscription, load_site)),
            asyncio.create_task(send_sequences(subscription, websocket)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            if disconnection not in finished_tasks:
                finished_tasks.pop().result()
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.gather(*tasks, return_exceptions=True)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def recheck_site(subscription: Subscription, load_site: SiteLoader) -> None:
    """Raise when the session ends, and supply the first sequence and any that Redis did not deliver."""
    while True:
        subscription.offer_sequence((await load_site()).sequence)
        await asyncio.sleep(RECHECK_INTERVAL_SECONDS)


async def send_sequences(subscription: Subscription, websocket: WebSocket) -> None:
    while True:
        await websocket.send_json({"sequence": await subscription.wait_for_sequence()})
