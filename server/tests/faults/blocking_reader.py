"""Lets a test block a worker process in the middle of a reading."""

import socket
from contextlib import contextmanager

from PIL import Image

from tests.support.fakes import FakeSignReader
from tests.support.photos import encode_image
from tests.support.servers import LOOPBACK_HOST

BLOCKING_PHOTO_SIZE = (13, 13)
BLOCKING_PHOTO = encode_image(Image.new("RGB", BLOCKING_PHOTO_SIZE))


class BlockingSignReader(FakeSignReader):
    """On BLOCKING_PHOTO, connects to `control_port` and waits until the connection is closed."""

    def __init__(self, control_port):
        super().__init__()
        self._control_port = control_port

    def read_photo(self, photo):
        if photo.size == BLOCKING_PHOTO_SIZE:
            with socket.create_connection((LOOPBACK_HOST, self._control_port)) as connection:
                connection.recv(1)
        return super().read_photo(photo)


@contextmanager
def block_reading(control_socket):
    """Wait until a worker reads BLOCKING_PHOTO, and block it until the context exits."""
    connection, _address = control_socket.accept()
    with connection:
        yield


def release_reading(control_socket):
    with block_reading(control_socket):
        pass
