import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from curbsight.schemas import CamelModel
from curbsight.users.models import MAX_EMAIL_LENGTH

# Longer than a code, so that a mistyped code is reported as wrong rather than as malformed.
MAX_CODE_INPUT_LENGTH = 32
# Zero-width spaces and direction marks, which phones add to copied text.
FORMAT_CATEGORY = "Cf"


def _normalize_email(value: object) -> object:
    if not isinstance(value, str):
        return value
    visible_characters = (
        character for character in value if unicodedata.category(character) != FORMAT_CATEGORY
    )
    return "".join(visible_characters).strip().lower()


def _reject_encoded_word(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError("must not contain an encoded word")
    return email


EmailAddress = Annotated[
    EmailStr,
    Field(max_length=MAX_EMAIL_LENGTH),
    BeforeValidator(_normalize_email),
    AfterValidator(_reject_encoded_word),
]


class CodeRequest(CamelModel):
    email: EmailAddress


class CodeVerification(CamelModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(max_length=MAX_CODE_INPUT_LENGTH)]


class SessionToken(CamelModel):
    token: str
