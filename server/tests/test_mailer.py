import socket
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller

from app.services.mailer import Mail, SmtpMailer

MAIL = Mail(to="ada@example.com", subject="Grüße", body="Code:\n\n12345678\n")


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@pytest.fixture
def deliver_mail(settings):
    """Returns a function that sends a mail to a local SMTP server and returns what arrived."""

    def deliver(mail=MAIL, *, smtp_security="starttls", **server_options):
        inbox, port = Inbox(), find_free_port()
        controller = Controller(inbox, "127.0.0.1", port, ready_timeout=60, **server_options)
        overrides = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": smtp_security}

        with ExitStack() as stack:
            controller.start()
            stack.callback(controller.stop)
            SmtpMailer(settings.model_copy(update=overrides)).send(mail)
        return inbox.messages

    return deliver


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def server_context(authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_authority(authority, tmp_path, monkeypatch):
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))


@pytest.fixture
def remote_host(monkeypatch):
    monkeypatch.setattr("app.services.mailer.is_loopback_host", lambda host: False)


def test_mail_reaches_a_loopback_server_without_tls(deliver_mail):
    [message] = deliver_mail()

    assert (message["To"], message["Subject"]) == (MAIL.to, MAIL.subject)
    assert message.get_content().splitlines() == MAIL.body.splitlines()


def test_international_domain_needs_no_smtputf8(deliver_mail):
    mail = Mail(to="ada@bücher.example.com", subject="Hi", body="")

    [message] = deliver_mail(mail, enable_SMTPUTF8=False)

    assert message["To"] == "ada@xn--bcher-kva.example.com"


def test_line_break_in_a_subject_adds_no_header(deliver_mail):
    [message] = deliver_mail(Mail(to=MAIL.to, subject="Hi\r\nCc: eve@example.com", body=""))

    assert message["Subject"] == "Hi Cc: eve@example.com"
    assert message["Cc"] is None


@pytest.mark.usefixtures("remote_host", "trusted_authority")
def test_remote_server_is_reached_through_starttls(deliver_mail, server_context):
    assert len(deliver_mail(tls_context=server_context, require_starttls=True)) == 1


@pytest.mark.usefixtures("trusted_authority")
def test_implicit_tls_is_supported(deliver_mail, server_context):
    assert len(deliver_mail(smtp_security="tls", ssl_context=server_context)) == 1


@pytest.mark.usefixtures("remote_host")
def test_remote_server_without_starttls_receives_nothing(deliver_mail, caplog):
    assert deliver_mail() == []
    assert "Mail delivery through SMTP_HOST=127.0.0.1 failed" in caplog.text


@pytest.mark.usefixtures("remote_host")
def test_remote_server_with_an_untrusted_certificate_receives_nothing(deliver_mail, server_context):
    assert deliver_mail(tls_context=server_context) == []
