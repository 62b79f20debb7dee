"""The routes and their OpenAPI description, which need no settings."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from graftline.audit.router import router as audit_router
from graftline.auth.router import router as auth_router
from graftline.error_handlers import register_error_handlers
from graftline.errors import ErrorReply
from graftline.health.router import router as health_router
from graftline.link_requests.router import router as link_requests_router
from graftline.live.router import router as live_router
from graftline.registration.router import router as registration_router
from graftline.signatures.router import router as signatures_router
from graftline.sites.router import router as sites_router
from graftline.sync.router import router as sync_router
from graftline.team.router import router as team_router
from graftline.unlock_codes.router import router as unlock_codes_router

# A request is matched against them in this order, and most requests are syncs.
ROUTERS = [
    sync_router,
    auth_router,
    sites_router,
    unlock_codes_router,
    team_router,
    registration_router,
    link_requests_router,
    live_router,
    audit_router,
    signatures_router,
    health_router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def build_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Graftline",
        version=version("graftline"),
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorReply, "description": "Error"}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
