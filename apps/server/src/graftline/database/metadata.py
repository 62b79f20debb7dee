"""The complete schema, for Alembic to compare a database with."""

from importlib import import_module

from sqlalchemy import MetaData

from graftline.database.columns import Base

PACKAGES_WITH_MODELS = [
    "alerts",
    "audit",
    "auth",
    "records",
    "signatures",
    "sites",
    "link_requests",
    "rate_limits",
    "registration",
    "team",
    "unlock_codes",
]


def load_metadata() -> MetaData:
    for package_name in PACKAGES_WITH_MODELS:
        import_module(f"graftline.{package_name}.models")
    return Base.metadata
