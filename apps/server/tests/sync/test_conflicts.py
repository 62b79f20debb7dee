from datetime import datetime, timedelta
from itertools import permutations

import pytest

from tests.support.items import build_update
from tests.support.sync import (
    apply_items,
    list_item_events,
    pull_record,
    push_for_outcomes,
    push_items,
    save_record,
)


@pytest.mark.parametrize(("first_date", "last_date"), list(permutations(["2024-03-08", "2024-03-09"])))
def test_last_write_to_arrive_wins(admin_client, coordinator_client, toxicity, first_date, last_date):
    apply_items(admin_client, build_update(toxicity, onsetDate=first_date))

    assert push_for_outcomes(coordinator_client, build_update(toxicity, onsetDate=last_date)) == ["conflict"]
    assert pull_record(admin_client, toxicity)["onsetDate"] == last_date


def test_conflict_is_audited_with_both_values_and_authors(admin_client, investigator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-08"))
    item = build_update(toxicity, onsetDate="2024-03-09")
    push_items(investigator_client, item)

    [event] = list_item_events(admin_client, item)

    assert event["isConflict"]
    assert (event["oldValue"], event["otherUserId"]) == ('"2024-03-08"', admin_client.user_id)
    assert (event["newValue"], event["userId"]) == ('"2024-03-09"', investigator_client.user_id)


def test_other_author_is_whoever_last_wrote_that_field(
    admin_client, coordinator_client, investigator_client, toxicity
):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-08"))
    apply_items(investigator_client, build_update(toxicity, expectedness="expected"))
    item = build_update(toxicity, onsetDate="2024-03-09")
    push_items(coordinator_client, item)

    assert [event["otherUserId"] for event in list_item_events(admin_client, item)] == [admin_client.user_id]


def test_updates_of_different_fields_merge_without_a_conflict(admin_client, coordinator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-08"))

    merged = save_record(coordinator_client, build_update(toxicity, expectedness="expected"))

    assert (merged["onsetDate"], merged["expectedness"]) == ("2024-03-08", "expected")


def test_only_the_contested_field_is_marked_as_a_conflict(admin_client, coordinator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-08"))
    item = build_update(toxicity, onsetDate="2024-03-09", expectedness="expected")
    push_items(coordinator_client, item)

    events = list_item_events(admin_client, item)

    assert {event["field"]: event["isConflict"] for event in events} == {
        "onsetDate": True,
        "expectedness": False,
    }


def test_interleaved_updates_each_conflict_with_the_other_phone(admin_client, coordinator_client, toxicity):
    pushes = [
        (admin_client, build_update(toxicity, onsetDate="2024-03-01")),
        (coordinator_client, build_update(toxicity, onsetDate="2024-03-02")),
        (admin_client, build_update(toxicity | {"onsetDate": "2024-03-01"}, onsetDate="2024-03-03")),
        (coordinator_client, build_update(toxicity | {"onsetDate": "2024-03-02"}, onsetDate="2024-03-04")),
    ]

    outcomes = [push_for_outcomes(client, item)[0] for client, item in pushes]

    assert outcomes == ["applied", "conflict", "conflict", "conflict"]
    assert pull_record(admin_client, toxicity)["onsetDate"] == "2024-03-04"


def test_successive_updates_from_one_phone_do_not_conflict(admin_client, toxicity):
    first_item = build_update(toxicity, onsetDate="2024-03-01")
    second_item = build_update(toxicity | first_item["payload"], onsetDate="2024-03-02")

    assert push_for_outcomes(admin_client, first_item, second_item) == ["applied", "applied"]


def test_same_change_from_two_phones_does_not_conflict(admin_client, coordinator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-08"))

    assert push_for_outcomes(coordinator_client, build_update(toxicity, onsetDate="2024-03-08")) == [
        "applied"
    ]


def test_same_time_in_another_notation_does_not_conflict(admin_client, toxicity):
    first_item = build_update(toxicity, awareAt="2024-03-10T10:00:00.000Z")
    apply_items(admin_client, first_item)

    second_item = build_update(toxicity | {"awareAt": "2024-03-10T10:00:00Z"}, awareAt=None)

    assert push_for_outcomes(admin_client, second_item) == ["applied"]


def test_retry_of_a_conflict_returns_conflict_again(admin_client, coordinator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-08"))
    item = build_update(toxicity, onsetDate="2024-03-09", expectedness="expected")
    push_items(coordinator_client, item)

    assert push_for_outcomes(coordinator_client, item) == ["conflict"]


def test_retry_does_not_overwrite_a_later_update(admin_client, coordinator_client, toxicity):
    item = build_update(toxicity, onsetDate="2024-03-08")
    updated = save_record(coordinator_client, item)
    apply_items(admin_client, build_update(updated, onsetDate="2024-03-09"))

    assert save_record(coordinator_client, item)["onsetDate"] == "2024-03-09"


def test_event_has_the_version_that_the_edit_was_made_on(admin_client, toxicity):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-08"))
    item = build_update(toxicity, expectedness="expected")
    apply_items(admin_client, item)

    assert [event["version"] for event in list_item_events(admin_client, item)] == [1]


def test_update_of_several_fields_is_one_version(admin_client, toxicity):
    item = build_update(toxicity, onsetDate="2024-03-08", expectedness="expected")

    assert save_record(admin_client, item)["version"] == 2


def test_phone_with_a_fast_clock_wins_no_conflict(admin_client, coordinator_client, clock, toxicity):
    phone_time = clock.now + timedelta(days=2)
    apply_items(
        admin_client, build_update(toxicity, onsetDate="2024-03-08") | {"recordedAt": phone_time.isoformat()}
    )

    push_items(coordinator_client, build_update(toxicity, onsetDate="2024-03-09"))

    assert pull_record(admin_client, toxicity)["onsetDate"] == "2024-03-09"


def test_event_has_both_the_phone_time_and_the_server_time(admin_client, clock, toxicity):
    phone_time = clock.now + timedelta(days=2)
    item = build_update(toxicity, onsetDate="2024-03-08") | {"recordedAt": phone_time.isoformat()}
    apply_items(admin_client, item)

    [event] = list_item_events(admin_client, item)

    assert [datetime.fromisoformat(event[field]) for field in ("recordedAt", "at")] == [phone_time, clock.now]
