import pytest
from fastapi import status

from tests.support.fakes import EMPTY_READING


@pytest.fixture
def websocket(client):
    with client.websocket_connect("/scans/progress") as websocket:
        yield websocket


@pytest.fixture
def ready_websocket(websocket, account):
    websocket.send_json({"token": account.token})
    assert websocket.receive_json() == {"type": "ready"}
    return websocket


def test_each_stage_of_a_scan_is_reported(ready_websocket, account):
    scan = account.create_scan()

    assert [ready_websocket.receive_json() for _ in range(4)] == [
        {"type": "progress", "scanId": scan["id"], "stage": stage}
        for stage in ("queued", "reading", "evaluating", "done")
    ]


def test_unreadable_scan_ends_with_the_failed_stage(ready_websocket, account, sign_reader):
    sign_reader.reading = EMPTY_READING
    account.create_scan()

    events = [ready_websocket.receive_json() for _ in range(4)]

    assert events[-1]["stage"] == "failed"


def test_scan_of_another_user_is_not_reported(ready_websocket, account, sign_in):
    sign_in("other@example.com").create_scan()
    own_scan = account.create_scan()

    assert ready_websocket.receive_json()["scanId"] == own_scan["id"]


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not JSON"])
def test_invalid_first_message_closes_the_socket(websocket, message):
    websocket.send_text(message)

    assert websocket.receive()["code"] == status.WS_1008_POLICY_VIOLATION


def test_binary_first_message_closes_the_socket(websocket):
    websocket.send_bytes(b"\x00")

    assert websocket.receive()["code"] == status.WS_1008_POLICY_VIOLATION


def test_signed_out_device_gets_no_more_events(ready_websocket, account, sign_in):
    account.post("/auth/sign-out")

    sign_in(account.email).create_scan()

    assert ready_websocket.receive()["code"] == status.WS_1008_POLICY_VIOLATION
