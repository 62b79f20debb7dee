from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from graftline.link_requests.attachments import MAX_ATTACHMENT_BYTES

MAX_BODY_BYTES = 2 * 1024 * 1024
MAX_FORM_FIELD_BYTES = 64 * 1024
MAX_BODY_BYTES_BY_PATH = {"/link-requests": MAX_ATTACHMENT_BYTES + MAX_FORM_FIELD_BYTES}


class BodyLimitMiddleware:
    """Refuses a declared length before reading the body, and a chunked body once it passes the limit.

    FastAPI's own `max_body_size` answers in plain text, which the app cannot tell from a proxy's page.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                # FastAPI turns any other exception raised while it reads a body into a 400.
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
