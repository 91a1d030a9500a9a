import pytest
from fastapi.testclient import TestClient

from tests.databases import create_temporary_database
from windrow.core.settings import Settings
from windrow.main import create_app


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(database_url=database_url, jwt_secret="s" * 32, media_directory=tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def client(settings):
    with TestClient(create_app(settings)) as client:
        yield client
