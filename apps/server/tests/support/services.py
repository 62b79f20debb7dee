"""The MySQL and Redis servers that the tests use."""

import os
import secrets
from contextlib import contextmanager

from redis import Redis
from sqlalchemy import make_url, text

from graftline.database.engine import create_database_engine
from graftline.database.metadata import load_metadata

MYSQL_URL = os.environ.get("MYSQL_URL", "mysql://root@127.0.0.1:3306")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


def generate_resource_name():
    return f"graftline_test_{secrets.token_hex(6)}"


def execute_on_server(statement):
    engine = create_database_engine(MYSQL_URL)
    with engine.begin() as connection:
        connection.execute(text(statement))
    engine.dispose()


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database."""
    name = generate_resource_name()
    execute_on_server(f"CREATE DATABASE {name}")
    try:
        yield make_url(MYSQL_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP DATABASE {name}")


@contextmanager
def reserve_redis_key_prefix():
    key_prefix = generate_resource_name()
    try:
        yield key_prefix
    finally:
        with Redis.from_url(REDIS_URL) as redis:
            for key in redis.scan_iter(f"{key_prefix}:*"):
                redis.delete(key)


def dump_database(engine):
    """Return every stored value as one text, to search for what must not be stored."""
    with engine.connect() as connection:
        rows = [
            row for table in load_metadata().tables.values() for row in connection.execute(table.select())
        ]
    return "\n".join(str(value) for row in rows for value in row)
