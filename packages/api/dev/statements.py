from collections.abc import Callable
from unittest.mock import Mock

from sqlalchemy import event

from chipmark_api.database import Database


def count_statements(database: Database, operation: Callable[[], object]) -> int:
    """Counts the SQL statements that operation executes. An executemany counts once; BEGIN and COMMIT do not count."""
    listener = Mock()
    event.listen(database.engine, "after_cursor_execute", listener)
    try:
        operation()
    finally:
        event.remove(database.engine, "after_cursor_execute", listener)
    return listener.call_count
