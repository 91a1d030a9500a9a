"""Sends a generated workspace through the real push service, in the steps that its users would have taken."""

from collections.abc import Collection, Mapping
from typing import Any
from uuid import uuid4

from sqlalchemy.orm import Session

from windrow.models import Membership
from windrow.sync.item_schemas import ParsedItem, parse_item
from windrow.sync.push_service import push_items
from windrow.sync.schemas import PushStatus

Record = dict[str, Any]
RecordsByTable = dict[str, list[Record]]

SERVER_ATTRIBUTES = {"id", "companyId", "version", "createdAt", "createdBy", "updatedAt", "deletedAt"}
OWNER_ATTRIBUTES = {"billingRates", "costRates", "reviewNote"}
MASTER_DATA_TABLES = ["staff", "machines", "products", "taskTemplates", "customers", "fields"]


def omit_attributes(record: Record, names: Collection[str]) -> Record:
    return {name: value for name, value in record.items() if name not in names}


def replace_status(record: Record, old_status: str, new_status: str) -> Record:
    return {**record, "status": new_status} if record["status"] == old_status else record


def build_item(table: str, record: Record, base_version: int) -> ParsedItem:
    payload = omit_attributes(record, SERVER_ATTRIBUTES)
    return parse_item(
        {
            "id": uuid4(),
            "table": table,
            "recordId": record["id"],
            "op": "upsert",
            "payload": payload,
            "baseVersion": base_version,
        }
    )


def push_records(
    session: Session, membership: Membership, table: str, records: list[Record], base_version: int
) -> None:
    for result in push_items(session, membership, [build_item(table, record, base_version) for record in records]):
        if result.status is not PushStatus.OK:
            raise RuntimeError(f"seed item of table={table} has status={result.status}: {result.error}")


def push_work_entries(session: Session, author: Membership, owner: Membership, work_entries: list[Record]) -> None:
    recorded_entries = [
        replace_status(omit_attributes(entry, OWNER_ATTRIBUTES), "accepted", "submitted") for entry in work_entries
    ]
    push_records(session, author, "workEntries", recorded_entries, base_version=0)
    reviewed_entries = [entry for entry in work_entries if entry["status"] == "accepted" or entry["reviewNote"]]
    push_records(session, owner, "workEntries", reviewed_entries, base_version=1)


def push_workspace(session: Session, records: RecordsByTable, memberships_by_author: Mapping[str, Membership]) -> None:
    """memberships_by_author maps each createdBy in records to a membership of the target company."""
    owner = next(membership for membership in memberships_by_author.values() if membership.is_owner)
    push_records(session, owner, "companies", [{**records["companies"][0], "id": owner.company_id}], base_version=1)
    for table in MASTER_DATA_TABLES:
        push_records(session, owner, table, records[table], base_version=0)
    uninvoiced_orders = [replace_status(order, "invoiced", "done") for order in records["orders"]]
    push_records(session, owner, "orders", uninvoiced_orders, base_version=0)
    for author_id, author in memberships_by_author.items():
        work_entries = [entry for entry in records["workEntries"] if entry["createdBy"] == author_id]
        push_work_entries(session, author, owner, work_entries)
    invoiced_orders = [order for order in records["orders"] if order["status"] == "invoiced"]
    push_records(session, owner, "orders", invoiced_orders, base_version=1)
