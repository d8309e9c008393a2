"""Runs the real verifier, with a generated signing key and a stub transport in place of Google's certificate endpoint."""

import base64
import json
import time
from unittest.mock import Mock

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth.exceptions import TransportError

from chipmark_api.services.google_verifier import GoogleIdTokenVerifier
from dev.fakes import DEV_GOOGLE_ID_TOKEN
from tests.api_requests import authorize, confirm_reset, get_error, request_reset, sign_in, sign_in_with_google, sign_up
from tests.factories import EMAIL


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


PRIVATE_KEY = generate_private_key()


def build_id_token(*, private_key=PRIVATE_KEY, age_s=0, **overrides):
    issued_at = int(time.time()) - age_s
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "ios-client",
        "sub": "1001",
        "email": EMAIL,
        "email_verified": True,
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(claims | overrides, jwt.Key.load(private_key, "RS256"), headers={"kid": "test-key"})


@pytest.fixture
def transport():
    public_key = PRIVATE_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
    return Mock(return_value=Mock(status=200, data=json.dumps({"test-key": public_key}).encode()))


@pytest.fixture
def google_verifier(transport):
    return GoogleIdTokenVerifier(client_ids=["ios-client", "android-client"], transport=transport)


@pytest.mark.parametrize("client_id", ["ios-client", "android-client"])
def test_google_sign_in_accepts_each_client_id(anonymous_client, client_id):
    client = authorize(anonymous_client, sign_in_with_google(anonymous_client, build_id_token(aud=client_id)))

    assert client.get("/sync").status_code == 200


def test_google_sign_in_identifies_the_account_by_subject(anonymous_client):
    profile = sign_in_with_google(anonymous_client, build_id_token()).json()["profile"]

    response = sign_in_with_google(anonymous_client, build_id_token(email="renamed@example.com"))

    assert response.json()["profile"] == profile


def test_google_sign_in_tolerates_clock_skew(anonymous_client):
    assert sign_in_with_google(anonymous_client, build_id_token(age_s=-8)).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"age_s": 3660}, id="expired"),
        pytest.param({"email_verified": False}, id="unverified email"),
        pytest.param({"private_key": generate_private_key()}, id="wrong signing key"),
    ],
)
def test_google_sign_in_rejects_an_invalid_token(anonymous_client, overrides):
    assert get_error(sign_in_with_google(anonymous_client, build_id_token(**overrides))) == (401, "invalid_google_token")


@pytest.mark.parametrize(
    "id_token", [DEV_GOOGLE_ID_TOKEN, "a.b.c", pytest.param(f"{base64.b64encode(b'[' * 3000).decode()}..", id="nested header")]
)
def test_google_sign_in_rejects_a_malformed_token(anonymous_client, id_token):
    assert get_error(sign_in_with_google(anonymous_client, id_token)) == (401, "invalid_google_token")


def test_google_sign_in_rejects_every_token_without_client_ids(anonymous_client, google_verifier):
    google_verifier.client_ids.clear()

    assert get_error(sign_in_with_google(anonymous_client, build_id_token())) == (401, "invalid_google_token")


def test_google_sign_in_replies_503_when_the_certificates_are_unreachable(anonymous_client, transport):
    transport.side_effect = TransportError("connection timed out")

    assert get_error(sign_in_with_google(anonymous_client, build_id_token())) == (503, "google_unavailable")


def test_google_sign_in_does_not_link_a_password_account(anonymous_client):
    sign_up(anonymous_client, email="golfer@example.com")

    response = sign_in_with_google(anonymous_client, build_id_token(email="Golfer@example.com"))

    assert get_error(response) == (409, "password_account_exists")


def test_google_sign_in_rejects_the_email_of_another_subject(anonymous_client):
    sign_in_with_google(anonymous_client, build_id_token(sub="1001"))

    assert get_error(sign_in_with_google(anonymous_client, build_id_token(sub="1002"))) == (409, "email_taken")


def test_google_sign_in_still_works_after_a_password_reset(anonymous_client, mailer):
    sign_in_with_google(anonymous_client, build_id_token())
    request_reset(anonymous_client)
    confirm_reset(anonymous_client, mailer.get_last_reset_code()).raise_for_status()

    assert sign_in_with_google(anonymous_client, build_id_token()).status_code == 200


def test_sign_up_rejects_the_email_of_a_google_account(anonymous_client):
    sign_in_with_google(anonymous_client, build_id_token())

    assert get_error(sign_up(anonymous_client)) == (409, "email_taken")


def test_password_sign_in_rejects_a_google_account(anonymous_client):
    sign_in_with_google(anonymous_client, build_id_token()).raise_for_status()

    assert get_error(sign_in(anonymous_client, password="")) == (401, "invalid_credentials")
