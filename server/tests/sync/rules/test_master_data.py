import pytest

from tests.devices import get_outcome


@pytest.mark.parametrize("payload", [{"kind": "production"}, {"unit": "m3"}])
def test_kind_and_unit_of_a_product_are_fixed(owner, workspace, payload):
    assert get_outcome(owner.push_update("products", workspace.records["products"], payload)) == "attribute_immutable"


def test_update_may_repeat_the_value_of_a_fixed_attribute(owner, workspace):
    assert get_outcome(owner.push_update("products", workspace.records["products"], {"unit": "l"})) == "ok"


def test_new_staff_is_active_with_rates_of_zero(owner):
    staff = owner.create_record("staff", {"name": "Driver 2"})

    assert (staff["active"], staff["costPerHour"], staff["billPerHour"]) == (True, "0.0000", "0.0000")
