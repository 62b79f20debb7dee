import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from graftline.auth.models import Role
from graftline.database.engine import create_database_engine
from graftline.database.metadata import load_metadata
from graftline.database.migrate import migrate_database
from graftline.settings import load_settings
from graftline.sites.models import Study
from graftline.sites.tenancy import select_in_site
from tests.support.apps import run_app
from tests.support.clients import add_member, add_site, add_user
from tests.support.mail import Mailbox, run_smtp_server
from tests.support.processes import run_worker
from tests.support.services import REDIS_URL, create_temporary_database, reserve_redis_key_prefix

pytest_plugins = ["tests.support.record_fixtures"]


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def settings(smtp_server):
    """The settings are also in the environment, for the `graftline` command."""
    with (
        create_temporary_database() as database_url,
        reserve_redis_key_prefix() as key_prefix,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        variables = {
            "DATABASE_URL": database_url,
            "REDIS_URL": REDIS_URL,
            "REDIS_KEY_PREFIX": key_prefix,
            "SECRET_KEY": "a secret key that only the tests use",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "graftline@example.org",
            "LINK_REQUEST_RECIPIENT": "integrations@example.org",
        }
        for name, value in variables.items():
            monkeypatch.setenv(f"GRAFTLINE_{name}", value)
        yield load_settings()


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(str(settings.database_url))
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def started_app(engine):
    with run_app() as client:
        yield client.app


@pytest.fixture(scope="session")
def worker(engine):
    with run_worker():
        yield


@pytest.fixture
def mailbox(app, smtp_server, worker):
    mailbox = Mailbox(smtp_server, app.state.mail_queue)
    mailbox.receive_messages()
    return mailbox


@pytest.fixture
def app(started_app, engine):
    """The app, with empty tables and its clock at the current time."""
    with engine.begin() as connection:
        connection.execute(text("SET foreign_key_checks = 0"))
        for table in load_metadata().tables.values():
            connection.execute(table.delete())
        connection.execute(text("SET foreign_key_checks = 1"))
    started_app.state.clock.reset()
    return started_app


@pytest.fixture
def clock(app):
    return app.state.clock


@pytest.fixture
def database(app):
    return app.state.database


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def new_user_client(app):
    """An account that has no site."""
    return add_user(app, "New User")


@pytest.fixture
def admin_client(app):
    return add_site(app, "Transplant Unit", "Admin")


@pytest.fixture
def coordinator_client(app, admin_client):
    return add_member(app, admin_client.site_id, Role.COORDINATOR, "Coordinator")


@pytest.fixture
def investigator_client(app, admin_client):
    return add_member(app, admin_client.site_id, Role.INVESTIGATOR, "Investigator")


@pytest.fixture
def monitor_client(app, admin_client):
    return add_member(app, admin_client.site_id, Role.MONITOR, "Monitor")


@pytest.fixture
def other_site_client(app):
    return add_site(app, "Other Unit", "Other Admin")


def get_first_study_id(database, site_id):
    with database() as session:
        return session.scalar(select_in_site(Study, site_id).order_by(Study.sequence)).id


@pytest.fixture
def study_id(database, admin_client):
    return get_first_study_id(database, admin_client.site_id)


@pytest.fixture
def other_study_id(database, other_site_client):
    return get_first_study_id(database, other_site_client.site_id)
