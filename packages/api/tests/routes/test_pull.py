import pytest

from tests.api_requests import delete_sessions, get_error, pull_page, push_club, push_sessions
from tests.factories import LATER, build_club, build_session, build_tombstone


@pytest.fixture
def full_page(client, club):
    """200 stored rows in write order: 100 tombstones, then 100 sessions."""
    sessions = [build_session(club) for _ in range(200)]
    delete_sessions(client, *sessions[:100]).raise_for_status()
    push_sessions(client, *sessions[100:]).raise_for_status()
    return [*map(build_tombstone, sessions[:100]), *sessions[100:]]


def test_pull_with_nothing_new_returns_only_the_profile_and_the_same_cursor(client, club):
    push_sessions(client, build_session(club))
    first_page = pull_page(client)

    assert pull_page(client, first_page["cursor"]) == first_page | {"clubs": [], "sessions": []}


def test_pull_returns_only_the_clubs_changed_after_the_cursor(client, club):
    push_club(client, build_club(name="Unchanged"))
    cursor = pull_page(client)["cursor"]
    renamed_club = club | {"name": "Renamed", "updated_at": LATER}
    push_club(client, renamed_club)

    assert pull_page(client, cursor)["clubs"] == [renamed_club]


def test_pull_returns_a_late_upload_whose_updated_at_is_before_the_cursor(client, club):
    cursor = pull_page(client)["cursor"]
    session = build_session(club, updated_at="2020-01-01T00:00:00.000Z")
    push_sessions(client, session)

    assert pull_page(client, cursor)["sessions"] == [session]


def test_pull_returns_a_row_written_after_the_database_clock_moved_back(client, club, execute_sql):
    execute_sql("UPDATE profiles SET server_updated_at = now() + interval '1 hour'")
    cursor = pull_page(client)["cursor"]
    session = build_session(club)
    push_sessions(client, session)

    assert pull_page(client, cursor)["sessions"] == [session]


def test_pull_orders_sessions_and_tombstones_by_their_last_write(client, club):
    edited, deleted, unchanged = (build_session(club) for _ in range(3))
    push_sessions(client, edited, deleted, unchanged)
    delete_sessions(client, deleted)
    push_sessions(client, edited | {"updated_at": LATER})

    assert [session["id"] for session in pull_page(client)["sessions"]] == [unchanged["id"], deleted["id"], edited["id"]]


def test_pull_of_exactly_200_sessions_has_no_further_page(client, full_page):
    page = pull_page(client)

    assert (page["sessions"], page["has_more"]) == (full_page, False)


def test_pull_returns_at_most_200_sessions(client, club, full_page):
    push_sessions(client, build_session(club))

    page = pull_page(client)

    assert (page["sessions"], page["has_more"]) == (full_page, True)


def test_cursor_resumes_between_two_rows_of_one_push(client, club):
    sessions = [build_session(club) for _ in range(201)]
    for batch in (sessions[:1], sessions[1:101], sessions[101:]):
        delete_sessions(client, *batch)

    second_page = pull_page(client, pull_page(client)["cursor"])

    assert (second_page["sessions"], second_page["has_more"]) == ([build_tombstone(sessions[200])], False)


@pytest.mark.usefixtures("full_page")
def test_first_page_includes_a_club_changed_after_its_sessions(client, club):
    push_sessions(client, build_session(club))
    renamed_club = club | {"name": "Renamed", "updated_at": LATER}
    push_club(client, renamed_club)

    assert pull_page(client)["clubs"] == [renamed_club]


def test_cursor_needs_no_url_encoding(client, club):
    cursor = pull_page(client)["cursor"]

    assert client.get(f"/sync?since={cursor}").json()["clubs"] == []


def test_pull_with_an_empty_cursor_returns_all_rows(client, club):
    assert pull_page(client, "")["clubs"] == [club]


@pytest.mark.parametrize("cursor", ["yesterday", "2027-01-09T10:00:00", "0001-01-01T00:00:00+14:00"])
def test_pull_rejects_a_malformed_cursor(client, cursor):
    assert get_error(client.get("/sync", params={"since": cursor})) == (422, "invalid_request")
