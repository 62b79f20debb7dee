from typing import Literal

from graftline.records.fields import StrictModel, Timestamp


class Record(StrictModel):
    """What the server adds to the payload of every clinical record."""

    id: str
    site_id: str
    patient_id: str
    version: int
    sequence: int
    created_sequence: int
    status: Literal["active", "struck"]
    struck_reason: str | None
    struck_by: str | None
    created_by: str
    created_at: Timestamp

    @property
    def is_active(self) -> bool:
        return self.status == "active"
