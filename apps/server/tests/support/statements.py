from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def watch_statements(database, on_statement):
    """Call `on_statement` with the SQL of each statement, before the app runs it."""
    engine = database.kw["bind"]

    def handle_statement(statement, **_details):
        on_statement(statement)

    event.listen(engine, "before_cursor_execute", handle_statement, named=True)
    try:
        yield
    finally:
        event.remove(engine, "before_cursor_execute", handle_statement)


def list_statements(database, action):
    statements = []
    with watch_statements(database, statements.append):
        action()
    return statements
