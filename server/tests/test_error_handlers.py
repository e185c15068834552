from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from curbsight.api import MAX_BODY_BYTES, create_app
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (MAX_BODY_BYTES + 1)


def test_unknown_route_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found", None)


def test_wrong_method_has_the_error_shape(client):
    assert get_error(client.get("/auth/code")) == (405, "method_not_allowed", None)


@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"\xff\xfe\xfd"])
def test_malformed_json_has_the_error_shape(client, body):
    response = client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request", None)


@pytest.mark.parametrize("body", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["sized", "chunked"])
def test_oversized_body_has_the_error_shape(client, body):
    response = client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large", None)


def test_unexpected_exception_has_the_error_shape(services):
    app = create_app(replace(services, generate_code=lambda _email: 1 / 0))

    with TestClient(app, raise_server_exceptions=False) as client:
        response = client.post("/auth/code", json={"email": "driver@example.com"})

    assert get_error(response) == (500, "internal_error", None)
