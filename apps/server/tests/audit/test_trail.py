import hashlib
import json
from datetime import datetime

import pytest
from pydantic.alias_generators import to_camel

from graftline.audit.chain import HASHED_COLUMNS
from graftline.audit.models import audit_events
from tests.support.items import IDENTIFIERS, build_child_create, build_create, build_dose_change, build_update
from tests.support.sync import (
    add_child,
    apply_items,
    list_events,
    list_item_events,
    post_signatures,
    save_record,
)

NEW_IDENTIFIERS = {"mrnEnc": "M" * 168, "mrnIndex": "b" * 64, "dobEnc": "D" * 168}


def list_entity_ids(client, **query):
    return [event["entityId"] for event in list_events(client, **query)]


def test_update_has_one_event_for_each_field(admin_client, toxicity):
    item = build_update(toxicity, serious=True, resolvedDate="2024-03-20") | {"reason": "Chart review"}
    apply_items(admin_client, item)

    events = list_item_events(admin_client, item)

    assert [(event["field"], event["oldValue"], event["newValue"], event["reason"]) for event in events] == [
        ("serious", "false", "true", "Chart review"),
        ("resolvedDate", None, '"2024-03-20"', "Chart review"),
    ]


def test_toxicitys_trail_includes_its_scores_comments_and_signatures(
    investigator_client, patient, toxicity, score
):
    add_child(investigator_client, "comments", toxicity)
    add_child(investigator_client, "toxicities", patient)
    post_signatures(investigator_client, toxicity | {"sequence": score["sequence"]})

    events = list_events(investigator_client, recordId=toxicity["id"])

    assert [event["entityType"] for event in events] == [
        "toxicities",
        "scoreEntries",
        "comments",
        "signatures",
    ]


def test_courses_trail_includes_each_entry_once(admin_client, patient):
    first_entry = add_child(admin_client, "drugCourses", patient)
    second_entry = save_record(admin_client, build_dose_change(first_entry, dose=1))

    assert list_entity_ids(admin_client, recordId=first_entry["courseId"]) == [
        first_entry["id"],
        second_entry["id"],
    ]


def test_patients_trail_has_only_that_patients_records(admin_client, study_id, patient, toxicity, score):
    apply_items(admin_client, build_create("patients", studyId=study_id, subjectId="S-002"))

    assert list_entity_ids(admin_client, patientId=patient["id"]) == [
        patient["id"],
        toxicity["id"],
        score["id"],
    ]


@pytest.mark.parametrize("parameter", [None, "recordId", "patientId"])
def test_pages_hold_each_event_once_newest_first(admin_client, patient, toxicity, parameter):
    apply_items(admin_client, *(build_child_create("comments", toxicity) for _ in range(4)))
    apply_items(admin_client, build_update(toxicity, serious=True))
    ids = {"recordId": toxicity["id"], "patientId": patient["id"]}
    query = {parameter: ids[parameter]} if parameter else {}

    pages = [admin_client.get("/audit", params=query | {"limit": 2}).json()]
    while before := pages[-1]["nextBefore"]:
        pages.append(admin_client.get("/audit", params=query | {"limit": 2, "before": before}).json())

    assert [event for page in pages for event in page["events"]] == list_events(admin_client, **query)[::-1]
    assert all(1 <= len(page["events"]) <= 2 for page in pages)


@pytest.mark.parametrize(
    ("parameter", "value"), [("limit", 0), ("limit", 1001), ("before", -1), ("recordId", "é")]
)
def test_invalid_query_is_refused(admin_client, parameter, value):
    response = admin_client.get("/audit", params={parameter: value})

    assert (response.status_code, response.json()["field"]) == (422, parameter)


@pytest.mark.usefixtures("score")
def test_monitor_reads_every_event(admin_client, monitor_client):
    assert list_entity_ids(monitor_client) == list_entity_ids(admin_client)


def test_monitors_trail_has_no_ciphertext_or_blind_index(admin_client, monitor_client, patient):
    apply_items(admin_client, build_update(patient, **NEW_IDENTIFIERS))
    identifiers = [*IDENTIFIERS.values(), *NEW_IDENTIFIERS.values()]

    admin_trail, monitor_trail = admin_client.get("/audit").text, monitor_client.get("/audit").text

    assert [value for value in identifiers if value in admin_trail] == identifiers
    assert [value for value in identifiers if value in monitor_trail] == []


def test_chain_hash_covers_every_other_column():
    assert {*HASHED_COLUMNS, "chain_hash"} == set(audit_events.columns.keys())


def test_chain_hash_has_the_documented_format(admin_client, toxicity):
    add_child(admin_client, "comments", toxicity, text='Übelkeit "besser"\n😀')
    *_, previous_event, event = list_events(admin_client)
    for field in ("at", "recordedAt"):
        event[field] = datetime.fromisoformat(event[field]).strftime("%Y-%m-%dT%H:%M:%S.%fZ")

    content = json.dumps(
        [event[to_camel(name)] for name in HASHED_COLUMNS], separators=(",", ":"), ensure_ascii=False
    )

    assert event["chainHash"] == hashlib.sha256((previous_event["chainHash"] + content).encode()).hexdigest()
