import pytest

from tests.support.items import (
    FEBRILE_NEUTROPENIA,
    OTHER_BLOOD_DISORDER,
    build_child_create,
    build_strike,
    build_update,
)
from tests.support.sync import add_child, apply_items, push_for_outcomes, push_for_rejection, save_record


@pytest.fixture
def fatal_toxicity(admin_client, patient):
    return add_child(
        admin_client, "toxicities", patient, termCode=FEBRILE_NEUTROPENIA, serious=True, outcome="fatal"
    )


@pytest.fixture
def fatal_score(admin_client, fatal_toxicity):
    return add_child(admin_client, "scoreEntries", fatal_toxicity, grade=5)


def test_term_must_be_in_the_catalog(admin_client, patient):
    item = build_child_create("toxicities", patient, termCode="99999999")

    assert push_for_rejection(admin_client, item) == ("unknown_term", "termCode")


def test_other_specify_term_requires_a_verbatim_term(admin_client, patient):
    item = build_child_create("toxicities", patient, termCode=OTHER_BLOOD_DISORDER)

    assert push_for_rejection(admin_client, item) == ("verbatim_term_required", "verbatimTerm")


def test_other_specify_term_keeps_its_verbatim_term(admin_client, patient):
    item = build_child_create(
        "toxicities", patient, termCode=OTHER_BLOOD_DISORDER, verbatimTerm="Graft failure"
    )

    assert save_record(admin_client, item)["verbatimTerm"] == "Graft failure"


@pytest.mark.parametrize("field", ["termCode", "verbatimTerm", "patientId"])
def test_term_and_patient_cannot_be_updated(admin_client, toxicity, field):
    item = build_update(toxicity, **{field: toxicity[field]})

    assert push_for_rejection(admin_client, item) == ("invalid_value", "payload")


def test_toxicity_can_resolve_on_its_onset_date(admin_client, toxicity):
    assert push_for_outcomes(admin_client, build_update(toxicity, resolvedDate=toxicity["onsetDate"])) == [
        "applied"
    ]


def test_toxicity_cannot_resolve_before_its_onset(admin_client, toxicity):
    item = build_update(toxicity, resolvedDate="2024-03-09")

    assert push_for_rejection(admin_client, item) == ("date_before_onset", "resolvedDate")


def test_update_is_validated_against_the_merged_record(admin_client, coordinator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, resolvedDate="2024-03-11"))

    offline_item = build_update(toxicity, onsetDate="2024-03-15")

    assert push_for_rejection(coordinator_client, offline_item) == ("date_before_onset", "resolvedDate")


def test_onset_can_move_to_the_date_of_a_score(admin_client, toxicity, score):
    assert push_for_outcomes(admin_client, build_update(toxicity, onsetDate=score["assessedOn"])) == [
        "applied"
    ]


@pytest.mark.usefixtures("score")
def test_onset_cannot_move_past_an_active_score(admin_client, toxicity):
    item = build_update(toxicity, onsetDate="2024-03-13")

    assert push_for_rejection(admin_client, item) == ("onset_after_score", "onsetDate")


def test_onset_can_move_past_a_struck_score(admin_client, toxicity, score):
    items = [build_strike(score), build_update(toxicity, onsetDate="2024-03-13")]

    assert push_for_outcomes(admin_client, *items) == ["applied", "applied"]


def test_late_score_before_the_onset_does_not_block_other_updates(admin_client, toxicity):
    moved = save_record(admin_client, build_update(toxicity, onsetDate="2024-03-20"))
    add_child(admin_client, "scoreEntries", toxicity, assessedOn="2024-03-12")

    assert push_for_outcomes(admin_client, build_update(moved, expectedness="expected")) == ["applied"]


@pytest.mark.parametrize("outcome", ["recovered", "recoveredWithSequelae"])
def test_recovered_outcome_requires_a_resolved_date(admin_client, toxicity, outcome):
    item = build_update(toxicity, outcome=outcome)

    assert push_for_rejection(admin_client, item) == ("resolved_date_required", "resolvedDate")


def test_recovered_toxicity_cannot_lose_its_resolved_date(admin_client, toxicity):
    recovered = save_record(
        admin_client, build_update(toxicity, outcome="recovered", resolvedDate="2024-03-15")
    )

    item = build_update(recovered, resolvedDate=None)

    assert push_for_rejection(admin_client, item) == ("resolved_date_required", "resolvedDate")


@pytest.mark.parametrize(
    ("field", "value"), [("serious", False), ("outcome", "recovering"), ("outcome", None)]
)
@pytest.mark.usefixtures("fatal_score")
def test_grade_5_toxicity_stays_serious_and_fatal(admin_client, fatal_toxicity, field, value):
    item = build_update(fatal_toxicity, **{field: value})

    assert push_for_rejection(admin_client, item) == ("grade_five_is_fatal", field)


def test_striking_the_grade_5_score_frees_the_outcome(admin_client, fatal_toxicity, fatal_score):
    apply_items(admin_client, build_strike(fatal_score))

    assert push_for_outcomes(admin_client, build_update(fatal_toxicity, outcome=None)) == ["applied"]


def test_serious_event_details_are_stored(admin_client, toxicity):
    details = {
        "serious": True,
        "seriousCriteria": ["lifeThreatening", "hospitalization"],
        "awareAt": "2024-03-10T23:59:59.999000Z",
        "reportedAt": "2024-03-11T08:30:00.000000Z",
    }

    updated = save_record(admin_client, build_update(toxicity, **details))

    assert {field: updated[field] for field in details} == details


def test_report_cannot_precede_awareness(admin_client, toxicity):
    item = build_update(toxicity, awareAt="2024-03-10T10:00:00Z", reportedAt="2024-03-10T09:59:00Z")

    assert push_for_rejection(admin_client, item) == ("reported_before_aware", "reportedAt")


def test_report_can_be_in_the_minute_of_awareness(admin_client, toxicity):
    item = build_update(toxicity, awareAt="2024-03-10T10:00:40Z", reportedAt="2024-03-10T10:00:00Z")

    assert push_for_outcomes(admin_client, item) == ["applied"]


def test_serious_criterion_cannot_repeat(admin_client, toxicity):
    item = build_update(toxicity, seriousCriteria=["death", "death"])

    assert push_for_rejection(admin_client, item) == ("invalid_value", "seriousCriteria")
