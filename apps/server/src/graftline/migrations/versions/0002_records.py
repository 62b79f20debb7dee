"""Create the tables for clinical records, the audit trail, signatures and serious event alerts."""

import sqlalchemy as sa
from sqlalchemy.schema import SchemaItem

from graftline.migrations.operations import DATETIME, SHA256, UUID, create_table

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_audit_table()
    create_patient_table()
    create_adverse_event_tables()
    create_assessment_tables()
    create_drug_table()
    create_review_tables()


def define_site_index(table_name: str, *column_names: str) -> sa.Index:
    return sa.Index(f"ix_{table_name}_site_id_{'_'.join(column_names)}", "site_id", *column_names)


def reference_record(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(["site_id", column_name], [f"{table_name}.site_id", f"{table_name}.id"])


def create_record_table(name: str, *items: SchemaItem) -> None:
    create_table(
        name,
        sa.Column("site_id", UUID, sa.ForeignKey("sites.id"), primary_key=True),
        sa.Column("created_sequence", sa.BigInteger, primary_key=True),
        sa.Column("id", UUID, nullable=False),
        sa.Column("patient_id", UUID, nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("struck_reason", sa.String(500)),
        sa.Column("struck_by", UUID),
        sa.Column("created_by", UUID, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        *items,
        sa.UniqueConstraint("site_id", "id"),
        define_site_index(name, "sequence"),
    )


def create_audit_table() -> None:
    create_table(
        "audit_events",
        sa.Column("site_id", UUID, sa.ForeignKey("sites.id"), primary_key=True),
        sa.Column("sequence", sa.BigInteger, primary_key=True),
        sa.Column("id", UUID, nullable=False),
        sa.Column("entity_type", sa.String(32), nullable=False),
        sa.Column("entity_id", UUID, nullable=False),
        sa.Column("parent_id", UUID),
        sa.Column("patient_id", UUID),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("field", sa.String(64)),
        sa.Column("old_value", sa.Text),
        sa.Column("new_value", sa.Text),
        sa.Column("reason", sa.String(500)),
        sa.Column("user_id", UUID),
        sa.Column("at", DATETIME, nullable=False),
        sa.Column("item_id", UUID),
        sa.Column("recorded_at", DATETIME),
        sa.Column("first_applied_at", DATETIME),
        sa.Column("version", sa.Integer),
        sa.Column("is_applied", sa.Boolean, nullable=False),
        sa.Column("is_cascade", sa.Boolean, nullable=False),
        sa.Column("is_conflict", sa.Boolean, nullable=False),
        sa.Column("other_user_id", UUID),
        sa.Column("chain_hash", SHA256, nullable=False),
        define_site_index("audit_events", "entity_id", "sequence"),
        define_site_index("audit_events", "parent_id", "sequence"),
        define_site_index("audit_events", "patient_id", "sequence"),
        define_site_index("audit_events", "item_id"),
    )


def create_patient_table() -> None:
    create_record_table(
        "patients",
        sa.Column("study_id", UUID, sa.ForeignKey("studies.id"), nullable=False),
        sa.Column("subject_id", sa.String(40, collation="utf8mb4_unicode_520_ci"), nullable=False),
        sa.Column("initials", sa.String(12), nullable=False),
        sa.Column("mrn_enc", sa.String(512)),
        sa.Column("mrn_index", SHA256),
        sa.Column("dob_enc", sa.String(512)),
        sa.Column("transplant_date", sa.Date),
        sa.Column("off_study_date", sa.Date),
        sa.Column("off_study_reason", sa.String(200)),
        define_site_index("patients", "subject_id"),
    )


def create_adverse_event_tables() -> None:
    create_record_table(
        "toxicities",
        sa.Column("term_code", sa.String(16), nullable=False),
        sa.Column("verbatim_term", sa.String(200)),
        sa.Column("attribution", sa.String(32), nullable=False),
        sa.Column("attribution_set_by", UUID, nullable=False),
        sa.Column("serious", sa.Boolean, nullable=False),
        sa.Column("onset_date", sa.Date, nullable=False),
        sa.Column("resolved_date", sa.Date),
        sa.Column("outcome", sa.String(32)),
        sa.Column("action_taken", sa.String(32)),
        sa.Column("expectedness", sa.String(32)),
        sa.Column("present_at_baseline", sa.Boolean, nullable=False),
        sa.Column("serious_criteria", sa.JSON, nullable=False),
        sa.Column("aware_at", DATETIME),
        sa.Column("reported_at", DATETIME),
        reference_record("patient_id", "patients"),
    )
    create_record_table(
        "score_entries",
        sa.Column("toxicity_id", UUID, nullable=False),
        sa.Column("grade", sa.SmallInteger, nullable=False),
        sa.Column("assessed_on", sa.Date, nullable=False),
        reference_record("toxicity_id", "toxicities"),
    )
    create_record_table(
        "comments",
        sa.Column("toxicity_id", UUID, nullable=False),
        sa.Column("text", sa.String(1000), nullable=False),
        reference_record("toxicity_id", "toxicities"),
    )


def create_assessment_tables() -> None:
    create_record_table(
        "acute_assessments",
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("criteria", sa.String(32), nullable=False),
        sa.Column("skin_bsa_pct", sa.SmallInteger),
        sa.Column("has_bullae_or_desquamation", sa.Boolean, nullable=False),
        sa.Column("bilirubin_mg_dl", sa.Numeric(4, 2)),
        sa.Column("stool_ml_day", sa.SmallInteger),
        sa.Column("upper_gi", sa.Boolean, nullable=False),
        sa.Column("has_severe_pain_or_ileus", sa.Boolean, nullable=False),
        sa.Column("pediatric_weight_kg", sa.Numeric(5, 2)),
        sa.Column("skin_stage", sa.SmallInteger),
        sa.Column("liver_stage", sa.SmallInteger),
        sa.Column("gi_stage", sa.SmallInteger),
        sa.Column("overall_grade", sa.SmallInteger, nullable=False),
        reference_record("patient_id", "patients"),
    )
    create_record_table(
        "chronic_assessments",
        sa.Column("date", sa.Date, nullable=False),
        sa.Column("scores", sa.JSON, nullable=False),
        sa.Column("fev1_pct", sa.SmallInteger),
        sa.Column("non_gvhd_organs", sa.JSON, nullable=False),
        sa.Column("severity", sa.String(32), nullable=False),
        reference_record("patient_id", "patients"),
    )


def create_drug_table() -> None:
    create_record_table(
        "drug_courses",
        sa.Column("course_id", UUID, nullable=False),
        sa.Column("drug", sa.String(100), nullable=False),
        sa.Column("dose", sa.Numeric(11, 4), nullable=False),
        sa.Column("unit", sa.String(32), nullable=False),
        sa.Column("route", sa.String(60), nullable=False),
        sa.Column("frequency", sa.String(60), nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("stop_date", sa.Date),
        sa.Column("target_trough", sa.String(60)),
        sa.Column("notes", sa.String(1000)),
        sa.Column("change_reason", sa.String(500)),
        reference_record("patient_id", "patients"),
        define_site_index("drug_courses", "course_id"),
    )


def create_review_tables() -> None:
    create_table(
        "signatures",
        sa.Column("site_id", UUID, sa.ForeignKey("sites.id"), primary_key=True),
        sa.Column("sequence", sa.BigInteger, primary_key=True),
        sa.Column("id", UUID, nullable=False),
        sa.Column("patient_id", UUID, nullable=False),
        sa.Column("toxicity_id", UUID, nullable=False),
        sa.Column("signed_by", UUID, nullable=False),
        sa.Column("signer_name", sa.String(254), nullable=False),
        sa.Column("signed_at", DATETIME, nullable=False),
        sa.Column("meaning", sa.String(200), nullable=False),
        sa.Column("content_hash", SHA256, nullable=False),
        sa.Column("signed_sequence", sa.BigInteger, nullable=False),
        sa.UniqueConstraint("site_id", "id"),
        reference_record("toxicity_id", "toxicities"),
    )
    create_table(
        "serious_alerts",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("site_id", UUID, nullable=False),
        sa.Column("toxicity_id", UUID, nullable=False),
        sa.Column("recipient_id", UUID, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("next_attempt_at", DATETIME, index=True),
        sa.Column("sent_at", DATETIME),
        sa.UniqueConstraint("site_id", "toxicity_id", "recipient_id"),
        reference_record("toxicity_id", "toxicities"),
    )
