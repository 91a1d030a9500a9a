from email import message_from_bytes, policy
from queue import Queue

from aiosmtpd.controller import Controller

TIMEOUT_SECONDS = 60


class SmtpServer:
    """A loopback SMTP server. It answers the next recipients with error_replies, and accepts those after them."""

    def __init__(self, closed_socket):
        self.closed_socket = closed_socket
        host, port = closed_socket.getsockname()
        self.controller = Controller(self, hostname=host, port=port, ready_timeout=TIMEOUT_SECONDS)
        self.messages = Queue()
        self.error_replies = []

    def start(self):
        self.closed_socket.close()
        self.controller.start()

    def receive_message(self):
        return self.messages.get(timeout=TIMEOUT_SECONDS)

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 (aiosmtpd's hook name)
        if self.error_replies:
            return self.error_replies.pop(0)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
