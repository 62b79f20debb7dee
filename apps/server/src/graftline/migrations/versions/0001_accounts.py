"""Create the tables for sites, accounts, teams and registration."""

import sqlalchemy as sa
from sqlalchemy.dialects import mysql

from graftline.migrations.operations import DATETIME, SHA256, UUID, create_table

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_site_tables()
    create_account_tables()
    create_code_tables()
    create_contact_tables()


def create_site_tables() -> None:
    create_table(
        "sites",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("history_id", UUID, nullable=False),
        sa.Column("last_chain_hash", SHA256, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
    )
    create_table(
        "studies",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("site_id", UUID, sa.ForeignKey("sites.id"), nullable=False),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("protocol_no", sa.String(60)),
        sa.Column("ctcae_version", sa.String(8), nullable=False),
        sa.Column("acute_criteria", sa.String(32), nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Index("ix_studies_site_id_sequence", "site_id", "sequence"),
    )


def create_account_tables() -> None:
    create_table(
        "users",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("email", sa.String(254), nullable=False, unique=True),
        sa.Column("password_hash", sa.String(255), nullable=False),
        sa.Column("display_name", sa.String(254), nullable=False),
        sa.Column("site_id", UUID, sa.ForeignKey("sites.id")),
        sa.Column("role", sa.String(32)),
        sa.Column("is_active", sa.Boolean, nullable=False),
        sa.Column("sequence", sa.BigInteger, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Index("ix_users_site_id_sequence", "site_id", "sequence"),
    )
    create_table(
        "refresh_tokens",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("user_id", UUID, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("token_hash", SHA256, nullable=False, unique=True),
        sa.Column("expires_at", DATETIME, nullable=False),
    )
    create_table(
        "rate_limit_counters",
        sa.Column("key_hash", SHA256, primary_key=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", DATETIME, nullable=False),
    )


def create_code_tables() -> None:
    create_table(
        "reset_codes",
        sa.Column("code_hash", SHA256, primary_key=True),
        sa.Column("user_id", UUID, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("expires_at", DATETIME, nullable=False),
    )
    create_table(
        "invitations",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("site_id", UUID, sa.ForeignKey("sites.id"), nullable=False),
        sa.Column("email", sa.String(254), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("code_hash", SHA256, nullable=False, unique=True),
        sa.Column("sent_at", DATETIME, nullable=False),
        sa.Column("expires_at", DATETIME, nullable=False),
        sa.UniqueConstraint("site_id", "email"),
    )
    create_table(
        "unlock_codes",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("site_id", UUID, sa.ForeignKey("sites.id"), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("lookup_id", SHA256, nullable=False),
        sa.Column("wrapped_key", sa.String(256), nullable=False),
        sa.Column("expires_at", DATETIME),
        sa.UniqueConstraint("site_id", "lookup_id"),
    )


def create_contact_tables() -> None:
    create_table(
        "registrations",
        sa.Column("user_id", UUID, sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("name", sa.String(120), nullable=False),
        sa.Column("role", sa.String(120), nullable=False),
        sa.Column("organization", sa.String(120), nullable=False),
        sa.Column("npi", sa.String(10)),
        sa.Column("provider_name", sa.String(300)),
        sa.Column("newsletter_opt_in_at", DATETIME),
        sa.Column("updates_opt_in_at", DATETIME),
    )
    create_table(
        "link_requests",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("user_id", UUID, sa.ForeignKey("users.id"), nullable=False),
        sa.Column("contact_name", sa.String(120), nullable=False),
        sa.Column("contact_email", sa.String(254), nullable=False),
        sa.Column("system_name", sa.String(120), nullable=False),
        sa.Column("message", sa.Text, nullable=False),
        sa.Column("attachment_name", sa.String(120)),
        sa.Column("attachment_base64", mysql.MEDIUMTEXT),
        sa.Column("created_at", DATETIME, nullable=False),
    )
