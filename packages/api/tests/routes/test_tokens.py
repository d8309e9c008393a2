import time

import jwt
import pytest

from tests.api_requests import authorize, get_error, sign_in, sign_up
from tests.factories import SIGNING_KEY, generate_id

SERVER_KEY = jwt.Key.load(SIGNING_KEY, "HS256")
PROTECTED_ROUTES = [
    ("GET", "/sync"),
    ("POST", "/sync"),
    ("GET", "/export"),
    ("POST", "/data/wipe"),
    ("POST", "/auth/signout"),
    ("DELETE", "/account"),
]


@pytest.fixture
def claims(anonymous_client):
    return jwt.decode(sign_up(anonymous_client).json()["access_token"], SERVER_KEY)


def pull_with_claims(client, claims, *, key=SERVER_KEY, algorithm="HS256"):
    return client.get("/sync", headers={"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"})


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_route_requires_a_token(anonymous_client, method, path):
    assert get_error(anonymous_client.request(method, path)) == (401, "invalid_token")


def test_token_expires_after_180_days(claims):
    assert round((claims["exp"] - time.time()) / 86_400) == 180


def test_token_with_unchanged_claims_is_accepted(anonymous_client, claims):
    assert pull_with_claims(anonymous_client, claims).status_code == 200


def test_expired_token_is_rejected(anonymous_client, claims):
    response = pull_with_claims(anonymous_client, claims | {"exp": int(time.time()) - 1})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("claim_name", ["exp", "sub", "jti"])
def test_token_without_a_required_claim_is_rejected(anonymous_client, claims, claim_name):
    del claims[claim_name]

    assert get_error(pull_with_claims(anonymous_client, claims)) == (401, "invalid_token")


@pytest.mark.parametrize("token_id", [generate_id(), "1"], ids=["UUID", "not a UUID"])
def test_token_with_an_unknown_jti_is_rejected(anonymous_client, claims, token_id):
    assert get_error(pull_with_claims(anonymous_client, claims | {"jti": token_id})) == (401, "invalid_token")


def test_token_signed_with_another_key_is_rejected(anonymous_client, claims):
    assert get_error(pull_with_claims(anonymous_client, claims, key=jwt.Key.load("k" * 32, "HS256"))) == (401, "invalid_token")


def test_unsigned_token_is_rejected(anonymous_client, claims):
    assert get_error(pull_with_claims(anonymous_client, claims, key=None, algorithm="none")) == (401, "invalid_token")


def test_sign_out_replies_204(client):
    assert client.post("/auth/signout").status_code == 204


def test_sign_out_revokes_the_token(client):
    client.post("/auth/signout")

    assert get_error(client.get("/sync")) == (401, "invalid_token")


def test_sign_out_keeps_the_other_tokens_of_the_account(client, anonymous_client):
    second_client = authorize(anonymous_client, sign_in(anonymous_client))

    client.post("/auth/signout")

    assert second_client.get("/sync").status_code == 200
