import pytest
from jose import jwt

from curbsight.auth.service import purge_expired_credentials
from tests.support.responses import get_error
from tests.support.tables import count_rows


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not.a.token"}])
def test_request_without_a_valid_token_is_refused(client, headers):
    assert get_error(client.get("/me", headers=headers)) == (401, "unauthenticated", None)


def test_token_signed_with_another_key_is_refused(client, account):
    token = jwt.encode(jwt.get_unverified_claims(account.token), "another key")

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_ninety_days(account, clock, day_count, expected_status):
    clock.advance_time(days=day_count)

    assert account.get("/me").status_code == expected_status


def test_sign_out_revokes_the_token(account):
    account.post("/auth/sign-out")

    assert get_error(account.get("/me")) == (401, "unauthenticated", None)


def test_sign_out_leaves_another_device_signed_in(account, sign_in):
    other_device = sign_in(account.email)

    account.post("/auth/sign-out")

    assert other_device.get("/me").status_code == 200


def test_purge_removes_only_expired_credentials(services, client, clock, account, sign_in):
    client.post("/auth/code", json={"email": "unregistered@example.org"})
    clock.advance_time(days=90)
    sign_in(account.email)

    purge_expired_credentials(services)

    assert count_rows(services) == {"users": 1, "user_sessions": 1}
