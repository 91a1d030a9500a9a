from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
import pytest
from sqlalchemy import select, update

from tests.devices import Device
from tests.memberships import update_membership
from windrow.auth.access_tokens import build_signing_key
from windrow.auth.service import find_user
from windrow.companies.service import create_membership
from windrow.models import RefreshToken
from windrow.models.enums import Role


def refresh_token(device, company_id=None):
    body = {"refreshToken": device.refresh_token, "companyId": company_id or device.company_id}
    return device.client.post("/auth/refresh", json=body)


def log_out(device):
    return device.client.post("/auth/logout", json={"refreshToken": device.refresh_token})


def pull_with_token(client, token):
    return client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def set_refresh_token_lifetime(begin_session, device, lifetime):
    with begin_session() as session:
        statement = update(RefreshToken).where(RefreshToken.user_id == device.user_id)
        session.execute(statement.values(expires_at=datetime.now(UTC) + lifetime))


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/sync/pull"), ("POST", "/sync/push"), ("POST", "/media"), ("GET", f"/media/{UUID(int=1)}")],
)
def test_request_without_a_token_answers_401(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_expired_access_token_answers_401(client, settings, owner):
    token = jwt.encode({**read_claims(owner.token), "exp": 1}, build_signing_key(settings))

    assert pull_with_token(client, token).status_code == 401


def test_access_token_signed_with_another_secret_answers_401(client, owner):
    token = jwt.encode(read_claims(owner.token), jwt.Key.from_secret("x" * 32))

    assert pull_with_token(client, token).status_code == 401


def test_refresh_issues_a_token_for_another_membership(client, owner, other_owner, begin_session):
    with begin_session() as session:
        create_membership(session, UUID(other_owner.company_id), find_user(session, owner.email), Role.WORKER, "Guest")

    token = refresh_token(owner, other_owner.company_id).json()["token"]

    assert pull_with_token(client, token).json()["changes"]["companies"][0]["id"] == other_owner.company_id


def test_refresh_refuses_a_company_without_membership(owner, other_owner):
    assert refresh_token(owner, other_owner.company_id).status_code == 401


def test_refresh_does_not_rotate_the_refresh_token(owner):
    refresh_token(owner)

    assert refresh_token(owner).status_code == 200


def test_refresh_extends_the_expiry_to_90_days(owner, begin_session):
    set_refresh_token_lifetime(begin_session, owner, timedelta(hours=1))

    refresh_token(owner)

    with begin_session() as session:
        expires_at = session.scalar(select(RefreshToken.expires_at).where(RefreshToken.user_id == owner.user_id))
    assert (expires_at - datetime.now(UTC)) / timedelta(days=1) == pytest.approx(90, abs=0.01)


def test_refresh_refuses_an_expired_refresh_token(owner, begin_session):
    set_refresh_token_lifetime(begin_session, owner, timedelta(seconds=-1))

    assert refresh_token(owner).status_code == 401


def test_logout_revokes_both_tokens(client, owner):
    log_out(owner)

    assert (pull_with_token(client, owner.token).status_code, refresh_token(owner).status_code) == (401, 401)


def test_logout_keeps_another_device_signed_in(client, owner):
    log_out(Device(client, owner.email, owner.password))

    assert pull_with_token(client, owner.token).status_code == 200


def test_repeated_logout_succeeds(owner):
    log_out(owner)

    assert log_out(owner).status_code == 204


def test_removed_membership_loses_access_at_once(client, worker):
    update_membership(worker, deleted_at=datetime.now(UTC))

    assert (pull_with_token(client, worker.token).status_code, refresh_token(worker).status_code) == (401, 401)
