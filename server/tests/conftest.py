import os
import socket
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker

from tests.databases import create_temporary_database
from tests.devices import create_anonymous_client, create_owner_device, create_worker_device
from tests.mails import FakeMailQueue, generate_email
from tests.workspaces import create_workspace
from windrow.auth.passwords import password_context
from windrow.core.migrations import migrate_database
from windrow.core.settings import Settings, WorkerSettings
from windrow.main import create_app

DEFAULT_REDIS_URL = "redis://127.0.0.1:6379"


@pytest.fixture(scope="session", autouse=True)
def _use_fast_password_hashing():
    password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield database_url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret="s" * 32,
        media_directory=tmp_path_factory.mktemp("media"),
        registration_enabled=True,
    )


@pytest.fixture(scope="session")
def mail_queue():
    return FakeMailQueue()


@pytest.fixture(scope="session")
def client(settings, mail_queue):
    with TestClient(create_app(settings, mail_queue)) as client:
        yield client


@pytest.fixture(scope="session")
def begin_session(client):
    """`with begin_session() as session:` commits when the block ends."""
    return sessionmaker(client.app.state.engine, expire_on_commit=False).begin


@pytest.fixture
def owner(client):
    """The owner of a new company. Tests share one database and are isolated by company."""
    return create_owner_device(client)


@pytest.fixture
def worker(owner):
    return create_worker_device(owner)


@pytest.fixture
def second_worker(owner):
    return create_worker_device(owner)


@pytest.fixture
def other_owner(client):
    """The owner of another company."""
    return create_owner_device(client)


@pytest.fixture
def workspace(owner):
    return create_workspace(owner)


@pytest.fixture
def anonymous_client(client):
    return create_anonymous_client(client.app)


@pytest.fixture
def closed_socket():
    """A loopback socket that refuses connections until a test makes it listen."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield closed_socket


@pytest.fixture
def worker_settings(settings, closed_socket, monkeypatch):
    """The Celery worker's settings, also in the environment: a queue of its own, and SMTP on closed_socket."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "REDIS_URL": os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        "QUEUE_NAME": f"windrow_test_{uuid4().hex}",
        "MAIL_FROM": "office@windrow.example",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(closed_socket.getsockname()[1]),
        "SMTP_ENCRYPTION": "none",
        "SMTP_USERNAME": "",
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return WorkerSettings()


@pytest.fixture
def email():
    """An address without an account."""
    return generate_email()
