"""Records that the coordinator has entered."""

import pytest

from tests.support.accounts import add_study
from tests.support.items import TABLES, build_child_create, build_create
from tests.support.sync import add_child, save_record


@pytest.fixture
def second_study_id(admin_client):
    return add_study(admin_client)["id"]


@pytest.fixture
def patient(coordinator_client, study_id):
    return save_record(coordinator_client, build_create("patients", studyId=study_id))


@pytest.fixture
def toxicity(coordinator_client, patient):
    return add_child(coordinator_client, "toxicities", patient)


@pytest.fixture
def score(coordinator_client, toxicity):
    return add_child(coordinator_client, "scoreEntries", toxicity)


@pytest.fixture(params=TABLES)
def create_item(request, study_id, patient, toxicity):
    """A valid, unsent create of each record type in turn."""
    table = request.param
    if table == "patients":
        return build_create(table, studyId=study_id, subjectId="S-002")
    return build_child_create(table, toxicity if table in ("scoreEntries", "comments") else patient)


@pytest.fixture
def record(coordinator_client, create_item):
    """A stored record of each type in turn."""
    return save_record(coordinator_client, create_item)
