import logging

import httpx2
import pytest
from pydantic import BaseModel

from curbsight.subscriptions.errors import StoreUnavailableError
from curbsight.subscriptions.stores.http import create_http_client, parse_response, send_request

REQUEST = httpx2.Request("GET", "https://store.example.com/tokens/secret-token")


class Resource(BaseModel):
    state: str


def test_a_timeout_is_retryable():
    def raise_timeout(request):
        raise httpx2.ReadTimeout("Timed out.", request=request)

    client = httpx2.Client(transport=httpx2.MockTransport(raise_timeout))

    with pytest.raises(StoreUnavailableError, match="ReadTimeout"):
        send_request(client, REQUEST)


@pytest.mark.parametrize("body", ["<html>", "{}"])
def test_an_invalid_response_body_is_retryable(body):
    with pytest.raises(StoreUnavailableError, match="invalid Resource"):
        parse_response(httpx2.Response(200, text=body, request=REQUEST), Resource)


def test_an_error_message_omits_the_url_path():
    client = httpx2.Client(transport=httpx2.MockTransport(lambda _request: httpx2.Response(500)))

    with pytest.raises(StoreUnavailableError) as error_info:
        send_request(client, REQUEST)

    assert error_info.value.message == "store.example.com responded with status 500."


def test_request_urls_are_not_logged_at_level_info(caplog):
    caplog.set_level(logging.INFO, logger="httpx2")

    create_http_client().close()

    assert not logging.getLogger("httpx2").isEnabledFor(logging.INFO)
