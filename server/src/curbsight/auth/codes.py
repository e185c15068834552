"""One-time sign-in codes."""

import secrets
from datetime import datetime, timedelta

from passlib.context import CryptContext
from pydantic import SecretStr
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from curbsight.auth.models import SignInCode
from curbsight.errors import ApiError, ErrorCode

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

# Six digits can be brute-forced at any round count, so the hashed value includes the secret key.
_hasher = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__rounds=10_000)


def generate_random_code() -> str:
    return str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)


def save_code(
    session: Session, email: str, code: str, secret_key: SecretStr, now: datetime
) -> None:
    values = {
        "code_hash": _hasher.hash(secret_key.get_secret_value() + code),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode).values(email=email, **values).on_duplicate_key_update(**values)
    )


def consume_code(
    session: Session, email: str, code: str, secret_key: SecretStr, now: datetime
) -> None:
    """Delete the address's code if `code` matches it. Otherwise commit the attempt and raise."""
    saved_code = session.get(SignInCode, email, with_for_update=True)
    if saved_code is None or saved_code.expires_at <= now:
        raise ApiError(ErrorCode.CODE_EXPIRED, "The address has no valid code.", field="code")
    if saved_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"The code is locked after {MAX_ATTEMPT_COUNT} wrong attempts. Request a new one.",
            field="code",
        )
    if not _hasher.verify(secret_key.get_secret_value() + code, saved_code.code_hash):
        saved_code.attempt_count += 1
        session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong.", field="code")
    session.delete(saved_code)
