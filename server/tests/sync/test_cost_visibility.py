import pytest

from tests.devices import get_outcome
from tests.memberships import update_membership
from windrow.models.enums import Role

HIDDEN_COSTS = [None] * 4


def list_costs(page):
    changes = page["changes"]
    return [
        changes["staff"][0]["costPerHour"],
        changes["machines"][0]["costPerHour"],
        changes["products"][0]["purchasePrice"],
        changes["workEntries"][0]["costRates"],
    ]


def set_cost_sharing(owner, is_enabled):
    owner.update_record("companies", owner.pull_records("companies")[0], {"shareCostsWithWorkers": is_enabled})


@pytest.fixture
def create_item(workspace):
    return workspace.build_item("workEntries", status="submitted")


@pytest.fixture(autouse=True)
def work_entry(owner, worker, workspace, create_item):
    """The worker's submitted entry with frozen rates, as it is after reopening."""
    rates = {"billingRates": {workspace.ids["staff"]: "40"}, "costRates": {workspace.ids["staff"]: "21.5"}}
    return owner.update_record("workEntries", worker.push_item(create_item)["record"], rates)


@pytest.fixture
def visible_costs(workspace):
    return ["21.5000", "32.1000", "1.4500", {workspace.ids["staff"]: "21.5000"}]


def test_owner_pulls_costs(owner, visible_costs):
    assert list_costs(owner.pull_page()) == visible_costs


def test_worker_pulls_no_costs(worker):
    assert list_costs(worker.pull_page()) == HIDDEN_COSTS


def test_worker_pulls_billing_rates(worker, workspace):
    assert worker.pull_records("workEntries")[0]["billingRates"] == {workspace.ids["staff"]: "40.0000"}


def test_enabling_cost_sharing_resets_a_worker_with_costs(owner, worker, visible_costs):
    cursor = worker.pull_page()["cursor"]
    set_cost_sharing(owner, True)

    page = worker.pull_page(cursor)

    assert (page["reset"], list_costs(page)) == (True, visible_costs)


def test_disabling_cost_sharing_resets_a_worker_without_costs(owner, worker):
    set_cost_sharing(owner, True)
    cursor = worker.pull_page()["cursor"]
    set_cost_sharing(owner, False)

    page = worker.pull_page(cursor)

    assert (page["reset"], list_costs(page)) == (True, HIDDEN_COSTS)


def test_demotion_resets_an_owner_without_costs(owner):
    cursor = owner.pull_page()["cursor"]
    update_membership(owner, role=Role.WORKER)

    page = owner.pull_page(cursor)

    assert (page["reset"], list_costs(page)) == (True, HIDDEN_COSTS)


@pytest.mark.parametrize(
    ("base_version", "payload", "expected_outcome"),
    [
        (2, {"notes": "Wet"}, "ok"),
        (1, {"notes": "Wet"}, "conflict"),
        (2, {"status": "accepted"}, "forbidden"),
        (2, {"notes": 1}, "invalid_item"),
    ],
)
def test_push_result_holds_no_cost_rates(worker, work_entry, base_version, payload, expected_outcome):
    result = worker.push_update("workEntries", {**work_entry, "version": base_version}, payload)

    assert (get_outcome(result), result["record"]["costRates"]) == (expected_outcome, None)


@pytest.mark.parametrize(
    ("table", "attribute_name"), [("staff", "costPerHour"), ("machines", "costPerHour"), ("products", "purchasePrice")]
)
def test_rejected_master_data_holds_no_cost(worker, workspace, table, attribute_name):
    assert worker.push_update(table, workspace.records[table], {})["record"][attribute_name] is None


def test_replay_holds_no_cost_rates(worker, create_item):
    assert worker.push_item(create_item)["record"]["costRates"] is None


def test_replay_after_a_demotion_holds_no_cost(owner, workspace):
    item = workspace.build_item("staff")
    owner.push_item(item)
    update_membership(owner, role=Role.WORKER)

    result = owner.push_item(item)

    assert (result["status"], result["record"]["costPerHour"]) == ("ok", None)


def test_outcome_does_not_confirm_a_guessed_cost_rate(worker, work_entry):
    result = worker.push_update("workEntries", work_entry, {"costRates": work_entry["costRates"]})

    assert get_outcome(result) == "forbidden"


def test_worker_cannot_erase_hidden_cost_rates(owner, worker, work_entry):
    worker.push_update("workEntries", work_entry, {"costRates": None})

    assert owner.pull_records("workEntries")[0]["costRates"] == work_entry["costRates"]
