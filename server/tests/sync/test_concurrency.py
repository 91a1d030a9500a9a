import random
import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import create_engine
from sqlalchemy.orm import Session

from windrow.models import Membership
from windrow.sync.item_schemas import parse_item
from windrow.sync.push_service import push_items

WRITER_COUNT = 20


@pytest.fixture
def writer_engine(database_url):
    """A connection per writer. Through the API, one process would admit only three at a time."""
    engine = create_engine(database_url, pool_size=WRITER_COUNT)
    yield engine
    engine.dispose()


def test_puller_misses_nothing_beside_concurrent_writers(writer_engine, owner, workspace):
    def push_with_delayed_commit(item, delay_seconds):
        with Session(writer_engine) as session, session.begin():
            membership = session.get_one(Membership, (owner.company_id, owner.membership["id"]))
            push_items(session, membership, [parse_item(item)])
            time.sleep(delay_seconds)

    items = [workspace.build_item("customers") for _ in range(5 * WRITER_COUNT)]
    delay_generator = random.Random(1)
    pages = [owner.pull_page()]

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(push_with_delayed_commit, item, delay_generator.uniform(0, 0.01)) for item in items]
        while not all(future.done() for future in futures):
            pages.append(owner.pull_page(pages[-1]["cursor"]))
    pages.append(owner.pull_page(pages[-1]["cursor"]))

    assert [future.exception() for future in futures] == [None] * len(items)
    pulled_ids = [customer["id"] for page in pages[1:] for customer in page["changes"]["customers"]]
    assert sorted(pulled_ids) == sorted(item["recordId"] for item in items)


def test_item_pushed_four_times_at_once_and_replayed_is_applied_once(worker, workspace):
    item = workspace.build_item("workEntries", timeLines=[workspace.build_time_line()])

    with ThreadPoolExecutor(4) as executor:
        results = [*executor.map(worker.push_item, [item] * 4), worker.push_item(item)]

    assert [result["status"] for result in results] == ["ok"] * 5
    assert [record["version"] for record in worker.pull_records("workEntries")] == [1]


def test_one_of_concurrent_updates_at_the_same_version_wins(owner, workspace):
    def push_phone(phone):
        return owner.push_update("customers", workspace.records["customers"], {"phone": phone})["status"]

    with ThreadPoolExecutor(4) as executor:
        statuses = sorted(executor.map(push_phone, "1234"))

    assert statuses == ["conflict", "conflict", "conflict", "ok"]
