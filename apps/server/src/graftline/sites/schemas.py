from graftline.schemas import ApiModel
from graftline.sites.models import AcuteCriteria


class Study(ApiModel):
    id: str
    site_id: str
    name: str
    protocol_no: str | None
    ctcae_version: str
    acute_criteria: AcuteCriteria
    sequence: int
