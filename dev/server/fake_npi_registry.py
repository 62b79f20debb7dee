from graftline.registration.npi_registry import RegistryUnavailableError

PROVIDER_NAME = "EXAMPLE PROVIDER, MD"
UNLISTED_NPI = "1111111112"
FAILING_NPI = "2222222228"


class FakeNpiRegistry:
    """Returns one fixed name, except for the two NPIs that show the other outcomes."""

    async def find_provider_name(self, npi: str) -> str | None:
        if npi == FAILING_NPI:
            raise RegistryUnavailableError
        return None if npi == UNLISTED_NPI else PROVIDER_NAME
