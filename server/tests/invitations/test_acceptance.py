from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.accounts import NEW_PASSWORD, accept_invitation, expire_rows, invite_member
from tests.devices import Device, get_error_code, log_in
from tests.mails import generate_email
from windrow.models import Invitation


def join_company(owner, email, password=NEW_PASSWORD, **overrides):
    code = invite_member(owner, email, **overrides)
    accept_invitation(owner.client, email, code, password).raise_for_status()
    return Device(owner.client, email, password)


def test_verification_describes_the_invitation(client, owner, email):
    response = client.post("/invitations/verify", json={"email": email, "code": invite_member(owner, email)})

    assert response.json() == {
        "hasAccount": False,
        "companyName": "Test Contracting",
        "displayName": "Driver 1",
        "role": "worker",
    }


@pytest.mark.parametrize("role", ["owner", "worker"])
def test_new_user_joins_with_the_invited_role(owner, email, role):
    member = join_company(owner, email, role=role)

    assert owner.pull_record("memberships", member.membership["id"])["role"] == role


@pytest.mark.parametrize("separator", ["", "  ", "-", "\u00a0"])
def test_code_ignores_case_and_separators(client, owner, email, separator):
    code = invite_member(owner, email).lower().replace(" ", separator)

    assert accept_invitation(client, email, f" {code}\n").status_code == 200


def test_joining_creates_a_staff_record_from_the_name(owner, email):
    member = join_company(owner, email, displayName="Driver 7")

    assert owner.pull_record("staff", member.membership["staffId"])["name"] == "Driver 7"


def test_joining_links_the_chosen_staff_record(owner, email):
    staff = owner.create_record("staff", {"name": "Driver 1"})

    assert join_company(owner, email, staffId=staff["id"]).membership["staffId"] == staff["id"]


def test_staff_record_linked_meanwhile_is_replaced_by_a_new_one(client, owner, email):
    staff = owner.create_record("staff", {"name": "Driver 1"})
    code = invite_member(owner, email, staffId=staff["id"])
    owner.request("PATCH", owner.member_path, json={"staffId": staff["id"]})

    [membership] = accept_invitation(client, email, code).json()["memberships"]

    assert membership["staffId"] not in (None, staff["id"])


def test_returning_member_keeps_the_membership_and_its_staff_record(owner, email):
    member = join_company(owner, email)
    owner.request("DELETE", member.member_path)

    assert join_company(owner, email).membership == member.membership


def test_returning_member_does_not_revive_a_former_device(owner, worker):
    owner.request("DELETE", worker.member_path)

    join_company(owner, worker.email, worker.password)

    assert not worker.has_access()


def test_existing_user_joins_with_their_password(client, owner, other_owner):
    code = invite_member(owner, other_owner.email)

    memberships = accept_invitation(client, other_owner.email, code, other_owner.password).json()["memberships"]

    assert [membership["companyId"] for membership in memberships] == [other_owner.company_id, owner.company_id]


def test_invitation_does_not_replace_an_existing_password(client, owner, other_owner):
    response = accept_invitation(client, other_owner.email, invite_member(owner, other_owner.email))

    assert get_error_code(response) == "incorrect_password"
    assert log_in(client, other_owner.email, other_owner.password).status_code == 200


def test_concurrent_requests_use_a_code_once(client, owner, email):
    code = invite_member(owner, email)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: accept_invitation(client, email, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_invitation_is_refused(client, owner, email, begin_session):
    code = invite_member(owner, email)
    expire_rows(begin_session, Invitation, email=email)

    assert get_error_code(accept_invitation(client, email, code)) == "invalid_code"


def test_code_is_bound_to_its_address(client, owner, email):
    assert get_error_code(accept_invitation(client, generate_email(), invite_member(owner, email))) == "invalid_code"
