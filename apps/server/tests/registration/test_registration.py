import csv
from datetime import datetime, timedelta

import httpx
import pytest

from graftline import cli
from graftline.dependencies import get_npi_registry
from tests.support.accounts import get_error, update_member
from tests.support.apps import create_npi_registry

NPI = "1234567893"
FORM = {"name": "Study Nurse", "role": "Research nurse", "organization": "Example Hospital"}


@pytest.fixture
def replace_registry(app, monkeypatch):
    def set_handler(handle_request):
        monkeypatch.setitem(
            app.dependency_overrides, get_npi_registry, lambda: create_npi_registry(handle_request)
        )

    return set_handler


def save_registration(client, **fields):
    return client.put("/registration", json=FORM | fields)


def get_registration(client):
    return client.get("/registration").json()["registration"]


def export_subscribers(capsys):
    cli.main(["export-subscribers"])
    return list(csv.DictReader(capsys.readouterr().out.splitlines()))


def test_new_account_has_no_registration(admin_client):
    assert get_registration(admin_client) is None


def test_saved_form_is_returned(admin_client):
    fields = FORM | {"npi": NPI, "providerName": "EXAMPLE PROVIDER", "updatesOptIn": True}

    save_registration(admin_client, **fields)

    assert get_registration(admin_client).items() >= fields.items()


def test_both_opt_ins_are_off_by_default(admin_client):
    registration = save_registration(admin_client).json()["registration"]

    assert (registration["newsletterOptIn"], registration["updatesOptIn"]) == (False, False)


def test_opt_in_keeps_the_time_of_consent(admin_client, clock):
    consent_time = clock.now
    save_registration(admin_client, newsletterOptIn=True)
    clock.advance(timedelta(minutes=5))

    save_registration(admin_client, newsletterOptIn=True, name="Senior Study Nurse")

    assert datetime.fromisoformat(get_registration(admin_client)["newsletterOptInAt"]) == consent_time


@pytest.mark.parametrize(("npi", "expected_npi"), [(" 123-456 7893 ", NPI), ("", None)])
def test_npi_is_stored_without_separators(admin_client, npi, expected_npi):
    assert save_registration(admin_client, npi=npi).json()["registration"]["npi"] == expected_npi


@pytest.mark.parametrize("npi", ["1234567890", "123456789", "12345678931", "123456789x"])
def test_invalid_npi_is_refused(admin_client, npi):
    response = save_registration(admin_client, npi=npi)

    assert (response.status_code, response.json()["field"]) == (422, "npi")


def test_provider_name_needs_an_npi(admin_client):
    save_registration(admin_client, providerName="EXAMPLE PROVIDER")

    assert get_registration(admin_client)["providerName"] is None


def test_lookup_returns_the_registry_name(admin_client, replace_registry):
    reply = {"result_count": 1, "results": [{"basic": {"organization_name": "EXAMPLE HOSPITAL"}}]}
    replace_registry(lambda _: httpx.Response(200, json=reply))

    assert admin_client.get(f"/registration/npi/{NPI}").json()["providerName"] == "EXAMPLE HOSPITAL"


def test_lookup_refuses_a_wrong_check_digit(admin_client):
    assert get_error(admin_client.get("/registration/npi/1234567890")) == (422, "invalid_request")


def test_form_saves_after_a_lookup_timeout(admin_client, replace_registry):
    def raise_timeout(_request):
        raise httpx.ReadTimeout("Timed out")

    replace_registry(raise_timeout)

    assert get_error(admin_client.get(f"/registration/npi/{NPI}")) == (503, "registry_unavailable")
    assert save_registration(admin_client, npi=NPI).json()["registration"]["npi"] == NPI


def test_export_lists_each_opt_in_with_its_time(admin_client, clock, capsys):
    save_registration(admin_client, updatesOptIn=True)

    assert export_subscribers(capsys) == [
        {
            **FORM,
            "email": admin_client.email,
            "npi": "",
            "newsletter_opt_in_at": "",
            "updates_opt_in_at": clock.now.isoformat(timespec="seconds"),
        }
    ]


def test_export_omits_a_user_who_opted_out(admin_client, capsys):
    save_registration(admin_client, newsletterOptIn=True)
    save_registration(admin_client, newsletterOptIn=False)

    assert export_subscribers(capsys) == []


def test_export_omits_a_deactivated_user(admin_client, coordinator_client, capsys):
    save_registration(coordinator_client, newsletterOptIn=True).raise_for_status()
    update_member(admin_client, coordinator_client, isActive=False)

    assert export_subscribers(capsys) == []


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1"])
def test_export_keeps_a_formula_as_text(admin_client, capsys, name):
    save_registration(admin_client, name=name, newsletterOptIn=True)

    assert export_subscribers(capsys)[0]["name"] == f"'{name.strip()}"
