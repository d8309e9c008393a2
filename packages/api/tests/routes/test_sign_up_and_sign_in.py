from unittest.mock import patch

import bcrypt
import pytest

from tests.api_requests import authorize, get_error, pull_page, sign_in, sign_up
from tests.factories import PASSWORD


def test_sign_up_returns_a_default_profile(anonymous_client):
    profile = sign_up(anonymous_client).json()["profile"]

    assert (profile["weekly_goal"], profile["language"], profile["wiped_at"]) == (3, None, None)


def test_sign_up_returns_a_token_for_an_empty_account(anonymous_client):
    client = authorize(anonymous_client, sign_up(anonymous_client))

    page = pull_page(client)

    assert (page["clubs"], page["sessions"], page["has_more"]) == ([], [], False)


def test_sign_up_trims_and_lowercases_the_email(anonymous_client):
    response = sign_up(anonymous_client, email="  Golfer@Example.COM ")

    assert response.json()["email"] == "golfer@example.com"


def test_sign_up_rejects_a_registered_email_in_any_case(anonymous_client):
    sign_up(anonymous_client, email="golfer@example.com")

    response = sign_up(anonymous_client, email="GOLFER@example.com")

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    "email",
    ["", "golfer", "golfer@", "a b@example.com", "a@example.com\r\nBcc: b@example.com", "\0@example.com", "\ud800@example.com"],
)
def test_sign_up_rejects_a_malformed_email(anonymous_client, email):
    assert get_error(sign_up(anonymous_client, email=email)) == (422, "invalid_email")


@pytest.mark.parametrize(("length", "expected_status"), [(7, 422), (8, 200), (128, 200), (129, 422)])
def test_sign_up_requires_a_password_of_8_to_128_characters(anonymous_client, length, expected_status):
    assert sign_up(anonymous_client, password="ż" * length).status_code == expected_status


@pytest.mark.parametrize("character", ["\0", "\ud800"])
def test_sign_up_rejects_a_password_with_a_nul_or_a_lone_surrogate(anonymous_client, character):
    assert get_error(sign_up(anonymous_client, password=PASSWORD + character)) == (422, "invalid_request")


def test_sign_up_stores_a_bcrypt_sha256_hash(anonymous_client, execute_sql):
    sign_up(anonymous_client)

    [password_hash] = execute_sql("SELECT password_hash FROM accounts")

    assert password_hash.startswith("$bcrypt-sha256$")


def test_sign_in_returns_the_profile_from_sign_up(anonymous_client):
    profile = sign_up(anonymous_client).json()["profile"]

    assert sign_in(anonymous_client).json()["profile"] == profile


def test_sign_in_ignores_case_and_surrounding_spaces_in_the_email(client):
    assert sign_in(client, email=" GOLFER@example.com ").status_code == 200


@pytest.mark.parametrize("password", ["incorrect password", "short", "", PASSWORD + " "])
def test_sign_in_rejects_an_incorrect_password(client, password):
    assert get_error(sign_in(client, password=password)) == (401, "invalid_credentials")


def test_sign_in_gives_the_same_reply_for_an_unknown_email_and_an_incorrect_password(client):
    assert sign_in(client, email="unknown@example.com").json() == sign_in(client, password="incorrect").json()


def test_sign_in_with_an_unknown_email_costs_one_hash_check(anonymous_client):
    # The first call also creates passlib's dummy hash.
    sign_in(anonymous_client)

    with patch.object(bcrypt, "hashpw", wraps=bcrypt.hashpw) as hash_spy:
        sign_in(anonymous_client)

    assert hash_spy.call_count == 1


def test_sign_in_compares_the_password_beyond_72_bytes(anonymous_client):
    sign_up(anonymous_client, password="x" * 127 + "a")

    assert sign_in(anonymous_client, password="x" * 127 + "b").status_code == 401


def test_sign_in_accepts_a_password_with_decomposed_accents(anonymous_client):
    sign_up(anonymous_client, password="contrase\N{LATIN SMALL LETTER N WITH TILDE}a")

    assert sign_in(anonymous_client, password="contrasen\N{COMBINING TILDE}a").status_code == 200
