from concurrent.futures import ThreadPoolExecutor

import pytest

from graftline.sync import pull
from tests.support.items import IDENTIFIERS, build_child_create, build_update
from tests.support.processes import run_in_thread
from tests.support.statements import list_statements, watch_statements
from tests.support.sync import apply_items, pull_page, pull_record


def list_record_ids(page):
    return [record["id"] for records in page["records"].values() for record in records]


def test_first_pull_has_the_site_and_its_studies_and_members(admin_client, coordinator_client, study_id):
    page = pull_page(coordinator_client)

    assert page["site"] == {"id": admin_client.site_id, "name": "Transplant Unit"}
    assert [study["id"] for study in page["studies"]] == [study_id]
    assert {member["displayName"] for member in page["members"]} == {"Admin", "Coordinator"}


def test_pull_returns_only_what_changed_after_the_cursor(admin_client, toxicity):
    cursor = pull_page(admin_client)["cursor"]
    apply_items(admin_client, build_update(toxicity, expectedness="expected"))

    page = pull_page(admin_client, since=cursor)

    assert (list_record_ids(page), page["studies"], page["members"]) == ([toxicity["id"]], [], [])


@pytest.mark.usefixtures("toxicity")
def test_pull_with_nothing_new_keeps_the_cursor(admin_client):
    cursor = pull_page(admin_client)["cursor"]

    page = pull_page(admin_client, since=cursor)

    assert (list_record_ids(page), page["cursor"], page["hasMore"]) == ([], cursor, False)


@pytest.mark.usefixtures("toxicity")
def test_pull_with_nothing_new_reads_only_the_user_and_the_site(admin_client):
    cursor = pull_page(admin_client)["cursor"]

    assert len(list_statements(lambda: pull_page(admin_client, since=cursor))) == 2


def test_pages_together_hold_each_record_once(monkeypatch, admin_client, patient, toxicity):
    items = [build_child_create(table, toxicity) for table in ["scoreEntries", "comments"] * 5]
    apply_items(admin_client, *items)
    monkeypatch.setattr(pull, "PAGE_SEQUENCE_COUNT", 3)

    pages = [pull_page(admin_client)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(admin_client, since=pages[-1]["cursor"]))

    pulled_ids = [record_id for page in pages for record_id in list_record_ids(page)]
    assert sorted(pulled_ids) == sorted(
        [patient["id"], toxicity["id"], *(item["recordId"] for item in items)]
    )
    assert max(len(list_record_ids(page)) for page in pages) == 3


def test_page_is_not_the_last_if_a_record_changes_while_it_is_read(admin_client, toxicity):
    unsent_items = [build_update(toxicity, expectedness="expected")]

    def push_before_toxicities_are_read(statement):
        if "ORDER BY toxicities" in statement and unsent_items:
            run_in_thread(lambda: apply_items(admin_client, unsent_items.pop()))

    with watch_statements(push_before_toxicities_are_read):
        page = pull_page(admin_client)

    assert page["hasMore"]
    assert list_record_ids(pull_page(admin_client, since=page["cursor"])) == [toxicity["id"]]


def test_record_that_is_uncommitted_during_a_pull_is_in_the_next_one(admin_client, toxicity):
    item = build_child_create("scoreEntries", toxicity)
    pages = []

    def pull_before_commit(statement):
        if statement.startswith("INSERT INTO audit_events"):
            pages.append(run_in_thread(lambda: pull_page(admin_client)))

    with watch_statements(pull_before_commit):
        apply_items(admin_client, item)

    assert list_record_ids(pull_page(admin_client, since=pages[0]["cursor"])) == [item["recordId"]]


def test_phone_that_pulls_during_concurrent_pushes_receives_every_record(admin_client, toxicity):
    items = [build_child_create(table, toxicity) for table in ["scoreEntries", "comments"] * 30]
    pages = [pull_page(admin_client)]

    with ThreadPoolExecutor(max_workers=8) as executor:
        pushes = [executor.submit(apply_items, admin_client, item) for item in items]
        for push in pushes:
            push.result()
            pages.append(pull_page(admin_client, since=pages[-1]["cursor"]))

    pulled_ids = [record_id for page in pages[1:] for record_id in list_record_ids(page)]
    assert sorted(pulled_ids) == sorted(item["recordId"] for item in items)


@pytest.mark.usefixtures("toxicity")
def test_page_is_compressed(admin_client):
    assert admin_client.get("/sync").headers["Content-Encoding"] == "gzip"


@pytest.mark.usefixtures("toxicity")
def test_page_is_plain_for_a_client_without_gzip(admin_client):
    response = admin_client.get("/sync", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers


@pytest.mark.parametrize("since", ["-1", "one", "1" + "0" * 30])
def test_invalid_cursor_is_refused(admin_client, since):
    response = admin_client.get("/sync", params={"since": since})

    assert (response.status_code, response.json()["field"]) == (422, "since")


def test_monitor_pulls_a_patient_without_identifiers(monitor_client, patient):
    assert pull_record(monitor_client, patient) == patient | dict.fromkeys(IDENTIFIERS)
