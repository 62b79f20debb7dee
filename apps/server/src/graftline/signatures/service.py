"""Binds an investigator's signature to the content of a toxicity and its scores."""

import hashlib
import json
from datetime import datetime

from sqlalchemy.orm import Session

from graftline.audit.chain import AuditChange, append_audit_events
from graftline.auth.dependencies import SiteMember
from graftline.database.bulk_insert import insert_rows
from graftline.database.columns import generate_id
from graftline.errors import ApiError, ErrorCode
from graftline.records.json_rows import select_json
from graftline.records.store import RecordStore
from graftline.records.types.patient import PATIENT
from graftline.records.types.score_entry import SCORE_ENTRY, ScoreEntry
from graftline.records.types.toxicity import TOXICITY, Toxicity
from graftline.signatures.models import signatures
from graftline.signatures.schemas import ShownToxicity, Signature
from graftline.sites.models import Site

SIGNATURE_MEANING = "Reviewed and approved"


def load_signed_content(session: Session, site_id: str, toxicity_ids: set[str]) -> RecordStore:
    store = RecordStore(session.connection(), site_id)
    store.load_records(TOXICITY, "id", toxicity_ids)
    store.load_records(SCORE_ENTRY, "toxicity_id", toxicity_ids)
    store.load_records(PATIENT, "id", {toxicity.patient_id for toxicity in store.list_records(TOXICITY)})
    return store


def load_signatures_by_hash(
    session: Session, signer: SiteMember, toxicity_ids: set[str]
) -> dict[str, Signature]:
    query = select_json(signatures, signer.site_id).where(
        signatures.c.toxicity_id.in_(toxicity_ids), signatures.c.signed_by == signer.id
    )
    stored_signatures = map(Signature.model_validate_json, session.scalars(query))
    return {signature.content_hash: signature for signature in stored_signatures}


def get_signable_toxicity(store: RecordStore, toxicity_id: str) -> Toxicity:
    toxicity = store.find_record(TOXICITY, toxicity_id)
    if toxicity is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, "Toxicity not found.", "toxicityId")
    if not (toxicity.is_active and store.get_record(PATIENT, toxicity.patient_id).is_active):
        raise ApiError(409, ErrorCode.RECORD_STRUCK, "The toxicity or its patient is struck.", "toxicityId")
    return toxicity


def compute_content_hash(toxicity: Toxicity, scores: list[ScoreEntry]) -> str:
    content = {
        "toxicity": toxicity.model_dump(mode="json"),
        "scoreEntries": [score.model_dump(mode="json") for score in scores],
    }
    text = json.dumps(content, sort_keys=True, separators=(",", ":"), ensure_ascii=False)
    return hashlib.sha256(text.encode()).hexdigest()


def build_signature(
    store: RecordStore, shown: ShownToxicity, signer: SiteMember, sequence: int, now: datetime
) -> Signature:
    toxicity = get_signable_toxicity(store, shown.toxicity_id)
    scores = store.list_children(SCORE_ENTRY, toxicity.id)
    signed_sequence = max(record.sequence for record in (toxicity, *scores))
    if signed_sequence > shown.shown_sequence:
        message = "The toxicity or one of its scores changed after shownSequence."
        raise ApiError(409, ErrorCode.RECORD_CHANGED, message, "shownSequence")
    return Signature(
        id=generate_id(),
        site_id=signer.site_id,
        patient_id=toxicity.patient_id,
        toxicity_id=toxicity.id,
        sequence=sequence,
        signed_by=signer.id,
        signer_name=signer.display_name,
        signed_at=now,
        meaning=SIGNATURE_MEANING,
        content_hash=compute_content_hash(toxicity, scores),
        signed_sequence=signed_sequence,
    )


def describe_signature(signature: Signature) -> AuditChange:
    return AuditChange(
        entity_type="signatures",
        entity_id=signature.id,
        parent_id=signature.toxicity_id,
        patient_id=signature.patient_id,
        action="sign",
        user_id=signature.signed_by,
        new_value=signature.model_dump(mode="json"),
    )


def sign_toxicities(
    session: Session, site: Site, signer: SiteMember, shown_toxicities: list[ShownToxicity], now: datetime
) -> list[Signature]:
    """Sign all or none. Content that `signer` has signed keeps its signature, so a retry adds nothing."""
    toxicity_ids = {shown.toxicity_id for shown in shown_toxicities}
    store = load_signed_content(session, site.id, toxicity_ids)
    signatures_by_hash = load_signatures_by_hash(session, signer, toxicity_ids)

    results = []
    new_signatures: list[Signature] = []
    for shown in shown_toxicities:
        signature = build_signature(store, shown, signer, site.sequence + len(new_signatures) + 1, now)
        if signature.content_hash not in signatures_by_hash:
            signatures_by_hash[signature.content_hash] = signature
            new_signatures.append(signature)
        results.append(signatures_by_hash[signature.content_hash])

    if new_signatures:
        insert_rows(session.connection(), signatures, map(vars, new_signatures))
        append_audit_events(
            session, site, [describe_signature(signature) for signature in new_signatures], now
        )
    return results
