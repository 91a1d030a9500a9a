import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker

from tests.databases import create_temporary_database
from tests.devices import create_owner_device, create_worker_device
from tests.workspaces import create_workspace
from windrow.auth.passwords import password_context
from windrow.core.migrations import migrate_database
from windrow.core.settings import Settings
from windrow.main import create_app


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
    return Settings(database_url=database_url, jwt_secret="s" * 32, media_directory=tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def client(settings):
    with TestClient(create_app(settings)) as client:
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
