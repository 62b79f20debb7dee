from typing import Annotated

from pydantic import StringConstraints

from graftline.schemas import BLANK_AS_NONE, SINGLE_LINE, ApiModel, Name, UuidString
from graftline.sites.models import AcuteCriteria
from graftline.unlock_codes.schemas import WrappedSiteKey

ProtocolNumber = Annotated[str, StringConstraints(max_length=60), SINGLE_LINE]


class SiteRequest(ApiModel):
    id: UuidString
    name: Name
    study_name: Name
    recovery_code: WrappedSiteKey


class StudyRequest(ApiModel):
    """An omitted field takes its default in a new study, and keeps its value in an update."""

    name: Name
    protocol_no: Annotated[ProtocolNumber | None, BLANK_AS_NONE] = None
    acute_criteria: AcuteCriteria = AcuteCriteria.SEATTLE


class Study(ApiModel):
    id: str
    site_id: str
    name: str
    protocol_no: str | None
    ctcae_version: str
    acute_criteria: AcuteCriteria
    sequence: int
