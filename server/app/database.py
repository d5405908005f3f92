from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

import anyio
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from pydantic_core import from_json, to_json
from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine

CONNECT_TIMEOUT_S = 5


def parse_database_url(url: str) -> URL:
    """Accept the `postgres://` and `postgresql://` forms that hosting providers issue."""
    return make_url(url).set(drivername="postgresql+psycopg")


def serialize_json(value: object) -> bytes:
    """A `bytes` value is JSON already."""
    return value if isinstance(value, bytes) else to_json(value)


def create_database_engine(url: str, pool_size: int = 5) -> Engine:
    return create_engine(
        parse_database_url(url),
        connect_args={"client_encoding": "utf8", "connect_timeout": CONNECT_TIMEOUT_S},
        # Keeps user content out of exception messages, and so out of the logs.
        hide_parameters=True,
        json_deserializer=from_json,
        json_serializer=serialize_json,
        pool_pre_ping=True,
        pool_size=pool_size,
    )


class Database:
    """The connection pool of an API process.

    Requests queue for a connection on the event loop. If they queued in worker threads, a burst
    could occupy every thread and deadlock with the requests that hold the connections.
    """

    def __init__(self, url: str, pool_size: int) -> None:
        self.engine = create_database_engine(url, pool_size)
        self._semaphore = anyio.Semaphore(pool_size)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[Session]:
        async with self._semaphore:
            session = Session(self.engine, expire_on_commit=False)
            try:
                yield session
            finally:
                with anyio.CancelScope(shield=True):
                    await run_in_threadpool(session.close)


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


DatabaseDep = Annotated[Database, Depends(get_database)]


async def get_session(database: DatabaseDep) -> AsyncIterator[Session]:
    async with database.open_session() as session:
        yield session


# The function scope releases the connection before a slow client has read the response.
SessionDep = Annotated[Session, Depends(get_session, scope="function")]
