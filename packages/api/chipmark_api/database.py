from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

CONNECT_TIMEOUT_S = 5


def create_database_engine(database_url: str, *, pool_size: int) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Keeps emails and password hashes out of logged exceptions.
        hide_parameters=True,
        # Python compares datetimes of one time zone by wall-clock time, which repeats when daylight saving time ends.
        connect_args={"options": "-c timezone=UTC", "connect_timeout": CONNECT_TIMEOUT_S},
    )


@contextmanager
def open_connection(database_url: str) -> Iterator[Connection]:
    """Opens a single connection for migrations and administration, and closes it on exit."""
    engine = create_database_engine(database_url, pool_size=1)
    try:
        with engine.connect() as connection:
            yield connection
    finally:
        engine.dispose()


class Database:
    """Opens transactions on a connection pool.

    Services open and close their transactions within one call. A request-scoped Session would keep its connection while the
    request waits for a worker thread, and deadlock once every worker thread waits for a connection.
    """

    def __init__(self, engine: Engine) -> None:
        self.engine = engine
        self._transaction_factory = sessionmaker(engine)
        self._snapshot_factory = sessionmaker(engine.execution_options(isolation_level="REPEATABLE READ"))

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commits on exit, or rolls back on an exception."""
        with self._transaction_factory.begin() as transaction:
            yield transaction

    @contextmanager
    def begin_snapshot(self) -> Iterator[Session]:
        """Every query in the transaction sees the same committed state."""
        with self._snapshot_factory.begin() as transaction:
            yield transaction
