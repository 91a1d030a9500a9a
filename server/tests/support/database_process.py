"""Owns a temporary database for the JavaScript tests (tests/support/apiDatabase.js), and drops it when stdin closes.

Each input line is `{"command", "arguments"}`. Each output line is `{"result"}` or `{"error"}`.
"""

import gc
import json
import sys
import traceback
from contextlib import ExitStack

from pydantic_core import to_json

from tests.databases import copy_database, create_temporary_database, terminate_connections, vacuum_database
from tests.support.bulk_seed import seed_company
from windrow.auth.passwords import password_context
from windrow.core.database import open_transaction
from windrow.core.migrations import migrate_database
from windrow.core.settings import Settings


class DatabaseCommands:
    def __init__(self, exit_stack):
        self.exit_stack = exit_stack
        self.database_url = exit_stack.enter_context(create_temporary_database())
        self.backup_url = None
        migrate_database(self.database_url)

    def get_database_url(self):
        return self.database_url

    def seed_company(self, records, accounts):
        with open_transaction(self.database_url) as session:
            return seed_company(session, Settings(database_url=self.database_url), records, accounts)

    def terminate_connections(self):
        terminate_connections(self.database_url)

    def vacuum_database(self):
        vacuum_database(self.database_url)

    def create_backup(self):
        self.backup_url = self.exit_stack.enter_context(create_temporary_database())
        copy_database(self.database_url, self.backup_url)

    def restore_backup(self):
        copy_database(self.backup_url, self.database_url)


def main():
    # Collections would scan the millions of objects of a large workspace again and again.
    gc.disable()
    password_context.update(bcrypt_sha256__rounds=4)
    with ExitStack() as exit_stack:
        commands = DatabaseCommands(exit_stack)
        for line in sys.stdin.buffer:
            request = json.loads(line)
            try:
                reply = {"result": getattr(commands, request["command"])(**request["arguments"])}
            except Exception:
                reply = {"error": traceback.format_exc(limit=-3)}
            print(to_json(reply, ensure_ascii=True).decode(), flush=True)


if __name__ == "__main__":
    main()
