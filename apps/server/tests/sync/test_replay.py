"""After a restore, each phone replays its acknowledged items. The phones reconnect in any order."""

from io import StringIO

import pytest

from graftline.audit.verify import verify_sites
from tests.support.items import (
    TABLES,
    build_child_create,
    build_confirm,
    build_create,
    build_dose_change,
    build_strike,
    build_update,
)
from tests.support.restore_scenario import RestoreScenario
from tests.support.sync import add_child, apply_items, pull_record, pull_records, push_for_rejection

POSITION_FIELDS = ("sequence", "createdSequence", "version")


@pytest.fixture
def scenario(database, clock, investigator_client, toxicity):
    return RestoreScenario(database, clock)


@pytest.fixture(params=[list, reversed], ids=["original order", "reverse order"])
def order_clients(request):
    return request.param


def pull_contents(client):
    records = [record for table in TABLES for record in pull_records(client, table)]
    return sorted(
        (record | dict.fromkeys(POSITION_FIELDS) for record in records), key=lambda record: record["id"]
    )


def assert_replay_restores_records(scenario, client, order_clients):
    expected = pull_contents(client)
    scenario.restore_backup()
    assert pull_contents(client) != expected

    scenario.replay_items(order_clients)

    assert pull_contents(client) == expected
    assert verify_sites(scenario.database, StringIO()) == 0


def test_records_that_depend_on_another_phones_come_back_once(
    scenario, order_clients, admin_client, coordinator_client, patient
):
    toxicity = scenario.save_record(admin_client, build_child_create("toxicities", patient))
    scenario.save_record(coordinator_client, build_child_create("scoreEntries", toxicity))
    drug_entry = scenario.save_record(coordinator_client, build_child_create("drugCourses", patient))
    scenario.save_record(admin_client, build_dose_change(drug_entry, dose=1))
    scenario.save_record(coordinator_client, build_update(drug_entry, stopDate="2024-05-01"))

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_score_of_a_toxicity_struck_later_comes_back(
    scenario, order_clients, admin_client, coordinator_client, toxicity
):
    scenario.save_record(coordinator_client, build_child_create("scoreEntries", toxicity))
    scenario.save_record(admin_client, build_strike(toxicity))

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_record_of_a_patient_struck_later_comes_back(
    scenario, order_clients, admin_client, coordinator_client, patient
):
    scenario.save_record(coordinator_client, build_child_create("acuteAssessments", patient))
    scenario.save_record(admin_client, build_strike(patient))

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_dose_change_comes_back_if_the_earlier_dose_was_struck_later(
    scenario, order_clients, admin_client, coordinator_client, patient
):
    first_entry = scenario.save_record(admin_client, build_child_create("drugCourses", patient))
    scenario.save_record(coordinator_client, build_dose_change(first_entry, dose=1))
    scenario.save_record(admin_client, build_strike(first_entry))

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_patient_with_a_reused_subject_id_comes_back(
    scenario, order_clients, admin_client, coordinator_client, study_id
):
    first_patient = scenario.save_record(
        coordinator_client, build_create("patients", studyId=study_id, subjectId="S-2")
    )
    scenario.save_record(admin_client, build_strike(first_patient))
    scenario.save_record(admin_client, build_create("patients", studyId=study_id, subjectId="S-2"))

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_score_that_needs_a_corrected_onset_comes_back(
    scenario, order_clients, admin_client, coordinator_client, toxicity
):
    scenario.save_record(admin_client, build_update(toxicity, onsetDate="2024-03-01"))
    scenario.save_record(
        coordinator_client, build_child_create("scoreEntries", toxicity, assessedOn="2024-03-02")
    )

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_field_ends_with_the_value_written_last_originally(
    scenario, order_clients, admin_client, coordinator_client, toxicity
):
    updated = scenario.save_record(admin_client, build_update(toxicity, onsetDate="2024-03-01", serious=True))
    scenario.save_record(coordinator_client, build_update(updated, onsetDate="2024-03-02"))

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_outcome_that_needs_another_phones_date_comes_back(
    scenario, order_clients, admin_client, coordinator_client, toxicity
):
    resolved = scenario.save_record(admin_client, build_update(toxicity, resolvedDate="2024-03-20"))
    scenario.save_record(coordinator_client, build_update(resolved, outcome="recovered"))

    assert_replay_restores_records(scenario, admin_client, order_clients)


def test_confirmed_attribution_comes_back(
    scenario, order_clients, coordinator_client, investigator_client, toxicity
):
    updated = scenario.save_record(coordinator_client, build_update(toxicity, attribution="probable"))
    scenario.save_record(investigator_client, build_confirm(updated))

    assert_replay_restores_records(scenario, investigator_client, order_clients)


def test_replay_does_not_overwrite_an_edit_made_after_the_restore(
    scenario, admin_client, coordinator_client, toxicity
):
    scenario.save_record(admin_client, build_update(toxicity, onsetDate="2024-03-01"))
    scenario.restore_backup()
    apply_items(coordinator_client, build_update(toxicity, onsetDate="2024-03-02"))

    scenario.replay_items(list)

    assert pull_record(admin_client, toxicity)["onsetDate"] == "2024-03-02"


def test_replay_is_rejected_if_its_subject_was_enrolled_again(
    scenario, admin_client, coordinator_client, study_id
):
    scenario.save_record(admin_client, build_create("patients", studyId=study_id, subjectId="S-2"))
    scenario.restore_backup()
    apply_items(coordinator_client, build_create("patients", studyId=study_id, subjectId="S-2"))

    [item] = scenario.retained_items[admin_client]

    assert push_for_rejection(admin_client, item) == ("duplicate_subject_id", "subjectId")


def test_replay_is_still_subject_to_the_attribution_rule(scenario, admin_client, toxicity):
    scenario.restore_backup()

    item = build_update(toxicity, attribution="definite") | {"firstAppliedAt": toxicity["createdAt"]}

    assert push_for_rejection(admin_client, item) == ("attribution_locked", "attribution")


def test_item_is_no_replay_at_a_site_that_was_never_restored(admin_client, patient):
    apply_items(admin_client, build_strike(patient))

    item = build_child_create("toxicities", patient) | {"firstAppliedAt": "2024-01-01T00:00:00Z"}

    assert push_for_rejection(admin_client, item) == ("patient_struck", "patientId")


def test_investigator_who_changed_an_attribution_back_is_still_its_setter(
    scenario, order_clients, coordinator_client, investigator_client, toxicity
):
    updated = scenario.save_record(coordinator_client, build_update(toxicity, attribution="probable"))
    scenario.save_record(investigator_client, build_update(updated, attribution=toxicity["attribution"]))

    assert_replay_restores_records(scenario, investigator_client, order_clients)


def test_course_ends_with_the_stop_date_written_last_originally(
    database, clock, order_clients, admin_client, coordinator_client, patient
):
    first_entry = add_child(admin_client, "drugCourses", patient)
    scenario = RestoreScenario(database, clock)
    second_entry = scenario.save_record(admin_client, build_dose_change(first_entry, dose=1))
    scenario.save_record(admin_client, build_update(second_entry, stopDate="2024-05-01"))
    stopped_entry = pull_record(coordinator_client, first_entry)
    scenario.save_record(coordinator_client, build_update(stopped_entry, stopDate="2024-05-02"))

    assert_replay_restores_records(scenario, admin_client, order_clients)
