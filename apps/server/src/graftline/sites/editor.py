from collections.abc import Mapping
from datetime import datetime

from pydantic import JsonValue
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from graftline.audit.chain import AuditChange, append_audit_events
from graftline.audit.schemas import EntityType
from graftline.auth.dependencies import SiteMember
from graftline.auth.membership import require_unchanged_membership
from graftline.auth.models import Role, User
from graftline.sites.models import Study
from graftline.sites.tenancy import lock_site


class SiteEditor:
    """One user's audited changes to a site's studies, team and codes. Creating it locks the site."""

    def __init__(self, session: Session, site_id: str, user_id: str, now: datetime) -> None:
        self.session = session
        self.site = lock_site(session, site_id)
        self.user_id = user_id
        self.now = now

    def audit_create(self, entity_type: EntityType, entity_id: str, values: dict[str, JsonValue]) -> int:
        """Append a create event and return its sequence."""
        return self._append_event(
            AuditChange(
                entity_type=entity_type,
                entity_id=entity_id,
                action="create",
                user_id=self.user_id,
                new_value=values,
            )
        )

    def audit_update(
        self, entity_type: EntityType, entity_id: str, field: str, old_value: JsonValue, new_value: JsonValue
    ) -> int:
        """Append an update event and return its sequence."""
        return self._append_event(
            AuditChange(
                entity_type=entity_type,
                entity_id=entity_id,
                action="update",
                user_id=self.user_id,
                field=field,
                old_value=old_value,
                new_value=new_value,
            )
        )

    def update_row(self, entity_type: EntityType, row: Study | User, values: Mapping[str, JsonValue]) -> None:
        """Set and audit each attribute that differs. The row's new sequence makes phones pull it."""
        for attribute, new_value in values.items():
            old_value = getattr(row, attribute)
            if new_value != old_value:
                setattr(row, attribute, new_value)
                row.sequence = self.audit_update(
                    entity_type, row.id, to_camel(attribute), old_value, new_value
                )

    def add_member(self, user: User, role: Role) -> None:
        user.site_id = self.site.id
        user.role = role
        user.sequence = self.audit_create(
            "members", user.id, {"displayName": user.display_name, "role": role, "isActive": user.is_active}
        )

    def _append_event(self, change: AuditChange) -> int:
        append_audit_events(self.session, self.site, [change], self.now)
        return self.site.sequence


def open_member_editor(session: Session, member: SiteMember, now: datetime) -> SiteEditor:
    """Lock the site of `member`, and refuse unless they still have the role that authorized the request."""
    editor = SiteEditor(session, member.site_id, member.id, now)
    require_unchanged_membership(session, member)
    return editor
