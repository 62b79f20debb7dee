"""A request that was authorized just before an admin changed its sender."""

import pytest

from graftline.auth.dependencies import SiteMember, get_current_member
from graftline.auth.models import Role
from tests.support.accounts import create_unlock_code, get_error, redeem_unlock_code, update_member
from tests.support.clients import add_member, build_wrapped_site_key
from tests.support.sync import post_items


@pytest.fixture
def create_stale_client(app, admin_client, monkeypatch):
    """Change a second admin's `fields`, and keep authorizing requests as they were before the change."""

    def create_client(**fields):
        client = add_member(app, admin_client.site_id, Role.ADMIN, "Second Admin")
        member = SiteMember(client.user_id, client.site_id, Role.ADMIN, "Second Admin")
        update_member(admin_client, client, **fields).raise_for_status()
        monkeypatch.setitem(app.dependency_overrides, get_current_member, lambda: member)
        return client

    return create_client


def test_deactivated_admin_cannot_reactivate_themselves(create_stale_client):
    client = create_stale_client(isActive=False)

    assert get_error(update_member(client, client, isActive=True)) == (401, "account_deactivated")


def test_demoted_admin_cannot_replace_the_recovery_code(create_stale_client):
    client = create_stale_client(role="coordinator")

    response = create_unlock_code(client, "recovery", build_wrapped_site_key())

    assert get_error(response) == (401, "invalid_token")


def test_new_monitor_does_not_get_the_wrapped_key(admin_client, create_stale_client):
    site_key = build_wrapped_site_key()
    create_unlock_code(admin_client, "pairing", site_key).raise_for_status()
    client = create_stale_client(role="monitor")

    assert get_error(redeem_unlock_code(client, site_key)) == (401, "invalid_token")


def test_deactivated_member_cannot_push(create_stale_client):
    client = create_stale_client(isActive=False)

    assert get_error(post_items(client, [])) == (401, "account_deactivated")
