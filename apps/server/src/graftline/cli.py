"""The `graftline` command. Each subcommand's docstring is its help text."""

import json
from argparse import ArgumentParser, Namespace
from collections.abc import Callable

from graftline.api import build_api
from graftline.database.engine import create_database_engine
from graftline.database.migrate import migrate_database
from graftline.settings import load_settings


def run_migrate(_arguments: Namespace) -> None:
    """Bring the database schema up to date."""
    migrate_database(create_database_engine(str(load_settings().database_url)))


def run_openapi(_arguments: Namespace) -> None:
    """Print the OpenAPI document."""
    print(json.dumps(build_api().openapi(), indent=2))


COMMANDS: dict[str, Callable[[Namespace], None]] = {
    "migrate": run_migrate,
    "openapi": run_openapi,
}


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="graftline", description="Run and maintain the Graftline server.")
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, run_command in COMMANDS.items():
        subparsers.add_parser(name, help=run_command.__doc__, description=run_command.__doc__)
    return parser


def main(argv: list[str] | None = None) -> None:
    arguments = build_parser().parse_args(argv)
    COMMANDS[arguments.command](arguments)
