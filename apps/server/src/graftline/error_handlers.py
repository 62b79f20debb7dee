"""Gives every refusal the shape of `ErrorReply`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from graftline.errors import ApiError, ErrorCode, ErrorReply

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.REQUEST_TOO_LARGE}


def build_error_response(error: ApiError) -> JSONResponse:
    reply = ErrorReply(code=error.code, message=error.message, field=error.field)
    return JSONResponse(reply.model_dump(), error.status)


def convert_validation_error(error: RequestValidationError) -> ApiError:
    detail = error.errors()[0]
    # The location starts with "body", "query" or "path". An unknown key ends it and is the caller's input.
    location = detail["loc"][1:-1] if detail["type"] == "extra_forbidden" else detail["loc"][1:]
    field = ".".join(part for part in location if isinstance(part, str))
    return ApiError(422, ErrorCode.INVALID_REQUEST, detail["msg"], field or None)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(ApiError(error.status_code, code, error.detail))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.InterfaceError)
    async def handle_database_error(_request: Request, error: exc.DBAPIError) -> JSONResponse:
        # Only the error number is logged: MySQL's message can quote values.
        return report_database_outage(f"MySQL error {error.orig and error.orig.args[0]}")

    @app.exception_handler(exc.TimeoutError)
    async def handle_pool_timeout(_request: Request, _error: exc.TimeoutError) -> JSONResponse:
        return report_database_outage("connection pool timeout")


def report_database_outage(cause: str) -> JSONResponse:
    logger.error("Database unavailable: %s", cause)
    return build_error_response(ApiError(503, ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable."))
