"""Creates the two dev companies and the logins of dev/accounts.json."""

import json
import os
import subprocess
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from dev_push import RecordsByTable, push_workspace
from windrow.auth.service import create_user, find_user
from windrow.companies.service import create_company, create_membership
from windrow.core.database import open_transaction
from windrow.models import Membership
from windrow.models.enums import Role

DEV_DIRECTORY = Path(__file__).resolve().parents[1]
ACCOUNTS: dict[str, dict[str, str]] = json.loads((DEV_DIRECTORY / "accounts.json").read_text())
# In the order of the generated memberships.
SEEDED_ACCOUNT_NAMES = ["owner", "worker", "secondWorker"]


def generate_dev_records() -> RecordsByTable:
    output = subprocess.check_output(
        ["node", "--import", "tsx", "dev/seed/printDevCompany.js"],
        cwd=DEV_DIRECTORY.parent,
        env={**os.environ, "TSX_TSCONFIG_PATH": "jsconfig.json"},
    )
    records: RecordsByTable = json.loads(output)["records"]
    return records


def create_account(session: Session, account_name: str, company_id: UUID, role: Role, display_name: str) -> Membership:
    account = ACCOUNTS[account_name]
    user = create_user(session, account["email"], account["password"])
    return create_membership(session, company_id, user, role, display_name)


def seed_dev_company(session: Session, records: RecordsByTable) -> None:
    company = create_company(session, records["companies"][0]["name"])
    memberships_by_author = {}
    for account_name, record in zip(SEEDED_ACCOUNT_NAMES, records["memberships"], strict=True):
        membership = create_account(session, account_name, company.id, Role(record["role"]), record["displayName"])
        membership.staff_id = UUID(record["staffId"])
        memberships_by_author[record["userId"]] = membership
    push_workspace(session, records, memberships_by_author)


def seed_database(database_url: str) -> None:
    """Seed in one transaction, unless an earlier start did."""
    with open_transaction(database_url) as session:
        if find_user(session, ACCOUNTS["owner"]["email"]) is not None:
            return
        seed_dev_company(session, generate_dev_records())
        create_account(session, "newOwner", create_company(session, "New Contracting").id, Role.OWNER, "Office")
