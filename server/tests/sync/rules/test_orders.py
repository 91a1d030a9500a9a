import pytest

from tests.devices import build_update_item, get_outcome


def push_status_step(owner, device, workspace, old_status, new_status):
    order = owner.create_record("orders", workspace.build_payload("orders", status=old_status))
    return get_outcome(device.push_update("orders", order, {"status": new_status}))


@pytest.mark.parametrize(
    ("status", "expected_outcome"), [("open", "ok"), ("in_progress", "ok"), ("done", "ok"), ("invoiced", "forbidden")]
)
def test_worker_creates_an_order_in_any_status_before_invoiced(worker, workspace, status, expected_outcome):
    assert get_outcome(worker.push_item(workspace.build_item("orders", status=status))) == expected_outcome


@pytest.mark.parametrize("step", [("open", "in_progress"), ("open", "done"), ("in_progress", "done")])
def test_worker_steps_an_order_forward(owner, worker, workspace, step):
    assert push_status_step(owner, worker, workspace, *step) == "ok"


@pytest.mark.parametrize(
    "step", [("in_progress", "open"), ("done", "in_progress"), ("done", "invoiced"), ("invoiced", "done")]
)
def test_only_an_owner_invoices_or_steps_back(owner, worker, workspace, step):
    assert [push_status_step(owner, device, workspace, *step) for device in (owner, worker)] == ["ok", "forbidden"]


@pytest.mark.parametrize(
    ("entry_status", "expected_outcome"),
    [("draft", "ok"), ("submitted", "order_has_submitted_entries"), ("accepted", "ok")],
)
def test_submitted_work_entry_blocks_invoicing(owner, workspace, entry_status, expected_outcome):
    workspace.create_work_entry(owner, status=entry_status)

    result = owner.push_update("orders", workspace.records["orders"], {"status": "invoiced"})

    assert get_outcome(result) == expected_outcome


def test_one_batch_accepts_a_work_entry_and_invoices_its_order(owner, workspace):
    work_entry = workspace.create_work_entry(owner, status="submitted")
    items = [
        build_update_item("workEntries", work_entry, {"status": "accepted"}),
        build_update_item("orders", workspace.records["orders"], {"status": "invoiced"}),
    ]

    assert [get_outcome(result) for result in owner.push_items(items)] == ["ok", "ok"]


@pytest.mark.parametrize(
    ("attribute_name", "table"), [("customerId", "customers"), ("taskTemplateId", "taskTemplates")]
)
@pytest.mark.parametrize(
    ("entry_status", "expected_outcome"), [("submitted", "ok"), ("accepted", "order_has_accepted_entries")]
)
def test_accepted_work_entry_fixes_customer_and_template(
    owner, workspace, attribute_name, table, entry_status, expected_outcome
):
    workspace.create_work_entry(owner, status=entry_status)
    replacement = owner.create_record(table, workspace.build_payload(table))

    result = owner.push_update("orders", workspace.records["orders"], {attribute_name: replacement["id"]})

    assert get_outcome(result) == expected_outcome


@pytest.mark.parametrize("status", ["in_progress", "done", "invoiced"])
def test_started_order_cannot_be_deleted(owner, workspace, status):
    order = owner.update_record("orders", workspace.records["orders"], {"status": status})

    assert get_outcome(owner.push_delete("orders", order)) == "order_not_deletable"


def test_order_with_a_work_entry_cannot_be_deleted(owner, workspace):
    workspace.create_work_entry(owner)

    assert get_outcome(owner.push_delete("orders", workspace.records["orders"])) == "order_not_deletable"
