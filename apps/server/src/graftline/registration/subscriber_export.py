import csv
from datetime import datetime
from typing import TextIO

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from graftline.auth.models import User
from graftline.registration.models import Registration

FORMULA_PREFIXES = ("=", "+", "-", "@")


def format_cell(value: str | datetime | None) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.isoformat(timespec="seconds")
    # The apostrophe makes a spreadsheet read the cell as text instead of a formula.
    return f"'{value}" if value.startswith(FORMULA_PREFIXES) else value


def write_subscribers(session: Session, output: TextIO) -> None:
    """Write a CSV row for each active user with an opt-in. A deactivated user cannot sign in to opt out."""
    subscribers = session.execute(
        select(
            User.email,
            Registration.name,
            Registration.role,
            Registration.organization,
            Registration.npi,
            Registration.newsletter_opt_in_at,
            Registration.updates_opt_in_at,
        )
        .join_from(User, Registration)
        .where(
            User.is_active,
            or_(Registration.newsletter_opt_in_at.is_not(None), Registration.updates_opt_in_at.is_not(None)),
        )
        .order_by(User.email)
    )
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(subscribers.keys())
    writer.writerows(map(format_cell, subscriber) for subscriber in subscribers)
