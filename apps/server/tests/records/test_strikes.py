import pytest

from tests.support.items import build_child_create, build_strike, build_update, get_unsent_record
from tests.support.sync import (
    add_child,
    apply_items,
    list_item_events,
    pull_record,
    pull_records,
    push_for_outcomes,
    push_items,
    save_record,
)

CHILD_TABLES = ["scoreEntries", "comments"]


@pytest.fixture
def struck_toxicity(admin_client, toxicity):
    return save_record(admin_client, build_strike(toxicity))


def get_strike(record):
    return record["status"], record["struckReason"], record["struckBy"]


@pytest.mark.parametrize("table", CHILD_TABLES)
def test_striking_a_toxicity_strikes_its_entries(admin_client, toxicity, table):
    entry = add_child(admin_client, table, toxicity)

    struck = save_record(admin_client, build_strike(toxicity))

    assert get_strike(pull_record(admin_client, entry)) == get_strike(struck)


def test_strike_reaches_a_score_from_the_same_batch(admin_client, toxicity):
    apply_items(admin_client, build_child_create("scoreEntries", toxicity), build_strike(toxicity))

    assert [score["status"] for score in pull_records(admin_client, "scoreEntries")] == ["struck"]


def test_strike_leaves_the_scores_of_other_toxicities(admin_client, patient, score):
    apply_items(admin_client, build_strike(add_child(admin_client, "toxicities", patient)))

    assert pull_record(admin_client, score) == score


def test_struck_score_keeps_its_own_reason_when_its_toxicity_is_struck(admin_client, toxicity, score):
    struck_score = save_record(admin_client, build_strike(score, "wrong grade"))

    apply_items(admin_client, build_strike(toxicity, "wrong patient"))

    assert pull_record(admin_client, score) == struck_score


def test_striking_a_score_leaves_its_toxicity(admin_client, toxicity, score):
    apply_items(admin_client, build_strike(score))

    assert pull_record(admin_client, toxicity) == toxicity


def test_cascaded_strike_has_its_own_audit_event(admin_client, toxicity, score):
    item = build_strike(toxicity, "wrong patient")
    apply_items(admin_client, item)

    events = list_item_events(admin_client, item)

    assert [
        (event["entityId"], event["action"], event["reason"], event["isCascade"]) for event in events
    ] == [
        (toxicity["id"], "strike", "wrong patient", False),
        (score["id"], "strike", "wrong patient", True),
    ]


def test_late_update_is_a_conflict_that_changes_nothing(coordinator_client, toxicity, struck_toxicity):
    assert push_for_outcomes(coordinator_client, build_update(toxicity, serious=True)) == ["conflict"]
    assert pull_record(coordinator_client, toxicity) == struck_toxicity


def test_late_update_is_in_the_audit_trail_as_not_applied(coordinator_client, toxicity, struck_toxicity):
    item = build_update(toxicity, serious=True)
    push_items(coordinator_client, item)

    [event] = list_item_events(coordinator_client, item)

    assert (event["newValue"], event["isApplied"]) == ("true", False)
    assert event["otherUserId"] == struck_toxicity["struckBy"]


@pytest.mark.parametrize("table", CHILD_TABLES)
def test_late_entry_is_a_conflict_stored_as_struck(coordinator_client, struck_toxicity, table):
    item = build_child_create(table, struck_toxicity)

    assert push_for_outcomes(coordinator_client, item) == ["conflict"]
    assert get_strike(pull_record(coordinator_client, get_unsent_record(item))) == get_strike(struck_toxicity)


def test_late_score_is_in_the_audit_trail_under_its_author(coordinator_client, struck_toxicity):
    item = build_child_create("scoreEntries", struck_toxicity)
    push_items(coordinator_client, item)

    [event] = list_item_events(coordinator_client, item)

    assert (event["userId"], event["isConflict"]) == (coordinator_client.user_id, True)


def test_api_has_no_delete_route(app):
    assert [path for path, operations in app.openapi()["paths"].items() if "delete" in operations] == []
