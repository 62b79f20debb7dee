from dataclasses import dataclass


@dataclass(frozen=True)
class OutgoingMail:
    """A message. Users' text belongs in `text` and `html` only, never in `subject`, which is a header."""

    recipient: str
    subject: str
    text: str
    html: str | None = None
    reply_to: str | None = None


@dataclass(frozen=True)
class Attachment:
    file_name: str
    content: bytes
