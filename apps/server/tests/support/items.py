"""Builds outbox items as a phone does."""

import base64

from graftline.database.columns import generate_id

NAUSEA = "10028813"  # Grades 1 to 3
FEBRILE_NEUTROPENIA = "10016288"  # Grades 3 to 5
EOSINOPHILIA = "10014950"  # Grades 1 and 3
OTHER_BLOOD_DISORDER = "10005329"  # An "Other, specify" term

IDENTIFIERS = {
    "mrnEnc": base64.b64encode(b"m" * 125).decode(),
    "mrnIndex": "a" * 64,
    "dobEnc": base64.b64encode(b"d" * 125).decode(),
}
BLANK_ORGAN_SCORES = dict.fromkeys(
    ["skin", "mouth", "eyes", "giTract", "liver", "lungs", "jointsFascia", "genitalTract"]
)

# Each payload lacks only the ids of the records that it refers to.
DEFAULT_PAYLOADS = {
    "patients": {
        "subjectId": "S-001",
        "initials": "JD",
        **IDENTIFIERS,
        "transplantDate": "2024-02-01",
        "offStudyDate": None,
        "offStudyReason": None,
    },
    "toxicities": {
        "termCode": NAUSEA,
        "verbatimTerm": None,
        "attribution": "possible",
        "serious": False,
        "onsetDate": "2024-03-10",
        "resolvedDate": None,
        "outcome": None,
        "actionTaken": None,
        "expectedness": None,
        "presentAtBaseline": False,
        "seriousCriteria": [],
        "awareAt": None,
        "reportedAt": None,
    },
    "scoreEntries": {"grade": 2, "assessedOn": "2024-03-12"},
    "comments": {"text": "Better after ondansetron."},
    "acuteAssessments": {
        "date": "2024-03-10",
        "criteria": "seattle",
        "skinBsaPct": 30,
        "hasBullaeOrDesquamation": False,
        "bilirubinMgDl": 3.05,
        "stoolMlDay": None,
        "upperGi": True,
        "hasSeverePainOrIleus": False,
        "pediatricWeightKg": None,
        "skinStage": 2,
        "liverStage": 2,
        "giStage": 1,
        "overallGrade": 3,
    },
    "chronicAssessments": {
        "date": "2024-09-10",
        "scores": BLANK_ORGAN_SCORES | {"skin": 1, "giTract": 0, "jointsFascia": 2},
        "fev1Pct": None,
        "nonGvhdOrgans": ["jointsFascia"],
        "severity": "mild",
    },
    "drugCourses": {
        "drug": "Tacrolimus",
        "dose": 2,
        "unit": "mg",
        "route": "Oral",
        "frequency": "Twice daily",
        "startDate": "2024-03-01",
        "stopDate": None,
        "targetTrough": "5-10 ng/mL",
        "notes": None,
    },
}
TABLES = list(DEFAULT_PAYLOADS)


def build_item(table, action, record, **fields):
    return {
        "id": generate_id(),
        "table": table,
        "action": action,
        "recordId": record["id"],
        "version": record["version"],
        "payload": {},
        "previousValues": None,
        "reason": None,
        "recordedAt": "2024-10-01T08:00:00.000Z",
        **fields,
    }


def build_create(table, **values):
    record_id = generate_id()
    course = {"courseId": record_id} if table == "drugCourses" else {}
    payload = DEFAULT_PAYLOADS[table] | course | values
    return build_item(table, "create", {"id": record_id, "version": 0}, payload=payload)


def build_child_create(table, parent, **values):
    """`parent` is a toxicity for a score or a comment, and a patient otherwise."""
    toxicity = {"toxicityId": parent["id"]} if parent["table"] == "toxicities" else {}
    return build_create(table, **{"patientId": parent["patientId"], **toxicity, **values})


def build_dose_change(shown_entry, **values):
    item = build_child_create("drugCourses", shown_entry, **{"courseId": shown_entry["courseId"], **values})
    return item | {"previousValues": {"dose": shown_entry["dose"], "unit": shown_entry["unit"]}}


def build_update(shown_record, **values):
    previous_values = {field: shown_record.get(field) for field in values}
    return build_item(
        shown_record["table"], "update", shown_record, payload=values, previousValues=previous_values
    )


def build_strike(record, reason="wrong patient"):
    return build_item(record["table"], "strike", record, reason=reason)


def build_confirm(toxicity):
    return build_item(
        "toxicities", "confirm", toxicity, previousValues={"attribution": toxicity["attribution"]}
    )


def get_unsent_record(create_item):
    """Return the record as its phone shows it before `create_item` is sent."""
    record_id = create_item["recordId"]
    metadata = {"table": create_item["table"], "id": record_id, "patientId": record_id, "version": 1}
    return metadata | create_item["payload"]
