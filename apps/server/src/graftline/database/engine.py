from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session, sessionmaker

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 8
CONNECT_TIMEOUT_SECONDS = 3
# With autocommit, this gives each query one snapshot, whatever the server's default level is.
READ_ONLY_SQL = "SET SESSION TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY"


def create_database_engine(
    database_url: str, query_timeout_seconds: int | None = None, *, is_read_only: bool = False
) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # In a REPEATABLE READ transaction, a query before the site lock would fix a stale snapshot.
        isolation_level="AUTOCOMMIT" if is_read_only else "READ COMMITTED",
        skip_autocommit_rollback=True,
        pool_pre_ping=True,
        # Closing a session or a connection has already ended its transaction.
        pool_reset_on_return=None,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={
            "charset": "utf8mb4",
            "init_command": READ_ONLY_SQL if is_read_only else None,
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": query_timeout_seconds,
            "write_timeout": query_timeout_seconds,
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)
