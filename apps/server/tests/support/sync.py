"""Calls the sync and audit routes. A pulled record gets a `table` key, for the builders in `items`."""

from tests.support.clients import PASSWORD
from tests.support.items import build_child_create


def post_items(client, items, history_id=None, since=None):
    body = {"userId": client.user_id, "historyId": history_id, "items": items, "since": since}
    return client.post("/sync", json=body)


def push_items(client, *items):
    return post_items(client, items).raise_for_status().json()["results"]


def push_for_outcomes(client, *items):
    return [result["outcome"] for result in push_items(client, *items)]


def push_for_rejection(client, item):
    """Return the code and the field of the error, or None if the item is not rejected."""
    [result] = push_items(client, item)
    return result["error"] and (result["error"]["code"], result["error"]["field"])


def apply_items(client, *items):
    results = push_items(client, *items)
    assert [result for result in results if result["outcome"] != "applied"] == [], results


def pull_page(client, **query):
    return client.get("/sync", params=query).raise_for_status().json()


def pull_records(client, table):
    """Return the table's records in the order of their creation."""
    records = [record | {"table": table} for record in pull_page(client)["records"][table]]
    return sorted(records, key=lambda record: record["createdSequence"])


def pull_record(client, record):
    [pulled] = [other for other in pull_records(client, record["table"]) if other["id"] == record["id"]]
    return pulled


def save_record(client, item):
    """Apply `item` and return its record as the server then has it."""
    apply_items(client, item)
    return pull_record(client, {"table": item["table"], "id": item["recordId"]})


def add_child(client, table, parent, **values):
    return save_record(client, build_child_create(table, parent, **values))


def list_events(client, **query):
    """Return audit events, oldest first."""
    return client.get("/audit", params={"limit": 1000, **query}).raise_for_status().json()["events"][::-1]


def list_item_events(client, item):
    return [event for event in list_events(client) if event["itemId"] == item["id"]]


def post_signatures(client, *toxicities, **overrides):
    """Sign each toxicity as it was at its `sequence`."""
    body = {
        "password": PASSWORD,
        "historyId": pull_page(client)["historyId"],
        "toxicities": [
            {"toxicityId": toxicity["id"], "shownSequence": toxicity["sequence"]} for toxicity in toxicities
        ],
    }
    return client.post("/signatures", json=body | overrides)
