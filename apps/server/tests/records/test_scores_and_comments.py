import pytest

from tests.support.items import (
    EOSINOPHILIA,
    FEBRILE_NEUTROPENIA,
    NAUSEA,
    build_child_create,
    build_create,
    build_update,
)
from tests.support.sync import (
    add_child,
    apply_items,
    list_events,
    pull_records,
    push_for_outcomes,
    push_for_rejection,
    push_items,
    save_record,
)


@pytest.mark.parametrize(
    ("term_code", "expected_grades"),
    [(NAUSEA, [1, 2, 3]), (FEBRILE_NEUTROPENIA, [3, 4, 5]), (EOSINOPHILIA, [1, 3])],
)
def test_only_the_terms_defined_grades_are_stored(admin_client, patient, term_code, expected_grades):
    toxicity = add_child(admin_client, "toxicities", patient, termCode=term_code)

    push_items(
        admin_client, *(build_child_create("scoreEntries", toxicity, grade=grade) for grade in range(7))
    )

    assert [score["grade"] for score in pull_records(admin_client, "scoreEntries")] == expected_grades


def test_undefined_grade_has_its_own_error_code(admin_client, toxicity):
    item = build_child_create("scoreEntries", toxicity, grade=4)

    assert push_for_rejection(admin_client, item) == ("undefined_grade", "grade")


@pytest.mark.parametrize("grade", ["2", 2.5, True, None])
def test_grade_must_be_an_integer(admin_client, toxicity, grade):
    item = build_child_create("scoreEntries", toxicity, grade=grade)

    assert push_for_rejection(admin_client, item) == ("invalid_value", "grade")


def test_score_cannot_be_updated(admin_client, score):
    assert push_for_rejection(admin_client, build_update(score, grade=1)) == ("invalid_value", "action")


def test_second_score_on_the_same_day_is_accepted(admin_client, toxicity, score):
    item = build_child_create("scoreEntries", toxicity, assessedOn=score["assessedOn"])

    assert push_for_outcomes(admin_client, item) == ["applied"]


def test_score_cannot_precede_the_onset(admin_client, toxicity):
    item = build_child_create("scoreEntries", toxicity, assessedOn="2024-03-09")

    assert push_for_rejection(admin_client, item) == ("date_before_onset", "assessedOn")


def test_score_is_accepted_if_the_onset_moved_past_it_meanwhile(admin_client, coordinator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, onsetDate="2024-03-20"))

    offline_item = build_child_create("scoreEntries", toxicity, assessedOn=toxicity["onsetDate"])

    assert push_for_outcomes(coordinator_client, offline_item) == ["applied"]


@pytest.mark.parametrize("table", ["scoreEntries", "comments"])
def test_entry_must_name_the_patient_of_its_toxicity(admin_client, study_id, toxicity, table):
    other_patient = save_record(admin_client, build_create("patients", studyId=study_id, subjectId="S-002"))

    item = build_child_create(table, toxicity, patientId=other_patient["id"])

    assert push_for_rejection(admin_client, item) == ("invalid_value", "patientId")


@pytest.mark.parametrize(
    "text", ["😀" * 1000, "<b>&amp;</b> 'a' \"b\" \\ %s %(x)s :y\n\tend"], ids=["emoji", "markup"]
)
def test_comment_text_is_stored_verbatim(admin_client, toxicity, text):
    assert add_child(admin_client, "comments", toxicity, text=text)["text"] == text


@pytest.mark.parametrize("text", [" \n", "a" * 1001], ids=["blank", "too long"])
def test_comment_has_1_to_1000_characters(admin_client, toxicity, text):
    item = build_child_create("comments", toxicity, text=text)

    assert push_for_rejection(admin_client, item) == ("invalid_value", "text")


def test_comment_is_audited_with_the_comment_action(admin_client, toxicity):
    comment = add_child(admin_client, "comments", toxicity)

    assert [event["action"] for event in list_events(admin_client, recordId=comment["id"])] == ["comment"]
