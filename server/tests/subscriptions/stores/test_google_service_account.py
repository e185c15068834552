from urllib.parse import parse_qsl

import pytest
from jose import jwt

from curbsight.subscriptions.stores.google_service_account import GoogleServiceAccount
from tests.subscriptions.mocks.google_play import CLIENT_EMAIL, TOKEN_URL


@pytest.fixture
def service_account(google_play, clock):
    key_path = google_play.settings.service_account_key_path
    return GoogleServiceAccount(key_path, google_play.client, clock)


def test_requests_the_access_token_with_a_signed_assertion(google_play, service_account, clock):
    service_account.get_access_token()

    form = dict(parse_qsl(google_play.token_requests[0].content.decode()))
    claims = jwt.decode(
        form["assertion"],
        google_play.private_key.public_key(),
        algorithms=["RS256"],
        options={"verify_aud": False, "verify_exp": False},
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims == {
        "iss": CLIENT_EMAIL,
        "aud": TOKEN_URL,
        "scope": "https://www.googleapis.com/auth/androidpublisher",
        "iat": clock().timestamp(),
        "exp": clock().timestamp() + 300,
    }


def test_reuses_an_unexpired_access_token(google_play, service_account, clock):
    service_account.get_access_token()
    clock.advance_time(minutes=58)
    service_account.get_access_token()

    assert len(google_play.token_requests) == 1


def test_replaces_an_access_token_before_it_expires(google_play, service_account, clock):
    service_account.get_access_token()
    clock.advance_time(minutes=59)
    service_account.get_access_token()

    assert len(google_play.token_requests) == 2
