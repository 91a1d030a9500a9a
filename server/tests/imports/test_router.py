import pytest

from tests.imports.builders import SQUARE, build_geojson

PATHS = ["/imports/customers", "/imports/fields"]
CSV_CONTENT = b"Name;Town\nHof Birkenweg;Talstadt"
MAX_FILE_BYTES = 20 * 1024 * 1024


def upload_file(device, path, file_name, content):
    return device.request("POST", path, files={"file": (file_name, content)})


def test_answers_the_sheets_of_a_customer_file(owner):
    response = upload_file(owner, "/imports/customers", "list.csv", CSV_CONTENT)

    assert response.json() == {"sheets": [{"name": "list", "rows": [["Name", "Town"], ["Hof Birkenweg", "Talstadt"]]}]}


def test_answers_the_layers_of_a_field_file(owner):
    response = upload_file(owner, "/imports/fields", "farm.geojson", build_geojson([SQUARE], {"name": "A"}))

    boundary = {"type": "Polygon", "coordinates": [[list(vertex) for vertex in SQUARE.exterior.coords]]}
    feature = {"attributes": {"name": "A"}, "boundary": boundary, "error": None}
    assert response.json() == {"layers": [{"name": "farm", "features": [feature]}]}


def test_decodes_the_file_name_that_react_native_sends(owner):
    response = upload_file(owner, "/imports/fields", "%C3%96lm%C3%BChle%20Weiher.geojson", build_geojson([SQUARE]))

    assert response.json()["layers"][0]["name"] == "Ölmühle Weiher"


def test_stores_nothing(owner):
    upload_file(owner, "/imports/customers", "list.csv", CSV_CONTENT).raise_for_status()

    assert owner.request("GET", "/sync/pull").json()["changes"]["customers"] == []


def test_holds_no_database_connection_while_it_parses(owner, client, monkeypatch):
    connection_counts = []

    def record_connection_count(_file_name, _content):
        connection_counts.append(client.app.state.engine.pool.checkedout())
        return []

    monkeypatch.setattr("windrow.imports.router.parse_customer_file", record_connection_count)

    upload_file(owner, "/imports/customers", "list.csv", CSV_CONTENT)

    assert connection_counts == [0]


@pytest.mark.parametrize("path", PATHS)
def test_refuses_a_worker(worker, path):
    assert upload_file(worker, path, "list.csv", CSV_CONTENT).status_code == 403


@pytest.mark.parametrize("path", PATHS)
def test_refuses_an_anonymous_caller(client, path):
    assert upload_file(client, path, "list.csv", CSV_CONTENT).status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_refuses_another_format_with_its_code(owner, path):
    response = upload_file(owner, path, "invoice.pdf", b"%PDF-1.7")

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_format")


def test_accepts_a_file_at_the_size_limit(owner):
    content = build_geojson([SQUARE]).ljust(MAX_FILE_BYTES)

    assert upload_file(owner, "/imports/fields", "farm.geojson", content).status_code == 200


@pytest.mark.parametrize("path", PATHS)
@pytest.mark.parametrize("excess_byte_count", [1, 1024 * 1024])
def test_refuses_a_file_past_the_size_limit(owner, path, excess_byte_count):
    assert upload_file(owner, path, "large.zip", bytes(MAX_FILE_BYTES + excess_byte_count)).status_code == 413
