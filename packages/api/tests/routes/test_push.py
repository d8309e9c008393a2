import pytest

from tests.api_requests import delete_sessions, pull_page, push_changes, push_club, push_profile, push_sessions
from tests.factories import (
    EARLIER,
    LATER,
    TIMESTAMP,
    build_club,
    build_delete,
    build_leap_frog_shot,
    build_session,
    build_shot,
    build_tombstone,
    build_upsert,
)


def test_push_stores_a_target_session_with_its_shots(client, club):
    shots = [build_shot(seq=1, x_cm=-90, y_cm=120, zone="out"), build_shot(seq=2, x_cm=None, y_cm=None, zone="holed")]
    session = build_session(club, shots=shots)

    push_sessions(client, session)

    assert pull_page(client)["sessions"] == [session]


def test_push_stores_a_leap_frog_session_with_its_shots(client, club):
    shots = [build_leap_frog_shot(seq=1), build_leap_frog_shot(seq=2, leap_result="not_farther")]
    session = build_session(club, mode="leapfrog", duration_s=None, shots=shots)

    push_sessions(client, session)

    assert pull_page(client)["sessions"] == [session]


def test_push_accepts_a_shot_at_that_decreases(client, club):
    session = build_session(club, shots=[build_shot(seq=1, shot_at=LATER), build_shot(seq=2, shot_at=EARLIER)])

    assert push_sessions(client, session).json()["sessions"] == [session]


def test_push_replies_with_timestamps_in_utc_milliseconds(client):
    response = push_club(client, build_club(created_at="2027-01-09T11:00:00.123999+01:00"))

    assert response.json()["clubs"][0]["created_at"] == "2027-01-09T10:00:00.123Z"


def test_push_applies_the_first_profile_edit_from_a_phone_with_a_slow_clock(client):
    profile = pull_page(client)["profile"] | {"weekly_goal": 5, "language": "cs", "updated_at": "2001-01-01T00:00:00.000Z"}

    push_profile(client, profile)

    assert pull_page(client)["profile"] == profile


def test_push_ignores_an_older_profile_update(client):
    profile = pull_page(client)["profile"]
    push_profile(client, profile | {"weekly_goal": 5, "updated_at": LATER})

    response = push_profile(client, profile | {"weekly_goal": 7, "updated_at": EARLIER})

    assert response.json()["profile"]["weekly_goal"] == 5


@pytest.mark.parametrize("field_name", ["created_at", "wiped_at"])
def test_push_ignores_the_profile_fields_that_the_server_sets(client, field_name):
    profile = pull_page(client)["profile"] | {"updated_at": LATER}

    assert push_profile(client, profile | {field_name: EARLIER}).json()["profile"] == profile


def test_push_applies_a_newer_club_update(client, club):
    edited_club = club | {"name": "Lob wedge", "archived": True, "updated_at": LATER}

    assert push_club(client, edited_club).json()["clubs"] == [edited_club]


@pytest.mark.parametrize("updated_at", [EARLIER, TIMESTAMP])
def test_push_ignores_a_club_update_that_is_not_newer(client, club, updated_at):
    response = push_club(client, club | {"name": "Lob wedge", "updated_at": updated_at})

    assert response.json()["clubs"] == [club]


def test_push_applies_a_newer_session_update(client, club):
    session = build_session(club)
    push_sessions(client, session)
    edited_session = session | {"distance_m": 25, "started_at": EARLIER, "utc_offset_minutes": -480, "updated_at": LATER}

    assert push_sessions(client, edited_session).json()["sessions"] == [edited_session]


def test_push_ignores_an_older_session_update(client, club):
    session = build_session(club)
    push_sessions(client, session)

    response = push_sessions(client, session | {"distance_m": 25, "updated_at": EARLIER})

    assert response.json()["sessions"] == [session]


def test_session_update_keeps_the_stored_shots(client, club):
    session = build_session(club)
    push_sessions(client, session)

    response = push_sessions(client, session | {"shots": [build_shot(x_cm=0)], "updated_at": LATER})

    assert response.json()["sessions"][0]["shots"] == session["shots"]


def test_repeated_push_changes_nothing(client):
    club = build_club()
    changes = [
        build_upsert("clubs", club),
        build_upsert("sessions", build_session(club)),
        build_delete("sessions", build_session(club)),
    ]
    push_changes(client, changes).raise_for_status()
    page = pull_page(client)

    push_changes(client, changes).raise_for_status()

    assert pull_page(client) == page


def test_push_applies_changes_in_request_order(client):
    club = build_club(name="First")

    response = push_changes(client, [build_upsert("clubs", club), build_upsert("clubs", club | {"name": "Second"})])

    assert response.json()["clubs"] == [club]


def test_push_reply_includes_the_current_club_of_each_session(client, club):
    session = build_session(club)
    current_club = build_club(name="Lob wedge")
    push_club(client, current_club)
    push_sessions(client, session | {"club_id": current_club["id"], "updated_at": LATER})

    assert push_sessions(client, session).json()["clubs"] == [current_club]


def test_delete_replaces_the_session_with_a_tombstone(client, club):
    session = build_session(club, updated_at="2100-01-01T00:00:00.000Z")
    push_sessions(client, session).raise_for_status()

    delete_sessions(client, session)

    assert pull_page(client)["sessions"] == [{"id": session["id"], "deleted": True}]


def test_delete_removes_only_the_shots_of_that_session(client, club, execute_sql):
    deleted_session = build_session(club, shot_count=3)
    push_sessions(client, deleted_session, build_session(club, shot_count=2))

    delete_sessions(client, deleted_session)

    assert execute_sql("SELECT count(*) FROM shots") == [2]


def test_delete_is_final_against_a_newer_update(client, club):
    session = build_session(club)
    push_sessions(client, session)
    delete_sessions(client, session)

    assert push_sessions(client, session | {"updated_at": LATER}).json()["sessions"] == [build_tombstone(session)]


def test_delete_of_an_unknown_session_blocks_its_late_upload(client, club):
    session = build_session(club)
    delete_sessions(client, session)

    assert push_sessions(client, session).json()["sessions"] == [build_tombstone(session)]


def test_delete_applies_to_a_session_from_the_same_push(client, club):
    session = build_session(club)
    upsert, edit = build_upsert("sessions", session), build_upsert("sessions", session | {"updated_at": LATER})

    response = push_changes(client, [upsert, edit, build_delete("sessions", session), upsert])

    assert response.json()["sessions"] == [build_tombstone(session)]


def test_deleted_club_keeps_its_row(client, club):
    deleted_club = club | {"deleted": True, "updated_at": LATER}

    push_club(client, deleted_club)

    assert pull_page(client)["clubs"] == [deleted_club]


def test_push_accepts_a_session_with_a_deleted_club(client, club):
    push_club(client, club | {"deleted": True, "updated_at": LATER})

    assert push_sessions(client, build_session(club)).status_code == 200


def test_push_accepts_duplicate_club_names(client):
    push_club(client, build_club(name="9-iron"))
    push_club(client, build_club(name="9-iron"))

    assert [club["name"] for club in pull_page(client)["clubs"]] == ["9-iron", "9-iron"]
