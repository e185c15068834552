"""Starts and stops the server's processes."""

import os
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from uuid import uuid4

from curbsight.broker import create_celery_app
from curbsight.config import Settings
from dev.settings import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 5
PING_TIMEOUT_SECONDS = 0.2


@contextmanager
def run_module(arguments: list[str], environment: Mapping[str, str]) -> Iterator[subprocess.Popen]:
    """Run `python -m <arguments>` until the context exits."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env={**os.environ, **environment}
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_worker(
    app_module: str, options: list[str], settings: Settings, environment: Mapping[str, str]
) -> Iterator[subprocess.Popen]:
    """Run a Celery worker. The context starts when the worker answers on the broker."""
    name = f"{uuid4().hex[:8]}@localhost"
    arguments = [
        *("celery", "--quiet", "--app", app_module, "worker", "--hostname", name),
        *("--without-mingle", "--without-gossip", *options),
    ]
    with run_module(arguments, environment) as process:
        with create_celery_app(settings) as app:
            while not app.control.ping([name], timeout=PING_TIMEOUT_SECONDS):
                if process.poll() is not None:
                    raise subprocess.CalledProcessError(process.returncode, process.args)
        yield process
