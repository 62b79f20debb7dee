from collections import defaultdict
from collections.abc import Collection, Iterable
from functools import cache
from typing import Any

from sqlalchemy import Connection, Select, Table, bindparam

from graftline.database.bulk_insert import insert_rows
from graftline.records.json_rows import select_json
from graftline.records.record_type import RecordT, RecordType
from graftline.records.rules import MissingRecordError

RecordsById = dict[str, Any]


@cache
def build_lookup_query(table: Table, column_name: str) -> Select[str]:
    return select_json(table, bindparam("site_id")).where(table.c[column_name].in_(bindparam("values")))


class RecordStore:
    """The records of one site that a request works on: loaded in bulk, changed in memory, saved in bulk."""

    def __init__(self, connection: Connection, site_id: str) -> None:
        self._connection = connection
        self._site_id = site_id
        self._by_table: defaultdict[str, RecordsById] = defaultdict(dict)
        self._by_table_and_parent: defaultdict[tuple[str, str | None], RecordsById] = defaultdict(dict)
        self._changed_by_table: defaultdict[str, RecordsById] = defaultdict(dict)

    def load_records(self, record_type: RecordType[Any], column_name: str, values: Collection[str]) -> None:
        if not values:
            return
        query = build_lookup_query(record_type.table, column_name)
        for text in self._connection.scalars(query, {"site_id": self._site_id, "values": list(values)}).all():
            self._index_record(record_type, record_type.record_schema.model_validate_json(text))

    def find_record(self, record_type: RecordType[RecordT], record_id: str) -> RecordT | None:
        return self._by_table[record_type.name].get(record_id)

    def get_record(self, record_type: RecordType[RecordT], record_id: str) -> RecordT:
        record = self.find_record(record_type, record_id)
        if record is None:
            raise MissingRecordError
        return record

    def list_record_ids(self) -> list[str]:
        return [record_id for records in self._by_table.values() for record_id in records]

    def list_records(self, record_type: RecordType[RecordT]) -> list[RecordT]:
        return list(self._by_table[record_type.name].values())

    def list_children(self, record_type: RecordType[RecordT], parent_id: str) -> list[RecordT]:
        """Return the records of `record_type` under `parent_id`, in the order of their creation."""
        children = self._by_table_and_parent[record_type.name, parent_id].values()
        return sorted(children, key=lambda record: record.created_sequence)

    def list_changed_records(self, record_type: RecordType[RecordT]) -> list[RecordT]:
        return list(self._changed_by_table[record_type.name].values())

    def put_record(self, record_type: RecordType[RecordT], record: RecordT) -> None:
        self._index_record(record_type, record)
        self._changed_by_table[record_type.name][record.id] = record

    def save_changed_records(self, record_types: Iterable[RecordType[Any]]) -> None:
        for record_type in record_types:
            if records := self.list_changed_records(record_type):
                insert_rows(self._connection, record_type.table, map(vars, records), updates_duplicates=True)

    def _index_record(self, record_type: RecordType[RecordT], record: RecordT) -> None:
        self._by_table[record_type.name][record.id] = record
        self._by_table_and_parent[record_type.name, record_type.get_parent_id(record)][record.id] = record
