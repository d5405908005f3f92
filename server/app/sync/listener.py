import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import make_url

from app.database import CONNECT_TIMEOUT_S
from app.sync.changes import NOTIFICATION_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1
# The listener never writes, so only TCP keepalives reveal a connection lost in a failover.
KEEPALIVE_INTERVAL_S = 10


class ChangeListener:
    """Relays PostgreSQL notifications to the subscribers in this process, over one connection."""

    def __init__(self, database_url: str) -> None:
        libpq_url = make_url(database_url).set(drivername="postgresql")
        self._conninfo = libpq_url.render_as_string(hide_password=False)
        self._events_by_user: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's data may have changed."""
        event = asyncio.Event()
        events = self._events_by_user.setdefault(user_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN failed, retrying in %s s: %s", RECONNECT_DELAY_S, error)
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_S,
            keepalives_idle=KEEPALIVE_INTERVAL_S,
            keepalives_interval=KEEPALIVE_INTERVAL_S,
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            # PostgreSQL does not keep the notifications that were sent without a listener.
            for user_id in self._events_by_user:
                self._set_events(user_id)
            async for notification in connection.notifies():
                self._set_events(UUID(notification.payload))

    def _set_events(self, user_id: UUID) -> None:
        for event in self._events_by_user.get(user_id, ()):
            event.set()
