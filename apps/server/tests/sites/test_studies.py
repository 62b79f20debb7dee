from graftline.database.columns import generate_id
from tests.support.accounts import add_study, get_error, list_entity_events, pull_changes
from tests.support.sync import pull_page

STUDY_FIELDS = {"name": "GVHD Prophylaxis", "protocolNo": "BMT-01", "acuteCriteria": "magic"}


def update_study(client, study_id, **fields):
    return client.patch(f"/studies/{study_id}", json=fields)


def test_new_study_has_the_given_fields(admin_client):
    study = admin_client.post("/studies", json=STUDY_FIELDS).json()

    assert {field: study[field] for field in STUDY_FIELDS} == STUDY_FIELDS


def test_retry_returns_the_study_that_the_first_request_added(admin_client):
    first_study = add_study(admin_client)

    assert add_study(admin_client) == first_study


def test_new_study_cannot_take_the_name_of_another(admin_client):
    response = admin_client.post("/studies", json=STUDY_FIELDS | {"name": "first  STUDY"})

    assert get_error(response) == (409, "duplicate_study_name")


def test_study_cannot_be_renamed_to_the_name_of_another(admin_client, study_id):
    response = update_study(admin_client, study_id, name=add_study(admin_client)["name"])

    assert get_error(response) == (409, "duplicate_study_name")


def test_phones_pull_a_new_study(admin_client, coordinator_client):
    previous_page = pull_page(coordinator_client)

    study = add_study(admin_client)

    assert pull_changes(coordinator_client, previous_page)["studies"] == [study]


def test_phones_pull_an_edited_study(admin_client, coordinator_client, study_id):
    previous_page = pull_page(coordinator_client)

    update_study(admin_client, study_id, **STUDY_FIELDS)

    [study] = pull_changes(coordinator_client, previous_page)["studies"]
    assert {field: study[field] for field in STUDY_FIELDS} == STUDY_FIELDS


def test_only_changed_fields_are_audited(admin_client, study_id):
    update_study(admin_client, study_id, name="First Study", acuteCriteria="magic")

    [_creation, event] = list_entity_events(admin_client, "studies")
    assert (event["field"], event["oldValue"], event["newValue"]) == ("acuteCriteria", '"seattle"', '"magic"')


def test_omitted_field_keeps_its_value(admin_client, study_id):
    update_study(admin_client, study_id, **STUDY_FIELDS)

    assert update_study(admin_client, study_id, name="Renamed").json()["acuteCriteria"] == "magic"


def test_blank_protocol_number_clears_it(admin_client, study_id):
    update_study(admin_client, study_id, **STUDY_FIELDS)

    assert update_study(admin_client, study_id, name="Renamed", protocolNo=" ").json()["protocolNo"] is None


def test_only_an_admin_edits_a_study(investigator_client, study_id):
    assert get_error(update_study(investigator_client, study_id, **STUDY_FIELDS)) == (403, "forbidden")


def test_study_of_another_site_looks_missing(admin_client, other_study_id):
    expected_reply = update_study(admin_client, generate_id(), **STUDY_FIELDS).json()

    response = update_study(admin_client, other_study_id, **STUDY_FIELDS)

    assert (response.status_code, response.json()) == (404, expected_reply)
