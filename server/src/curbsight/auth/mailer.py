"""Delivers sign-in codes."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from curbsight.auth.codes import CODE_LIFETIME
from curbsight.config import SmtpSettings
from curbsight.errors import ApiError, ErrorCode

SMTP_TIMEOUT_SECONDS = 10


class Mailer(Protocol):
    async def send_code(self, email: str, code: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_code(self, email: str, code: str) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                _build_message(settings.sender, email, code),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPException as error:
            # The message is logged, and the error's own text can quote the recipient.
            message = f"SMTP delivery failed with {type(error).__name__}. Retry the request."
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from None


def _build_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = f"{code} is your Curbsight code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Your Curbsight sign-in code is {code}.\n\n"
        f"It works once, within {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
        "If you didn't ask for it, you can ignore this e-mail.\n"
    )
    return message
