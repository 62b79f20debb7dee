"""Alembic's environment. `graftline migrate` passes an engine in; the `alembic` command does not."""

from alembic import context

from graftline.database.engine import create_database_engine
from graftline.database.metadata import load_metadata
from graftline.settings import load_settings

engine = context.config.attributes.get("engine") or create_database_engine(str(load_settings().database_url))

with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()
