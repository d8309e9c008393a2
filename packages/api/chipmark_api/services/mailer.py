import logging
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from chipmark_api.config import SmtpSettings

SMTP_TIMEOUT_S = 20

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


@dataclass(frozen=True)
class SmtpMailer:
    settings: SmtpSettings

    async def send_mail(self, mail: Mail) -> None:
        """Logs a delivery failure instead of raising it, because the response has already been sent."""
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=self.settings.host,
                port=self.settings.port,
                username=self.settings.username,
                password=self.settings.password.get_secret_value(),
                use_tls=self.settings.security == "tls",
                start_tls=self.settings.security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery through %s:%d failed: %r", self.settings.host, self.settings.port, error)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = Address("Chipmark", addr_spec=self.settings.sender)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message.set_content(mail.body, cte="quoted-printable")
        return message
