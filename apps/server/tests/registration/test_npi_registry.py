import asyncio

import httpx
import pytest

from graftline.registration import npi_registry
from graftline.registration.npi_registry import RegistryUnavailableError
from tests.support.apps import create_npi_registry

NPI = "1234567893"
PERSON = {"first_name": "EXAMPLE", "last_name": "PROVIDER", "status": "A"}


def find_provider_name(handle_request):
    return asyncio.run(create_npi_registry(handle_request).find_provider_name(NPI))


def test_request_has_the_version_and_the_number():
    requested_urls = []

    def record_request(request):
        requested_urls.append(str(request.url))
        return httpx.Response(200, json={"result_count": 0, "results": []})

    find_provider_name(record_request)

    assert requested_urls == [f"https://npiregistry.cms.hhs.gov/api/?version=2.1&number={NPI}"]


@pytest.mark.parametrize(
    ("provider", "expected_name"),
    [
        (PERSON, "EXAMPLE PROVIDER"),
        (PERSON | {"middle_name": "Q", "credential": "M.D."}, "EXAMPLE Q PROVIDER, M.D."),
        (PERSON | {"name_prefix": "--", "name_suffix": "--", "middle_name": "--"}, "EXAMPLE PROVIDER"),
        ({"organization_name": "EXAMPLE HOSPITAL", "status": "A"}, "EXAMPLE HOSPITAL"),
        (PERSON | {"deactivation_date": "2019-01-02"}, "EXAMPLE PROVIDER"),
        (PERSON | {"deactivation_date": "2019-01-02", "status": None}, None),
        ({"deactivation_date": "2019-01-02"}, None),
    ],
    ids=["person", "credential", "placeholders", "organization", "reactivated", "deactivated", "no name"],
)
def test_only_an_active_provider_has_a_name(provider, expected_name):
    response = httpx.Response(200, json={"result_count": 1, "results": [{"number": NPI, "basic": provider}]})

    assert find_provider_name(lambda _request: response) == expected_name


@pytest.mark.parametrize("reply", [{"result_count": 0, "results": []}, {"result_count": 0}])
def test_result_count_of_zero_is_no_match(reply):
    assert find_provider_name(lambda _request: httpx.Response(200, json=reply)) is None


@pytest.mark.parametrize(
    "response",
    [
        httpx.Response(200, json={"Errors": [{"description": "Invalid version", "field": "version"}]}),
        httpx.Response(200, html="<p>Down for maintenance</p>"),
        httpx.Response(302),
        httpx.Response(500),
    ],
    ids=["error list", "html", "redirect", "server error"],
)
def test_error_reply_is_a_failed_lookup(response):
    with pytest.raises(RegistryUnavailableError):
        find_provider_name(lambda _request: response)


def test_unreachable_registry_is_a_failed_lookup():
    def refuse_connection(_request):
        raise httpx.ConnectError("Connection refused")

    with pytest.raises(RegistryUnavailableError):
        find_provider_name(refuse_connection)


def test_registry_that_never_answers_is_a_failed_lookup(monkeypatch):
    monkeypatch.setattr(npi_registry, "LOOKUP_TIMEOUT_SECONDS", 0.01)

    with pytest.raises(RegistryUnavailableError):
        find_provider_name(lambda _request: asyncio.Event().wait())
