import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from chipmark_api.main import create_production_app
from chipmark_api.services.google_verifier import GoogleIdTokenVerifier
from chipmark_api.services.mailer import SmtpMailer


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SIGNING_KEY", "k" * 32)
    monkeypatch.setenv("SMTP_HOST", "smtp.invalid")
    monkeypatch.setenv("SMTP_SENDER", "no-reply@example.com")
    monkeypatch.delenv("GOOGLE_CLIENT_IDS", raising=False)


def test_production_app_starts_from_the_environment():
    with TestClient(create_production_app()) as client:
        assert client.get("/health").status_code == 200


def test_production_app_uses_the_real_mailer_and_verifier():
    context = create_production_app().state.context

    assert (type(context.mailer), type(context.google_verifier)) == (SmtpMailer, GoogleIdTokenVerifier)


def test_production_app_sends_no_cors_header():
    with TestClient(create_production_app()) as client:
        assert "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": "http://localhost:8081"}).headers


def test_google_client_ids_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "ios-client, android-client,")

    assert create_production_app().state.context.google_verifier.client_ids == ["ios-client", "android-client"]


@pytest.mark.parametrize("variable_name", ["DATABASE_URL", "JWT_SIGNING_KEY", "SMTP_HOST", "SMTP_SENDER"])
def test_production_app_requires_the_setting(monkeypatch, variable_name):
    monkeypatch.delenv(variable_name)

    with pytest.raises(ValidationError, match="Field required"):
        create_production_app()


def test_production_app_rejects_a_signing_key_below_32_bytes(monkeypatch):
    monkeypatch.setenv("JWT_SIGNING_KEY", "k" * 31)

    with pytest.raises(ValidationError, match="JWT_SIGNING_KEY must have at least 32 bytes"):
        create_production_app()


def test_settings_error_does_not_contain_the_signing_key(monkeypatch):
    monkeypatch.setenv("JWT_SIGNING_KEY", "short-secret")

    with pytest.raises(ValidationError) as error_info:
        create_production_app()

    assert "short-secret" not in str(error_info.value)
