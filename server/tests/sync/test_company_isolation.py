import json

import pytest

from tests.devices import build_create_item, get_outcome
from tests.workspaces import CREATABLE_TABLES, create_workspace


@pytest.fixture
def other_workspace(other_owner):
    return create_workspace(other_owner)


def test_pull_holds_nothing_of_another_company(owner, workspace, other_owner):
    workspace.create_work_entry(owner)

    assert owner.company_id not in json.dumps(other_owner.pull_page())


@pytest.mark.parametrize("table", ["companies", *CREATABLE_TABLES])
def test_record_of_another_company_cannot_be_written(owner, workspace, other_owner, table):
    workspace.create_work_entry(owner)
    record = owner.pull_records(table)[0]

    results = [other_owner.push_update(table, record, {}), other_owner.push_delete(table, record)]

    assert [(get_outcome(result), result["record"]) for result in results] == [("not_found", None)] * 2
    assert owner.pull_records(table) == [record]


def test_invalid_item_does_not_return_the_record_of_another_company(workspace, other_owner):
    assert other_owner.push_update("customers", workspace.records["customers"], {"name": 1})["record"] is None


def test_ids_that_another_company_used_address_separate_records(owner, workspace, other_owner, other_workspace):
    item = workspace.build_item("workEntries", timeLines=[workspace.build_time_line()])
    work_entry = owner.push_item(item)["record"]

    other_entry = other_owner.push_item({**item, "payload": other_workspace.build_payload("workEntries")})["record"]
    other_owner.update_record("workEntries", other_entry, {"timeLines": []})

    assert (other_entry["companyId"], other_entry["timeLines"]) == (other_owner.company_id, [])
    assert owner.pull_records("workEntries") == [work_entry]


def test_push_cannot_create_a_company(owner, other_owner):
    payload = {
        "name": "New",
        "detailLevel": "full",
        "currency": "EUR",
        "seasonStartMonth": 1,
        "shareCostsWithWorkers": True,
    }

    result = other_owner.push_item(build_create_item("companies", payload, owner.company_id))

    assert (get_outcome(result), result["record"]) == ("forbidden", None)


@pytest.mark.parametrize(
    ("table", "attribute_name", "referenced_table"),
    [
        ("fields", "customerId", "customers"),
        ("taskTemplates", "parentId", "taskTemplates"),
        ("taskTemplates", "defaultMachineIds", "machines"),
        ("taskTemplates", "defaultConsumableIds", "products"),
        ("taskTemplates", "defaultProductionIds", "products"),
        ("orders", "customerId", "customers"),
        ("orders", "taskTemplateId", "taskTemplates"),
        ("orders", "fieldIds", "fields"),
        ("workEntries", "orderId", "orders"),
        ("workEntries", "fieldIds", "fields"),
    ],
)
def test_attribute_cannot_reference_another_company(
    owner, workspace, other_workspace, table, attribute_name, referenced_table
):
    foreign_id = other_workspace.ids[referenced_table]
    value = [foreign_id] if attribute_name.endswith("Ids") else foreign_id

    assert get_outcome(owner.push_item(workspace.build_item(table, **{attribute_name: value}))) == "unknown_reference"


@pytest.mark.parametrize(("kind", "referenced_table"), [("staff", "staff"), ("machine", "machines")])
def test_time_line_cannot_reference_another_company(owner, workspace, other_workspace, kind, referenced_table):
    line = workspace.build_time_line(kind=kind, resourceId=other_workspace.ids[referenced_table])

    assert get_outcome(owner.push_item(workspace.build_item("workEntries", timeLines=[line]))) == "unknown_reference"


def test_quantity_line_cannot_reference_another_company(owner, workspace, other_workspace):
    item = workspace.build_item("workEntries", quantityLines=[other_workspace.build_quantity_line()])

    assert get_outcome(owner.push_item(item)) == "unknown_reference"
