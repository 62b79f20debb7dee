import pytest

from graftline.database.columns import generate_id
from tests.support.items import build_child_create, build_create, build_strike, build_update
from tests.support.sync import (
    apply_items,
    pull_record,
    pull_records,
    push_for_outcomes,
    push_for_rejection,
    save_record,
)

DUPLICATE_SUBJECT_ID = ("duplicate_subject_id", "subjectId")


def build_enrollment(study_id, subject_id):
    return build_create("patients", studyId=study_id, subjectId=subject_id)


@pytest.mark.parametrize("subject_id", ["S-001", "s-001", " S-001 "])
@pytest.mark.usefixtures("patient")
def test_subject_id_is_unique_in_a_study(admin_client, study_id, subject_id):
    assert push_for_rejection(admin_client, build_enrollment(study_id, subject_id)) == DUPLICATE_SUBJECT_ID


def test_subject_id_ignores_the_case_of_accented_letters(admin_client, study_id):
    apply_items(admin_client, build_enrollment(study_id, "É-1"))

    assert push_for_rejection(admin_client, build_enrollment(study_id, "é-1")) == DUPLICATE_SUBJECT_ID


def test_subject_id_is_unique_within_one_batch(admin_client, study_id):
    items = [build_enrollment(study_id, "S-001"), build_enrollment(study_id, "s-001")]

    assert push_for_outcomes(admin_client, *items) == ["applied", "rejected"]


@pytest.mark.parametrize("subject_ids", [["001017", "1017"], ["E-1", "É-1"]])
def test_leading_zeros_and_accents_keep_subject_ids_distinct(admin_client, study_id, subject_ids):
    for subject_id in subject_ids:
        apply_items(admin_client, build_enrollment(study_id, subject_id))

    assert [patient["subjectId"] for patient in pull_records(admin_client, "patients")] == subject_ids


@pytest.mark.usefixtures("patient")
def test_another_study_can_use_the_subject_id(admin_client, second_study_id):
    assert push_for_outcomes(admin_client, build_enrollment(second_study_id, "S-001")) == ["applied"]


def test_strike_frees_the_subject_id(admin_client, study_id, patient):
    apply_items(admin_client, build_strike(patient))

    assert push_for_outcomes(admin_client, build_enrollment(study_id, "S-001")) == ["applied"]


@pytest.mark.usefixtures("patient")
def test_update_cannot_take_another_patients_subject_id(admin_client, study_id):
    second_patient = save_record(admin_client, build_enrollment(study_id, "S-002"))

    assert (
        push_for_rejection(admin_client, build_update(second_patient, subjectId="s-001"))
        == DUPLICATE_SUBJECT_ID
    )


def test_patient_cannot_move_to_a_study_that_has_its_subject_id(admin_client, second_study_id, patient):
    apply_items(admin_client, build_enrollment(second_study_id, "S-001"))

    assert (
        push_for_rejection(admin_client, build_update(patient, studyId=second_study_id))
        == DUPLICATE_SUBJECT_ID
    )


def test_case_of_a_subject_id_can_be_corrected(admin_client, patient):
    assert save_record(admin_client, build_update(patient, subjectId="s-001"))["subjectId"] == "s-001"


@pytest.mark.parametrize("initials", ["JD", "ÅÖL", "李明"])
def test_initials_are_two_or_three_letters_of_any_script(admin_client, patient, initials):
    assert save_record(admin_client, build_update(patient, initials=initials))["initials"] == initials


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("initials", "J"),
        ("initials", "JDOE"),
        ("initials", "J1"),
        ("subjectId", "   "),
        ("subjectId", "S" * 41),
        ("mrnEnc", "00101700"),
        ("dobEnc", "1980-04-02"),
        ("mrnIndex", "00101700"),
    ],
)
def test_invalid_value_is_rejected_with_its_field(admin_client, study_id, field, value):
    item = build_create("patients", studyId=study_id, **{field: value})

    assert push_for_rejection(admin_client, item) == ("invalid_value", field)


def test_mrn_cannot_be_cleared_without_its_blind_index(admin_client, patient):
    assert push_for_rejection(admin_client, build_update(patient, mrnEnc=None)) == (
        "invalid_value",
        "mrnIndex",
    )


def test_unknown_study_is_rejected(admin_client):
    assert push_for_rejection(admin_client, build_enrollment(generate_id(), "S-001")) == (
        "unknown_study",
        "studyId",
    )


def test_off_study_date_requires_a_reason(admin_client, patient):
    item = build_update(patient, offStudyDate="2024-06-01")

    assert push_for_rejection(admin_client, item) == ("invalid_value", "offStudyReason")


def test_patient_is_taken_off_study_with_date_and_reason(admin_client, patient):
    item = build_update(patient, offStudyDate="2024-06-01", offStudyReason="Withdrew consent")

    assert save_record(admin_client, item)["offStudyDate"] == "2024-06-01"


def test_new_record_for_a_struck_patient_is_rejected(admin_client, patient):
    apply_items(admin_client, build_strike(patient))

    item = build_child_create("toxicities", patient)

    assert push_for_rejection(admin_client, item) == ("patient_struck", "patientId")


def test_striking_a_patient_leaves_its_records_unchanged(admin_client, patient, toxicity):
    apply_items(admin_client, build_strike(patient))

    assert pull_record(admin_client, toxicity) == toxicity
