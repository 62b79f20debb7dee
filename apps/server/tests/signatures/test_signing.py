import hashlib
import json
from datetime import datetime

import pytest

from graftline.auth.models import Role
from graftline.database.columns import generate_id
from tests.support.accounts import get_error
from tests.support.clients import add_member
from tests.support.items import build_strike, build_update
from tests.support.sync import add_child, apply_items, list_events, post_signatures, pull_page, save_record


def sign_toxicity(client, toxicity):
    [signature] = post_signatures(client, toxicity).raise_for_status().json()["signatures"]
    return signature


def pull_signatures(client):
    return pull_page(client)["records"]["signatures"]


def test_signature_has_the_signers_name_the_time_and_the_meaning(investigator_client, clock, toxicity):
    signature = sign_toxicity(investigator_client, toxicity)

    assert (signature["signedBy"], signature["signerName"]) == (investigator_client.user_id, "Investigator")
    assert datetime.fromisoformat(signature["signedAt"]) == clock.now
    assert signature["meaning"] == "Reviewed and approved"


def test_content_hash_has_the_documented_format(investigator_client, toxicity, score):
    records = pull_page(investigator_client)["records"]
    content = {"toxicity": records["toxicities"][0], "scoreEntries": records["scoreEntries"]}
    expected = hashlib.sha256(json.dumps(content, sort_keys=True, separators=(",", ":")).encode()).hexdigest()

    signature = sign_toxicity(investigator_client, toxicity | {"sequence": score["sequence"]})

    assert (signature["contentHash"], signature["signedSequence"]) == (expected, score["sequence"])


def test_colleague_pulls_the_signature(coordinator_client, investigator_client, toxicity):
    signature = sign_toxicity(investigator_client, toxicity)

    assert pull_signatures(coordinator_client) == [signature]


def test_signature_is_in_the_audit_trail(investigator_client, toxicity):
    signature = sign_toxicity(investigator_client, toxicity)

    event = list_events(investigator_client)[-1]

    assert (event["action"], event["sequence"], json.loads(event["newValue"])) == (
        "sign",
        signature["sequence"],
        signature,
    )


def test_several_toxicities_are_signed_at_once(investigator_client, patient, toxicity):
    second_toxicity = add_child(investigator_client, "toxicities", patient)

    post_signatures(investigator_client, toxicity, second_toxicity)

    assert [signature["toxicityId"] for signature in pull_signatures(investigator_client)] == [
        toxicity["id"],
        second_toxicity["id"],
    ]


def test_retry_returns_the_first_signature(investigator_client, toxicity):
    signature = sign_toxicity(investigator_client, toxicity)

    assert (
        [sign_toxicity(investigator_client, toxicity)] == pull_signatures(investigator_client) == [signature]
    )


def test_toxicity_listed_twice_is_signed_once(investigator_client, toxicity):
    post_signatures(investigator_client, toxicity, toxicity)

    assert len(pull_signatures(investigator_client)) == 1


def test_signing_after_a_change_keeps_the_old_signature(investigator_client, toxicity):
    first_signature = sign_toxicity(investigator_client, toxicity)
    changed = save_record(investigator_client, build_update(toxicity, expectedness="expected"))

    second_signature = sign_toxicity(investigator_client, changed)

    assert pull_signatures(investigator_client) == [first_signature, second_signature]


@pytest.mark.parametrize("client_name", ["coordinator_client", "admin_client", "monitor_client"])
def test_only_an_investigator_signs(request, toxicity, client_name):
    assert get_error(post_signatures(request.getfixturevalue(client_name), toxicity)) == (403, "forbidden")


def test_wrong_password_is_refused(investigator_client, toxicity):
    response = post_signatures(investigator_client, toxicity, password="not the password")

    assert (get_error(response), pull_signatures(investigator_client)) == ((403, "wrong_password"), [])


def test_repeated_wrong_passwords_are_rate_limited(investigator_client, toxicity):
    for _attempt in range(10):
        post_signatures(investigator_client, toxicity, password="not the password")

    assert get_error(post_signatures(investigator_client, toxicity)) == (429, "rate_limited")


def test_unseen_update_is_refused(admin_client, investigator_client, toxicity):
    apply_items(admin_client, build_update(toxicity, expectedness="expected"))

    assert get_error(post_signatures(investigator_client, toxicity)) == (409, "record_changed")


@pytest.mark.usefixtures("score")
def test_unseen_score_is_refused(investigator_client, toxicity):
    assert get_error(post_signatures(investigator_client, toxicity)) == (409, "record_changed")


def test_unseen_strike_of_a_score_is_refused(admin_client, investigator_client, toxicity, score):
    apply_items(admin_client, build_strike(score))

    response = post_signatures(investigator_client, toxicity | {"sequence": score["sequence"]})

    assert get_error(response) == (409, "record_changed")


def test_unseen_comment_does_not_prevent_signing(admin_client, investigator_client, toxicity):
    add_child(admin_client, "comments", toxicity)

    assert post_signatures(investigator_client, toxicity).status_code == 200


@pytest.mark.usefixtures("score")
def test_one_changed_toxicity_prevents_all_signatures(investigator_client, patient, toxicity):
    unchanged = add_child(investigator_client, "toxicities", patient)

    post_signatures(investigator_client, unchanged, toxicity)

    assert pull_signatures(investigator_client) == []


@pytest.mark.parametrize("record_name", ["toxicity", "patient"])
def test_struck_record_is_refused(request, investigator_client, toxicity, record_name):
    apply_items(investigator_client, build_strike(request.getfixturevalue(record_name)))

    assert get_error(post_signatures(investigator_client, toxicity)) == (409, "record_struck")


def test_sequence_from_before_a_restore_is_refused(investigator_client, toxicity):
    response = post_signatures(investigator_client, toxicity, historyId=generate_id())

    assert get_error(response) == (409, "history_changed")


def test_another_sites_toxicity_is_refused_like_a_missing_one(app, other_site_client, toxicity):
    client = add_member(app, other_site_client.site_id, Role.INVESTIGATOR, "Other Investigator")

    response = post_signatures(client, toxicity)

    assert response.status_code == 404
    assert response.json() == post_signatures(client, toxicity | {"id": generate_id()}).json()
