import json
import time
from contextlib import contextmanager, suppress

import jwt
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.accounts import request_reset_code, reset_password
from tests.databases import terminate_connections
from tests.memberships import update_membership
from windrow.auth.access_tokens import build_signing_key
from windrow.models.enums import Role

MESSAGE_TIMEOUT_SECONDS = 60
SILENCE_TIMEOUT_SECONDS = 0.3
CHANGED_MESSAGE = {"type": "changed"}
POLICY_VIOLATION = 1008


def receive_message(websocket):
    return json.loads(websocket.recv(MESSAGE_TIMEOUT_SECONDS))


def count_pending_messages(websocket):
    message_count = 0
    with suppress(TimeoutError):
        while websocket.recv(SILENCE_TIMEOUT_SECONDS):
            message_count += 1
    return message_count


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as exception_info:
        receive_message(websocket)
    return exception_info.value.rcvd.code


@contextmanager
def open_socket(events_url, first_message):
    with connect(events_url, proxy=None, open_timeout=MESSAGE_TIMEOUT_SECONDS) as websocket:
        websocket.send(first_message)
        yield websocket


@contextmanager
def subscribe_device(events_url, device):
    with open_socket(events_url, json.dumps({"token": device.token})) as websocket:
        receive_message(websocket)
        count_pending_messages(websocket)
        yield websocket


def test_socket_is_told_to_pull_once_authenticated(events_url, worker):
    with open_socket(events_url, json.dumps({"token": worker.token})) as websocket:
        assert receive_message(websocket) == CHANGED_MESSAGE


def test_push_to_one_process_reaches_a_socket_on_another(events_url, owner, worker, workspace):
    with subscribe_device(events_url, worker) as websocket:
        workspace.create_work_entry(owner)

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_work_entry_of_a_worker_is_announced_only_to_owners(events_url, owner, worker, second_worker, workspace):
    with (
        subscribe_device(events_url, owner) as owner_socket,
        subscribe_device(events_url, second_worker) as colleague_socket,
    ):
        workspace.create_work_entry(worker)

        assert receive_message(owner_socket) == CHANGED_MESSAGE
        assert count_pending_messages(colleague_socket) == 0


def test_order_of_a_worker_is_announced_to_colleagues(events_url, worker, second_worker, workspace):
    with subscribe_device(events_url, second_worker) as websocket:
        worker.push_item(workspace.build_item("orders"))

        assert receive_message(websocket) == CHANGED_MESSAGE


def test_push_is_not_announced_to_another_company(events_url, owner, other_owner, workspace):
    with subscribe_device(events_url, other_owner) as websocket:
        workspace.create_work_entry(owner)

        assert count_pending_messages(websocket) == 0


def test_push_that_changes_nothing_is_not_announced(events_url, owner):
    with subscribe_device(events_url, owner) as websocket:
        owner.push_create("customers", {})

        assert count_pending_messages(websocket) == 0


def test_promoted_worker_is_told_about_work_entries(events_url, worker, second_worker, workspace):
    with subscribe_device(events_url, second_worker) as websocket:
        update_membership(second_worker, role=Role.OWNER)
        receive_message(websocket)

        workspace.create_work_entry(worker)

        assert receive_message(websocket) == CHANGED_MESSAGE


@pytest.mark.parametrize("first_message", ['{"token": "malformed"}', "{}", "not json", b"binary"])
def test_invalid_first_message_closes_the_socket(events_url, first_message):
    with open_socket(events_url, first_message) as websocket:
        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_removal_closes_the_socket(events_url, owner, worker):
    with subscribe_device(events_url, worker) as websocket:
        owner.request("DELETE", worker.member_path)

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_password_reset_closes_the_socket(events_url, anonymous_client, worker):
    with subscribe_device(events_url, worker) as websocket:
        reset_password(anonymous_client, worker.email, request_reset_code(anonymous_client, worker.email))

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_token_expiry_closes_the_socket(events_url, settings, worker):
    claims = jwt.decode(worker.token, options={"verify_signature": False})
    with connect(events_url, proxy=None, open_timeout=MESSAGE_TIMEOUT_SECONDS) as websocket:
        token = jwt.encode({**claims, "exp": int(time.time()) + 3}, build_signing_key(settings))
        websocket.send(json.dumps({"token": token}))
        receive_message(websocket)

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_sockets_are_told_to_pull_when_the_listener_reconnects(events_url, database_url, worker):
    with subscribe_device(events_url, worker) as websocket:
        terminate_connections(database_url)

        assert receive_message(websocket) == CHANGED_MESSAGE
