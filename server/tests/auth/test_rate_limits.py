from collections import Counter
from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from tests.accounts import (
    NEW_PASSWORD,
    accept_invitation,
    expire_rows,
    invite_member,
    post_code_request,
    post_invitation,
    request_reset_code,
    reset_password,
)
from tests.devices import create_anonymous_client, get_error_code, log_in
from tests.mails import generate_email
from windrow.auth import rate_limits
from windrow.main import create_app
from windrow.models import AttemptCounter


def fail_logins(client, email, attempt_count=10):
    for _ in range(attempt_count):
        assert get_error_code(log_in(client, email, "incorrect")) == "invalid_credentials"


def test_ten_failures_block_the_correct_password(client, worker):
    fail_logins(client, worker.email)

    response = log_in(client, worker.email, worker.password)

    assert (response.status_code, get_error_code(response)) == (429, "too_many_attempts")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_unknown_address_has_the_same_limit(client, email):
    fail_logins(client, email)

    assert get_error_code(log_in(client, email, "incorrect")) == "too_many_attempts"


def test_successful_logins_do_not_count(client, worker):
    assert all(log_in(client, worker.email, worker.password).is_success for _ in range(11))


def test_limit_holds_in_another_app_on_the_same_database(client, settings, mail_queue, email):
    fail_logins(client, email)

    with TestClient(create_app(settings, mail_queue)) as second_client:
        assert log_in(second_client, email, "incorrect").status_code == 429


def test_concurrent_failures_do_not_exceed_the_limit(client, email):
    with ThreadPoolExecutor(8) as executor:
        statuses = Counter(executor.map(lambda _: log_in(client, email, "incorrect").status_code, range(16)))

    assert statuses == {400: 10, 429: 6}


def test_failures_from_one_ip_address_do_not_block_another(client, anonymous_client, worker):
    fail_logins(anonymous_client, worker.email)

    assert log_in(client, worker.email, worker.password).is_success


def test_failures_from_several_ip_addresses_add_up(client, anonymous_client, email, monkeypatch):
    monkeypatch.setattr(rate_limits, "MAX_FAILURES_PER_EMAIL", 12)
    fail_logins(anonymous_client, email)
    fail_logins(client, email, attempt_count=2)

    assert log_in(client, email, "incorrect").status_code == 429


def test_count_restarts_after_the_window(client, email, begin_session):
    fail_logins(client, email)
    expire_rows(begin_session, AttemptCounter)

    fail_logins(client, email)

    assert log_in(client, email, "incorrect").status_code == 429


def test_password_reset_lifts_the_block(anonymous_client, worker):
    fail_logins(anonymous_client, worker.email)

    reset_password(anonymous_client, worker.email, request_reset_code(anonymous_client, worker.email))

    assert log_in(anonymous_client, worker.email, NEW_PASSWORD).is_success


def test_ten_incorrect_codes_of_any_kind_block_the_correct_one(client, owner, email):
    code = invite_member(owner, email)
    for _ in range(5):
        accept_invitation(client, email, "incorrect")
        reset_password(client, email, "incorrect")

    assert get_error_code(accept_invitation(client, email, code)) == "too_many_attempts"


def test_recipient_gets_five_mails_an_hour(client, owner, email):
    for _ in range(5):
        request_reset_code(create_anonymous_client(client.app), email)

    assert get_error_code(post_invitation(owner, email)) == "too_many_mails"


def test_ip_address_cannot_mail_unlimited_recipients(anonymous_client, monkeypatch):
    monkeypatch.setattr(rate_limits, "MAX_MAILS_PER_REQUESTER", 2)

    responses = [post_code_request(anonymous_client, "/registration/code", generate_email()) for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
