"""What holds for every record type."""

import json
from datetime import datetime

import pytest

from graftline.database.columns import generate_id
from graftline.records.registry import RECORD_TYPES
from graftline.sync.schemas import PullPage
from tests.support.items import TABLES, build_item, build_strike, build_update, get_unsent_record
from tests.support.sync import (
    list_events,
    list_item_events,
    pull_page,
    pull_record,
    push_for_outcomes,
    push_for_rejection,
    push_items,
    save_record,
)


def test_contract_covers_every_record_type():
    assert [record_type.name for record_type in RECORD_TYPES] == TABLES


def test_colleague_pulls_the_payload_unchanged(investigator_client, create_item, record):
    pulled = pull_record(investigator_client, record)

    assert {field: pulled[field] for field in create_item["payload"]} == create_item["payload"]


@pytest.mark.usefixtures("record")
def test_pulled_record_matches_its_openapi_schema(coordinator_client):
    page = pull_page(coordinator_client)

    assert PullPage.model_validate(page).model_dump(mode="json") == page


def test_author_and_site_come_from_the_session(coordinator_client, record):
    assert (record["createdBy"], record["siteId"]) == (coordinator_client.user_id, coordinator_client.site_id)


def test_creation_time_is_the_server_time(clock, record):
    assert datetime.fromisoformat(record["createdAt"]) == clock.now


@pytest.mark.parametrize("field", ["siteId", "createdBy"])
def test_payload_cannot_set_a_server_field(coordinator_client, create_item, field):
    create_item["payload"][field] = generate_id()

    assert push_for_rejection(coordinator_client, create_item) == ("invalid_value", "payload")


@pytest.mark.usefixtures("record")
def test_create_is_one_audit_event_with_the_payload(coordinator_client, create_item):
    [event] = list_item_events(coordinator_client, create_item)

    values = json.loads(event["newValue"]) | {"patientId": event["patientId"]}
    assert {field: values[field] for field in create_item["payload"]} == create_item["payload"]


def test_retry_after_a_lost_response_returns_the_first_result(coordinator_client, create_item):
    first_results = push_items(coordinator_client, create_item)

    assert push_items(coordinator_client, create_item) == first_results


@pytest.mark.usefixtures("record")
def test_retry_after_a_lost_response_adds_no_record_or_event(coordinator_client, create_item):
    expected = pull_page(coordinator_client), list_events(coordinator_client)

    push_items(coordinator_client, create_item)

    assert (pull_page(coordinator_client), list_events(coordinator_client)) == expected


def test_strike_keeps_the_values_and_adds_reason_and_author(investigator_client, record):
    struck = save_record(investigator_client, build_strike(record, "  entered twice "))

    assert struck == record | {
        "status": "struck",
        "struckReason": "entered twice",
        "struckBy": investigator_client.user_id,
        "version": 2,
        "sequence": struck["sequence"],
    }


@pytest.mark.parametrize("reason", [None, " ab \n"])
def test_strike_requires_a_reason_of_three_characters(coordinator_client, record, reason):
    assert push_for_rejection(coordinator_client, build_strike(record, reason)) == ("invalid_value", "reason")


def test_second_strike_is_a_conflict_that_changes_nothing(coordinator_client, admin_client, record):
    struck = save_record(coordinator_client, build_strike(record))

    assert push_for_outcomes(admin_client, build_strike(record, "another reason")) == ["conflict"]
    assert pull_record(admin_client, record) == struck


def test_update_cannot_undo_a_strike(admin_client, record):
    struck = save_record(admin_client, build_strike(record))

    assert push_for_outcomes(admin_client, build_update(struck, status="active")) == ["rejected"]


def test_second_create_cannot_undo_a_strike(admin_client, create_item, record):
    save_record(admin_client, build_strike(record))

    assert push_for_rejection(admin_client, create_item | {"id": generate_id()}) == (
        "record_exists",
        "recordId",
    )


def test_delete_action_is_rejected(admin_client, record):
    item = build_item(record["table"], "delete", record)

    assert push_for_rejection(admin_client, item) == ("invalid_value", "action")


def test_strike_of_a_missing_record_is_blocked(coordinator_client, create_item):
    assert push_for_outcomes(coordinator_client, build_strike(get_unsent_record(create_item))) == ["blocked"]


def test_monitor_cannot_create(monitor_client, create_item):
    assert push_for_rejection(monitor_client, create_item) == ("forbidden", None)


def test_monitor_cannot_strike(monitor_client, record):
    assert push_for_rejection(monitor_client, build_strike(record)) == ("forbidden", None)


def test_other_site_pulls_no_record(other_site_client, record):
    assert pull_page(other_site_client)["records"][record["table"]] == []


def test_other_site_cannot_strike(coordinator_client, other_site_client, record):
    assert push_for_outcomes(other_site_client, build_strike(record)) == ["blocked"]
    assert pull_record(coordinator_client, record) == record
