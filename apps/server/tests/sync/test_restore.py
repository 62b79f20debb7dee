from graftline import cli
from tests.support.accounts import get_error
from tests.support.items import build_strike
from tests.support.sync import list_events, post_items, pull_page, pull_record


def test_push_with_a_stale_history_id_applies_nothing(admin_client, patient):
    history_id = pull_page(admin_client)["historyId"]
    cli.main(["mark-restored"])

    response = post_items(admin_client, [build_strike(patient)], history_id)

    assert get_error(response) == (409, "history_changed")
    assert pull_record(admin_client, patient) == patient


def test_pull_with_a_stale_history_id_is_refused_at_every_site(admin_client, other_site_client):
    history_ids = {client: pull_page(client)["historyId"] for client in (admin_client, other_site_client)}
    cli.main(["mark-restored"])

    responses = [client.get("/sync", params={"historyId": history_ids[client]}) for client in history_ids]

    assert [response.json()["code"] for response in responses] == ["history_changed"] * 2


def test_cursor_beyond_the_sites_sequence_is_refused(admin_client):
    response = admin_client.get("/sync", params={"since": pull_page(admin_client)["cursor"] + 1})

    assert response.json()["code"] == "history_changed"


def test_restore_is_in_the_audit_trail(admin_client):
    cli.main(["mark-restored"])

    event = list_events(admin_client)[-1]

    assert (event["entityType"], event["field"], event["userId"]) == ("sites", "historyId", None)
