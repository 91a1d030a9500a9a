import pytest

from tests.devices import build_update_item, get_outcome


def push_new_entry(device, workspace, **overrides):
    return get_outcome(device.push_item(workspace.build_item("workEntries", **overrides)))


def test_update_replaces_a_list_of_lines_in_the_given_order(worker, workspace):
    lines = [workspace.build_time_line() for _ in range(3)]
    work_entry = workspace.create_work_entry(worker, timeLines=lines)
    expected_lines = [workspace.build_time_line(), {**lines[2], "pauseMinutes": 12}, lines[0]]

    assert worker.update_record("workEntries", work_entry, {"timeLines": expected_lines})["timeLines"] == expected_lines


def test_clearing_the_time_lines_keeps_the_quantity_lines(worker, workspace):
    lines = [workspace.build_quantity_line()]
    work_entry = workspace.create_work_entry(worker, timeLines=[workspace.build_time_line()], quantityLines=lines)

    record = worker.update_record("workEntries", work_entry, {"timeLines": []})

    assert (record["timeLines"], record["quantityLines"]) == ([], lines)


def test_time_line_may_omit_its_end_and_pauses(worker, workspace):
    expected_line = workspace.build_time_line(endAt=None)
    line = {name: expected_line[name] for name in ("id", "kind", "resourceId", "startAt")}

    assert workspace.create_work_entry(worker, timeLines=[line])["timeLines"] == [expected_line]


@pytest.mark.parametrize(
    ("start_at", "expected_start_at"),
    [
        ("2026-07-14T06:00:00.000Z", "2026-07-14T06:00:00Z"),
        ("2026-07-14T06:00:00.123Z", "2026-07-14T06:00:00.123Z"),
        ("2026-07-14T23:59:00+23:59", "2026-07-14T00:00:00Z"),
    ],
)
def test_instant_is_returned_in_utc(worker, workspace, start_at, expected_start_at):
    work_entry = workspace.create_work_entry(worker, timeLines=[workspace.build_time_line(startAt=start_at)])

    assert work_entry["timeLines"][0]["startAt"] == expected_start_at


@pytest.mark.parametrize(
    "overrides",
    [
        {"endAt": "2026-07-14T05:59:59Z"},
        {"pauseMinutes": 61},
        {"pauseMinutes": -1},
        {"pauseRemainderSeconds": 60},
        {"startAt": "0001-01-01T00:00:00Z"},
        {"startAt": "2026-07-14T06:00:00"},
        {"minutes": 60},
    ],
)
def test_invalid_time_line_rejects_the_entry(worker, workspace, overrides):
    assert push_new_entry(worker, workspace, timeLines=[workspace.build_time_line(**overrides)]) == "invalid_item"


def test_time_line_may_have_zero_minutes(worker, workspace):
    assert push_new_entry(worker, workspace, timeLines=[workspace.build_time_line(pauseMinutes=60)]) == "ok"


def test_line_id_must_be_unique_in_its_entry(worker, workspace):
    assert push_new_entry(worker, workspace, timeLines=[workspace.build_time_line()] * 2) == "invalid_item"


def test_two_entries_may_share_a_line_id(worker, workspace):
    lines = [workspace.build_time_line()]
    workspace.create_work_entry(worker, timeLines=lines)

    assert push_new_entry(worker, workspace, timeLines=lines) == "ok"


def test_machine_line_cannot_name_a_staff_record(worker, workspace):
    line = workspace.build_time_line(kind="machine")

    assert push_new_entry(worker, workspace, timeLines=[line]) == "unknown_reference"


def test_deactivated_machine_still_takes_a_line(owner, worker, workspace):
    machine = owner.update_record("machines", workspace.records["machines"], {"active": False})
    line = workspace.build_time_line(kind="machine", resourceId=machine["id"])

    assert push_new_entry(worker, workspace, timeLines=[line]) == "ok"


def test_submitted_entry_cannot_be_created_with_an_open_timer(worker, workspace):
    line = workspace.build_time_line(endAt=None)

    assert push_new_entry(worker, workspace, status="submitted", timeLines=[line]) == "open_timers"


def test_stored_open_timer_blocks_submission(worker, workspace):
    work_entry = workspace.create_work_entry(worker, timeLines=[workspace.build_time_line(endAt=None)])

    assert get_outcome(worker.push_update("workEntries", work_entry, {"status": "submitted"})) == "open_timers"


def test_open_timer_from_an_earlier_item_blocks_submission(worker, workspace):
    work_entry = workspace.create_work_entry(worker)
    items = [
        build_update_item("workEntries", work_entry, {"timeLines": [workspace.build_time_line(endAt=None)]}),
        build_update_item("workEntries", {**work_entry, "version": 2}, {"status": "submitted"}),
    ]

    assert [get_outcome(result) for result in worker.push_items(items)] == ["ok", "open_timers"]


@pytest.mark.parametrize(
    ("product_unit", "line_unit", "expected_outcome"),
    [
        ("t", "kg", "ok"),
        ("l", "m3", "ok"),
        ("bale", "bale", "ok"),
        ("l", "kg", "incompatible_unit"),
        ("piece", "bale", "incompatible_unit"),
    ],
)
def test_line_unit_must_convert_to_the_product_unit(owner, workspace, product_unit, line_unit, expected_outcome):
    product = owner.create_record("products", workspace.build_payload("products", unit=product_unit))
    line = workspace.build_quantity_line(productId=product["id"], unit=line_unit)

    assert push_new_entry(owner, workspace, quantityLines=[line]) == expected_outcome


def test_line_kind_must_equal_the_product_kind(worker, workspace):
    line = workspace.build_quantity_line(kind="production")

    assert push_new_entry(worker, workspace, quantityLines=[line]) == "invalid_item"


@pytest.mark.parametrize(("time_line_count", "expected_outcome"), [(499, "ok"), (500, "invalid_item")])
def test_entry_holds_500_lines_of_both_types(worker, workspace, time_line_count, expected_outcome):
    time_lines = [workspace.build_time_line() for _ in range(time_line_count)]

    outcome = push_new_entry(worker, workspace, timeLines=time_lines, quantityLines=[workspace.build_quantity_line()])

    assert outcome == expected_outcome
