from datetime import UTC, datetime, timedelta

import pytest

from dev.demo_history import generate_demo_sessions

# Steps of 27 hours cover each weekday and the times of day from 00:05 to 18:05.
START_TIMES = [datetime(2027, 1, 4, 0, 5, tzinfo=UTC) + timedelta(hours=27 * index) for index in range(7)]


@pytest.fixture(scope="module", params=START_TIMES, ids=lambda now: f"{now:%a %H:%M}")
def now(request):
    return request.param


@pytest.fixture(scope="module")
def sessions(now):
    return generate_demo_sessions(now)


def calculate_tap_in_rate(sessions):
    zones = [shot.zone for session in sessions if session.mode == "target" for shot in session.shots]
    return 1 - zones.count("out") / len(zones)


def test_no_shot_is_in_the_future(sessions, now):
    assert max(shot.shot_at for session in sessions for shot in session.shots) <= now


def test_latest_session_is_a_target_session(sessions):
    assert max(sessions, key=lambda session: session.started_at).mode == "target"


def test_day_streak_includes_yesterday(sessions, now):
    assert now.date() - timedelta(days=1) in {session.started_at.date() for session in sessions}


def test_every_recent_7_day_window_has_at_least_4_sessions(sessions, now):
    ages_days = [(now.date() - session.started_at.date()).days for session in sessions]

    assert min(sum(start <= age < start + 7 for age in ages_days) for start in range(42)) >= 4


def test_tap_in_rate_improves(sessions):
    assert calculate_tap_in_rate(sessions[-25:]) - calculate_tap_in_rate(sessions[:25]) > 0.1
