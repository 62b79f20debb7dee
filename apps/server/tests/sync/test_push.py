from datetime import datetime, timedelta

import pytest

from graftline.database.columns import generate_id
from tests.support.items import (
    TABLES,
    build_child_create,
    build_create,
    build_dose_change,
    build_strike,
    build_update,
    get_unsent_record,
)
from tests.support.statements import list_statements, watch_statements
from tests.support.sync import (
    apply_items,
    list_item_events,
    post_items,
    pull_records,
    push_for_outcomes,
    push_items,
)


@pytest.fixture
def batch_with_bad_second_item(patient):
    """Fifty items, of which the third and the fourth depend on the invalid second one."""
    items = [build_child_create("toxicities", patient) for _ in range(50)]
    items[1]["payload"]["resolvedDate"] = "2020-01-01"
    items[2] = build_child_create("scoreEntries", get_unsent_record(items[1]))
    items[3] = build_update(get_unsent_record(items[1]), expectedness="expected")
    return items


def test_rejected_item_blocks_only_its_dependents(admin_client, batch_with_bad_second_item):
    outcomes = push_for_outcomes(admin_client, *batch_with_bad_second_item)

    assert outcomes == ["applied", "rejected", "blocked", "blocked"] + ["applied"] * 46


def test_corrected_item_and_its_dependents_apply_when_resent(admin_client, batch_with_bad_second_item):
    push_items(admin_client, *batch_with_bad_second_item)
    waiting_items = batch_with_bad_second_item[1:4]
    waiting_items[0]["payload"]["resolvedDate"] = None

    assert push_for_outcomes(admin_client, *waiting_items) == ["applied"] * 3


@pytest.mark.parametrize("resolved_date", ["2020-01-01", "not a date"])
def test_rejected_update_blocks_later_items_for_its_record(admin_client, toxicity, resolved_date):
    items = [build_update(toxicity, resolvedDate=resolved_date), build_strike(toxicity)]

    assert push_for_outcomes(admin_client, *items) == ["rejected", "blocked"]


def test_rejected_update_does_not_block_a_new_score(admin_client, toxicity):
    items = [build_update(toxicity, resolvedDate="2020-01-01"), build_child_create("scoreEntries", toxicity)]

    assert push_for_outcomes(admin_client, *items) == ["rejected", "applied"]


def test_rejection_has_status_code_field_and_message(admin_client, toxicity):
    [result] = push_items(admin_client, build_update(toxicity, resolvedDate="2020-01-01"))

    assert result["error"] == {
        "status": 422,
        "code": "date_before_onset",
        "field": "resolvedDate",
        "message": "resolvedDate must not precede onsetDate.",
    }


def test_rejected_item_leaves_no_audit_event(admin_client, toxicity):
    item = build_update(toxicity, expectedness="expected", resolvedDate="2020-01-01")
    push_items(admin_client, item)

    assert list_item_events(admin_client, item) == []


def test_item_repeated_in_one_batch_is_applied_once(admin_client, patient):
    item = build_child_create("toxicities", patient)

    assert push_for_outcomes(admin_client, item, item) == ["applied", "applied"]
    assert len(list_item_events(admin_client, item)) == 1


def test_record_id_repeated_in_one_batch_is_rejected(admin_client, patient):
    item = build_child_create("toxicities", patient)

    assert push_for_outcomes(admin_client, item, item | {"id": generate_id()}) == ["applied", "rejected"]


def test_empty_batch_has_no_results(admin_client):
    assert push_items(admin_client) == []


def test_batch_of_500_items_is_applied(admin_client, toxicity):
    apply_items(admin_client, *(build_child_create("scoreEntries", toxicity) for _ in range(500)))

    assert len(pull_records(admin_client, "scoreEntries")) == 500


def test_batch_of_501_items_is_refused(admin_client):
    response = post_items(admin_client, [{}] * 501)

    assert (response.status_code, response.json()["field"]) == (422, "items")


def test_another_users_outbox_is_refused(admin_client, coordinator_client):
    response = admin_client.post(
        "/sync", json={"userId": coordinator_client.user_id, "historyId": None, "items": []}
    )

    assert (response.status_code, response.json()["field"]) == (403, "userId")


def test_record_is_not_stored_if_its_audit_event_fails(admin_client, patient):
    def fail_audit_insert(statement):
        if statement.startswith("INSERT INTO audit_events"):
            raise RuntimeError("injected failure")

    with watch_statements(fail_audit_insert):
        response = post_items(admin_client, [build_child_create("toxicities", patient)])

    assert (response.status_code, pull_records(admin_client, "toxicities")) == (500, [])


def test_time_of_a_push_is_read_after_the_wait_for_the_site_lock(admin_client, clock, toxicity):
    def delay_lock(statement):
        if "FOR UPDATE" in statement:
            clock.advance(timedelta(seconds=1))

    with watch_statements(delay_lock):
        [result] = push_items(admin_client, build_update(toxicity, expectedness="expected"))

    assert datetime.fromisoformat(result["firstAppliedAt"]) == clock.now


def build_chart_items(study_id):
    """Return items that create one record of each type, and that update and strike some of them."""
    enrollment = build_create("patients", studyId=study_id, subjectId=generate_id())
    items = {"patients": enrollment}
    for table in TABLES[1:]:
        parent_item = items["toxicities" if table in ("scoreEntries", "comments") else "patients"]
        items[table] = build_child_create(table, get_unsent_record(parent_item))
    toxicity, drug_entry = get_unsent_record(items["toxicities"]), get_unsent_record(items["drugCourses"])
    return [
        *items.values(),
        build_dose_change(drug_entry, dose=1),
        build_update(drug_entry, stopDate="2024-05-01"),
        build_strike(toxicity),
    ]


def test_statement_count_does_not_grow_with_the_batch(admin_client, study_id):
    def count_statements(chart_count):
        items = [item for _ in range(chart_count) for item in build_chart_items(study_id)]
        return len(list_statements(lambda: apply_items(admin_client, *items)))

    assert count_statements(chart_count=50) == count_statements(chart_count=1)
