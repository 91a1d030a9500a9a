"""The sockets of this process, by company. Used only on the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from windrow.realtime.announcements import ChangeScope


class Subscription:
    """Collects announcements for one socket. A slow socket holds at most one of each scope."""

    def __init__(self) -> None:
        self._scopes: set[ChangeScope] = set()
        self._has_scopes = asyncio.Event()

    def add_scope(self, scope: ChangeScope) -> None:
        self._scopes.add(scope)
        self._has_scopes.set()

    async def receive_scopes(self) -> set[ChangeScope]:
        """Wait for an announcement, and return the scopes announced since the last call."""
        await self._has_scopes.wait()
        self._has_scopes.clear()
        scopes, self._scopes = self._scopes, set()
        return scopes


class SubscriptionRegistry:
    def __init__(self) -> None:
        self._subscriptions_by_company: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def open_subscription(self, company_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        subscriptions = self._subscriptions_by_company.setdefault(company_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_company[company_id]

    def notify_company(self, company_id: UUID, scope: ChangeScope) -> None:
        for subscription in self._subscriptions_by_company.get(company_id, ()):
            subscription.add_scope(scope)

    def notify_all_companies(self, scope: ChangeScope) -> None:
        for company_id in self._subscriptions_by_company:
            self.notify_company(company_id, scope)
