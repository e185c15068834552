import re
import ssl
from contextlib import contextmanager
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from curbsight.auth.mailer import SmtpMailer
from curbsight.config import SmtpSettings
from tests.support.responses import get_error
from tests.support.servers import LOOPBACK_HOST, find_free_port

EMAIL = "driver@example.org"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.envelopes.append(envelope)
        return "250 OK"


class RejectingHandler:
    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802
        return f"550 No mailbox for {address}"


@contextmanager
def run_smtp_server(smtp_settings, handler_class=RecordingHandler, **options):
    controller = Controller(handler_class(), smtp_settings.host, smtp_settings.port, **options)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()


def request_code(client):
    return client.post("/auth/code", json={"email": EMAIL})


@pytest.fixture
def smtp_settings():
    return SmtpSettings(host=LOOPBACK_HOST, port=find_free_port(), security="none")


@pytest.fixture
def mailer(smtp_settings):
    return SmtpMailer(smtp_settings)


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


def test_code_in_the_delivered_message_signs_in(client, smtp_settings):
    with run_smtp_server(smtp_settings) as handler:
        request_code(client)
    message = message_from_bytes(handler.envelopes[0].content, policy=policy.default)
    code = re.search(r"\d{6}", message.get_content())[0]

    response = client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.status_code == 200


def test_message_goes_to_the_requested_address_only(client, smtp_settings):
    with run_smtp_server(smtp_settings) as handler:
        request_code(client)

    assert [envelope.rcpt_tos for envelope in handler.envelopes] == [[EMAIL]]


def test_mailer_logs_in_after_starttls(client, smtp_settings, tls_context):
    smtp_settings.security = "starttls"
    smtp_settings.username = "mailer"
    smtp_settings.password = SecretStr("secret")

    def check_login(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"mailer", b"secret"))

    with run_smtp_server(
        smtp_settings, tls_context=tls_context, authenticator=check_login, auth_required=True
    ) as handler:
        request_code(client)

    assert len(handler.envelopes) == 1


def test_mailer_connects_with_implicit_tls(client, smtp_settings, tls_context):
    smtp_settings.security = "tls"

    with run_smtp_server(smtp_settings, ssl_context=tls_context) as handler:
        request_code(client)

    assert len(handler.envelopes) == 1


def test_starttls_never_falls_back_to_plain_text(client, smtp_settings):
    smtp_settings.security = "starttls"

    with run_smtp_server(smtp_settings) as handler:
        response = request_code(client)

    assert response.status_code == 503
    assert handler.envelopes == []


def test_stopped_smtp_server_gives_a_retryable_error(client, smtp_settings):
    response = request_code(client)
    with run_smtp_server(smtp_settings):
        retry_response = request_code(client)

    assert get_error(response) == (503, "service_unavailable", None)
    assert retry_response.status_code == 204


def test_rejected_recipient_is_logged_without_the_address(client, smtp_settings, caplog):
    with run_smtp_server(smtp_settings, RejectingHandler):
        request_code(client)

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text
