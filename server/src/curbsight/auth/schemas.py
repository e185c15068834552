from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from curbsight.schemas import CamelModel
from curbsight.users.models import MAX_EMAIL_LENGTH

# Longer than a code, so that a mistyped code is reported as wrong rather than as malformed.
MAX_CODE_INPUT_LENGTH = 32


def _normalize_email(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError("must not contain an encoded word")
    return email.lower()


EmailAddress = Annotated[
    EmailStr, AfterValidator(_normalize_email), Field(max_length=MAX_EMAIL_LENGTH)
]


class CodeRequest(CamelModel):
    email: EmailAddress


class CodeVerification(CamelModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(max_length=MAX_CODE_INPUT_LENGTH)]


class SessionToken(CamelModel):
    token: str
