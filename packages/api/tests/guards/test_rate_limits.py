import pytest
from fastapi.testclient import TestClient

from chipmark_api.main import create_app
from tests.api_requests import get_error, request_reset, sign_in, sign_in_with_google, sign_up

OTHER_ADDRESS = ("192.0.2.1", 50000)
EXPIRING_TABLE_NAMES = ["rate_limit_counters", "reset_codes", "access_tokens"]


def fail_sign_in(client, *, attempt_count):
    return [sign_in(client, password="incorrect").status_code for _ in range(attempt_count)]


def test_sign_in_is_limited_after_10_failures(client):
    assert fail_sign_in(client, attempt_count=11) == [401] * 10 + [429]


def test_sign_in_limit_also_blocks_the_correct_password(client):
    fail_sign_in(client, attempt_count=10)

    assert get_error(sign_in(client)) == (429, "rate_limited")


def test_sign_in_limit_is_per_client_address(client, app):
    fail_sign_in(client, attempt_count=10)

    assert sign_in(TestClient(app, client=OTHER_ADDRESS)).status_code == 200


def test_sign_in_limit_is_per_email(client):
    fail_sign_in(client, attempt_count=10)

    assert sign_in(client, email="unknown@example.com").status_code == 401


def test_successful_sign_ins_are_not_limited(client):
    assert [sign_in(client).status_code for _ in range(11)] == [200] * 11


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 429), (15, 200)])
def test_sign_in_limit_ends_after_15_minutes(client, execute_sql, age_minutes, expected_status):
    fail_sign_in(client, attempt_count=10)
    execute_sql(f"UPDATE rate_limit_counters SET expires_at = expires_at - interval '{age_minutes} minutes'")

    assert sign_in(client).status_code == expected_status


def test_sign_in_limit_holds_across_workers(client, settings, mailer, google_verifier):
    fail_sign_in(client, attempt_count=10)

    with TestClient(create_app(settings=settings, mailer=mailer, google_verifier=google_verifier)) as second_worker_client:
        assert sign_in(second_worker_client).status_code == 429


@pytest.mark.parametrize("email", ["golfer@example.com", "unknown@example.com"])
def test_reset_requests_are_limited_to_5_per_email(client, email):
    assert [request_reset(client, email=email).status_code for _ in range(6)] == [202] * 5 + [429]


def test_retry_after_is_the_remainder_of_the_window(client):
    responses = [request_reset(client) for _ in range(6)]

    assert int(responses[-1].headers["Retry-After"]) == pytest.approx(3600, abs=60)


def test_auth_routes_share_one_limit_per_client_address(anonymous_client, settings):
    settings.auth_requests_per_address = 3

    responses = [send_request(anonymous_client) for send_request in (sign_up, request_reset, sign_in_with_google, sign_in)]

    assert [response.status_code for response in responses] == [200, 202, 200, 429]


def test_address_limit_restarts_after_its_window(client, settings, execute_sql):
    settings.auth_requests_per_address = 1
    execute_sql("UPDATE rate_limit_counters SET expires_at = expires_at - interval '15 minutes'")

    assert [sign_in(client).status_code for _ in range(2)] == [200, 429]


def test_address_limit_does_not_apply_to_sync(client, settings):
    settings.auth_requests_per_address = 1

    assert client.get("/sync").status_code == 200


@pytest.mark.parametrize("table_name", EXPIRING_TABLE_NAMES)
def test_auth_request_deletes_expired_rows(client, execute_sql, table_name):
    request_reset(client)
    execute_sql(f"UPDATE {table_name} SET expires_at = now()")

    sign_in(client)

    assert execute_sql(f"SELECT count(*) FROM {table_name} WHERE expires_at <= now()") == [0]
