from typing import Annotated

from pydantic import Field

from graftline.auth.schemas import EnteredPassword
from graftline.records.fields import SequenceNumber, Timestamp
from graftline.schemas import ApiModel, UuidString


class Signature(ApiModel):
    id: str
    site_id: str
    patient_id: str
    toxicity_id: str
    sequence: int
    signed_by: str
    signer_name: str
    signed_at: Timestamp
    meaning: str
    content_hash: str
    signed_sequence: int = Field(description="The highest sequence of the toxicity and its scores.")


class ShownToxicity(ApiModel):
    toxicity_id: UuidString
    shown_sequence: SequenceNumber


class SignRequest(ApiModel):
    password: EnteredPassword
    history_id: UuidString = Field(description="The history that each shownSequence belongs to.")
    toxicities: Annotated[list[ShownToxicity], Field(min_length=1, max_length=500)]


class SignReply(ApiModel):
    signatures: list[Signature]
