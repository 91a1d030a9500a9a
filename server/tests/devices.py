"""Signed-in API clients."""

from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.mails import generate_email
from windrow.auth.service import create_user
from windrow.companies.service import create_company, create_membership
from windrow.models.enums import Role


def build_create_item(table, payload, record_id=None):
    record_id = record_id or str(uuid4())
    return {
        "id": str(uuid4()),
        "table": table,
        "recordId": record_id,
        "op": "upsert",
        "payload": payload,
        "baseVersion": 0,
    }


def build_update_item(table, record, payload):
    return {**build_create_item(table, payload, record["id"]), "baseVersion": record["version"]}


def build_delete_item(table, record):
    return {**build_update_item(table, record, {}), "op": "delete"}


def get_outcome(result):
    """Return the error code of a rejected push result, or else its status."""
    return result["error"]["code"] if result["status"] == "rejected" else result["status"]


def get_error_code(response):
    return response.json()["code"]


def log_in(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def create_anonymous_client(app):
    """Return a client with an IP address of its own, and so with its own rate limits."""
    return TestClient(app, client=(uuid4().hex, 0))


class Device:
    def __init__(self, client, email, password):
        self.client = client
        self.email = email
        self.password = password
        login = log_in(client, email, password).raise_for_status().json()
        self.token = login["token"]
        self.refresh_token = login["refreshToken"]
        self.membership = login["memberships"][0]
        self.company_id = self.membership["companyId"]
        self.user_id = self.membership["userId"]
        self.member_path = f"/members/{self.membership['id']}"
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    def has_access(self):
        return self.request("GET", "/sync/pull").status_code == 200

    def push_items(self, items):
        return self.request("POST", "/sync/push", json={"items": items}).raise_for_status().json()["results"]

    def push_item(self, item):
        return self.push_items([item])[0]

    def push_create(self, table, payload):
        return self.push_item(build_create_item(table, payload))

    def push_update(self, table, record, payload):
        return self.push_item(build_update_item(table, record, payload))

    def push_delete(self, table, record):
        return self.push_item(build_delete_item(table, record))

    def create_record(self, table, payload):
        return get_confirmed_record(self.push_create(table, payload))

    def update_record(self, table, record, payload):
        return get_confirmed_record(self.push_update(table, record, payload))

    def delete_record(self, table, record):
        return get_confirmed_record(self.push_delete(table, record))

    def pull_page(self, since=None):
        parameters = {} if since is None else {"since": since}
        return self.request("GET", "/sync/pull", params=parameters).raise_for_status().json()

    def pull_records(self, table):
        return self.pull_page()["changes"][table]

    def pull_record(self, table, record_id):
        return next(record for record in self.pull_records(table) if record["id"] == record_id)


def get_confirmed_record(result):
    assert result["status"] == "ok", result
    return result["record"]


def create_member_device(client, company_id, role):
    email = generate_email()
    password = uuid4().hex
    with Session(client.app.state.engine) as session, session.begin():
        create_membership(session, company_id, create_user(session, email, password), role, role.title())
    return Device(client, email, password)


def create_owner_device(client):
    with Session(client.app.state.engine) as session, session.begin():
        company_id = create_company(session, "Test Contracting").id
    return create_member_device(client, company_id, Role.OWNER)


def create_worker_device(owner):
    return create_member_device(owner.client, UUID(owner.company_id), Role.WORKER)
