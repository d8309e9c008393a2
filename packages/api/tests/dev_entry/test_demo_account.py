from datetime import UTC, datetime, timedelta

import pytest

from dev import demo_history
from dev.demo_account import seed_demo_account
from tests.api_requests import authorize, pull_page, push_changes, sign_in, wipe_data
from tests.factories import build_delete, build_upsert

NOW = datetime(2027, 1, 9, 20, tzinfo=UTC)


@pytest.fixture
def demo_client(anonymous_client, context, monkeypatch):
    monkeypatch.setattr(demo_history, "HISTORY_DAYS", 7)
    seed_demo_account(context, now=NOW)
    return authorize(anonymous_client, sign_in(anonymous_client, email="demo@example.com", password="chipmark-demo"))


def test_demo_account_has_a_weekly_goal_of_4(demo_client):
    assert pull_page(demo_client)["profile"]["weekly_goal"] == 4


def test_seeding_on_a_later_day_adds_only_the_new_days(demo_client, context):
    cursor = pull_page(demo_client)["cursor"]

    seed_demo_account(context, now=NOW + timedelta(days=2))

    assert {session["started_at"][:10] for session in pull_page(demo_client, cursor)["sessions"]} == {"2027-01-10", "2027-01-11"}


def test_seeding_again_keeps_edits_and_deletions(demo_client, context):
    page = pull_page(demo_client)
    edit_time = {"updated_at": NOW.isoformat()}
    changes = [
        build_upsert("profiles", page["profile"] | edit_time | {"weekly_goal": 9}),
        build_upsert("clubs", page["clubs"][0] | edit_time | {"name": "Renamed"}),
        build_upsert("sessions", page["sessions"][0] | edit_time | {"distance_m": 40}),
        build_delete("sessions", page["sessions"][1]),
    ]
    push_changes(demo_client, changes).raise_for_status()
    edited_page = pull_page(demo_client)

    seed_demo_account(context, now=NOW + timedelta(hours=5))

    assert pull_page(demo_client) == edited_page


def test_seeding_leaves_a_wiped_account_empty(demo_client, context):
    wipe_data(demo_client)

    seed_demo_account(context, now=NOW + timedelta(days=2))

    assert pull_page(demo_client)["clubs"] == []
