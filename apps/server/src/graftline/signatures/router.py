from fastapi import APIRouter

from graftline.audit.restore import check_history
from graftline.auth.dependencies import CurrentInvestigator
from graftline.auth.membership import require_unchanged_membership
from graftline.auth.passwords import confirm_password
from graftline.dependencies import CurrentTime, Database
from graftline.signatures.schemas import SignReply, SignRequest
from graftline.signatures.service import sign_toxicities
from graftline.sites.tenancy import lock_site

router = APIRouter(tags=["signatures"])


@router.post("/signatures")
def create_signatures(
    body: SignRequest, investigator: CurrentInvestigator, database: Database, now: CurrentTime
) -> SignReply:
    """Sign all of the toxicities, or none if one of them changed after it was shown."""
    confirm_password(database, investigator.id, body.password, now)
    with database.begin() as session:
        site = lock_site(session, investigator.site_id)
        require_unchanged_membership(session, investigator)
        check_history(site, body.history_id)
        return SignReply(signatures=sign_toxicities(session, site, investigator, body.toxicities, now))
