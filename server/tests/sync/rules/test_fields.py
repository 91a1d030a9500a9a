import pytest

from tests.devices import build_delete_item, get_outcome


@pytest.mark.parametrize("table", ["orders", "workEntries"])
def test_field_that_an_earlier_item_uses_cannot_be_deleted(owner, workspace, table):
    field = workspace.records["fields"]

    results = owner.push_items(
        [workspace.build_item(table, fieldIds=[field["id"]]), build_delete_item("fields", field)]
    )

    assert get_outcome(results[1]) == "field_in_use"


def test_field_of_a_deleted_work_entry_can_be_deleted(owner, workspace):
    owner.delete_record("workEntries", workspace.create_work_entry(owner, fieldIds=[workspace.ids["fields"]]))

    assert get_outcome(owner.push_delete("fields", workspace.records["fields"])) == "ok"


def test_field_with_a_manual_area_needs_no_boundary(owner, workspace):
    field = owner.update_record("fields", workspace.records["fields"], {"boundary": None, "areaSource": "manual"})

    assert field["boundary"] is None


def test_renaming_a_field_keeps_its_boundary(owner, workspace):
    field = workspace.records["fields"]

    assert owner.update_record("fields", field, {"name": "Mill Field"})["boundary"] == field["boundary"]
