"""The engine, and the one transaction of each request."""

from collections.abc import Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session

# Requests beyond this count wait without holding a thread. Without the limit, threads and connections deadlock.
MAX_CONCURRENT_SESSIONS = 3


def create_database_engine(database_url: str) -> Engine:
    return create_engine(database_url, pool_pre_ping=True, connect_args={"options": "-c timezone=UTC"})


def get_session(request: Request) -> Iterator[Session]:
    with Session(request.app.state.engine) as session, session.begin():
        yield session


# scope="function" commits before the response is sent, so a failed commit answers 500.
SessionDependency = Annotated[Session, Depends(get_session, scope="function", max_concurrency=MAX_CONCURRENT_SESSIONS)]
