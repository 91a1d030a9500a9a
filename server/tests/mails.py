from uuid import uuid4


class FakeMailQueue:
    def __init__(self):
        self.mails = []

    def check_connection(self):
        """A list is always available."""

    def enqueue_mail(self, mail):
        self.mails.append(mail)

    def list_mails(self, recipient):
        return [mail for mail in self.mails if mail.recipient == recipient]

    def get_last_mail(self, recipient):
        return self.list_mails(recipient)[-1]


def generate_email():
    return f"{uuid4().hex}@windrow.example"
