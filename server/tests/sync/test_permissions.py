import pytest

from tests.devices import get_outcome
from tests.memberships import update_membership
from windrow.models.enums import Role

# The outcome of a create, and of an update and a delete of a record that the owner created.
EXPECTED_OUTCOMES = {
    ("owner", "staff"): ("ok", "ok", "not_deletable"),
    ("owner", "machines"): ("ok", "ok", "not_deletable"),
    ("owner", "products"): ("ok", "ok", "not_deletable"),
    ("owner", "taskTemplates"): ("ok", "ok", "not_deletable"),
    ("owner", "customers"): ("ok", "ok", "ok"),
    ("owner", "fields"): ("ok", "ok", "ok"),
    ("owner", "orders"): ("ok", "ok", "ok"),
    ("owner", "workEntries"): ("ok", "ok", "ok"),
    ("worker", "staff"): ("forbidden", "forbidden", "forbidden"),
    ("worker", "machines"): ("forbidden", "forbidden", "forbidden"),
    ("worker", "products"): ("forbidden", "forbidden", "forbidden"),
    ("worker", "taskTemplates"): ("forbidden", "forbidden", "forbidden"),
    ("worker", "customers"): ("forbidden", "forbidden", "forbidden"),
    ("worker", "fields"): ("forbidden", "forbidden", "forbidden"),
    ("worker", "orders"): ("ok", "forbidden", "forbidden"),
    ("worker", "workEntries"): ("ok", "forbidden", "forbidden"),
}


@pytest.fixture
def device(request, role):
    return request.getfixturevalue(role)


@pytest.mark.parametrize(("role", "table"), EXPECTED_OUTCOMES)
def test_create_permission(device, workspace, role, table):
    assert get_outcome(device.push_item(workspace.build_item(table))) == EXPECTED_OUTCOMES[role, table][0]


@pytest.mark.parametrize(("role", "table"), EXPECTED_OUTCOMES)
def test_update_permission(device, owner, workspace, role, table):
    record = owner.create_record(table, workspace.build_payload(table))
    payload = {"name" if "name" in record else "notes": "Changed"}

    assert get_outcome(device.push_update(table, record, payload)) == EXPECTED_OUTCOMES[role, table][1]


@pytest.mark.parametrize(("role", "table"), EXPECTED_OUTCOMES)
def test_delete_permission(device, owner, workspace, role, table):
    record = owner.create_record(table, workspace.build_payload(table))

    assert get_outcome(device.push_delete(table, record)) == EXPECTED_OUTCOMES[role, table][2]


@pytest.mark.parametrize(("role", "expected_outcome"), [("owner", "ok"), ("worker", "forbidden")])
def test_only_an_owner_updates_the_company(device, expected_outcome):
    company = device.pull_records("companies")[0]

    assert get_outcome(device.push_update("companies", company, {"shareCostsWithWorkers": True})) == expected_outcome


@pytest.mark.parametrize(("role", "expected_outcome"), [("owner", "not_deletable"), ("worker", "forbidden")])
def test_nobody_deletes_the_company(device, expected_outcome):
    assert get_outcome(device.push_delete("companies", device.pull_records("companies")[0])) == expected_outcome


@pytest.mark.parametrize("role", ["owner", "worker"])
def test_memberships_are_pull_only(device):
    membership = device.pull_record("memberships", device.membership["id"])

    results = [
        device.push_create("memberships", {"userId": device.user_id, "role": "owner"}),
        device.push_update("memberships", membership, {"role": "owner"}),
        device.push_delete("memberships", membership),
    ]

    assert [get_outcome(result) for result in results] == ["forbidden"] * 3


def test_demotion_applies_to_a_token_issued_before_it(owner, workspace):
    update_membership(owner, role=Role.WORKER)

    assert get_outcome(owner.push_item(workspace.build_item("customers"))) == "forbidden"
