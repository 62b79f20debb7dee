from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def watch_statements(on_statement):
    """Call `on_statement` with the SQL of each statement, before the app runs it."""

    def handle_statement(statement, **_details):
        on_statement(statement)

    event.listen(Engine, "before_cursor_execute", handle_statement, named=True)
    try:
        yield
    finally:
        event.remove(Engine, "before_cursor_execute", handle_statement)


def list_statements(action):
    statements = []
    with watch_statements(statements.append):
        action()
    return statements
