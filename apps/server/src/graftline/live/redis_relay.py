"""Carries site sequences between API processes.

Delivery is best effort: every socket also reads its site's sequence from the database every few seconds.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import anyio
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from graftline.live.hub import LiveHub

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15
MAX_UNPUBLISHED_MESSAGES = 1000


def create_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=PING_INTERVAL_SECONDS,
        # One retry replaces a pooled connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
    )


class RedisRelay:
    def __init__(self, redis: Redis, key_prefix: str, hub: LiveHub) -> None:
        self._redis = redis
        self._channel = f"{key_prefix}:site-sequences"
        self._hub = hub
        self._loop = asyncio.get_running_loop()
        self._unpublished_messages: asyncio.Queue[str] = asyncio.Queue(MAX_UNPUBLISHED_MESSAGES)

    def announce_sequence(self, site_id: str, sequence: int) -> None:
        """Notify the sockets of every process, without waiting for Redis. Any thread can call it."""
        self._loop.call_soon_threadsafe(self._dispatch_sequence, site_id, sequence)

    def _dispatch_sequence(self, site_id: str, sequence: int) -> None:
        self._hub.notify_site(site_id, sequence)
        with suppress(asyncio.QueueFull):
            self._unpublished_messages.put_nowait(f"{site_id} {sequence}")

    @asynccontextmanager
    async def relay_messages(self) -> AsyncIterator[None]:
        # AnyIO repeats a cancellation until the task ends. redis-py can swallow asyncio's single one.
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(self._publish_messages)
            tasks.start_soon(self._maintain_subscription)
            yield
            tasks.cancel_scope.cancel()

    async def _publish_messages(self) -> None:
        while True:
            message = await self._unpublished_messages.get()
            try:
                await self._redis.publish(self._channel, message)
            except RedisError as error:
                logger.warning("Redis publish failed: %s", type(error).__name__)

    async def _maintain_subscription(self) -> None:
        while True:
            try:
                await self._receive_messages()
            except RedisError as error:
                logger.warning("Redis subscription failed: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                if message := await pubsub.get_message(timeout=PING_INTERVAL_SECONDS):
                    site_id, sequence = message["data"].split()
                    self._hub.notify_site(site_id, int(sequence))
