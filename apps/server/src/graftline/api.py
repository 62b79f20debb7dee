"""The routes and their OpenAPI description, which need no settings."""

from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from graftline.audit.router import router as audit_router
from graftline.error_handlers import register_error_handlers
from graftline.errors import ErrorReply
from graftline.signatures.router import router as signatures_router
from graftline.sync.router import router as sync_router

ROUTERS: list[APIRouter] = [
    sync_router,
    audit_router,
    signatures_router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api() -> FastAPI:
    app = FastAPI(
        title="Graftline",
        version=version("graftline"),
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorReply, "description": "Error"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
