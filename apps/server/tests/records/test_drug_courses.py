import json

import pytest

from graftline.database.columns import generate_id
from tests.support.items import (
    build_child_create,
    build_create,
    build_dose_change,
    build_strike,
    build_update,
)
from tests.support.sync import (
    add_child,
    apply_items,
    list_item_events,
    pull_record,
    pull_records,
    push_for_outcomes,
    push_for_rejection,
    push_items,
    save_record,
)

STOP_DATE = "2024-05-01"


@pytest.fixture
def first_entry(coordinator_client, patient):
    return add_child(coordinator_client, "drugCourses", patient, dose=2, startDate="2024-03-01")


@pytest.fixture
def second_entry(coordinator_client, first_entry):
    return save_record(coordinator_client, build_dose_change(first_entry, dose=1.5, startDate="2024-04-01"))


def pull_values(client, field):
    return [entry[field] for entry in pull_records(client, "drugCourses")]


def get_audited_doses(client, item):
    [event] = list_item_events(client, item)
    return event["field"], json.loads(event["oldValue"])["dose"], json.loads(event["newValue"])["dose"]


@pytest.mark.parametrize("dose", [0.0001, 0.3, 1.5, 999_999.9999])
def test_dose_is_stored_exactly(admin_client, patient, dose):
    assert add_child(admin_client, "drugCourses", patient, dose=dose)["dose"] == dose


@pytest.mark.parametrize("dose", [0, -1, 0.00015, 1_000_001, "2"])
def test_invalid_dose_is_rejected_instead_of_rounded(admin_client, patient, dose):
    item = build_child_create("drugCourses", patient, dose=dose)

    assert push_for_rejection(admin_client, item) == ("invalid_value", "dose")


@pytest.mark.usefixtures("second_entry")
def test_dose_change_leaves_the_earlier_entry_unchanged(admin_client, first_entry):
    assert pull_record(admin_client, first_entry) == first_entry


def test_dose_change_is_audited_with_the_old_and_new_dose(admin_client, first_entry):
    item = build_dose_change(first_entry, dose=1.5)
    apply_items(admin_client, item)

    assert get_audited_doses(admin_client, item) == ("dose", 2, 1.5)


def test_dose_change_between_two_entries_replaces_the_earlier_dose(admin_client, second_entry):
    item = build_dose_change(second_entry, dose=1.75, startDate="2024-03-15")
    apply_items(admin_client, item)

    assert get_audited_doses(admin_client, item) == ("dose", 2, 1.75)


def test_dose_change_keeps_its_reason(admin_client, first_entry):
    item = build_dose_change(first_entry, dose=1.5) | {"reason": "High trough"}

    assert save_record(admin_client, item)["changeReason"] == "High trough"


@pytest.mark.usefixtures("second_entry")
def test_two_offline_dose_changes_conflict_and_keep_both_entries(admin_client, first_entry):
    offline_item = build_dose_change(first_entry, dose=1, startDate="2024-03-30")

    assert push_for_outcomes(admin_client, offline_item) == ["conflict"]
    assert pull_values(admin_client, "dose") == [2, 1.5, 1]


def test_dose_conflict_is_audited_with_the_unseen_dose_and_its_author(
    admin_client, first_entry, second_entry
):
    offline_item = build_dose_change(first_entry, dose=1)
    push_items(admin_client, offline_item)

    assert get_audited_doses(admin_client, offline_item) == ("dose", 1.5, 1)
    assert list_item_events(admin_client, offline_item)[0]["otherUserId"] == second_entry["createdBy"]


def test_dose_change_of_a_missing_course_is_blocked(admin_client, first_entry):
    assert push_for_outcomes(admin_client, build_dose_change(first_entry, courseId=generate_id())) == [
        "blocked"
    ]


def test_dose_change_cannot_name_another_drug(admin_client, first_entry):
    item = build_dose_change(first_entry, drug="Sirolimus")

    assert push_for_rejection(admin_client, item) == ("invalid_value", "courseId")


def test_dose_change_cannot_name_another_patient(admin_client, study_id, first_entry):
    other_patient = save_record(admin_client, build_create("patients", studyId=study_id, subjectId="S-002"))

    item = build_dose_change(first_entry, patientId=other_patient["id"])

    assert push_for_rejection(admin_client, item) == ("invalid_value", "courseId")


@pytest.mark.usefixtures("second_entry")
def test_striking_the_first_entry_leaves_the_others(admin_client, first_entry):
    apply_items(admin_client, build_strike(first_entry))

    assert pull_values(admin_client, "status") == ["struck", "active"]


def test_struck_dose_can_be_entered_again(admin_client, first_entry, second_entry):
    items = [build_strike(second_entry), build_dose_change(first_entry, dose=1)]

    assert push_for_outcomes(admin_client, *items) == ["applied", "applied"]


def test_dose_change_of_a_struck_course_is_rejected(
    admin_client, coordinator_client, first_entry, second_entry
):
    apply_items(coordinator_client, build_strike(first_entry), build_strike(second_entry))

    offline_item = build_dose_change(second_entry, dose=1)

    assert push_for_rejection(admin_client, offline_item) == ("course_struck", "courseId")


def test_dose_cannot_be_updated(admin_client, first_entry):
    assert push_for_rejection(admin_client, build_update(first_entry, dose=1)) == ("invalid_value", "payload")


def test_stop_date_holds_for_every_entry(admin_client, second_entry):
    apply_items(admin_client, build_update(second_entry, stopDate=STOP_DATE))

    assert pull_values(admin_client, "stopDate") == [STOP_DATE, STOP_DATE]


def test_late_dose_change_inherits_the_stop_date(admin_client, first_entry):
    apply_items(admin_client, build_update(first_entry, stopDate=STOP_DATE))

    apply_items(admin_client, build_dose_change(first_entry, dose=1))

    assert pull_values(admin_client, "stopDate") == [STOP_DATE, STOP_DATE]


def test_stop_date_survives_a_strike_of_the_stopped_entry(admin_client, first_entry, second_entry):
    apply_items(admin_client, build_update(second_entry, stopDate=STOP_DATE), build_strike(second_entry))

    assert save_record(admin_client, build_dose_change(first_entry, dose=1))["stopDate"] == STOP_DATE


def test_stop_applies_if_its_entry_was_struck_meanwhile(admin_client, first_entry, second_entry):
    apply_items(admin_client, build_strike(second_entry))

    apply_items(admin_client, build_update(second_entry, stopDate=STOP_DATE))

    assert pull_record(admin_client, first_entry)["stopDate"] == STOP_DATE


def test_stop_date_can_be_corrected(admin_client, second_entry):
    stopped = save_record(admin_client, build_update(second_entry, stopDate=STOP_DATE))

    apply_items(admin_client, build_update(stopped, stopDate="2024-05-02"))

    assert pull_values(admin_client, "stopDate") == ["2024-05-02", "2024-05-02"]


def test_stop_date_cannot_be_cleared(admin_client, first_entry):
    stopped = save_record(admin_client, build_update(first_entry, stopDate=STOP_DATE))

    assert push_for_rejection(admin_client, build_update(stopped, stopDate=None)) == (
        "invalid_value",
        "stopDate",
    )


def test_course_can_stop_before_a_planned_dose(admin_client, second_entry):
    assert push_for_outcomes(admin_client, build_update(second_entry, stopDate="2024-03-01")) == ["applied"]


def test_course_cannot_stop_before_it_starts(admin_client, first_entry):
    item = build_update(first_entry, stopDate="2024-02-29")

    assert push_for_rejection(admin_client, item) == ("stop_before_start", "stopDate")


def test_new_course_cannot_stop_before_it_starts(admin_client, patient):
    item = build_child_create("drugCourses", patient, startDate="2024-03-01", stopDate="2024-02-29")

    assert push_for_rejection(admin_client, item) == ("stop_before_start", "stopDate")
