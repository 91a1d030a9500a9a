"""Sends invitations from the API through Redis and a Celery worker to a loopback SMTP server."""

import logging
import re
from contextlib import contextmanager
from threading import Event

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_retry, task_success
from fastapi.testclient import TestClient
from redis import Redis

from tests.accounts import accept_invitation, post_invitation
from tests.devices import create_owner_device
from tests.mail.smtp_server import TIMEOUT_SECONDS, SmtpServer
from windrow.core.celery import create_celery_app
from windrow.main import create_app


@pytest.fixture
def smtp_server(closed_socket, worker_settings):
    smtp_server = SmtpServer(closed_socket)
    yield smtp_server
    smtp_server.controller.stop()


@pytest.fixture(autouse=True)
def _run_worker(worker_settings):
    celery_app = create_celery_app(worker_settings)
    with start_worker(celery_app, pool="solo", perform_ping_check=False, shutdown_timeout=TIMEOUT_SECONDS):
        yield
    with Redis.from_url(worker_settings.redis_url) as redis:
        redis.delete(worker_settings.queue_name, f"_kombu.binding.{worker_settings.queue_name}")


@pytest.fixture
def owner(settings, worker_settings):
    """An owner on an API with the production mail queue."""
    with TestClient(create_app(settings)) as client:
        yield create_owner_device(client)


@contextmanager
def wait_for_signal(signal):
    """Leave the block only after the worker has sent signal."""
    event = Event()

    def set_event(**_arguments):
        event.set()

    signal.connect(set_event)
    yield
    assert event.wait(TIMEOUT_SECONDS)
    signal.disconnect(set_event)


def read_body(message, subtype):
    return message.get_body([subtype]).get_content()


def read_code(message):
    return re.search(r"^ +(\w{4} \w{4})$", read_body(message, "plain"), re.MULTILINE)[1]


def test_delivered_code_accepts_the_invitation(owner, email, smtp_server):
    smtp_server.start()

    post_invitation(owner, email)

    assert accept_invitation(owner.client, email, read_code(smtp_server.receive_message())).is_success


def test_name_with_markup_stays_text_in_both_parts(owner, email, smtp_server):
    smtp_server.start()
    owner.request("PATCH", owner.member_path, json={"displayName": "<b>Müller</b> & {{ code }}"})

    post_invitation(owner, email)

    message = smtp_server.receive_message()
    assert "<b>Müller</b> & {{ code }} has invited" in read_body(message, "plain")
    assert "&lt;b&gt;Müller&lt;/b&gt; &amp; {{ code }} has invited" in read_body(message, "html")


def test_mail_reaches_an_internationalized_domain(owner, smtp_server):
    smtp_server.start()

    post_invitation(owner, "driver@müller.example")

    assert smtp_server.receive_message()["To"] == "driver@xn--mller-kva.example"


def test_mail_is_retried_until_smtp_is_up(owner, email, smtp_server):
    with wait_for_signal(task_retry):
        post_invitation(owner, email)

    smtp_server.start()

    assert smtp_server.receive_message()["To"] == email


def test_retry_after_a_temporary_refusal_does_not_log_the_code(owner, email, smtp_server, caplog):
    caplog.set_level(logging.INFO, "celery")
    smtp_server.error_replies.append("451 Try again later")
    smtp_server.start()

    post_invitation(owner, email)

    code = read_code(smtp_server.receive_message())
    assert "retry" in caplog.text
    assert code not in str([vars(record) for record in caplog.records])


def test_permanent_refusal_ends_the_task_without_a_retry(owner, email, smtp_server):
    smtp_server.error_replies.append("550 No such mailbox")
    smtp_server.start()

    with wait_for_signal(task_success):
        post_invitation(owner, email)

    assert smtp_server.messages.empty()
