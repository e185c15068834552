"""Servers on loopback ports."""

import socket
import time
from contextlib import contextmanager

import httpx2

from dev.processes import run_module

LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_api(environment, *, app="dev.api:app", log_level="warning"):
    """Run the API under uvicorn, and yield its process and a client for it."""
    port = find_free_port()
    arguments = ["uvicorn", app, "--host", LOOPBACK_HOST, "--port", str(port)]
    with (
        run_module([*arguments, "--log-level", log_level], environment) as process,
        httpx2.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}",
            timeout=TIMEOUT_SECONDS,
            # A shorter keep-alive than uvicorn's, so that no request uses a closing connection.
            limits=httpx2.Limits(max_connections=None, keepalive_expiry=1),
            trust_env=False,
        ) as client,
    ):
        wait_until(lambda: is_port_open(port) or process.poll() is not None)
        yield process, client
