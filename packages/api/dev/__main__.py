"""Runs the API for development, with a migrated database, the demo account, a console mailer and a fake Google verifier."""

import argparse
import signal
import sys
from datetime import datetime
from types import FrameType

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from chipmark_api.config import Settings
from dev.app import create_dev_app
from dev.config import UNLIMITED_AUTH_REQUESTS, DevSettings
from dev.databases import create_temporary_database, prepare_database
from dev.demo_account import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_account

SHUTDOWN_SIGNALS = (signal.SIGINT, signal.SIGTERM)
SHUTDOWN_TIMEOUT_S = 2


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="default: %(default)s, so that a phone on the LAN can connect")
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on the DATABASE_URL server, drop it on exit, and lift the per-address /auth limit",
    )
    return parser.parse_args()


def exit_on_signal(_signal_number: int, _frame: FrameType | None) -> None:
    """Unwinds the stack, so that a temporary database is dropped. Later signals are ignored, or they would interrupt the drop."""
    for signal_number in SHUTDOWN_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


def run_server(settings: Settings, *, host: str, port: int) -> None:
    app = create_dev_app(settings)
    seed_demo_account(app.state.context, now=datetime.now().astimezone())
    print(f"Demo login: {DEMO_EMAIL} / {DEMO_PASSWORD}", flush=True)
    uvicorn.run(app, host=host, port=port, timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_S)


def main() -> None:
    arguments = parse_arguments()
    settings = DevSettings()
    for signal_number in SHUTDOWN_SIGNALS:
        signal.signal(signal_number, exit_on_signal)
    try:
        if arguments.temporary_database:
            with create_temporary_database(settings.database_url) as database_url:
                print(f"Temporary database: {make_url(database_url).database}", flush=True)
                temporary_settings = DevSettings(database_url=database_url, auth_requests_per_address=UNLIMITED_AUTH_REQUESTS)
                run_server(temporary_settings, host=arguments.host, port=arguments.port)
        else:
            prepare_database(settings.database_url)
            run_server(settings, host=arguments.host, port=arguments.port)
    except DBAPIError as error:
        # make_url masks the password.
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)} ({str(error.orig).splitlines()[0]}). "
            "Start it and give your user a CREATEDB role, or set DATABASE_URL."
        )


if __name__ == "__main__":
    main()
