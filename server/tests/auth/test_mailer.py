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
from tests.auth.api import EMAIL, request_code, verify_code
from tests.support.responses import get_error
from tests.support.servers import LOOPBACK_HOST, TIMEOUT_SECONDS, find_free_port


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.envelopes.append(envelope)
        return "250 OK"


class RejectingHandler:
    def __init__(self, reply):
        self._reply = reply

    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802
        return f"{self._reply}: {address}"


@contextmanager
def run_smtp_server(smtp_settings, handler=None, **options):
    controller = Controller(
        handler or RecordingHandler(),
        smtp_settings.host,
        smtp_settings.port,
        ready_timeout=TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()


def extract_code(envelope):
    message = message_from_bytes(envelope.content, policy=policy.default)
    return re.search(r"\d{6}", message.get_content())[0]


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

    assert verify_code(client, extract_code(handler.envelopes[0])).status_code == 200


def test_message_goes_to_the_requested_address_only(client, smtp_settings):
    with run_smtp_server(smtp_settings) as handler:
        request_code(client)

    assert [envelope.rcpt_tos for envelope in handler.envelopes] == [[EMAIL]]


def test_internationalized_domain_needs_no_smtputf8(client, smtp_settings):
    with run_smtp_server(smtp_settings, enable_SMTPUTF8=False) as handler:
        request_code(client, "driver@münchen.example.org")

    assert [envelope.rcpt_tos for envelope in handler.envelopes] == [
        ["driver@xn--mnchen-3ya.example.org"]
    ]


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


def test_stopped_smtp_server_gives_a_retryable_error(client):
    assert get_error(request_code(client)) == (503, "service_unavailable", None)


def test_undelivered_codes_do_not_count_against_the_address_limit(client, smtp_settings):
    for _ in range(5):
        request_code(client)

    with run_smtp_server(smtp_settings):
        assert request_code(client).status_code == 204


def test_undelivered_code_does_not_replace_a_delivered_one(client, smtp_settings):
    with run_smtp_server(smtp_settings) as handler:
        request_code(client)

    request_code(client)

    assert verify_code(client, extract_code(handler.envelopes[0])).status_code == 200


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 5.1.1 Unknown mailbox", (422, "invalid_request", "email")),
        ("550 5.1.2 Unknown domain", (422, "invalid_request", "email")),
        ("550 5.7.1 Relaying denied", (503, "service_unavailable", None)),
    ],
)
def test_only_an_unknown_recipient_is_an_invalid_address(
    client, smtp_settings, reply, expected_error
):
    with run_smtp_server(smtp_settings, RejectingHandler(reply)):
        assert get_error(request_code(client)) == expected_error


def test_rejected_recipient_is_logged_without_the_address(client, smtp_settings, caplog):
    with run_smtp_server(smtp_settings, RejectingHandler("550 5.7.1 Relaying denied")):
        request_code(client)

    assert "SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text
