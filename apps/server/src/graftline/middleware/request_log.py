import logging
import secrets
import time
import traceback

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from graftline.error_handlers import build_error_response
from graftline.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs each request and each unhandled exception under the id in the reply's `X-Request-Id`.

    URLs and exception messages can quote a request's values, so it logs the route's template and the
    exception's type and stack instead.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                # no-store keeps records out of the phone's HTTP cache, which outlives a sign-out.
                MutableHeaders(scope=message).update(
                    {"X-Request-Id": request_id, "Cache-Control": "no-store"}
                )
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("request_id=%s exception=%s\n%s", request_id, type(error).__name__, stack)
            if status is None:
                failure = ApiError(500, ErrorCode.INTERNAL_ERROR, f"Request {request_id} failed.")
                await build_error_response(failure)(scope, receive, send_with_headers)

        logger.info(
            "request_id=%s method=%s route=%s status=%s duration_ms=%.1f",
            request_id,
            scope["method"],
            scope["route"].path if "route" in scope else "unknown",
            status,
            (time.perf_counter() - start_time) * 1000,
        )
