"""Runs the real mailer against an aiosmtpd server on loopback."""

import asyncio
import email
import email.policy
import ssl
from dataclasses import replace
from functools import partial

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from chipmark_api.config import SmtpSettings
from chipmark_api.enums import Language
from chipmark_api.services.mailer import SmtpMailer
from chipmark_api.services.reset_mail import build_reset_mail
from dev.ports import LOOPBACK_HOST

RESET_CODE = "01234567"
MAIL = build_reset_mail(recipient="golfer@example.com", language=Language.EN, reset_code=RESET_CODE)


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):
        self.envelopes.append(envelope)
        return "250 OK"


def deliver_mail(mail, *, server_options=None, implicit_tls_context=None, **settings_overrides):
    """Starts an SMTP server, sends mail to it, and returns the envelopes that it accepted."""
    handler = RecordingHandler()
    create_protocol = partial(SMTP, handler, hostname="localhost", enable_SMTPUTF8=True, **server_options or {})

    # Both ends share one event loop. With a threaded server, either loop can close before the TLS shutdown has finished.
    async def serve_and_send():
        loop = asyncio.get_running_loop()
        async with await loop.create_server(create_protocol, LOOPBACK_HOST, 0, ssl=implicit_tls_context) as server:
            host, port = server.sockets[0].getsockname()
            settings = SmtpSettings(host=host, port=port, sender="no-reply@example.com", **settings_overrides)
            await SmtpMailer(settings).send_mail(mail)

    asyncio.run(serve_and_send())
    return handler.envelopes


def authenticate_client(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"chipmark", b"smtp password"), handled=False)


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)
    return tls_context


@pytest.mark.parametrize("recipient", ["golfer@example.com", "golfer's+tag@example.com", "żelazo@example.com"])
def test_mailer_addresses_the_envelope(recipient):
    [envelope] = deliver_mail(replace(MAIL, recipient=recipient), security="none")

    assert (envelope.mail_from, envelope.rcpt_tos) == ("no-reply@example.com", [recipient])


@pytest.mark.parametrize("language", list(Language))
def test_reset_mail_arrives_with_its_text_unchanged(language):
    mail = build_reset_mail(recipient="golfer@example.com", language=language, reset_code=RESET_CODE)

    [envelope] = deliver_mail(mail, security="none")

    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (message["Subject"], message.get_content().splitlines()) == (mail.subject, mail.body.splitlines())


def test_mailer_authenticates_after_starttls(tls_context):
    server_options = {
        "tls_context": tls_context,
        "require_starttls": True,
        "auth_required": True,
        "authenticator": authenticate_client,
    }

    assert len(deliver_mail(MAIL, server_options=server_options, username="chipmark", password="smtp password")) == 1


def test_mailer_supports_implicit_tls(tls_context):
    assert len(deliver_mail(MAIL, implicit_tls_context=tls_context, security="tls")) == 1


def test_mailer_refuses_a_server_without_starttls_by_default():
    assert deliver_mail(MAIL) == []


def test_delivery_failure_is_logged_without_the_reset_code(caplog):
    deliver_mail(MAIL, server_options={"data_size_limit": 10}, security="none")

    assert "SMTP delivery through 127.0.0.1" in caplog.text
    assert RESET_CODE not in caplog.text
