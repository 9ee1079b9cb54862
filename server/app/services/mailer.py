"""Sends plain-text mail."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from email_validator import validate_email

from app.settings import Settings, is_loopback_host

SMTP_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, mail: Mail) -> None:
        """Blocks, and logs a delivery failure instead of raising: run it as a background task."""


def encode_address(address: str) -> str:
    """Puts an international domain in ASCII form, which needs no SMTPUTF8 support."""
    return validate_email(address, check_deliverability=False).ascii_email or address


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send(self, mail: Mail) -> None:
        try:
            with self._open_connection() as connection:
                self._start_session(connection)
                connection.send_message(self._build_message(mail))
        except OSError:
            logger.exception("Mail delivery through SMTP_HOST=%s failed", self._settings.smtp_host)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _start_session(self, connection: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.smtp_security == "starttls" and not is_loopback_host(settings.smtp_host):
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = encode_address(mail.to)
        # A subject can hold user text, and a header cannot hold a line break.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.body, cte="quoted-printable")
        return message
