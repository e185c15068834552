"""Delivers sign-in codes."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from curbsight.auth.codes import CODE_LIFETIME
from curbsight.config import SmtpSettings
from curbsight.errors import ApiError, ErrorCode, InvalidFieldError

SMTP_TIMEOUT_SECONDS = 10
# RFC 3463 status codes: unknown mailbox, unknown domain, invalid address syntax.
INVALID_RECIPIENT_STATUSES = ("5.1.1", "5.1.2", "5.1.3")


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
            if _is_invalid_recipient_error(error):
                raise InvalidFieldError("email", "must be an existing mailbox") from None
            # The message is logged, and the error's own text can quote the recipient.
            message = f"SMTP delivery failed with {type(error).__name__}. Retry the request."
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from None


def _is_invalid_recipient_error(error: aiosmtplib.SMTPException) -> bool:
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        refusal.message.startswith(INVALID_RECIPIENT_STATUSES) for refusal in error.recipients
    )


def _build_message(sender: str, recipient: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    # A relay without SMTPUTF8 accepts an internationalized domain only in its ASCII form.
    message["To"] = validate_email(recipient, check_deliverability=False).ascii_email or recipient
    message["Subject"] = f"{code} is your Curbsight code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(
        f"Your Curbsight sign-in code is {code}.\n\n"
        f"It works once, within {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
        "If you didn't ask for it, you can ignore this e-mail.\n"
    )
    return message
