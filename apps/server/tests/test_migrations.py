from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from graftline.database.metadata import load_metadata
from graftline.database.migrate import migrate_database
from graftline.sites.models import Study


def test_migrations_produce_the_schema_of_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), load_metadata()) == []


def test_every_table_compares_text_exactly(engine):
    query = text(
        "SELECT DISTINCT table_collation FROM information_schema.tables"
        " WHERE table_schema = DATABASE() AND table_name <> 'alembic_version'"
    )
    with engine.connect() as connection:
        assert connection.scalars(query).all() == ["utf8mb4_bin"]


def test_migrating_again_keeps_the_data(engine, database, study_id):
    migrate_database(engine)

    with database() as session:
        assert session.get(Study, study_id) is not None
