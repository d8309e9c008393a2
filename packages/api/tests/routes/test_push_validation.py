import pytest

from tests.api_requests import get_error, pull_page, push_changes, push_club, push_profile, push_sessions
from tests.factories import build_club, build_delete, build_leap_frog_shot, build_session, build_shot, build_upsert, generate_id

INVALID_CHANGE = (422, "invalid_change")
INVALID_CHANGES = [
    pytest.param(build_upsert("clubs", build_club(name="")), id="invalid field"),
    pytest.param(build_upsert("sessions", build_session(build_club())), id="unknown club"),
    pytest.param(build_upsert("clubs", build_club()) | {"row_id": generate_id()}, id="row_id differs from payload.id"),
    pytest.param(build_upsert("shots", build_shot()), id="unknown table"),
    pytest.param(build_delete("clubs", build_club()), id="delete of a club"),
    pytest.param("change", id="not an object"),
]


@pytest.mark.parametrize("invalid_change", INVALID_CHANGES)
def test_invalid_change_is_reported_with_its_index(client, invalid_change):
    response = push_changes(client, [build_upsert("clubs", build_club()), invalid_change, invalid_change])

    assert (get_error(response), response.json()["change_index"]) == (INVALID_CHANGE, 1)


def test_invalid_change_rolls_back_the_whole_push(client):
    club = build_club()
    initial_page = pull_page(client)
    valid_changes = [build_upsert("clubs", club), build_upsert("sessions", build_session(club))]

    push_changes(client, [*valid_changes, build_upsert("sessions", build_session(build_club()))])

    assert pull_page(client) == initial_page


@pytest.mark.parametrize(
    ("x_cm", "y_cm", "zone"), [(0, 0, "ft1"), (30, 5, "ft1"), (30, 6, "ft3"), (91, 8, "ft3"), (91, 9, "out"), (-1500, 1500, "out")]
)
def test_push_accepts_the_zone_that_matches_the_offset(client, club, x_cm, y_cm, zone):
    session = build_session(club, shots=[build_shot(x_cm=x_cm, y_cm=y_cm, zone=zone)])

    assert push_sessions(client, session).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"x_cm": 30, "y_cm": 6, "zone": "ft1"},
        {"zone": "holed"},
        {"zone": None},
        {"x_cm": None},
        {"x_cm": 1501, "zone": "out"},
        {"y_cm": -1501, "zone": "out"},
        {"x_cm": 20.5},
        {"leap_result": "mark"},
        {"ladder_no": 1},
        {"seq": 2},
    ],
    ids=str,
)
def test_push_rejects_an_invalid_target_shot(client, club, overrides):
    assert get_error(push_sessions(client, build_session(club, shots=[build_shot(**overrides)]))) == INVALID_CHANGE


@pytest.mark.parametrize(
    "overrides", [{"x_cm": 1}, {"zone": "holed"}, {"leap_result": None}, {"ladder_no": None}, {"ladder_no": 0}], ids=str
)
def test_push_rejects_an_invalid_leap_frog_shot(client, club, overrides):
    session = build_session(club, mode="leapfrog", shots=[build_leap_frog_shot(**overrides)])

    assert get_error(push_sessions(client, session)) == INVALID_CHANGE


def test_push_rejects_a_shot_id_of_another_session(client, club):
    shots = [build_shot()]
    push_sessions(client, build_session(club, shots=shots))

    assert get_error(push_sessions(client, build_session(club, shots=shots))) == INVALID_CHANGE


@pytest.mark.parametrize(
    "overrides",
    [
        {"distance_m": 1, "utc_offset_minutes": -840, "duration_s": 0, "started_at": "2000-01-01T00:00:00.000Z"},
        {"distance_m": 40, "utc_offset_minutes": 840, "duration_s": 2**31 - 1, "started_at": "2100-12-31T23:59:59.999Z"},
        {"shot_count": 1000},
    ],
    ids=["minimum values", "maximum values", "1000 shots"],
)
def test_push_accepts_a_session_at_the_limits(client, club, overrides):
    session = build_session(club, **overrides)

    assert push_sessions(client, session).json()["sessions"] == [session]


@pytest.mark.parametrize(
    "overrides",
    [
        {"shot_count": 0},
        {"shot_count": 1001},
        {"distance_m": 0},
        {"distance_m": 41},
        {"utc_offset_minutes": 841},
        {"utc_offset_minutes": -841},
        {"duration_s": -1},
        {"duration_s": 2**31},
        {"started_at": "2027-01-09T10:00:00"},
        {"started_at": "1999-12-31T23:59:59.999Z"},
        {"started_at": "2101-01-01T00:00:00.000Z"},
        {"status": "recording"},
        {"deleted": True},
    ],
    ids=str,
)
def test_push_rejects_an_invalid_session(client, club, overrides):
    assert get_error(push_sessions(client, build_session(club, **overrides))) == INVALID_CHANGE


@pytest.mark.parametrize("name", ["\N{GOLFER}" * 20, "'); DROP TABLE clubs", "%s :name \\ 56°"])
def test_push_stores_a_club_name_trimmed_and_otherwise_unchanged(client, name):
    assert push_club(client, build_club(name=f" {name}\t")).json()["clubs"][0]["name"] == name


@pytest.mark.parametrize("name", ["   ", "x" * 21, "wedge\0", "wedge\ud800"])
def test_push_rejects_an_invalid_club_name(client, name):
    assert get_error(push_club(client, build_club(name=name))) == INVALID_CHANGE


@pytest.mark.parametrize("overrides", [{"weekly_goal": 0}, {"weekly_goal": 15}, {"language": "it"}], ids=str)
def test_push_rejects_an_invalid_profile(client, overrides):
    assert get_error(push_profile(client, pull_page(client)["profile"] | overrides)) == INVALID_CHANGE


@pytest.mark.parametrize(("change_count", "expected_status"), [(0, 200), (100, 200), (101, 422)])
def test_push_accepts_at_most_100_changes(client, change_count, expected_status):
    assert push_changes(client, [build_upsert("clubs", build_club())] * change_count).status_code == expected_status
