from io import StringIO

import pytest
from sqlalchemy import text

from graftline import cli
from graftline.audit import paging
from graftline.audit.verify import verify_sites
from graftline.database.columns import generate_id
from graftline.records.models import TABLES_BY_API_NAME
from tests.support.accounts import add_study, update_member
from tests.support.items import (
    build_child_create,
    build_confirm,
    build_dose_change,
    build_strike,
    build_update,
)
from tests.support.processes import run_in_thread
from tests.support.statements import watch_statements
from tests.support.sync import add_child, apply_items, list_events, post_signatures, push_items


@pytest.fixture
def tamper_and_verify(engine, capsys):
    """Run SQL outside the API, expect `verify-audit` to fail, and return the problems that it prints."""

    def tamper_and_verify(statement):
        with engine.begin() as connection:
            connection.execute(text(statement) if isinstance(statement, str) else statement)
        with pytest.raises(SystemExit, match="Verification failed"):
            cli.main(["verify-audit"])
        return [line.partition(": ")[2] for line in capsys.readouterr().out.splitlines()]

    return tamper_and_verify


@pytest.mark.usefixtures("score")
def test_intact_site_prints_its_last_sequence_and_hash(admin_client, capsys):
    cli.main(["verify-audit"])

    event = list_events(admin_client)[-1]
    expected = f"Site {event['siteId']}: verified to event {event['sequence']}, {event['chainHash']}\n"
    assert capsys.readouterr().out == expected


def test_every_kind_of_change_verifies_across_pages(
    monkeypatch, database, admin_client, investigator_client, patient, toxicity
):
    monkeypatch.setattr(paging, "PAGE_ROW_COUNT", 1)
    drug_entry = add_child(admin_client, "drugCourses", patient)
    post_signatures(investigator_client, toxicity).raise_for_status()
    results = push_items(
        investigator_client,
        build_update(patient, mrnEnc=None, mrnIndex=None),
        build_update(toxicity, onsetDate="2024-03-01", awareAt="2024-03-10T10:00:00Z"),
        build_update(toxicity, onsetDate="2024-03-02"),
        build_confirm(toxicity),
        build_child_create("scoreEntries", toxicity),
        build_strike(toxicity),
        build_strike(toxicity, "struck twice"),
        build_update(toxicity, serious=True),
        build_child_create("comments", toxicity),
        build_dose_change(drug_entry, dose=0.5),
        build_update(drug_entry, stopDate="2024-05-01"),
        build_dose_change(drug_entry, dose=0.25),
    )

    assert {result["outcome"] for result in results} == {"applied", "conflict"}
    assert verify_sites(database, StringIO()) == 0


def test_changes_to_studies_and_members_verify(database, admin_client, coordinator_client, study_id):
    study = {"name": "Étude 2", "protocolNo": "P-2", "acuteCriteria": "magic"}
    admin_client.patch(f"/studies/{study_id}", json=study).raise_for_status()
    update_member(admin_client, coordinator_client, role="monitor", isActive=False).raise_for_status()

    assert verify_sites(database, StringIO()) == 0


def test_push_during_verification_is_not_a_problem(admin_client, database, toxicity):
    unsent_items = [build_update(toxicity, serious=True)]

    def push_before_events_are_read(statement):
        if "FROM audit_events" in statement and unsent_items:
            run_in_thread(lambda: apply_items(admin_client, unsent_items.pop()))

    with watch_statements(push_before_events_are_read):
        assert (verify_sites(database, StringIO()), unsent_items) == (0, [])


@pytest.mark.parametrize(
    "assignment", ["new_value = '{'", "user_id = NULL", "at = at + INTERVAL 1 MICROSECOND", "is_conflict = 1"]
)
@pytest.mark.usefixtures("score")
def test_altered_event_is_reported(tamper_and_verify, toxicity, assignment):
    sequence = toxicity["sequence"]

    problems = tamper_and_verify(f"UPDATE audit_events SET {assignment} WHERE sequence = {sequence}")

    assert problems == [f"event {sequence} does not match its chain_hash"]


@pytest.mark.usefixtures("score")
def test_removed_first_event_is_reported(tamper_and_verify):
    assert tamper_and_verify("DELETE FROM audit_events WHERE sequence = 1") == ["event 1 is missing"]


def test_removed_last_event_is_reported(tamper_and_verify, score):
    sequence = score["sequence"]

    assert tamper_and_verify(f"DELETE FROM audit_events WHERE sequence = {sequence}") == [
        f"event {sequence} is missing"
    ]


def test_emptied_trail_is_reported(tamper_and_verify, score):
    assert tamper_and_verify("DELETE FROM audit_events") == [f"events 1 to {score['sequence']} are missing"]


def test_removed_last_event_is_reported_if_the_sites_sequence_is_lowered_too(tamper_and_verify, score):
    sequence = score["sequence"]
    tamper_and_verify(f"DELETE FROM audit_events WHERE sequence = {sequence}")

    problems = tamper_and_verify("UPDATE sites SET sequence = sequence - 1")

    assert problems == [f"event {sequence - 1} does not match the site's sequence and last_chain_hash"]


def test_changed_grade_is_reported(tamper_and_verify, score):
    problems = tamper_and_verify("UPDATE score_entries SET grade = 1")

    assert problems == [f"score_entries row {score['id']} differs from its audit events in grade"]


def test_changed_signature_is_reported(tamper_and_verify, investigator_client, toxicity):
    [signature] = post_signatures(investigator_client, toxicity).json()["signatures"]

    problems = tamper_and_verify("UPDATE signatures SET signer_name = 'Admin'")

    assert problems == [f"signatures row {signature['id']} differs from its audit events in signerName"]


def test_undone_strike_is_reported(tamper_and_verify, admin_client, record):
    apply_items(admin_client, build_strike(record))
    table = TABLES_BY_API_NAME[record["table"]]

    problems = tamper_and_verify(table.update().values(status="active"))

    assert problems == [f"{table.name} row {record['id']} differs from its audit events in status"]


def test_removed_record_is_reported(tamper_and_verify, record):
    table = TABLES_BY_API_NAME[record["table"]]

    assert tamper_and_verify(table.delete().filter_by(id=record["id"])) == [
        f"{table.name} row {record['id']} is missing"
    ]


@pytest.mark.usefixtures("score")
def test_added_record_is_reported(tamper_and_verify, database):
    table = TABLES_BY_API_NAME["scoreEntries"]
    with database() as session:
        row = session.execute(table.select()).one()._asdict() | {"id": generate_id(), "created_sequence": 0}

    assert tamper_and_verify(table.insert().values(row)) == [
        f"score_entries row {row['id']} has no audit event"
    ]


def test_changed_role_is_reported(tamper_and_verify, coordinator_client):
    problems = tamper_and_verify("UPDATE users SET role = 'investigator' WHERE role = 'coordinator'")

    assert problems == [f"users row {coordinator_client.user_id} differs from its audit events in role"]


def test_added_member_is_reported(tamper_and_verify, admin_client, new_user_client):
    problems = tamper_and_verify(f"UPDATE users SET site_id = '{admin_client.site_id}', role = 'admin'")

    assert problems == [f"users row {new_user_client.user_id} has no audit event"]


def test_changed_study_is_reported(tamper_and_verify, study_id):
    problems = tamper_and_verify("UPDATE studies SET acute_criteria = 'magic'")

    assert problems == [f"studies row {study_id} differs from its audit events in acuteCriteria"]


def test_removed_study_is_reported(tamper_and_verify, admin_client):
    study_id = add_study(admin_client)["id"]

    assert tamper_and_verify(f"DELETE FROM studies WHERE id = '{study_id}'") == [
        f"studies row {study_id} is missing"
    ]
