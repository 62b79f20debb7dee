"""Calls every operation of the OpenAPI document as every kind of caller.

`sync/test_site_isolation.py` covers another site's ids inside sync items.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import timedelta

import pytest

from graftline.api import build_api
from graftline.database.columns import generate_id
from tests.support.accounts import LINK_REQUEST_FORM, get_error, invite_member, update_member
from tests.support.clients import PASSWORD, build_site_request, build_wrapped_site_key

ADMIN = {"admin"}
WRITERS = ADMIN | {"coordinator", "investigator"}
MEMBERS = WRITERS | {"monitor"}
ACCOUNTS = MEMBERS | {"new_user"}


@dataclass
class Expectation:
    allowed_callers: set[str]
    json: dict | None = None
    form: dict | None = None
    # The status that an allowed caller gets for this request.
    status: int = 200


PUBLIC_OPERATION_IDS = {
    "signUp",
    "signIn",
    "refreshSession",
    "signOut",
    "requestPasswordReset",
    "confirmPasswordReset",
    "getHealth",
}
EXPECTATIONS = {
    "changePassword": Expectation(ACCOUNTS, {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    "updateProfile": Expectation(ACCOUNTS, {"displayName": "Renamed"}),
    "createSite": Expectation({"new_user"}, build_site_request()),
    "joinSite": Expectation({"new_user"}, {"code": "unknown"}, status=400),
    "createStudy": Expectation(ADMIN, {"name": "Second Study"}),
    "updateStudy": Expectation(ADMIN, {"name": "Renamed"}),
    "createUnlockCode": Expectation(WRITERS, {"kind": "pairing", **build_wrapped_site_key()}),
    "redeemUnlockCode": Expectation(WRITERS, {"lookupId": "0" * 64}, status=400),
    "getTeam": Expectation(ADMIN),
    "updateMember": Expectation(ADMIN, {"role": "admin"}),
    "inviteMember": Expectation(ADMIN, {"email": "nurse@example.org", "role": "admin"}),
    "resendInvitation": Expectation(ADMIN),
    "revokeInvitation": Expectation(ADMIN, status=204),
    "getRegistration": Expectation(ACCOUNTS),
    "saveRegistration": Expectation(ACCOUNTS, {"name": "Nurse", "role": "Nurse", "organization": "Hospital"}),
    "lookUpNpi": Expectation(ACCOUNTS, status=503),
    "listLinkRequests": Expectation(MEMBERS),
    "createLinkRequest": Expectation(WRITERS, form=LINK_REQUEST_FORM),
    "pullChanges": Expectation(MEMBERS),
    # A monitor can push, and gets a rejection for each item.
    "pushChanges": Expectation(MEMBERS, {}, status=422),
    "listAuditEvents": Expectation(MEMBERS),
    "createSignatures": Expectation({"investigator"}, {}, status=422),
}
REFUSALS = {(403, "forbidden"), (403, "site_required"), (409, "already_member")}

ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in build_api().openapi()["paths"].items()
    for method, operation in operations.items()
}


def create_path_values(admin_client, study_id):
    invitation = invite_member(admin_client, "invitee@example.org").raise_for_status().json()
    return {"studyId": study_id, "userId": admin_client.user_id, "invitationId": invitation["id"]}


def call_operation(client, operation_id, **path_values):
    """An id that `path_values` omits belongs to nothing."""
    method, path = ROUTES[operation_id]
    url = path.format_map(defaultdict(generate_id, npi="1234567893", **path_values))
    return client.request(
        method, url, json=EXPECTATIONS[operation_id].json, data=EXPECTATIONS[operation_id].form
    )


def collect_errors(client):
    return {operation_id: get_error(call_operation(client, operation_id)) for operation_id in EXPECTATIONS}


def test_every_operation_has_an_expectation():
    assert set(ROUTES) == PUBLIC_OPERATION_IDS | set(EXPECTATIONS)


def test_missing_token_is_refused_everywhere(anonymous_client):
    assert collect_errors(anonymous_client) == dict.fromkeys(EXPECTATIONS, (401, "invalid_token"))


def test_expired_token_is_refused_everywhere(admin_client, clock):
    clock.advance(timedelta(minutes=15))

    assert collect_errors(admin_client) == dict.fromkeys(EXPECTATIONS, (401, "invalid_token"))


def test_deactivated_member_is_refused_everywhere(admin_client, coordinator_client):
    update_member(admin_client, coordinator_client, isActive=False)

    assert collect_errors(coordinator_client) == dict.fromkeys(EXPECTATIONS, (401, "account_deactivated"))


@pytest.mark.parametrize("caller", sorted(ACCOUNTS))
def test_caller_is_refused_wherever_it_is_not_allowed(request, admin_client, study_id, caller):
    client = request.getfixturevalue(f"{caller}_client")
    path_values = create_path_values(admin_client, study_id)

    for operation_id, expectation in EXPECTATIONS.items():
        if caller not in expectation.allowed_callers:
            assert get_error(call_operation(client, operation_id, **path_values)) in REFUSALS, operation_id


@pytest.mark.parametrize(
    ("operation_id", "caller"),
    [
        (operation_id, caller)
        for operation_id, expectation in EXPECTATIONS.items()
        for caller in sorted(expectation.allowed_callers)
    ],
)
def test_allowed_caller_is_served(request, admin_client, study_id, operation_id, caller):
    client = request.getfixturevalue(f"{caller}_client")

    response = call_operation(client, operation_id, **create_path_values(admin_client, study_id))

    assert response.status_code == EXPECTATIONS[operation_id].status


@pytest.mark.parametrize(
    "operation_id", [operation_id for operation_id, (_, path) in ROUTES.items() if "Id}" in path]
)
def test_id_of_another_site_looks_missing(admin_client, other_site_client, other_study_id, operation_id):
    expected_reply = call_operation(admin_client, operation_id).json()

    response = call_operation(
        admin_client, operation_id, **create_path_values(other_site_client, other_study_id)
    )

    assert (response.status_code, response.json()) == (404, expected_reply)


@pytest.mark.parametrize(
    "operation_id", [operation_id for operation_id in EXPECTATIONS if ROUTES[operation_id][0] == "get"]
)
def test_reply_has_no_id_of_another_site(admin_client, other_site_client, study_id, patient, operation_id):
    private_ids = [admin_client.site_id, patient["id"], *create_path_values(admin_client, study_id).values()]

    response = call_operation(other_site_client, operation_id)

    assert [private_id for private_id in private_ids if private_id in response.text] == []
