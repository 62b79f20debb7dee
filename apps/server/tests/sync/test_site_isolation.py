"""An id that exists at another site behaves exactly like one that exists nowhere."""

import pytest

from graftline.auth.models import Role
from tests.support.clients import add_member
from tests.support.items import (
    build_child_create,
    build_confirm,
    build_create,
    build_dose_change,
    build_update,
)
from tests.support.sync import (
    add_child,
    list_events,
    pull_page,
    pull_record,
    push_for_outcomes,
    push_for_rejection,
    save_record,
)


@pytest.fixture
def other_patient(other_site_client, other_study_id):
    return save_record(other_site_client, build_create("patients", studyId=other_study_id))


def test_patient_cannot_be_enrolled_in_another_sites_study(other_site_client, study_id):
    item = build_create("patients", studyId=study_id)

    assert push_for_rejection(other_site_client, item) == ("unknown_study", "studyId")


def test_patient_cannot_move_to_another_sites_study(other_site_client, other_patient, study_id):
    item = build_update(other_patient, studyId=study_id)

    assert push_for_rejection(other_site_client, item) == ("unknown_study", "studyId")


@pytest.mark.parametrize("table", ["toxicities", "acuteAssessments", "chronicAssessments", "drugCourses"])
def test_record_for_another_sites_patient_is_blocked(other_site_client, patient, table):
    assert push_for_outcomes(other_site_client, build_child_create(table, patient)) == ["blocked"]


@pytest.mark.parametrize("table", ["scoreEntries", "comments"])
def test_entry_for_another_sites_toxicity_is_blocked(other_site_client, other_patient, toxicity, table):
    item = build_child_create(table, toxicity, patientId=other_patient["id"])

    assert push_for_outcomes(other_site_client, item) == ["blocked"]


def test_dose_change_in_another_sites_course_is_blocked(
    admin_client, other_site_client, other_patient, patient
):
    entry = add_child(admin_client, "drugCourses", patient)

    assert push_for_outcomes(other_site_client, build_dose_change(entry, patientId=other_patient["id"])) == [
        "blocked"
    ]


def test_update_of_another_sites_record_is_blocked(other_site_client, toxicity):
    assert push_for_outcomes(other_site_client, build_update(toxicity, serious=True)) == ["blocked"]


def test_confirmation_of_another_sites_toxicity_is_blocked(app, other_site_client, toxicity):
    investigator_client = add_member(app, other_site_client.site_id, Role.INVESTIGATOR, "Other Investigator")

    assert push_for_outcomes(investigator_client, build_confirm(toxicity)) == ["blocked"]


def test_two_sites_can_use_the_same_item_id_and_record_id(
    admin_client, other_site_client, study_id, other_study_id
):
    item = build_create("patients", studyId=study_id, initials="AA")
    patient = save_record(admin_client, item)

    same_ids_item = item | {"payload": item["payload"] | {"studyId": other_study_id, "initials": "BB"}}

    assert save_record(other_site_client, same_ids_item)["initials"] == "BB"
    assert pull_record(admin_client, patient) == patient


@pytest.mark.usefixtures("admin_client")
def test_pull_has_no_study_or_member_of_another_site(other_site_client, other_study_id):
    page = pull_page(other_site_client)

    assert [study["id"] for study in page["studies"]] == [other_study_id]
    assert [member["id"] for member in page["members"]] == [other_site_client.user_id]


@pytest.mark.usefixtures("other_patient", "toxicity")
def test_site_trail_has_no_event_of_another_site(other_site_client):
    assert {event["siteId"] for event in list_events(other_site_client)} == {other_site_client.site_id}


@pytest.mark.parametrize("parameter", ["recordId", "patientId"])
def test_trail_filtered_by_another_sites_id_is_empty(other_site_client, patient, parameter):
    assert list_events(other_site_client, **{parameter: patient["id"]}) == []
