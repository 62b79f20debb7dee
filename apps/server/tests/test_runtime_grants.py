"""Runs the server as a MySQL user that has only the grants in the deployment guide."""

import re
import secrets
from datetime import timedelta
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from graftline import cli
from graftline.database.expired_rows import delete_expired_rows
from graftline.database.metadata import load_metadata
from tests.support.accounts import (
    create_unlock_code,
    invite_member,
    join_site,
    redeem_unlock_code,
    refresh_session,
    send_link_request,
    sign_in,
)
from tests.support.apps import run_app
from tests.support.clients import PASSWORD, build_wrapped_site_key
from tests.support.items import TABLES, build_strike, build_update
from tests.support.services import execute_on_server, generate_resource_name
from tests.support.sync import post_signatures, save_record

GUIDE_PATH = Path(__file__).parents[3] / "docs" / "deployment.md"
GRANTS = re.findall(r"GRANT (.+) ON graftline\.(\S+) TO 'graftline_runtime'", GUIDE_PATH.read_text())


@pytest.fixture(scope="module")
def runtime_url(engine):
    user_name, password = generate_resource_name(), secrets.token_urlsafe(32)
    execute_on_server(f"CREATE USER {user_name} IDENTIFIED BY '{password}'")
    try:
        for privileges, table_name in GRANTS:
            execute_on_server(f"GRANT {privileges} ON {engine.url.database}.{table_name} TO {user_name}")
        url = engine.url.set(drivername="mysql", username=user_name, password=password)
        yield url.render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP USER {user_name}")


@pytest.fixture(scope="module")
def started_app(runtime_url):
    """Overrides the shared app, so every fixture here also works as the runtime user."""
    with run_app(database_url=runtime_url) as client:
        yield client.app


def test_guide_has_one_grant_for_each_table():
    assert sorted(table_name for _, table_name in GRANTS) == sorted(load_metadata().tables)


def test_runtime_user_stores_and_strikes_each_record_type(coordinator_client, record):
    assert save_record(coordinator_client, build_strike(record))["status"] == "struck"


def test_runtime_user_signs_a_serious_toxicity(investigator_client, toxicity):
    serious_toxicity = save_record(investigator_client, build_update(toxicity, serious=True))

    assert post_signatures(investigator_client, serious_toxicity).status_code == 200


def test_runtime_user_adds_an_invited_member(admin_client, new_user_client, mailbox):
    invite_member(admin_client, new_user_client.email)

    assert join_site(new_user_client, mailbox.receive_code()).status_code == 200


def test_runtime_user_serves_the_account_routes(admin_client):
    site_key = build_wrapped_site_key()

    responses = [
        sign_in(admin_client, admin_client.email),
        refresh_session(admin_client),
        create_unlock_code(admin_client, "pairing", site_key),
        redeem_unlock_code(admin_client, site_key),
        admin_client.put("/registration", json={"name": "Nurse", "role": "Nurse", "organization": "Ward"}),
        send_link_request(admin_client),
        admin_client.post("/auth/password", json={"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    ]

    assert [response.url.path for response in responses if response.status_code != 200] == []


def test_runtime_user_purges_expired_rows(database, admin_client, clock):
    with database.begin() as session:
        delete_expired_rows(session, clock.now + timedelta(days=31))

    assert refresh_session(admin_client).status_code == 401


@pytest.mark.usefixtures("toxicity")
def test_runtime_user_runs_the_restore_commands(runtime_url, monkeypatch, capsys):
    monkeypatch.setenv("GRAFTLINE_DATABASE_URL", runtime_url)

    cli.main(["verify-audit"])
    cli.main(["mark-restored"])

    assert "Sites marked as restored: 1" in capsys.readouterr().out


@pytest.mark.parametrize(
    "statement",
    [
        *(f"DELETE FROM {to_snake(table)}" for table in [*TABLES, "auditEvents", "signatures"]),
        "UPDATE audit_events SET sequence = 0",
        "UPDATE signatures SET sequence = 0",
        "TRUNCATE audit_events",
    ],
)
def test_runtime_user_cannot_rewrite_history(database, statement):
    with database() as session, pytest.raises(OperationalError, match="command denied"):
        session.execute(text(statement))
