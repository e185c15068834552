"""Sends generated valid and invalid requests to every operation of the committed OpenAPI file."""

import json
from dataclasses import replace

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance, status_code_conformance

from curbsight.api import create_app
from curbsight.subscriptions.errors import InvalidReceiptError
from dev.settings import SERVER_DIRECTORY
from tests.support.account import LOCATION
from tests.support.clock import TIMEZONE
from tests.support.photos import BLANK_PHOTO

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
OPERATIONS = [
    (method, path)
    for path, methods in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method in methods
]


class RejectingNotificationVerifier:
    def verify_notification(self, _signed_payload):
        raise InvalidReceiptError("signedPayload has no valid signature.")


@pytest.fixture
def store_verifiers(store_verifiers):
    """Without a verifier, the notification route answers 503."""
    return replace(store_verifiers, app_store_notification_verifier=RejectingNotificationVerifier())


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_requests_get_documented_responses_and_no_5xx(
    account, services, settings, method, path
):
    settings.code_limit_per_client = settings.upload_limit_per_user = "1000/minute"
    scan_id = account.create_scan(**LOCATION)["id"]
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.app = create_app(services)
    operation = schema[path][method]

    @seed(1)
    @hypothesis_settings(
        max_examples=40, deadline=None, database=None, suppress_health_check=list(HealthCheck)
    )
    @given(
        case=strategies.one_of(
            [operation.as_strategy(mode) for mode in schemathesis.GenerationMode]
        ),
        uses_real_data=strategies.booleans(),
    )
    def send_request(case, uses_real_data):
        # A random id or photo is refused before the other fields reach the service.
        if uses_real_data and "{id}" in path:
            case.path_parameters["id"] = scan_id
        if uses_real_data and isinstance(case.body, dict) and "photo" in case.body:
            case.body |= {"photo": BLANK_PHOTO, "timezone": TIMEZONE}
        case.call_and_validate(
            headers=account.headers,
            checks=[not_a_server_error, status_code_conformance, response_schema_conformance],
        )

    send_request()
