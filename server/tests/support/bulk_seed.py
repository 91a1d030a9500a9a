"""Inserts a company's records as given, without the push rules, so that a test can start from any state."""

from uuid import uuid4

from pydantic.alias_generators import to_camel

from windrow.auth.access_tokens import decode_access_token
from windrow.auth.service import authenticate_membership, create_user, find_user, issue_tokens, refresh_access_token
from windrow.core.bulk_insert import insert_rows
from windrow.models import ChangeCounter, QuantityLine, TimeLine
from windrow.sync.cursor import encode_cursor
from windrow.sync.pull_service import get_latest_cursor
from windrow.sync.tables import SYNCED_TABLES

INSERT_BATCH_SIZE = 5_000
LINE_MODELS = {"timeLines": TimeLine, "quantityLines": QuantityLine}


def insert_api_records(session, model, records):
    attribute_names = {column.name: to_camel(column.name) for column in model.__table__.columns}
    for start_index in range(0, len(records), INSERT_BATCH_SIZE):
        rows = [
            {column_name: record.get(attribute_name) for column_name, attribute_name in attribute_names.items()}
            for record in records[start_index : start_index + INSERT_BATCH_SIZE]
        ]
        insert_rows(session, model, rows)


def insert_workspace(session, company_id, records_by_table):
    change_number = 0
    for table_name, table in SYNCED_TABLES.items():
        records = [
            {**record, "companyId": company_id, "changeNumber": number}
            for number, record in enumerate(records_by_table.get(table_name, []), start=change_number + 1)
        ]
        insert_api_records(session, table.model, records)
        change_number += len(records)
    for attribute_name, model in LINE_MODELS.items():
        lines = [
            {**line, "companyId": company_id, "workEntryId": work_entry["id"], "lineIndex": line_index}
            for work_entry in records_by_table["workEntries"]
            for line_index, line in enumerate(work_entry[attribute_name])
        ]
        insert_api_records(session, model, lines)
    session.add(ChangeCounter(company_id=company_id, change_number=change_number))


def build_signed_in_account(session, settings, account, user, company_id):
    login = issue_tokens(session, settings, user)
    membership = next(membership for membership in login.memberships if membership.company_id == company_id)
    token = refresh_access_token(session, settings, login.refresh_token, company_id)
    claims = decode_access_token(settings, token)
    return {
        **account,
        "userId": user.id,
        "membershipId": membership.id,
        "companyId": company_id,
        "role": membership.role,
        "token": token,
        "refreshToken": login.refresh_token,
        "cursor": encode_cursor(get_latest_cursor(session, authenticate_membership(session, claims))),
    }


def seed_company(session, settings, records, accounts):
    """Store records under a new company id, with one of accounts per membership. An existing email keeps its user."""
    company_id = uuid4()
    users = [
        find_user(session, account["email"]) or create_user(session, account["email"], account["password"])
        for account in accounts
    ]
    user_ids = {membership["userId"]: user.id for membership, user in zip(records["memberships"], users, strict=True)}
    remapped_records = {
        "companies": [{**records["companies"][0], "id": company_id}],
        "memberships": [{**record, "userId": user_ids[record["userId"]]} for record in records["memberships"]],
        "workEntries": [
            {**record, "createdBy": user_ids[record["createdBy"]]} for record in records.get("workEntries", [])
        ],
    }
    insert_workspace(session, company_id, {**records, **remapped_records})
    signed_in_accounts = [
        build_signed_in_account(session, settings, account, user, company_id)
        for account, user in zip(accounts, users, strict=True)
    ]
    return {"companyId": company_id, "accounts": signed_in_accounts}
