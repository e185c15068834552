"""Requests to a store's API, with failures mapped to subscription errors."""

import logging
from collections.abc import Container
from typing import TypeVar

import httpx2
from pydantic import BaseModel, ValidationError

from curbsight.subscriptions.errors import InvalidReceiptError, StoreUnavailableError

# A verification makes up to three requests, and the app's own timeout is 30 seconds.
REQUEST_TIMEOUT_SECONDS = 8

ModelT = TypeVar("ModelT", bound=BaseModel)


def create_http_client() -> httpx2.Client:
    # httpx2 logs every URL at level INFO, and Google Play URLs contain the purchase token.
    logging.getLogger("httpx2").setLevel(logging.WARNING)
    return httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS)


def send_request(
    client: httpx2.Client, request: httpx2.Request, invalid_receipt_statuses: Container[int] = ()
) -> httpx2.Response:
    """Return the successful response to `request`. Errors name its host, never its path."""
    host = request.url.host
    try:
        response = client.send(request)
    except httpx2.RequestError as error:
        raise StoreUnavailableError(f"{host} failed with {type(error).__name__}.") from error
    if response.status_code in invalid_receipt_statuses:
        raise InvalidReceiptError(f"{host} has no such purchase (status {response.status_code}).")
    if not response.is_success:
        raise StoreUnavailableError(f"{host} responded with status {response.status_code}.")
    return response


def parse_response(response: httpx2.Response, model_type: type[ModelT]) -> ModelT:
    try:
        return model_type.model_validate_json(response.content)
    except ValidationError:
        # The ValidationError quotes the body, which can contain tokens.
        raise StoreUnavailableError(
            f"{response.url.host} responded with an invalid {model_type.__name__}."
        ) from None
