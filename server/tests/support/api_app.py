"""The API of the JavaScript tests (tests/support/apiProcess.js). It needs neither Redis nor SMTP."""

import os
from pathlib import Path

from tests.mails import FakeMailQueue
from windrow.main import create_app


class FileMailQueue(FakeMailQueue):
    """Keeps each recipient's last mail in MAIL_DIRECTORY."""

    def enqueue_mail(self, mail):
        path = Path(os.environ["MAIL_DIRECTORY"], f"{mail.recipient}.json")
        path.write_text(mail.model_dump_json(), encoding="utf-8")


def create_test_app():
    return create_app(mail_queue=FileMailQueue())
