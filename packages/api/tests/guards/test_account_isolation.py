import pytest

from tests.api_requests import (
    confirm_reset,
    delete_sessions,
    get_error,
    pull_page,
    push_club,
    push_profile,
    push_sessions,
    request_reset,
    wipe_data,
)
from tests.factories import LATER, OTHER_EMAIL, build_session


@pytest.fixture
def session(client, club):
    session = build_session(club)
    push_sessions(client, session).raise_for_status()
    return session


@pytest.fixture
def initial_page(client, session):
    return pull_page(client)


@pytest.fixture
def colliding_client(other_account_client, club, session, initial_page):
    """Another account that has stored newer rows under the same club, session and shot ids."""
    push_club(other_account_client, club | {"name": "Other", "updated_at": LATER}).raise_for_status()
    shots = [session["shots"][0] | {"x_cm": 0}]
    push_sessions(other_account_client, session | {"distance_m": 1, "updated_at": LATER, "shots": shots}).raise_for_status()
    return other_account_client


def test_pull_returns_no_rows_of_another_account(client, club, session, other_account_client):
    delete_sessions(client, build_session(club))

    page = pull_page(other_account_client)

    assert (page["clubs"], page["sessions"]) == ([], [])


def test_export_returns_no_rows_of_another_account(colliding_client):
    document = colliding_client.get("/export").json()

    assert [club["name"] for club in document["clubs"]] == ["Other"]
    assert [session["distance_m"] for session in document["sessions"]] == [1]
    assert [shot["x_cm"] for shot in document["shots"]] == [0]


@pytest.mark.usefixtures("colliding_client")
def test_upsert_does_not_change_another_account(client, initial_page):
    assert pull_page(client) == initial_page


def test_session_delete_does_not_change_another_account(client, session, initial_page, colliding_client):
    delete_sessions(colliding_client, session).raise_for_status()

    assert pull_page(client) == initial_page


def test_wipe_does_not_change_another_account(client, initial_page, colliding_client):
    wipe_data(colliding_client).raise_for_status()

    assert pull_page(client) == initial_page


def test_account_deletion_does_not_change_another_account(client, initial_page, colliding_client):
    colliding_client.delete("/account").raise_for_status()

    assert pull_page(client) == initial_page


def test_push_rejects_the_profile_of_another_account(initial_page, other_account_client):
    response = push_profile(other_account_client, initial_page["profile"] | {"updated_at": LATER})

    assert get_error(response) == (422, "invalid_change")


def test_push_rejects_a_session_with_the_club_of_another_account(club, other_account_client):
    assert get_error(push_sessions(other_account_client, build_session(club))) == (422, "invalid_change")


def test_reset_code_does_not_work_for_another_account(client, other_account_client, mailer):
    request_reset(client)
    request_reset(other_account_client, email=OTHER_EMAIL)

    assert get_error(confirm_reset(client, mailer.get_last_reset_code())) == (422, "invalid_reset_code")


def test_password_reset_keeps_the_tokens_of_another_account(client, other_account_client, mailer):
    request_reset(client)
    confirm_reset(client, mailer.get_last_reset_code()).raise_for_status()

    assert other_account_client.get("/sync").status_code == 200
