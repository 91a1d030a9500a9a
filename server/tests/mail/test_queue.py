import pytest
from fastapi.testclient import TestClient

from tests.accounts import build_invitation, list_invitations, post_invitation
from tests.devices import Device, get_error_code
from windrow.mail.errors import MailUnavailableError
from windrow.main import create_app


@pytest.fixture(params=["refusing", "unresponsive"])
def client_without_redis(request, settings, closed_socket, monkeypatch):
    if request.param == "unresponsive":
        closed_socket.listen()
    monkeypatch.setenv("REDIS_URL", f"redis://127.0.0.1:{closed_socket.getsockname()[1]}")
    with TestClient(create_app(settings)) as client:
        yield client


def test_mail_is_queued_after_the_commit(owner, email, mail_queue, monkeypatch):
    visible_invitations = []
    monkeypatch.setattr(mail_queue, "enqueue_mail", lambda _mail: visible_invitations.extend(list_invitations(owner)))

    post_invitation(owner, email)

    assert [invitation["email"] for invitation in visible_invitations] == [email]


def test_queue_failure_after_the_commit_is_reported(owner, email, mail_queue, monkeypatch):
    def refuse_mail(_mail):
        raise MailUnavailableError

    monkeypatch.setattr(mail_queue, "enqueue_mail", refuse_mail)

    assert get_error_code(post_invitation(owner, email)) == "mail_unavailable"


def test_login_and_sync_work_without_redis(client_without_redis, owner):
    device = Device(client_without_redis, owner.email, owner.password)

    customer = device.create_record("customers", {"name": "Hof Birkenweg", "town": "Talstadt"})

    assert device.pull_records("customers") == [customer]


def test_invitation_without_redis_fails_and_stores_nothing(client_without_redis, owner, email):
    response = client_without_redis.post("/invitations", json=build_invitation(email), headers=owner.headers)

    assert (response.status_code, get_error_code(response)) == (503, "mail_unavailable")
    assert list_invitations(owner) == []
