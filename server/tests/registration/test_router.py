import pytest

from tests.accounts import (
    NEW_PASSWORD,
    expire_rows,
    post_code_request,
    request_registration_code,
    request_reset_code,
)
from tests.devices import Device, create_anonymous_client, get_error_code, log_in
from windrow.core.settings import Settings
from windrow.main import create_app
from windrow.models import VerificationCode


def register_company(client, email, code=None, **overrides):
    body = {
        "email": email,
        "code": code or request_registration_code(client, email),
        "companyName": "Oberau Contracting",
        "currency": "CHF",
        "displayName": "Owner 1",
        "password": NEW_PASSWORD,
        "language": "en",
    }
    return client.post("/registration", json={**body, **overrides})


@pytest.fixture
def default_client(settings, mail_queue, monkeypatch):
    """A client of a server without REGISTRATION_ENABLED."""
    monkeypatch.delenv("REGISTRATION_ENABLED", raising=False)
    default_settings = Settings(**settings.model_dump(exclude={"registration_enabled"}))
    return create_anonymous_client(create_app(default_settings, mail_queue))


def test_registration_is_off_by_default(default_client):
    assert default_client.get("/registration").json() == {"isEnabled": False}


@pytest.mark.parametrize("path", ["/registration", "/registration/code", "/registration/verify"])
def test_disabled_registration_refuses_each_step(default_client, path):
    assert get_error_code(default_client.post(path, json={})) == "registration_disabled"


def test_registration_signs_in_the_owner_of_a_new_company(anonymous_client, email):
    [membership] = register_company(anonymous_client, email).json()["memberships"]

    assert (membership["companyName"], membership["role"]) == ("Oberau Contracting", "owner")


def test_new_workspace_has_no_records(anonymous_client, email):
    register_company(anonymous_client, email)

    changes = Device(anonymous_client, email, NEW_PASSWORD).pull_page()["changes"]

    assert {table for table, records in changes.items() if records} == {"companies", "memberships"}


def test_owner_who_asks_for_it_is_linked_to_a_new_staff_record(anonymous_client, email):
    register_company(anonymous_client, email, shouldCreateStaff=True)

    owner = Device(anonymous_client, email, NEW_PASSWORD)

    assert owner.pull_record("staff", owner.membership["staffId"])["name"] == "Owner 1"


def test_code_request_does_not_reveal_an_account(anonymous_client, owner, email):
    responses = [post_code_request(anonymous_client, "/registration/code", address) for address in (owner.email, email)]

    assert [response.status_code for response in responses] == [204, 204]


def test_incorrect_code_does_not_reveal_an_account(anonymous_client, owner, email):
    responses = [register_company(anonymous_client, address, "incorrect") for address in (owner.email, email)]

    assert [get_error_code(response) for response in responses] == ["invalid_code", "invalid_code"]


def test_holder_of_the_code_learns_of_the_existing_account(anonymous_client, owner):
    body = {"email": owner.email, "code": request_registration_code(anonymous_client, owner.email)}

    assert anonymous_client.post("/registration/verify", json=body).json() == {"hasAccount": True}


def test_existing_user_registers_a_second_company(anonymous_client, owner):
    response = register_company(anonymous_client, owner.email, password=owner.password)

    assert len(response.json()["memberships"]) == 2


def test_registration_does_not_replace_an_existing_password(anonymous_client, owner):
    assert get_error_code(register_company(anonymous_client, owner.email)) == "incorrect_password"
    assert log_in(anonymous_client, owner.email, owner.password).status_code == 200


def test_code_registers_only_once(anonymous_client, email):
    code = request_registration_code(anonymous_client, email)
    register_company(anonymous_client, email, code)

    assert get_error_code(register_company(anonymous_client, email, code)) == "invalid_code"


def test_expired_code_is_refused(anonymous_client, email, begin_session):
    code = request_registration_code(anonymous_client, email)
    expire_rows(begin_session, VerificationCode, email=email)

    assert get_error_code(register_company(anonymous_client, email, code)) == "invalid_code"


def test_reset_code_does_not_register(anonymous_client, owner):
    code = request_reset_code(anonymous_client, owner.email)

    assert get_error_code(register_company(anonymous_client, owner.email, code)) == "invalid_code"
