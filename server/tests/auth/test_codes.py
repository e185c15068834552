import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from curbsight.auth.models import SignInCode
from curbsight.services import create_services
from tests.auth.api import EMAIL, request_code, verify_code
from tests.support.responses import get_error

WRONG_CODE = "wrong"


@pytest.fixture
def code(client, mailer):
    request_code(client).raise_for_status()
    return mailer.codes[-1]


def test_mailed_code_signs_in(client, code):
    token = verify_code(client, code).json()["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert profile["email"] == EMAIL


def test_code_has_six_digits(code):
    assert re.fullmatch(r"\d{6}", code)


def test_release_services_give_a_test_address_random_codes(settings):
    generate_code = create_services(settings).generate_code

    assert len({generate_code("driver@example.com") for _ in range(5)}) > 1


@pytest.mark.parametrize("template", [" {} {}\n", "{}-{}", "{}{}."])
def test_code_pasted_with_spaces_or_punctuation_signs_in(client, code, template):
    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


def test_wrong_code_is_refused(client, code):
    wrong_code = str((int(code) + 1) % 1_000_000).zfill(6)

    assert get_error(verify_code(client, wrong_code)) == (401, "invalid_code", "code")


def test_code_is_refused_for_another_address(client, code):
    assert verify_code(client, code, "other@example.org").status_code == 401


def test_code_works_once(client, code):
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (401, "code_expired", "code")


def test_code_works_once_under_parallel_requests(client, code):
    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: verify_code(client, code), range(10)))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 9


def test_code_works_until_ten_minutes_have_passed(client, clock, code):
    clock.advance_time(minutes=9, seconds=59)

    assert verify_code(client, code).status_code == 200


def test_code_expires_after_ten_minutes(client, clock, code):
    clock.advance_time(minutes=10)

    assert get_error(verify_code(client, code)) == (401, "code_expired", "code")


def test_fifth_attempt_can_succeed(client, code):
    for _ in range(4):
        verify_code(client, WRONG_CODE)

    assert verify_code(client, code).status_code == 200


def test_five_wrong_attempts_lock_the_code(client, code):
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    assert get_error(verify_code(client, code)) == (429, "too_many_attempts", "code")


@pytest.mark.usefixtures("code")
def test_parallel_requests_get_only_five_attempts(client):
    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: verify_code(client, WRONG_CODE), range(10)))

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 5


@pytest.mark.usefixtures("code")
def test_new_code_replaces_a_locked_code(client, mailer):
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    request_code(client)

    assert verify_code(client, mailer.codes[-1]).status_code == 200


def test_code_is_stored_hashed(session_factory, code):
    with session_factory() as session:
        code_hash = session.scalar(select(SignInCode.code_hash))

    assert code not in code_hash


def test_sixth_code_for_one_address_is_not_sent(client, mailer):
    responses = [request_code(client) for _ in range(6)]

    assert get_error(responses[-1]) == (429, "rate_limited", None)
    assert len(mailer.codes) == 5


def test_parallel_requests_get_only_five_codes(client):
    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: request_code(client), range(10)))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 5


def test_rate_limited_response_gives_the_retry_delay(client):
    responses = [request_code(client) for _ in range(6)]

    assert 0 < int(responses[-1].headers["Retry-After"]) <= 3600


def test_one_client_is_rate_limited_across_addresses(client, settings):
    settings.code_limit_per_client = "2/hour"

    responses = [request_code(client, f"driver{index}@example.org") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


@pytest.mark.parametrize(
    "email",
    ["", "driver", "a@b", "a@example.org\r\nBcc: b@example.org", "=?utf-8?q?a?=@example.org"],
)
def test_invalid_address_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request", "email")


@pytest.mark.parametrize(
    "email", ["  Driver@Example.COM ", "driver@example.com\r\n", "\u202adriver@example.com\u202c"]
)
def test_addresses_match_regardless_of_case_and_invisible_characters(sign_in, email):
    assert sign_in(email).id == sign_in("driver@example.com").id


def test_addresses_that_differ_by_an_accent_are_different_accounts(sign_in):
    assert sign_in("josé@example.com").id != sign_in("jose@example.com").id
