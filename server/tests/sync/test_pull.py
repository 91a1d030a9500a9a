from datetime import UTC, datetime

import pytest

from tests.memberships import update_membership
from windrow.sync import pull_service
from windrow.sync.schemas import Changes, PullResponse


def pull_pages(device, since=None):
    pages = [device.pull_page(since)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull_page(pages[-1]["cursor"]))
    return pages


def list_record_ids(page):
    return [record["id"] for records in page["changes"].values() for record in records]


@pytest.mark.usefixtures("workspace")
def test_page_matches_the_response_schema(owner):
    response = PullResponse.model_validate(owner.pull_page(), by_name=False)

    assert response.changes.model_fields_set == set(Changes.model_fields)


@pytest.mark.parametrize("since", [None, ""])
def test_first_pull_of_a_new_workspace_holds_the_company_and_its_owner(owner, since):
    page = owner.pull_page(since)

    assert list_record_ids(page) == [owner.company_id, owner.membership["id"]]
    assert (page["hasMore"], page["reset"]) == (False, False)


def test_pull_returns_only_changes_after_the_cursor(owner, workspace):
    cursor = owner.pull_page()["cursor"]
    customer = owner.update_record("customers", workspace.records["customers"], {"phone": "0171"})

    assert list_record_ids(owner.pull_page(cursor)) == [customer["id"]]


def test_pull_without_changes_keeps_the_cursor(owner):
    cursor = owner.pull_page()["cursor"]

    page = owner.pull_page(cursor)

    assert (list_record_ids(page), page["cursor"], page["hasMore"], page["reset"]) == ([], cursor, False, False)


def test_deletion_is_pulled(owner, workspace):
    cursor = owner.pull_page()["cursor"]
    owner.delete_record("orders", workspace.records["orders"])

    assert owner.pull_page(cursor)["changes"]["orders"][0]["deletedAt"] is not None


def test_removed_membership_is_pulled(owner, worker):
    update_membership(worker, deleted_at=datetime(2026, 7, 14, 8, tzinfo=UTC))

    assert owner.pull_record("memberships", worker.membership["id"])["deletedAt"] == "2026-07-14T08:00:00Z"


def test_worker_pulls_the_work_entries_of_colleagues(worker, second_worker, workspace):
    work_entry = workspace.create_work_entry(second_worker)

    assert worker.pull_records("workEntries") == [work_entry]


def test_pages_follow_the_order_of_changes(owner, workspace, monkeypatch):
    cursor = owner.pull_page()["cursor"]
    monkeypatch.setattr(pull_service, "MAX_PAGE_RECORD_COUNT", 1)
    items = [workspace.build_item(table) for table in ["orders", "customers", "orders", "staff"]]
    owner.push_items(items)

    assert [list_record_ids(page) for page in pull_pages(owner, cursor)] == [[item["recordId"]] for item in items]


def test_page_ends_with_the_record_that_reaches_the_byte_limit(owner, workspace, monkeypatch):
    monkeypatch.setattr(pull_service, "MAX_PAGE_BYTES", 15_000)
    cursor = owner.pull_page()["cursor"]
    owner.push_items([workspace.build_item("orders", notes="n" * 10_000) for _ in range(5)])

    assert [len(list_record_ids(page)) for page in pull_pages(owner, cursor)] == [2, 2, 1]


@pytest.mark.parametrize(
    "since",
    ["malformed", "0.1.999", "0.1.-1", "0.1." + "9" * 5_000, "7.1.1", "0.0.1", "\x00"],
    ids=lambda since: ascii(since[:12]),
)
def test_invalid_cursor_starts_over_with_reset(owner, since):
    assert owner.pull_page(since) == {**owner.pull_page(), "reset": True}


def test_only_the_first_page_after_an_invalid_cursor_has_reset(owner, monkeypatch):
    monkeypatch.setattr(pull_service, "MAX_PAGE_RECORD_COUNT", 1)

    assert [page["reset"] for page in pull_pages(owner, "malformed")] == [True, False]


def test_commit_during_a_pull_is_left_for_the_next_pull(owner, workspace, monkeypatch):
    expected_page = owner.pull_page()
    select_page = pull_service.select_page

    def select_page_after_commit(can_view_costs):
        owner.update_record("customers", workspace.records["customers"], {"phone": "0171"})
        return select_page(can_view_costs)

    monkeypatch.setattr(pull_service, "select_page", select_page_after_commit)

    assert owner.pull_page() == expected_page
