from uuid import uuid4

import pytest

from tests.devices import get_outcome


@pytest.fixture
def submitted_entry(worker, workspace):
    return workspace.create_work_entry(worker, status="submitted")


@pytest.fixture
def accepted_entry(owner, workspace, submitted_entry):
    payload = {"status": "accepted", "billingRates": {workspace.ids["taskTemplates"]: "50"}, "costRates": {}}
    return owner.update_record("workEntries", submitted_entry, payload)


def invoice_order(owner, workspace):
    owner.update_record("orders", workspace.records["orders"], {"status": "invoiced"})


def push_entry_update(device, work_entry, **payload):
    return get_outcome(device.push_update("workEntries", work_entry, payload))


def test_author_returns_a_submitted_entry_to_draft(worker, submitted_entry):
    assert push_entry_update(worker, submitted_entry, status="draft") == "ok"


def test_author_deletes_a_submitted_entry(worker, submitted_entry):
    assert worker.delete_record("workEntries", submitted_entry)["deletedAt"] is not None


def test_colleague_cannot_update_an_entry(second_worker, submitted_entry):
    assert push_entry_update(second_worker, submitted_entry, notes="Wet") == "forbidden"


def test_correction_by_the_owner_keeps_the_author(owner, worker, submitted_entry):
    assert owner.update_record("workEntries", submitted_entry, {"areaHa": "2"})["createdBy"] == worker.user_id


@pytest.mark.parametrize(
    "payload", [{"status": "accepted"}, {"billingRates": {}}, {"costRates": {}}, {"reviewNote": "Fine"}]
)
def test_worker_cannot_write_review_attributes(worker, workspace, submitted_entry, payload):
    create_outcome = get_outcome(worker.push_item(workspace.build_item("workEntries", **payload)))

    assert (create_outcome, push_entry_update(worker, submitted_entry, **payload)) == ("forbidden", "forbidden")


def test_create_by_a_worker_may_hold_null_review_attributes(worker, workspace):
    item = workspace.build_item("workEntries", billingRates=None, costRates=None, reviewNote=None)

    assert get_outcome(worker.push_item(item)) == "ok"


def test_author_clears_the_review_note_of_a_returned_entry(owner, worker, submitted_entry):
    returned_entry = owner.update_record("workEntries", submitted_entry, {"status": "draft", "reviewNote": "Area?"})

    assert push_entry_update(worker, returned_entry, status="submitted", reviewNote=None) == "ok"


def test_draft_cannot_be_accepted(owner, workspace):
    assert push_entry_update(owner, workspace.create_work_entry(owner), status="accepted") == "work_entry_not_submitted"


@pytest.mark.parametrize("role", ["owner", "worker"])
@pytest.mark.parametrize("payload", [{"notes": "Wet"}, {"billingRates": {}}, {"status": "submitted", "areaHa": "2"}])
def test_accepted_entry_is_read_only(request, accepted_entry, role, payload):
    assert push_entry_update(request.getfixturevalue(role), accepted_entry, **payload) == "work_entry_accepted"


@pytest.mark.parametrize("role", ["owner", "worker"])
def test_accepted_entry_cannot_be_deleted(request, accepted_entry, role):
    device = request.getfixturevalue(role)

    assert get_outcome(device.push_delete("workEntries", accepted_entry)) == "work_entry_accepted"


def test_reopening_keeps_the_frozen_rates(owner, accepted_entry):
    reopened_entry = owner.update_record("workEntries", accepted_entry, {"status": "submitted"})

    assert reopened_entry["billingRates"] == accepted_entry["billingRates"]


def test_worker_cannot_reopen_an_entry(worker, accepted_entry):
    assert push_entry_update(worker, accepted_entry, status="submitted") == "work_entry_accepted"


def test_entry_of_an_invoiced_order_cannot_be_reopened(owner, workspace, accepted_entry):
    invoice_order(owner, workspace)

    assert push_entry_update(owner, accepted_entry, status="submitted") == "order_invoiced"


def test_entry_that_arrives_on_an_invoiced_order_cannot_be_accepted_there(owner, worker, workspace):
    invoice_order(owner, workspace)
    late_entry = workspace.create_work_entry(worker, status="submitted")

    assert push_entry_update(owner, late_entry, status="accepted") == "order_invoiced"


def test_entry_that_arrives_on_an_invoiced_order_is_accepted_on_a_new_order(owner, worker, workspace):
    invoice_order(owner, workspace)
    late_entry = workspace.create_work_entry(worker, status="submitted")
    new_order = owner.create_record("orders", workspace.build_payload("orders"))
    moved_entry = owner.update_record("workEntries", late_entry, {"orderId": new_order["id"]})

    assert push_entry_update(owner, moved_entry, status="accepted") == "ok"


def test_owner_creates_an_entry_with_any_status(owner, workspace):
    invoice_order(owner, workspace)

    assert workspace.create_work_entry(owner, status="accepted", billingRates={})["status"] == "accepted"


def test_entry_restores_its_deleted_order(owner, worker, workspace):
    owner.delete_record("orders", workspace.records["orders"])
    cursor = owner.pull_page()["cursor"]

    workspace.create_work_entry(worker)

    assert [order["deletedAt"] for order in owner.pull_page(cursor)["changes"]["orders"]] == [None]


def test_rejected_entry_leaves_its_order_deleted(owner, worker, workspace):
    deleted_order = owner.delete_record("orders", workspace.records["orders"])

    worker.push_item(workspace.build_item("workEntries", status="accepted"))

    assert owner.pull_records("orders") == [deleted_order]


def test_deleted_field_still_takes_an_entry(owner, worker, workspace):
    field_ids = [owner.delete_record("fields", workspace.records["fields"])["id"]]

    assert workspace.create_work_entry(worker, fieldIds=field_ids)["fieldIds"] == field_ids


def test_photo_ids_may_name_media_that_is_not_uploaded(worker, workspace):
    photo_ids = [str(uuid4())]

    assert workspace.create_work_entry(worker, photoIds=photo_ids)["photoIds"] == photo_ids
