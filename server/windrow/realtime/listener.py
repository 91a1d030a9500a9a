"""The one LISTEN connection of an API process."""

import asyncio
import logging

import psycopg

from windrow.realtime.announcements import CHANNEL_NAME, Announcement, ChangeScope
from windrow.realtime.subscriptions import SubscriptionRegistry

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def forward_announcements(database_url: str, registry: SubscriptionRegistry) -> None:
    # This connection only receives, so without TCP keepalives it would not notice a vanished database.
    async with await psycopg.AsyncConnection.connect(
        database_url, autocommit=True, connect_timeout=10, keepalives_idle=30, keepalives_interval=5, keepalives_count=3
    ) as connection:
        await connection.execute(f"LISTEN {CHANNEL_NAME}")
        # Announcements of any scope were lost while no connection listened.
        registry.notify_all_companies(ChangeScope.ACCESS)
        async for notification in connection.notifies():
            announcement = Announcement.model_validate_json(notification.payload)
            registry.notify_company(announcement.company_id, announcement.scope)


async def run_listener(database_url: str, registry: SubscriptionRegistry) -> None:
    """Forward announcements to registry until cancelled, reconnecting after a database failure."""
    while True:
        try:
            await forward_announcements(database_url, registry)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed; reconnecting in %s s: %s", RECONNECT_DELAY_SECONDS, error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
