from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.accounts import accept_invitation, invite_member, list_invitations
from tests.devices import get_error_code
from windrow.members import service
from windrow.sync.counter import lock_change_counter

BARRIER_TIMEOUT_SECONDS = 60


def update_member(device, member, **body):
    return device.request("PATCH", member.member_path, json=body)


def demote_member(device, member):
    return update_member(device, member, role="worker")


def remove_member(device, member):
    return device.request("DELETE", member.member_path)


def pull_membership(device, member):
    return device.pull_record("memberships", member.membership["id"])


@pytest.fixture
def second_owner(owner, worker):
    update_member(owner, worker, role="owner").raise_for_status()
    return worker


@pytest.fixture
def staff_id(owner):
    return owner.create_record("staff", {"name": "Driver 1"})["id"]


def test_list_holds_the_address_of_each_member(owner, worker):
    accounts = owner.request("GET", "/members").json()

    assert {account["id"]: account["email"] for account in accounts} == {
        member.membership["id"]: member.email for member in (owner, worker)
    }


@pytest.mark.parametrize(("name", "value"), [("role", "owner"), ("displayName", "Driver 9")])
def test_update_reaches_the_next_pull(owner, worker, name, value):
    cursor = worker.pull_page()["cursor"]

    update_member(owner, worker, **{name: value})

    assert worker.pull_page(cursor)["changes"]["memberships"][0][name] == value


def test_absent_attribute_is_unchanged(owner, worker, staff_id):
    update_member(owner, worker, staffId=staff_id)

    update_member(owner, worker, role="owner")

    assert pull_membership(owner, worker)["staffId"] == staff_id


def test_null_removes_the_staff_link(owner, worker, staff_id):
    update_member(owner, worker, staffId=staff_id)

    update_member(owner, worker, staffId=None)

    assert pull_membership(owner, worker)["staffId"] is None


def test_member_is_linked_to_a_new_staff_record(owner):
    update_member(owner, owner, shouldCreateStaff=True)

    assert owner.pull_record("staff", pull_membership(owner, owner)["staffId"])["name"] == "Owner"


def test_staff_record_links_to_one_member(owner, worker, staff_id):
    update_member(owner, worker, staffId=staff_id)

    assert get_error_code(update_member(owner, owner, staffId=staff_id)) == "staff_unavailable"


def test_removal_ends_access_at_once(owner, worker):
    remove_member(owner, worker)

    assert not worker.has_access()


def test_removal_keeps_access_to_other_companies(client, owner, worker, other_owner):
    accept_invitation(client, worker.email, invite_member(other_owner, worker.email), worker.password)

    remove_member(owner, worker)

    body = {"refreshToken": worker.refresh_token, "companyId": other_owner.company_id}
    assert client.post("/auth/refresh", json=body).status_code == 200


def test_worker_cannot_list_addresses(worker):
    assert get_error_code(worker.request("GET", "/members")) == "forbidden"


@pytest.mark.parametrize("end_ownership", [demote_member, remove_member])
class TestEndOfOwnership:
    def test_is_refused_for_a_worker(self, end_ownership, owner, worker):
        assert get_error_code(end_ownership(worker, owner)) == "forbidden"

    def test_is_refused_for_another_company(self, end_ownership, second_owner, other_owner):
        assert get_error_code(end_ownership(other_owner, second_owner)) == "not_found"

    def test_is_refused_for_the_last_owner(self, end_ownership, owner):
        assert get_error_code(end_ownership(owner, owner)) == "last_owner"

    def test_revokes_the_invitations_of_that_owner(self, end_ownership, owner, second_owner, email):
        invite_member(second_owner, email, role="owner")

        end_ownership(owner, second_owner)

        assert list_invitations(owner) == []

    @pytest.mark.parametrize("is_mutual", [False, True])
    def test_succeeds_for_one_of_two_concurrent_owners(
        self, end_ownership, is_mutual, owner, second_owner, monkeypatch
    ):
        barrier = Barrier(2, timeout=BARRIER_TIMEOUT_SECONDS)

        def lock_after_both_authenticated(session, company_id):
            barrier.wait()
            return lock_change_counter(session, company_id)

        monkeypatch.setattr(service, "lock_change_counter", lock_after_both_authenticated)
        owners = [owner, second_owner]

        with ThreadPoolExecutor(2) as executor:
            responses = list(executor.map(end_ownership, owners, reversed(owners) if is_mutual else owners))

        assert sorted(response.is_success for response in responses) == [False, True]
