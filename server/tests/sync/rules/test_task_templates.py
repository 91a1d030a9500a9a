import pytest

from tests.devices import get_outcome


@pytest.fixture
def copy_payload(workspace):
    parent_id = workspace.ids["taskTemplates"]
    return workspace.build_payload(
        "taskTemplates", origin="phone", parentId=parent_id, unitBasis="hour", pricePerUnit="1"
    )


def test_copy_by_a_worker_gets_the_basis_and_price_of_its_parent(worker, copy_payload):
    template = worker.create_record("taskTemplates", copy_payload)

    assert (template["unitBasis"], template["pricePerUnit"]) == ("ha", "50.0000")


def test_copy_by_an_owner_keeps_its_price(owner, copy_payload):
    assert owner.create_record("taskTemplates", copy_payload)["pricePerUnit"] == "1.0000"


def test_copy_requires_a_parent(worker, copy_payload):
    assert get_outcome(worker.push_create("taskTemplates", {**copy_payload, "parentId": None})) == "invalid_item"


def test_worker_cannot_update_a_copy(worker, copy_payload):
    template = worker.create_record("taskTemplates", copy_payload)

    assert get_outcome(worker.push_update("taskTemplates", template, {"pricePerUnit": "1"})) == "forbidden"


@pytest.mark.parametrize("payload", [{"unitBasis": "tonne"}, {"origin": "office"}, {"parentId": None}])
def test_basis_origin_and_parent_are_fixed(owner, copy_payload, payload):
    template = owner.create_record("taskTemplates", copy_payload)

    assert get_outcome(owner.push_update("taskTemplates", template, payload)) == "attribute_immutable"
