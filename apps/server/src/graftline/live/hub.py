"""Passes site sequences to this process's sockets. Use it only on the event loop's thread."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager


class Subscription:
    """Keeps only the highest sequence, so a slow socket cannot build up a backlog."""

    def __init__(self) -> None:
        self._sequence = -1
        self._has_advanced = asyncio.Event()

    def offer_sequence(self, sequence: int) -> None:
        if sequence > self._sequence:
            self._sequence = sequence
            self._has_advanced.set()

    async def wait_for_sequence(self) -> int:
        await self._has_advanced.wait()
        self._has_advanced.clear()
        return self._sequence


class LiveHub:
    def __init__(self) -> None:
        self._subscriptions_by_site_id: dict[str, set[Subscription]] = {}

    @contextmanager
    def subscribe_to_site(self, site_id: str) -> Iterator[Subscription]:
        subscription = Subscription()
        site_subscriptions = self._subscriptions_by_site_id.setdefault(site_id, set())
        site_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            site_subscriptions.remove(subscription)

    def notify_site(self, site_id: str, sequence: int) -> None:
        for subscription in self._subscriptions_by_site_id.get(site_id, ()):
            subscription.offer_sequence(sequence)
