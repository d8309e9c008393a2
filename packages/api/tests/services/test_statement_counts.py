import pytest

from dev.statements import count_statements
from tests.api_requests import push_sessions
from tests.factories import build_session, build_shot


def test_push_statement_count_does_not_grow_with_shots(client, club, context):
    outcomes = [{}, {"x_cm": None, "y_cm": None, "zone": "holed"}] * 500
    large_session = build_session(club, shots=[build_shot(seq=seq, **outcome) for seq, outcome in enumerate(outcomes, start=1)])

    small_count = count_statements(context.database, lambda: push_sessions(client, build_session(club)).raise_for_status())
    large_count = count_statements(context.database, lambda: push_sessions(client, large_session).raise_for_status())

    assert large_count == small_count > 0


@pytest.mark.parametrize("path", ["/sync", "/export?format=json", "/export?format=csv"])
def test_read_statement_count_does_not_grow_with_sessions(client, club, context, path):
    push_sessions(client, build_session(club))
    small_count = count_statements(context.database, lambda: client.get(path))
    push_sessions(client, *(build_session(club, shot_count=5) for _ in range(20)))

    large_count = count_statements(context.database, lambda: client.get(path))

    assert large_count == small_count > 0
