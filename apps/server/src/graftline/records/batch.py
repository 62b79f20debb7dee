from collections import defaultdict
from datetime import datetime
from functools import cached_property

from pydantic.alias_generators import to_camel
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from graftline.audit.chain import AuditChange
from graftline.audit.restore import find_last_restore_time
from graftline.audit.schemas import AuditAction
from graftline.auth.dependencies import SiteMember
from graftline.records.history import Write, load_writes
from graftline.records.record_type import Edit, RecordT, RecordType
from graftline.records.store import RecordStore
from graftline.sites.models import Site, Study

STUDIES_QUERY = select(Study.id, Study.ctcae_version).filter_by(site_id=bindparam("site_id"))


class Batch:
    """The unsaved changes of one push to a locked site. A record changes only with an audit change."""

    def __init__(self, session: Session, site: Site, author: SiteMember, now: datetime) -> None:
        self.session = session
        self.site = site
        self.author = author
        self.now = now
        self.store = RecordStore(session.connection(), site.id)
        self.changes: list[AuditChange] = []
        self._unsaved_writes: defaultdict[str, list[Write]] = defaultdict(list)
        self._last_item_ids: dict[tuple[str, str], str | None] = {}

    @cached_property
    def ctcae_versions_by_study_id(self) -> dict[str, str]:
        studies = self.session.connection().execute(STUDIES_QUERY, {"site_id": self.site.id})
        return {study.id: study.ctcae_version for study in studies}

    @cached_property
    def _saved_writes(self) -> dict[str, list[Write]]:
        # Only conflicts and replays need these, so most batches never run the query.
        return load_writes(self.session, self.site.id, self.store.list_record_ids())

    @cached_property
    def _restored_at(self) -> datetime | None:
        return find_last_restore_time(self.session, self.site.id)

    @property
    def next_sequence(self) -> int:
        return self.site.sequence + len(self.changes) + 1

    def is_before_restore(self, time: datetime) -> bool:
        return self._restored_at is not None and time < self._restored_at

    def list_writes(self, record_id: str, *fields: str | None) -> list[Write]:
        """Return the applied changes of the record's `fields`, oldest first."""
        writes = self._saved_writes.get(record_id, []) + self._unsaved_writes[record_id]
        return [write for write in writes if write.field in fields]

    def describe_change(
        self, edit: Edit, record_type: RecordType[RecordT], record: RecordT, action: AuditAction
    ) -> AuditChange:
        return AuditChange(
            entity_type=record_type.name,
            entity_id=record.id,
            parent_id=record_type.get_parent_id(record),
            patient_id=record.patient_id,
            action=action,
            reason=edit.reason,
            user_id=self.author.id,
            item_id=edit.id,
            recorded_at=edit.recorded_at,
            first_applied_at=edit.first_applied_at,
            version=edit.version if record.id == edit.record_id else record.version,
        )

    def describe_field_change(self, edit: Edit, stored: RecordT, merged: RecordT, name: str) -> AuditChange:
        change = self.describe_change(edit, edit.record_type, stored, "update")
        change.field = to_camel(name)
        change.old_value = stored.model_dump(mode="json", include={name})[change.field]
        change.new_value = merged.model_dump(mode="json", include={name})[change.field]
        return change

    def add_change(self, record_type: RecordType[RecordT], record: RecordT, change: AuditChange) -> None:
        """Add `change` to the audit trail and, if it is applied, store `record` as its result."""
        if change.is_applied:
            # All the changes that one item makes to a record are one version.
            if self._last_item_ids.get((record_type.name, record.id)) != change.item_id:
                self._last_item_ids[record_type.name, record.id] = change.item_id
                record.version += 1
            record.sequence = self.next_sequence
            self.store.put_record(record_type, record)
            write = Write(change.field, change.old_value, change.user_id, change.first_applied_at or self.now)
            self._unsaved_writes[record.id].append(write)
        self.changes.append(change)

    def cascade_value(self, edit: Edit, record: RecordT, name: str, value: object) -> None:
        """Set a field that the server derives from `edit`, in a record of the edit's type."""
        if getattr(record, name) != value:
            merged = record.model_copy(update={name: value})
            change = self.describe_field_change(edit, record, merged, name)
            change.is_cascade = True
            self.add_change(edit.record_type, merged, change)
