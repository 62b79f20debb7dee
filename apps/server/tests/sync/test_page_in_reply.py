"""The reply to a push can carry the pull that would follow it."""

import pytest

from tests.support.items import build_child_create
from tests.support.sync import post_items, pull_page


def push_for_page(client, items, since):
    return post_items(client, items, since=since).raise_for_status().json()["page"]


def test_page_equals_a_pull_after_the_push(admin_client, toxicity):
    since = pull_page(admin_client)["cursor"]

    page = push_for_page(admin_client, [build_child_create("comments", toxicity)], since)

    assert page == pull_page(admin_client, since=since)


def test_page_of_over_200_changes_is_left_out(admin_client, toxicity):
    since = pull_page(admin_client)["cursor"]
    items = [build_child_create("comments", toxicity) for _ in range(201)]

    assert push_for_page(admin_client, items, since) is None


def test_push_without_a_cursor_gets_no_page(admin_client):
    assert push_for_page(admin_client, [], since=None) is None


def test_cursor_beyond_the_last_sequence_gets_no_page(admin_client):
    assert push_for_page(admin_client, [], since=pull_page(admin_client)["cursor"] + 1) is None


@pytest.mark.usefixtures("patient")
def test_page_of_a_monitor_has_no_identifiers(monitor_client):
    [pulled] = push_for_page(monitor_client, [], since=0)["records"]["patients"]

    assert (pulled["mrnEnc"], pulled["mrnIndex"], pulled["dobEnc"]) == (None, None, None)
