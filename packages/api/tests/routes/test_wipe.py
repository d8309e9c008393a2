import pytest

from tests.api_requests import get_error, pull_page, push_club, push_profile, push_sessions, wipe_data
from tests.factories import LATER, build_club, build_session, build_tombstone


@pytest.fixture
def wiped_at(client):
    return wipe_data(client).json()["profile"]["wiped_at"]


@pytest.mark.parametrize("table_name", ["clubs", "sessions", "shots"])
def test_wipe_empties_the_table(client, club, execute_sql, table_name):
    push_sessions(client, build_session(club)).raise_for_status()

    wipe_data(client)

    assert execute_sql(f"SELECT count(*) FROM {table_name}") == [0]


def test_wipe_changes_only_wiped_at_in_the_profile(client):
    profile = pull_page(client)["profile"] | {"weekly_goal": 5, "language": "de", "updated_at": LATER}
    push_profile(client, profile)

    wiped_profile = wipe_data(client).json()["profile"]

    assert [name for name in profile if wiped_profile[name] != profile[name]] == ["wiped_at"]


def test_pull_reports_the_wipe(client, wiped_at):
    assert pull_page(client)["profile"]["wiped_at"] == wiped_at


def test_wipe_leaves_a_tombstone_after_the_cursor(client, club):
    session = build_session(club)
    push_sessions(client, session)
    cursor = pull_page(client)["cursor"]

    wipe_data(client)

    assert pull_page(client, cursor)["sessions"] == [build_tombstone(session)]


def test_wiped_session_cannot_be_uploaded_again(client, club):
    session = build_session(club)
    push_sessions(client, session)
    wiped_at = wipe_data(client).json()["profile"]["wiped_at"]

    response = push_sessions(client, session | {"updated_at": LATER}, expected_wiped_at=wiped_at)

    assert response.json()["sessions"] == [build_tombstone(session)]


def test_push_with_the_current_wiped_at_applies(client, wiped_at):
    club = build_club()

    assert push_club(client, club, expected_wiped_at=wiped_at).json()["clubs"] == [club]


@pytest.mark.usefixtures("wiped_at")
def test_push_with_a_stale_wiped_at_conflicts_and_applies_nothing(client):
    response = push_club(client, build_club(), expected_wiped_at=None)

    assert get_error(response) == (409, "wipe_conflict")
    assert pull_page(client)["clubs"] == []


def test_wipe_with_a_stale_wiped_at_conflicts_and_deletes_nothing(client, wiped_at):
    club = build_club()
    push_club(client, club, expected_wiped_at=wiped_at)

    response = wipe_data(client, expected_wiped_at=None)

    assert get_error(response) == (409, "wipe_conflict")
    assert pull_page(client)["clubs"] == [club]


def test_wiped_at_increases_after_the_database_clock_moved_back(client, execute_sql):
    execute_sql("UPDATE profiles SET wiped_at = '2099-01-01'")

    response = wipe_data(client, expected_wiped_at="2099-01-01T00:00:00.000Z")

    assert response.json()["profile"]["wiped_at"] == "2099-01-01T00:00:00.001Z"
