"""Turns every failure into an ErrorResponse."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from curbsight.errors import OUTAGE_ERRORS, STATUS_BY_CODE, ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

OUTAGE_RETRY_SECONDS = 5

CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    for error_class in OUTAGE_ERRORS:
        app.exception_handler(error_class)(_handle_outage)
    app.exception_handler(Exception)(_handle_unexpected_error)
    app.add_middleware(_BodyLimitResponseMiddleware)


def _create_response(
    code: ErrorCode,
    message: str,
    *,
    field: str | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field=field)
    return JSONResponse(body.model_dump(mode="json"), STATUS_BY_CODE[code], headers)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    if STATUS_BY_CODE[error.code] >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.warning("%s: %s", error.code, error.message)
    return _create_response(error.code, error.message, field=error.field, headers=error.headers)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    first_error = error.errors()[0]
    # A location starts with "body", "query" or "path". Malformed JSON then has an offset.
    field = next((part for part in first_error["loc"][1:] if isinstance(part, str)), None)
    message = f"{field or 'body'}: {first_error['msg']}"
    return _create_response(ErrorCode.INVALID_REQUEST, message, field=field)


async def _handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    return _create_response(code, error.detail, headers=error.headers)


async def _handle_outage(_request: Request, error: Exception) -> JSONResponse:
    logger.error("A dependency is unavailable: %r", error)
    return _create_response(
        ErrorCode.SERVICE_UNAVAILABLE,
        "The service is temporarily unavailable. Retry the request.",
        headers={"Retry-After": str(OUTAGE_RETRY_SECONDS)},
    )


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette raises the error again after this response, and uvicorn logs it.
    return _create_response(ErrorCode.INTERNAL_ERROR, "The server failed to handle the request.")


class _BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of `max_body_size`, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                response = _create_response(ErrorCode.REQUEST_TOO_LARGE, "Content Too Large")
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_message)


def _is_plain_text_413(message: Message) -> bool:
    return (
        message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"])["content-type"] != JSONResponse.media_type
    )
