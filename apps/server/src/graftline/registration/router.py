from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from graftline.auth.dependencies import CurrentUser
from graftline.dependencies import AppNpiRegistry, CurrentTime, Database
from graftline.rate_limits.service import NPI_LOOKUP_LIMIT, count_attempt
from graftline.registration import service
from graftline.registration.models import Registration
from graftline.registration.npi import Npi
from graftline.registration.schemas import NpiMatch, RegistrationReply, RegistrationRequest

router = APIRouter(tags=["registration"])


@router.get("/registration")
def get_registration(caller: CurrentUser, database: Database) -> RegistrationReply:
    with database() as session:
        return RegistrationReply(registration=session.get(Registration, caller.id))


@router.put("/registration")
def save_registration(
    body: RegistrationRequest, caller: CurrentUser, database: Database, now: CurrentTime
) -> RegistrationReply:
    """Save the form. It never calls the NPI registry, so a slow or failed lookup cannot prevent a save."""
    with database.begin() as session:
        return RegistrationReply(registration=service.save_registration(session, caller.id, body, now))


@router.get("/registration/npi/{npi}")
async def look_up_npi(
    npi: Npi, caller: CurrentUser, database: Database, registry: AppNpiRegistry, now: CurrentTime
) -> NpiMatch:
    """`providerName` is null when the registry has no active provider with this NPI."""
    await run_in_threadpool(count_attempt, database, NPI_LOOKUP_LIMIT, caller.id, now)
    return NpiMatch(npi=npi, provider_name=await registry.find_provider_name(npi))
