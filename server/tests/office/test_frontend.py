import pytest
from fastapi.testclient import TestClient

from windrow.main import create_app

INDEX_HTML = "<!doctype html><title>Windrow</title>"


@pytest.fixture(scope="module")
def office_client(settings, mail_queue, tmp_path_factory):
    office_directory = tmp_path_factory.mktemp("office")
    (office_directory / "index.html").write_text(INDEX_HTML)
    (office_directory / "_expo").mkdir()
    (office_directory / "_expo" / "index.js").write_text("start()")
    app = create_app(settings.model_copy(update={"office_directory": office_directory}), mail_queue)
    with TestClient(app) as client:
        yield client


def test_root_serves_the_page(office_client):
    assert office_client.get("/").text == INDEX_HTML


def test_page_has_a_content_security_policy(office_client):
    assert "default-src 'self'" in office_client.get("/").headers["Content-Security-Policy"]


def test_bundle_is_served(office_client):
    assert office_client.get("/_expo/index.js").text == "start()"


def test_api_routes_take_precedence(office_client):
    assert office_client.get("/health", headers={"Accept": "text/html"}).json() == {"status": "ok"}


def test_root_is_not_found_without_an_office_directory(client):
    assert client.get("/").json()["code"] == "not_found"


def test_office_directory_without_a_page_is_refused_at_startup(settings, mail_queue, tmp_path):
    with pytest.raises(RuntimeError, match=r"index\.html"):
        create_app(settings.model_copy(update={"office_directory": tmp_path}), mail_queue)
