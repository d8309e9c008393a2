import re

import pytest
from pydantic import SecretStr

from tests.api_requests import authorize, confirm_reset, get_error, request_reset, sign_in, sign_in_with_google
from tests.factories import NEW_PASSWORD, PASSWORD


@pytest.fixture
def reset_code(client, mailer):
    request_reset(client)
    return mailer.get_last_reset_code()


def confirm_incorrect_codes(client, reset_code, *, attempt_count):
    incorrect_code = f"{(int(reset_code) + 1) % 10**8:08d}"
    return [confirm_reset(client, incorrect_code) for _ in range(attempt_count)]


@pytest.mark.parametrize("email", ["golfer@example.com", "unknown@example.com"])
def test_reset_request_replies_202_whether_or_not_the_account_exists(client, email):
    response = request_reset(client, email=email)

    assert (response.status_code, response.content) == (202, b"")


def test_reset_request_mails_only_a_registered_email(client, mailer):
    request_reset(client, email="unknown@example.com")
    request_reset(client, email=" Golfer@example.com")

    assert [mail.recipient for mail in mailer.sent_mails] == ["golfer@example.com"]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", "valid for 15 minutes"),
        ("pl", "ważny przez 15 minut"),
        ("de", "15 Minuten gültig"),
        ("fr", "valable 15 minutes"),
        ("es", "caduca en 15 minutos"),
        ("cs", "platí 15 minut"),
    ],
)
def test_reset_mail_is_in_the_requested_language(client, mailer, language, expected_text):
    request_reset(client, language=language)

    assert expected_text in mailer.sent_mails[0].body


def test_reset_request_rejects_an_email_that_decodes_to_another_address(client):
    assert get_error(request_reset(client, email="=?utf-8?q?golfer?=@example.com")) == (422, "invalid_email")


def test_reset_code_has_8_digits(reset_code):
    assert re.fullmatch(r"[0-9]{8}", reset_code)


def test_reset_code_is_not_stored_in_plain_text(reset_code, execute_sql):
    [stored_row] = execute_sql("SELECT reset_codes::text FROM reset_codes")

    assert reset_code not in stored_row


def test_reset_code_hash_depends_on_the_signing_key(client, reset_code, settings):
    settings.jwt_signing_key = SecretStr("k" * 32)

    assert get_error(confirm_reset(client, reset_code)) == (422, "invalid_reset_code")


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_reset_replaces_the_password(client, reset_code, password, expected_status):
    confirm_reset(client, reset_code, password=NEW_PASSWORD)

    assert sign_in(client, password=password).status_code == expected_status


def test_reset_returns_a_valid_token(anonymous_client, reset_code):
    client = authorize(anonymous_client, confirm_reset(anonymous_client, reset_code))

    assert client.get("/sync").status_code == 200


def test_reset_revokes_earlier_tokens(client, reset_code):
    confirm_reset(client, reset_code)

    assert get_error(client.get("/sync")) == (401, "invalid_token")


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\N{NO-BREAK SPACE}{}"])
def test_reset_accepts_a_code_with_separators(client, reset_code, template):
    assert confirm_reset(client, template.format(reset_code[:4], reset_code[4:])).status_code == 200


@pytest.mark.parametrize("malformed_code", ["", "1234567", "abcdefgh", "1234567\ud800"])
def test_reset_rejects_a_malformed_code(client, malformed_code):
    assert get_error(confirm_reset(client, malformed_code)) == (422, "invalid_reset_code")


def test_reset_rejects_an_incorrect_code(client, reset_code):
    [response] = confirm_incorrect_codes(client, reset_code, attempt_count=1)

    assert get_error(response) == (422, "invalid_reset_code")


def test_reset_rejects_an_unknown_email_as_an_incorrect_code(client, reset_code):
    assert get_error(confirm_reset(client, reset_code, email="unknown@example.com")) == (422, "invalid_reset_code")


def test_reset_code_stays_valid_after_a_rejected_password(client, reset_code):
    confirm_reset(client, reset_code, password="short")

    assert confirm_reset(client, reset_code).status_code == 200


def test_reset_code_works_once(client, reset_code):
    confirm_reset(client, reset_code)

    assert get_error(confirm_reset(client, reset_code)) == (422, "invalid_reset_code")


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_reset_code_allows_5_attempts(client, reset_code, failed_attempt_count, expected_status):
    confirm_incorrect_codes(client, reset_code, attempt_count=failed_attempt_count)

    assert confirm_reset(client, reset_code).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 422)])
def test_reset_code_expires_after_15_minutes(client, reset_code, execute_sql, age_minutes, expected_status):
    execute_sql(f"UPDATE reset_codes SET expires_at = expires_at - interval '{age_minutes} minutes'")

    assert confirm_reset(client, reset_code).status_code == expected_status


def test_new_reset_code_invalidates_the_earlier_one(client, reset_code):
    request_reset(client)

    assert get_error(confirm_reset(client, reset_code)) == (422, "invalid_reset_code")


def test_new_reset_code_has_its_own_attempts(client, mailer, reset_code):
    confirm_incorrect_codes(client, reset_code, attempt_count=5)
    request_reset(client)

    assert confirm_reset(client, mailer.get_last_reset_code()).status_code == 200


def test_reset_gives_a_google_account_a_password(anonymous_client, mailer):
    email = sign_in_with_google(anonymous_client).json()["email"]
    request_reset(anonymous_client, email=email)

    confirm_reset(anonymous_client, mailer.get_last_reset_code(), email=email)

    assert sign_in(anonymous_client, email=email, password=NEW_PASSWORD).status_code == 200
