from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete, text

from chipmark_api.models import Base
from dev.app import create_dev_app
from dev.config import DevSettings
from dev.databases import create_temporary_database
from dev.fakes import FakeGoogleVerifier
from tests.api_requests import authorize, push_club, sign_up
from tests.factories import OTHER_EMAIL, build_club, build_settings
from tests.fakes import RecordingMailer


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        yield url


@pytest.fixture
def settings(database_url):
    return build_settings(database_url=database_url)


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def google_verifier():
    return FakeGoogleVerifier()


@pytest.fixture(scope="session")
def shared_app(database_url):
    app = create_dev_app(build_settings(database_url=database_url))
    with TestClient(app):
        yield app


@pytest.fixture
def app(shared_app, settings, mailer, google_verifier):
    """Each test has its own settings and fakes. Requests commit for real, and the tables are emptied afterwards."""
    context = replace(shared_app.state.context, settings=settings, mailer=mailer, google_verifier=google_verifier)
    shared_app.state.context = context
    yield shared_app
    with context.database.begin_transaction() as transaction:
        for table in reversed(Base.metadata.sorted_tables):
            transaction.execute(delete(table))


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def execute_sql(context):
    def execute(statement):
        with context.database.engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.scalars().all() if result.returns_rows else None

    return execute


@pytest.fixture
def anonymous_client(app):
    return TestClient(app)


@pytest.fixture
def client(app, anonymous_client):
    return authorize(TestClient(app), sign_up(anonymous_client))


@pytest.fixture
def other_account_client(app, anonymous_client):
    return authorize(TestClient(app), sign_up(anonymous_client, email=OTHER_EMAIL))


@pytest.fixture
def club(client):
    """A club that is stored in the account of `client`."""
    club = build_club()
    push_club(client, club).raise_for_status()
    return club
