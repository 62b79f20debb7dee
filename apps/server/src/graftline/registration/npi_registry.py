"""Looks providers up in the public NPI registry of CMS."""

import asyncio
from typing import Protocol

import httpx
from pydantic import BaseModel, ValidationError

from graftline.errors import ApiError, ErrorCode

REGISTRY_URL = "https://npiregistry.cms.hhs.gov/api/"
REGISTRY_API_VERSION = "2.1"
LOOKUP_TIMEOUT_SECONDS = 5
ACTIVE_STATUS = "A"
EMPTY_FIELD_PLACEHOLDER = "--"


class RegistryUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, ErrorCode.REGISTRY_UNAVAILABLE, "The NPI registry timed out or failed.")


class NpiRegistry(Protocol):
    async def find_provider_name(self, npi: str) -> str | None:
        """Return None if no active provider has `npi`. Raise `RegistryUnavailableError` on failure."""


class Provider(BaseModel):
    first_name: str | None = None
    middle_name: str | None = None
    last_name: str | None = None
    credential: str | None = None
    organization_name: str | None = None
    status: str | None = None
    deactivation_date: str | None = None


class RegistryResult(BaseModel):
    basic: Provider


class RegistryReply(BaseModel):
    """The registry reports an error as HTTP 200 without `result_count`, which fails this validation."""

    result_count: int
    results: list[RegistryResult] = []


def join_present_parts(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part and part != EMPTY_FIELD_PLACEHOLDER)


def get_active_provider_name(provider: Provider) -> str | None:
    if provider.deactivation_date and provider.status != ACTIVE_STATUS:
        return None
    person_name = join_present_parts(" ", provider.first_name, provider.middle_name, provider.last_name)
    return provider.organization_name or join_present_parts(", ", person_name, provider.credential) or None


class CmsNpiRegistry:
    def __init__(self, client: httpx.AsyncClient) -> None:
        self._client = client

    async def find_provider_name(self, npi: str) -> str | None:
        try:
            # httpx's own timeout applies to each read, so it does not bound a reply that arrives slowly.
            async with asyncio.timeout(LOOKUP_TIMEOUT_SECONDS):
                response = await self._client.get(
                    REGISTRY_URL, params={"version": REGISTRY_API_VERSION, "number": npi}
                )
            reply = RegistryReply.model_validate_json(response.raise_for_status().content)
        except (TimeoutError, httpx.HTTPError, ValidationError):
            raise RegistryUnavailableError from None
        return get_active_provider_name(reply.results[0].basic) if reply.results else None
