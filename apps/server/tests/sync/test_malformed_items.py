import json
from io import StringIO

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from graftline.audit.verify import verify_sites
from graftline.database.columns import generate_id
from tests.support.items import (
    TABLES,
    build_child_create,
    build_confirm,
    build_create,
    build_dose_change,
    build_strike,
    build_update,
)
from tests.support.sync import add_child, push_for_rejection

PROPERTY_SETTINGS = settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    # The examples share one site on purpose, and its fixtures are slow only on a busy machine.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

BOUNDARY_VALUES = [
    *[None, True, [], {}, [None], {"\ud800": 1}],
    *["", " ", "\x00", "a\x00b", "\ud800", "a\udfffb", "\x1f\x7f\uffff", "x" * 1001, "😀" * 40],
    *[0, -1, -0.0, 2**31, 2**64, 10**400, 1e308, 5e-324, float("nan"), float("inf")],
    *["0001-01-01", "1900-01-01", "2099-12-31", "9999-12-31", "2024-13-01"],
    *[
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59-12:00",
        "2024-03-10T23:59:60Z",
        "1900-01-01T00:00:00Z",
    ],
]
json_values = st.recursive(
    st.sampled_from([*BOUNDARY_VALUES, *TABLES]) | st.integers() | st.floats() | st.text(st.characters()),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(), children, max_size=3),
    max_leaves=4,
)


@pytest.fixture
def valid_items(investigator_client, study_id, patient, toxicity):
    drug_entry = add_child(investigator_client, "drugCourses", patient)
    return [
        build_create("patients", studyId=study_id, subjectId="S-002"),
        *(build_child_create(table, toxicity) for table in ("scoreEntries", "comments")),
        *(
            build_child_create(table, patient)
            for table in ("toxicities", "acuteAssessments", "chronicAssessments")
        ),
        build_dose_change(drug_entry),
        build_update(patient, subjectId="S-003", transplantDate=None),
        build_update(toxicity, onsetDate="2024-03-01", awareAt=None, seriousCriteria=["death"]),
        build_update(drug_entry, stopDate="2024-05-01"),
        build_confirm(toxicity),
        build_strike(drug_entry),
    ]


def push_raw_items(client, items):
    """Unlike httpx, `json.dumps` encodes NaN and lone surrogates."""
    body = json.dumps({"userId": client.user_id, "historyId": None, "items": items})
    response = client.post("/sync", content=body, headers={"Content-Type": "application/json"})
    return response.raise_for_status().json()["results"]


def list_paths(fields):
    for key, value in fields.items():
        yield (key,)
        if isinstance(value, dict):
            yield from ((key, *path) for path in list_paths(value))


def replace_value(fields, path, value):
    key, *rest = path
    return fields | {key: replace_value(fields[key], rest, value) if rest else value}


def build_variant(item, path, value):
    record_id = generate_id() if item["action"] == "create" else item["recordId"]
    return replace_value(item | {"id": generate_id(), "recordId": record_id}, path, value)


def test_boundary_value_in_any_field_is_rejected_or_stored_exactly(
    investigator_client, database, valid_items
):
    for item in valid_items:
        for path in list_paths(item):
            push_raw_items(
                investigator_client, [build_variant(item, path, value) for value in BOUNDARY_VALUES]
            )

    assert verify_sites(database, StringIO()) == 0


@PROPERTY_SETTINGS
@given(data=st.data())
def test_item_with_a_random_value_gets_a_result(investigator_client, valid_items, data):
    items = [
        build_variant(item, data.draw(st.sampled_from(list(list_paths(item)))), data.draw(json_values))
        for item in valid_items
    ]

    assert len(push_raw_items(investigator_client, items * 2)) == len(items) * 2


@PROPERTY_SETTINGS
@given(value=json_values)
def test_random_value_as_an_item_does_not_fail_its_batch(admin_client, toxicity, value):
    results = push_raw_items(admin_client, [value, build_child_create("comments", toxicity)])

    assert [result["outcome"] for result in results] == ["rejected", "applied"]


@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["NUL", "lone surrogate"])
def test_unstorable_text_is_rejected_with_its_field(admin_client, toxicity, text):
    [result] = push_raw_items(admin_client, [build_child_create("comments", toxicity, text=text)])

    assert result["error"]["field"] == "text"


@pytest.mark.parametrize("values", [{"mrnEnc": "MRN-0010"}, {"transplantDate": "MRN-0010"}, {"MRN-0010": 1}])
def test_rejection_does_not_repeat_the_input(admin_client, study_id, values):
    [result] = push_raw_items(admin_client, [build_create("patients", studyId=study_id, **values)])

    assert result["outcome"] == "rejected"
    assert "MRN-0010" not in json.dumps(result)


@pytest.mark.parametrize("table", ["studies", "members", "signatures", "audit_events"])
def test_pull_only_table_is_rejected(admin_client, toxicity, table):
    assert push_for_rejection(admin_client, build_strike(toxicity) | {"table": table}) == (
        "invalid_value",
        "table",
    )


def test_update_without_fields_is_rejected(admin_client, toxicity):
    assert push_for_rejection(admin_client, build_update(toxicity)) == ("invalid_value", "payload")


def test_update_without_its_previous_values_is_rejected(admin_client, toxicity):
    item = build_update(toxicity, serious=True) | {"previousValues": {}}

    assert push_for_rejection(admin_client, item) == ("invalid_value", "previousValues")
