"""The errors that the API reports, and their HTTP statuses."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

import kombu.exceptions
import sqlalchemy.exc
from pydantic import Field
from redis import RedisError

from curbsight.schemas import CamelModel

# Failures of MySQL, Redis and the photo directory, after which a retry can succeed.
OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
    kombu.exceptions.OperationalError,
    RedisError,
    OSError,
)


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_PHOTO = auto()
    PHOTO_TOO_LARGE = auto()
    REQUEST_TOO_LARGE = auto()
    UNAUTHENTICATED = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    TOO_MANY_ATTEMPTS = auto()
    RATE_LIMITED = auto()
    QUOTA_EXCEEDED = auto()
    TRIAL_ENDED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REMINDER_TOO_LATE = auto()
    INVALID_RECEIPT = auto()
    RECEIPT_IN_USE = auto()
    PURCHASE_PENDING = auto()
    STORE_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_PHOTO: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PHOTO_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.CODE_EXPIRED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.TOO_MANY_ATTEMPTS: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.TRIAL_ENDED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.REMINDER_TOO_LATE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.BAD_REQUEST,
    ErrorCode.RECEIPT_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.PURCHASE_PENDING: HTTPStatus.CONFLICT,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}


class ErrorResponse(CamelModel):
    code: ErrorCode
    message: str = Field(description="For developers. Clients word their own text from `code`.")
    field: str | None = Field(description="The request field that caused the error.")


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.headers = headers


class InvalidFieldError(ApiError):
    def __init__(self, field: str, requirement: str) -> None:
        super().__init__(ErrorCode.INVALID_REQUEST, f"{field}: {requirement}", field=field)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents `codes` in the OpenAPI file."""
    return {
        status.value: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] is status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }
