"""The `graftline` command. Each subcommand's docstring is its help text."""

import json
import sys
from argparse import ArgumentParser, Namespace
from collections.abc import Callable

import uvicorn
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session, sessionmaker

from graftline.api import build_api
from graftline.audit.restore import mark_sites_restored
from graftline.audit.verify import verify_sites
from graftline.clock import get_system_time
from graftline.database.engine import create_database_engine, create_session_factory
from graftline.database.migrate import migrate_database
from graftline.registration.subscriber_export import write_subscribers
from graftline.settings import load_settings
from graftline.worker import start_worker

MAX_SOCKET_MESSAGE_BYTES = 4096
# Longer than the usual 60 seconds of a proxy, so that it never reuses a connection that is closing.
KEEP_ALIVE_SECONDS = 75
# A new process imports this module before it answers Uvicorn's health check. With the default of 5 seconds,
# a busy host kills and restarts it forever.
PROCESS_HEALTH_TIMEOUT_SECONDS = 60


def open_database() -> sessionmaker[Session]:
    return create_session_factory(create_database_engine(str(load_settings().database_url)))


def run_migrate(_arguments: Namespace) -> None:
    """Bring the database schema up to date."""
    migrate_database(create_database_engine(str(load_settings().database_url)))


def run_serve(arguments: Namespace) -> None:
    """Serve the API."""
    # Invalid settings must fail once, here, instead of in each process that Uvicorn starts.
    load_settings()
    uvicorn.run(
        "graftline.app:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.processes,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_worker_healthcheck=PROCESS_HEALTH_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


def run_worker(_arguments: Namespace) -> None:
    """Send queued mail and run the scheduled jobs."""
    start_worker(load_settings())


def run_export_subscribers(_arguments: Namespace) -> None:
    """Print the current newsletter and product update opt-ins as CSV."""
    with open_database().begin() as session:
        write_subscribers(session, sys.stdout)


def run_verify_audit(_arguments: Namespace) -> None:
    """Check each site's audit chain, and that each record equals what its events produce."""
    if problem_count := verify_sites(open_database(), sys.stdout):
        raise SystemExit(f"Verification failed. Problems: {problem_count}")


def run_mark_restored(_arguments: Namespace) -> None:
    """After restoring a backup, make the phones send their recent edits again."""
    with open_database().begin() as session:
        site_count = mark_sites_restored(session, get_system_time())
    print(f"Sites marked as restored: {site_count}")


def run_openapi(_arguments: Namespace) -> None:
    """Print the OpenAPI document."""
    print(json.dumps(build_api().openapi(), indent=2))


COMMANDS: dict[str, Callable[[Namespace], None]] = {
    "migrate": run_migrate,
    "serve": run_serve,
    "worker": run_worker,
    "verify-audit": run_verify_audit,
    "mark-restored": run_mark_restored,
    "export-subscribers": run_export_subscribers,
    "openapi": run_openapi,
}


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="graftline", description="Run and maintain the Graftline server.")
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, run_command in COMMANDS.items():
        subparsers.add_parser(name, help=run_command.__doc__, description=run_command.__doc__)

    serve_parser = subparsers.choices["serve"]
    serve_parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    serve_parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    serve_parser.add_argument("--processes", type=int, default=1, help="default: %(default)s")
    return parser


def main(argv: list[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    try:
        COMMANDS[arguments.command](arguments)
    except DBAPIError as error:
        raise SystemExit(f"Database error: {error.orig}") from None
