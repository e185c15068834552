from tests.support.photos import make_photo_directory_unwritable
from tests.support.responses import get_error


def test_server_is_ready_when_its_dependencies_answer(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_server_is_not_ready_without_a_writable_photo_directory(client, settings):
    with make_photo_directory_unwritable(settings):
        assert get_error(client.get("/ready")) == (503, "service_unavailable", None)


def test_server_that_is_not_ready_is_still_healthy(client, settings):
    with make_photo_directory_unwritable(settings):
        assert client.get("/health").json() == {"status": "ok"}
