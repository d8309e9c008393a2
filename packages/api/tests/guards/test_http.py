import json
import logging
from unittest.mock import patch

import anyio
import httpx2
import pytest
from fastapi.testclient import TestClient

from tests.api_requests import authorize, confirm_reset, get_error, post_content, push_sessions, request_reset, sign_in, sign_up
from tests.factories import NEW_PASSWORD, PASSWORD, build_session

TWO_MEBIBYTES = 2_097_152
EMPTY_PUSH = json.dumps({"expected_wiped_at": None, "changes": []})


def test_body_of_2_mebibytes_is_accepted(client):
    assert post_content(client, "/sync", EMPTY_PUSH.ljust(TWO_MEBIBYTES)).status_code == 200


def test_body_above_2_mebibytes_is_rejected(client):
    assert get_error(post_content(client, "/sync", EMPTY_PUSH.ljust(TWO_MEBIBYTES + 1))) == (413, "request_too_large")


def test_chunked_body_is_rejected_at_the_first_chunk_above_the_limit(app):
    remaining_chunks = [b" " * (TWO_MEBIBYTES // 2)] * 10

    async def stream_chunks():
        while remaining_chunks:
            yield remaining_chunks.pop()

    async_client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://testserver")
    response = anyio.run(post_content, async_client, "/sync", stream_chunks())

    assert (get_error(response), len(remaining_chunks)) == ((413, "request_too_large"), 7)


@pytest.mark.parametrize(
    ("content", "expected_status"),
    [
        pytest.param(b"", 422, id="empty"),
        pytest.param(b'{"changes":', 422, id="truncated"),
        pytest.param(b'"\xff"', 400, id="invalid UTF-8"),
        pytest.param(b"[" * 1_000_000, 400, id="deeply nested"),
    ],
)
def test_malformed_json_is_rejected(client, content, expected_status):
    assert get_error(post_content(client, "/sync", content)) == (expected_status, "invalid_request")


def test_unknown_path_has_the_common_error_body(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"error_code": "invalid_request", "message": "Not Found", "change_index": None}


def test_unexpected_exception_is_reported_without_its_message(app):
    with patch("chipmark_api.services.authentication.sign_up", side_effect=RuntimeError("internal detail")):
        response = sign_up(TestClient(app, raise_server_exceptions=False))

    assert response.json() == {"error_code": "internal_error", "message": "internal server error", "change_index": None}


def test_validation_error_names_the_field_without_its_value(anonymous_client):
    response = sign_up(anonymous_client, password="secret")

    assert response.json()["message"] == "body.password: String should have at least 8 characters"


@pytest.mark.parametrize("path", ["/sync", "/export?format=json", "/export?format=csv"])
def test_large_reply_is_gzipped(client, club, path):
    push_sessions(client, build_session(club, shot_count=30))

    assert client.get(path).headers["Content-Encoding"] == "gzip"


def test_logs_contain_no_password_token_or_reset_code(anonymous_client, mailer, caplog):
    caplog.set_level(logging.INFO)
    caplog.set_level(logging.INFO, logger="sqlalchemy.engine")

    sign_up_response = sign_up(anonymous_client)
    authorize(anonymous_client, sign_up_response).get("/sync")
    sign_in(anonymous_client)
    request_reset(anonymous_client)
    confirm_reset(anonymous_client, mailer.get_last_reset_code())

    secrets = [PASSWORD, NEW_PASSWORD, "$bcrypt-sha256$", sign_up_response.json()["access_token"], mailer.get_last_reset_code()]
    assert "INSERT INTO accounts" in caplog.text
    assert [secret for secret in secrets if secret in caplog.text] == []


@pytest.mark.parametrize("path", ["/sync", "/export?format=csv"])
def test_account_data_is_not_cacheable(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"
