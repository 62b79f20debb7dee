import pytest

from tests.support.accounts import get_error, redeem_unlock_code
from tests.support.clients import build_site_request, build_wrapped_site_key
from tests.support.processes import run_in_parallel
from tests.support.sync import pull_page


@pytest.fixture
def site_request():
    return build_site_request()


def test_creator_becomes_the_admin(new_user_client, site_request):
    user = new_user_client.post("/sites", json=site_request).json()["user"]

    assert (user["siteId"], user["role"]) == (site_request["id"], "admin")


def test_first_study_has_the_default_criteria(new_user_client, site_request):
    new_user_client.post("/sites", json=site_request)

    [study] = pull_page(new_user_client)["studies"]
    assert (study["name"], study["ctcaeVersion"], study["acuteCriteria"]) == ("First Study", "5.0", "seattle")


def test_recovery_code_is_stored_with_the_site(new_user_client, site_request):
    new_user_client.post("/sites", json=site_request)

    reply = redeem_unlock_code(new_user_client, site_request["recoveryCode"]).json()
    assert reply == {"wrappedKey": site_request["recoveryCode"]["wrappedKey"]}


def test_retry_changes_nothing(new_user_client, site_request):
    new_user_client.post("/sites", json=site_request)
    expected_sequence = pull_page(new_user_client)["siteSequence"]

    assert new_user_client.post("/sites", json=site_request).status_code == 200
    assert pull_page(new_user_client)["siteSequence"] == expected_sequence


def test_parallel_retries_all_succeed(new_user_client, site_request):
    responses = run_in_parallel([lambda: new_user_client.post("/sites", json=site_request)] * 4)

    assert {response.status_code for response in responses} == {200}


def test_repeat_with_another_recovery_code_is_refused(new_user_client, site_request):
    new_user_client.post("/sites", json=site_request)

    response = new_user_client.post("/sites", json=site_request | {"recoveryCode": build_wrapped_site_key()})

    assert get_error(response) == (409, "already_member")


def test_member_cannot_create_a_second_site(coordinator_client, site_request):
    assert get_error(coordinator_client.post("/sites", json=site_request)) == (409, "already_member")


def test_id_of_an_existing_site_does_not_join_it(new_user_client, admin_client, site_request):
    response = new_user_client.post("/sites", json=site_request | {"id": admin_client.site_id})

    assert get_error(response) == (422, "invalid_request")
    assert get_error(new_user_client.get("/team")) == (403, "site_required")


@pytest.mark.parametrize("field", ["name", "studyName"])
def test_blank_name_is_refused(new_user_client, site_request, field):
    response = new_user_client.post("/sites", json=site_request | {field: "  "})

    assert (response.status_code, response.json()["field"]) == (422, field)
