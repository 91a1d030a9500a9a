import pytest
from pydantic import ValidationError

from windrow.core.settings import DatabaseSettings, Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_scheme_is_normalized(scheme):
    assert DatabaseSettings(database_url=f"{scheme}:///windrow").database_url == "postgresql:///windrow"


def test_database_url_has_no_default(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ValidationError, match="database_url"):
        DatabaseSettings()


def test_short_jwt_secret_is_refused(tmp_path):
    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings(database_url="postgresql:///windrow", jwt_secret="s" * 31, media_directory=tmp_path)
