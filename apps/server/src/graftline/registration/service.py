from datetime import datetime

from sqlalchemy.orm import Session

from graftline.auth.service import lock_user
from graftline.registration.models import Registration
from graftline.registration.schemas import RegistrationRequest


def get_opt_in_time(is_opted_in: bool, previous_time: datetime | None, now: datetime) -> datetime | None:
    return (previous_time or now) if is_opted_in else None


def save_registration(
    session: Session, user_id: str, request: RegistrationRequest, now: datetime
) -> Registration:
    # Without the lock, two parallel first saves would both insert.
    lock_user(session, user_id)
    registration = session.get(Registration, user_id) or Registration(user_id=user_id)
    registration.name = request.name
    registration.role = request.role
    registration.organization = request.organization
    registration.npi = request.npi
    registration.provider_name = request.provider_name if request.npi else None
    registration.newsletter_opt_in_at = get_opt_in_time(
        request.newsletter_opt_in, registration.newsletter_opt_in_at, now
    )
    registration.updates_opt_in_at = get_opt_in_time(
        request.updates_opt_in, registration.updates_opt_in_at, now
    )
    session.add(registration)
    return registration
