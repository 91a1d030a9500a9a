from datetime import UTC, datetime
from uuid import UUID

import pytest

from tests.memberships import update_membership
from windrow.auth.service import find_user
from windrow.companies.service import create_membership
from windrow.models.enums import Role


def log_in(device, **overrides):
    return device.client.post("/auth/login", json={"email": device.email, "password": device.password, **overrides})


def test_login_describes_the_membership(owner):
    record = owner.pull_records("memberships")[0]

    assert log_in(owner).json()["memberships"] == [
        {
            "id": record["id"],
            "companyId": record["companyId"],
            "companyName": "Test Contracting",
            "userId": record["userId"],
            "role": "owner",
            "staffId": None,
            "displayName": "Owner",
        }
    ]


def test_login_lists_the_oldest_membership_first(owner, other_owner, begin_session):
    with begin_session() as session:
        create_membership(session, UUID(other_owner.company_id), find_user(session, owner.email), Role.WORKER, "Guest")

    memberships = log_in(owner).json()["memberships"]

    assert [membership["companyId"] for membership in memberships] == [owner.company_id, other_owner.company_id]


def test_login_trims_and_lowercases_the_email(owner):
    assert log_in(owner, email=f" {owner.email.upper()} ").status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [{"password": "incorrect"}, {"password": "p" * 500}, {"email": "unknown@windrow.example"}, {"email": "malformed"}],
)
def test_login_gives_one_answer_to_all_incorrect_credentials(owner, overrides):
    response = log_in(owner, **overrides)

    assert response.status_code == 400
    assert response.json() == {"code": "invalid_credentials", "message": "email or password is incorrect"}


def test_login_refuses_a_user_without_an_active_membership(worker):
    update_membership(worker, deleted_at=datetime.now(UTC))

    assert log_in(worker).json()["code"] == "no_membership"


def test_validation_error_does_not_echo_the_password(owner):
    response = log_in(owner, password="confidential\x00")

    assert response.status_code == 422
    assert "confidential" not in response.text
