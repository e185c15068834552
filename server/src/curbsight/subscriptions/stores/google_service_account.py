"""OAuth access tokens for the Google Play Developer API."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

import httpx2
from jose import jwk, jwt
from pydantic import BaseModel, ConfigDict

from curbsight.clock import Clock
from curbsight.subscriptions.stores.http import parse_response, send_request

TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_ALGORITHM = "RS256"
ASSERTION_LIFETIME = timedelta(minutes=5)
# A token is replaced this long before it expires, so that none expires during a request.
EXPIRY_MARGIN = timedelta(minutes=1)


class _KeyFile(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


@dataclass(frozen=True)
class _AccessToken:
    value: str
    expires_at: datetime


class GoogleServiceAccount:
    def __init__(self, key_path: Path, client: httpx2.Client, clock: Clock) -> None:
        key_file = _KeyFile.model_validate_json(key_path.read_bytes())
        self._email = key_file.client_email
        self._private_key = jwk.construct(key_file.private_key, ASSERTION_ALGORITHM)
        self._client = client
        self._clock = clock
        self._cached_token: _AccessToken | None = None

    def get_access_token(self) -> str:
        now = self._clock()
        if self._cached_token is None or now >= self._cached_token.expires_at - EXPIRY_MARGIN:
            self._cached_token = self._fetch_access_token(now)
        return self._cached_token.value

    def _fetch_access_token(self, now: datetime) -> _AccessToken:
        claims = {
            "iss": self._email,
            "aud": TOKEN_URL,
            "scope": SCOPE,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._private_key, ASSERTION_ALGORITHM)
        request = self._client.build_request(
            "POST", TOKEN_URL, data={"grant_type": GRANT_TYPE, "assertion": assertion}
        )
        response = parse_response(send_request(self._client, request), _TokenResponse)
        return _AccessToken(response.access_token, now + response.expires_in)
