from collections import defaultdict
from datetime import timedelta

from graftline.audit.restore import mark_sites_restored
from graftline.database.metadata import load_metadata
from tests.support.sync import pull_record, push_items


class RestoreScenario:
    """Takes a backup, and then retains each phone's acknowledged items, as the phones do."""

    def __init__(self, database, clock):
        self.database = database
        self.clock = clock
        self.retained_items = defaultdict(list)
        with database() as session:
            self.backup = {
                table: session.execute(table.select()).mappings().all()
                for table in load_metadata().sorted_tables
            }

    def save_record(self, client, item):
        self.clock.advance(timedelta(seconds=1))
        [result] = push_items(client, item)
        assert result["outcome"] == "applied"
        self.retained_items[client].append(item | {"firstAppliedAt": result["firstAppliedAt"]})
        return pull_record(client, {"table": item["table"], "id": item["recordId"]})

    def restore_backup(self):
        self.clock.advance(timedelta(seconds=1))
        with self.database.begin() as session:
            for table in reversed(self.backup):
                session.execute(table.delete())
            for table, rows in self.backup.items():
                for row in rows:
                    session.execute(table.insert(), dict(row))
            mark_sites_restored(session, self.clock.now)

    def replay_items(self, order_clients):
        """Let each phone replay in turn, and send what was blocked again after the others."""
        for _round in range(3):
            for client in order_clients(self.retained_items):
                push_items(client, *self.retained_items[client])
