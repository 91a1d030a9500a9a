"""The engine, and the one transaction of each request or command."""

from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from typing import Annotated

from fastapi import Depends, Request
from pydantic_core import to_json
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session

# Requests beyond this count wait without holding a thread. Without the limit, threads and connections deadlock.
# Each of the four dependencies below counts separately.
MAX_CONCURRENT_SESSIONS = 3
POOL_SIZE = 4 * MAX_CONCURRENT_SESSIONS
# For the short sessions of sockets, imports and rate limits.
MAX_POOL_OVERFLOW = 7


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=MAX_POOL_OVERFLOW,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
        # JIT compilation of the pull statement takes longer than its execution.
        connect_args={"options": "-c timezone=UTC -c datestyle=ISO -c jit=off"},
    )


@contextmanager
def open_transaction(database_url: str) -> Iterator[Session]:
    """Yield the session of a command that runs outside the API, and commit it unless the block raises."""
    engine = create_database_engine(database_url)
    try:
        with Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()


def get_session(request: Request) -> Iterator[Session]:
    with Session(request.app.state.engine) as session, session.begin():
        yield session


async def get_engine(request: Request) -> AsyncIterator[Engine]:
    yield request.app.state.engine


async def get_snapshot_engine(request: Request) -> AsyncIterator[Engine]:
    yield request.app.state.snapshot_engine


# scope="function" commits before the response is sent, so a failed commit answers 500.
SessionDependency = Annotated[Session, Depends(get_session, scope="function", max_concurrency=MAX_CONCURRENT_SESSIONS)]

# For the sync endpoints. Each opens and commits its session in its own thread, which saves several thread switches.
EngineDependency = Annotated[Engine, Depends(get_engine, scope="function", max_concurrency=MAX_CONCURRENT_SESSIONS)]

# Every query of a session on this engine reads the same snapshot.
SnapshotEngineDependency = Annotated[
    Engine, Depends(get_snapshot_engine, scope="function", max_concurrency=MAX_CONCURRENT_SESSIONS)
]

# For anonymous endpoints that hash a password, so that a burst of sign-ins cannot hold up pushes.
PasswordSessionDependency = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=MAX_CONCURRENT_SESSIONS)
]
