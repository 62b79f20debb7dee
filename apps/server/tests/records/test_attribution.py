import pytest

from graftline.auth.models import Role
from tests.support.clients import add_member
from tests.support.items import build_child_create, build_confirm, build_strike, build_update
from tests.support.sync import (
    apply_items,
    list_item_events,
    pull_record,
    push_for_outcomes,
    push_for_rejection,
    push_items,
    save_record,
)

ATTRIBUTION_LOCKED = ("attribution_locked", "attribution")


def test_attribution_is_required(coordinator_client, patient):
    item = build_child_create("toxicities", patient, attribution=None)

    assert push_for_rejection(coordinator_client, item) == ("invalid_value", "attribution")


def test_creator_is_the_first_setter(coordinator_client, toxicity):
    assert toxicity["attributionSetBy"] == coordinator_client.user_id


def test_setter_can_change_the_attribution(coordinator_client, toxicity):
    updated = save_record(coordinator_client, build_update(toxicity, attribution="probable"))

    assert updated["attribution"] == "probable"


@pytest.mark.parametrize("role", [Role.COORDINATOR, Role.ADMIN])
def test_colleague_cannot_change_the_attribution(app, toxicity, role):
    colleague_client = add_member(app, toxicity["siteId"], role, "Colleague")

    assert (
        push_for_rejection(colleague_client, build_update(toxicity, attribution="probable"))
        == ATTRIBUTION_LOCKED
    )


def test_investigator_who_changes_the_attribution_becomes_its_setter(investigator_client, toxicity):
    updated = save_record(investigator_client, build_update(toxicity, attribution="probable"))

    assert updated["attributionSetBy"] == investigator_client.user_id


def test_offline_change_cannot_overwrite_an_investigators(coordinator_client, investigator_client, toxicity):
    apply_items(investigator_client, build_update(toxicity, attribution="definite"))

    offline_item = build_update(toxicity, attribution="unlikely")

    assert push_for_rejection(coordinator_client, offline_item) == ATTRIBUTION_LOCKED


def test_sending_the_unchanged_attribution_does_not_take_it_over(admin_client, toxicity):
    updated = save_record(admin_client, build_update(toxicity, attribution=toxicity["attribution"]))

    assert updated["attributionSetBy"] == toxicity["attributionSetBy"]


def test_setter_is_not_a_writable_field(admin_client, toxicity):
    item = build_update(toxicity, attributionSetBy=admin_client.user_id)

    assert push_for_rejection(admin_client, item) == ("invalid_value", "payload")


def test_refused_attribution_leaves_the_other_fields_unchanged(admin_client, toxicity):
    push_items(admin_client, build_update(toxicity, attribution="probable", serious=True))

    assert pull_record(admin_client, toxicity) == toxicity


def test_confirmation_makes_the_investigator_the_setter(investigator_client, toxicity):
    confirmed = save_record(investigator_client, build_confirm(toxicity))

    assert confirmed["attributionSetBy"] == investigator_client.user_id


def test_confirmation_is_audited(investigator_client, toxicity):
    item = build_confirm(toxicity)
    apply_items(investigator_client, item)

    events = list_item_events(investigator_client, item)

    assert [(event["action"], event["field"], event["isCascade"]) for event in events] == [
        ("confirm", "attribution", False),
        ("update", "attributionSetBy", True),
    ]


@pytest.mark.parametrize("client_name", ["coordinator_client", "admin_client"])
def test_only_an_investigator_confirms(request, toxicity, client_name):
    client = request.getfixturevalue(client_name)

    assert push_for_rejection(client, build_confirm(toxicity)) == ("forbidden", None)


def test_confirmation_overrules_a_change_that_it_did_not_see(
    coordinator_client, investigator_client, toxicity
):
    apply_items(coordinator_client, build_update(toxicity, attribution="unrelated"))

    assert push_for_outcomes(investigator_client, build_confirm(toxicity)) == ["conflict"]
    assert pull_record(investigator_client, toxicity)["attribution"] == toxicity["attribution"]


def test_confirmation_of_a_struck_toxicity_changes_nothing(coordinator_client, investigator_client, toxicity):
    struck = save_record(coordinator_client, build_strike(toxicity))

    push_items(investigator_client, build_confirm(toxicity))

    assert pull_record(investigator_client, toxicity) == struck
