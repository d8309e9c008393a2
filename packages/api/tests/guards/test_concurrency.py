from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

from chipmark_api.services import pull, tokens
from tests.api_requests import (
    confirm_reset,
    delete_sessions,
    get_error,
    pull_page,
    push_sessions,
    request_reset,
    sign_in,
    sign_in_with_google,
    sign_up,
)
from tests.factories import build_session

THREAD_COUNT = 8


def count_statuses(send_request, *, request_count=THREAD_COUNT):
    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(lambda _: send_request().status_code, range(request_count)))


@contextmanager
def interleave_request(target, function_name, send_request):
    """Commits another request as soon as target.function_name returns, which makes a race deterministic."""
    original_function = getattr(target, function_name)

    def call_then_send_request(*args, **kwargs):
        setattr(target, function_name, original_function)
        result = original_function(*args, **kwargs)
        send_request().raise_for_status()
        return result

    with patch.object(target, function_name, side_effect=call_then_send_request) as spy:
        yield
    spy.assert_called_once()


def pull_until_done(client, futures):
    session_ids, cursor, is_last_pull = [], None, False
    while not is_last_pull:
        is_last_pull = all(future.done() for future in futures)
        page = pull_page(client, cursor)
        session_ids += [session["id"] for session in page["sessions"]]
        cursor = page["cursor"]
    return session_ids


def test_reader_receives_each_session_once_under_concurrent_pushes(client, club):
    # Unequal sizes make the transactions finish in a different order than they start.
    sessions = [build_session(club, shot_count=shot_count) for shot_count in [100, 1, 1, 1] * 10]

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        received_ids = pull_until_done(client, [executor.submit(push_sessions, client, session) for session in sessions])

    assert sorted(received_ids) == sorted(session["id"] for session in sessions)


def test_pull_reads_one_snapshot(client, club):
    session = build_session(club)
    push_sessions(client, session)

    with interleave_request(pull, "find_changed_sessions", lambda: delete_sessions(client, session)):
        page = pull_page(client)

    assert page["sessions"] == [session]


def test_concurrent_pushes_of_one_session_all_succeed(client, club):
    session = build_session(club, shot_count=30)

    assert count_statuses(lambda: push_sessions(client, session)) == {200: 8}


def test_concurrent_sign_ups_create_one_account(anonymous_client):
    assert count_statuses(lambda: sign_up(anonymous_client)) == {200: 1, 409: 7}


def test_concurrent_first_google_sign_ins_all_succeed(anonymous_client):
    assert count_statuses(lambda: sign_in_with_google(anonymous_client)) == {200: 8}


def test_concurrent_password_guesses_cannot_exceed_the_limit(client):
    assert count_statuses(lambda: sign_in(client, password="incorrect"), request_count=20) == {401: 10, 429: 10}


def test_concurrent_resets_redeem_a_code_once(client, mailer):
    request_reset(client)

    assert count_statuses(lambda: confirm_reset(client, mailer.get_last_reset_code())) == {200: 1, 422: 7}


def test_sign_in_fails_when_a_reset_commits_during_password_verification(client, context, mailer):
    request_reset(client)

    with interleave_request(
        context.password_hasher, "verify_password", lambda: confirm_reset(client, mailer.get_last_reset_code())
    ):
        response = sign_in(client)

    assert get_error(response) == (401, "invalid_credentials")


def test_push_fails_when_the_account_is_deleted_after_token_verification(client, club):
    with interleave_request(tokens, "verify_access_token", lambda: client.delete("/account")):
        response = push_sessions(client, build_session(club))

    assert get_error(response) == (401, "account_deleted")
