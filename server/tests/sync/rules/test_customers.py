import pytest


@pytest.fixture
def deleted_customer(owner, workspace):
    owner.delete_record("orders", workspace.records["orders"])
    return owner.delete_record("customers", workspace.records["customers"])


def get_state(customer):
    if customer["deletedAt"] is not None:
        return "deleted"
    return "archived" if customer["archived"] else "active"


def test_deleting_a_customer_with_orders_archives_it(owner, workspace):
    assert get_state(owner.delete_record("customers", workspace.records["customers"])) == "archived"


def test_deleting_a_customer_with_a_used_field_archives_it(owner, workspace):
    customer = owner.create_record("customers", workspace.build_payload("customers"))
    field = owner.create_record("fields", workspace.build_payload("fields", customerId=customer["id"]))
    workspace.create_work_entry(owner, fieldIds=[field["id"]])

    assert get_state(owner.delete_record("customers", customer)) == "archived"


def test_customer_without_orders_is_deleted(deleted_customer):
    assert get_state(deleted_customer) == "deleted"


@pytest.mark.usefixtures("deleted_customer")
def test_deleting_a_customer_deletes_its_fields(owner):
    assert owner.pull_records("fields")[0]["deletedAt"] is not None


@pytest.mark.parametrize("table", ["fields", "orders", "workEntries"])
def test_new_descendant_restores_a_deleted_customer_as_archived(owner, workspace, deleted_customer, table):
    owner.create_record(table, workspace.build_payload(table))

    assert get_state(owner.pull_record("customers", deleted_customer["id"])) == "archived"
