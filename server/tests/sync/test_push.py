from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from tests.devices import build_create_item, build_update_item, get_outcome
from tests.workspaces import CREATABLE_TABLES
from windrow.main import create_app
from windrow.sync.tables import SYNCED_TABLES


@pytest.mark.parametrize("table", CREATABLE_TABLES)
def test_push_and_pull_return_the_same_record(owner, workspace, table):
    record = owner.create_record(table, workspace.build_payload(table))

    assert owner.pull_record(table, record["id"]) == record


@pytest.mark.parametrize("table", SYNCED_TABLES)
def test_record_holds_every_attribute_of_its_schema(owner, workspace, table):
    workspace.create_work_entry(
        owner, timeLines=[workspace.build_time_line()], quantityLines=[workspace.build_quantity_line()]
    )
    schema = SYNCED_TABLES[table].record_schema

    record = schema.model_validate(owner.pull_records(table)[0], by_name=False)

    assert record.model_fields_set == set(schema.model_fields)


def test_create_fills_in_defaults_and_server_attributes(worker, workspace):
    record = workspace.create_work_entry(worker)

    assert record == {
        **workspace.build_payload("workEntries"),
        "id": record["id"],
        "companyId": worker.company_id,
        "createdBy": worker.user_id,
        "version": 1,
        "updatedAt": record["updatedAt"],
        "deletedAt": None,
        "fieldIds": [],
        "areaHa": "0.00",
        "status": "draft",
        "notes": None,
        "photoIds": [],
        "billingRates": None,
        "costRates": None,
        "reviewNote": None,
        "timeLines": [],
        "quantityLines": [],
    }


def test_update_keeps_absent_attributes(owner, workspace):
    record = owner.update_record("customers", workspace.records["customers"], {"phone": "0171"})

    assert (record["name"], record["phone"], record["version"]) == ("Hof Birkenweg", "0171", 2)


def test_update_clears_an_attribute_with_null(owner, workspace):
    customer = owner.create_record("customers", workspace.build_payload("customers", phone="0171"))

    assert owner.update_record("customers", customer, {"phone": None})["phone"] is None


@pytest.mark.parametrize("base_version", [0, 1, 3])
def test_unequal_base_version_answers_conflict_with_the_current_record(owner, workspace, base_version):
    customer = owner.update_record("customers", workspace.records["customers"], {"phone": "1"})

    result = owner.push_update("customers", {**customer, "version": base_version}, {"phone": "2"})

    assert (result["status"], result["record"]) == ("conflict", customer)


def test_update_of_a_missing_record_is_not_found(owner):
    result = owner.push_update("customers", {"id": str(uuid4()), "version": 1}, {"phone": "1"})

    assert (get_outcome(result), result["record"]) == ("not_found", None)


def test_delete_of_a_missing_record_is_not_found(owner):
    assert get_outcome(owner.push_delete("customers", {"id": str(uuid4()), "version": 0})) == "not_found"


def test_upsert_at_the_version_of_a_deleted_record_restores_it(owner, workspace):
    order = owner.delete_record("orders", workspace.records["orders"])

    assert owner.update_record("orders", order, {})["deletedAt"] is None


def test_replay_answers_ok_with_the_current_record(owner, workspace):
    item = workspace.build_item("customers")
    customer = owner.update_record("customers", owner.push_item(item)["record"], {"name": "Renamed"})

    result = owner.push_item(item)

    assert (result["status"], result["record"]) == ("ok", customer)


def test_item_repeated_in_one_batch_is_applied_once(owner, workspace):
    item = workspace.build_item("customers")

    results = owner.push_items([item, item])

    assert [(result["status"], result["record"]["version"]) for result in results] == [("ok", 1), ("ok", 1)]


def test_rejected_item_can_be_retried_under_the_same_id(owner, workspace):
    order_item = workspace.build_item("orders")
    work_entry_item = workspace.build_item("workEntries", orderId=order_item["recordId"])
    owner.push_items([work_entry_item, order_item])

    assert owner.push_item(work_entry_item)["record"]["version"] == 1


def test_batch_updates_a_record_that_it_created(worker, workspace):
    time_line = workspace.build_time_line()
    create_item = workspace.build_item("workEntries", timeLines=[time_line])
    expected_lines = [{**time_line, "pauseMinutes": 5}]
    update_item = build_update_item(
        "workEntries", {"id": create_item["recordId"], "version": 1}, {"timeLines": expected_lines}
    )

    results = worker.push_items([create_item, update_item])

    assert results[1]["record"]["timeLines"] == expected_lines


def test_unknown_order_rejects_only_its_own_work_entry(worker, workspace):
    items = [workspace.build_item("workEntries") for _ in range(3)]
    items[1]["payload"]["orderId"] = str(uuid4())

    results = worker.push_items(items)

    assert [get_outcome(result) for result in results] == ["ok", "unknown_reference", "ok"]
    assert [record["id"] for record in worker.pull_records("workEntries")] == [
        items[0]["recordId"],
        items[2]["recordId"],
    ]


def test_statement_count_does_not_grow_with_the_batch(worker, workspace):
    def count_statements(item_count):
        items = [
            workspace.build_item("workEntries", timeLines=[workspace.build_time_line()]) for _ in range(item_count)
        ]
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(worker.client.app.state.engine, "before_cursor_execute", record_statement)
        worker.push_items(items)
        event.remove(worker.client.app.state.engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_statements(50) == count_statements(2)


def test_failed_commit_answers_500_and_stores_nothing(settings, mail_queue, owner):
    app = create_app(settings, mail_queue)
    item = build_create_item("customers", {"name": "Hof Birkenweg", "town": "Talstadt"})

    @event.listens_for(app.state.engine, "commit")
    def fail_commit(_connection):
        raise ConnectionError("connection lost before COMMIT")

    with TestClient(app, raise_server_exceptions=False) as failing_client:
        response = failing_client.post("/sync/push", json={"items": [item]}, headers=owner.headers)

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert owner.pull_records("customers") == []
