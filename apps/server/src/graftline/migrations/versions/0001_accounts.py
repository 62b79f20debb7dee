"""Create the tables for sites, accounts, teams and registration."""

import sqlalchemy as sa

from graftline.migrations.operations import DATETIME, SHA256, UUID, create_table

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_site_tables()
    create_account_tables()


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
