import email
import email.policy
import queue
import re
import secrets
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from graftline.mail.outgoing_mail import OutgoingMail
from tests.support.processes import WAIT_TIMEOUT_SECONDS, find_free_port


class SmtpServer:
    """An aiosmtpd handler that keeps what it receives. It first answers with any queued `refusals`."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = queue.Queue()
        self.refusals = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.refusals:
            return self.refusals.pop()
        content = envelope.content.replace(b"\r\n", b"\n")
        self.messages.put(email.message_from_bytes(content, policy=email.policy.default))
        return "250 OK"

    def receive_message(self):
        return self.messages.get(timeout=WAIT_TIMEOUT_SECONDS)


@contextmanager
def run_smtp_server(**controller_options):
    server = SmtpServer()
    controller = Controller(
        server, "127.0.0.1", server.port, server_hostname="localhost", **controller_options
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()


class Mailbox:
    """Reads what the real worker delivered."""

    def __init__(self, smtp_server, mail_queue):
        self.smtp_server = smtp_server
        self.mail_queue = mail_queue

    def receive_messages(self):
        """Return the unread mail. The worker runs tasks in order, so a marker shows that none is pending."""
        marker = secrets.token_hex(8)
        self.mail_queue.enqueue_mail(OutgoingMail("marker@example.org", subject=marker, text=""))
        messages = []
        while (message := self.smtp_server.receive_message())["Subject"] != marker:
            messages.append(message)
        return messages

    def receive_code(self):
        [message] = self.receive_messages()
        return re.search(r"^Code: (\w{4}-\w{4}-\w{4})$", get_mail_body(message), re.MULTILINE)[1]


def get_mail_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()
