"""Runs the API, a worker and the scheduler until one exits, or until Ctrl-C or SIGTERM."""

import argparse
import signal
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager

from dev.prerequisites import PrerequisiteError, check_port, check_redis, prepare_database
from dev.processes import run_module, run_worker
from dev.settings import DevSettings
from dev.sign_in import TEST_LOGIN_CODE, TEST_LOGIN_DOMAIN
from dev.temporary_settings import create_temporary_settings, export_settings

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)
POLL_INTERVAL_SECONDS = 0.5


def run_server(settings: DevSettings) -> None:
    environment = export_settings(settings)
    # This scheduler keeps no state file.
    scheduler_arguments = [
        *("celery", "--quiet", "--app", "dev.worker"),
        *("beat", "--scheduler", "celery.beat.Scheduler"),
    ]
    api_arguments = [
        *("uvicorn", "dev.api:app"),
        *("--host", settings.dev_host, "--port", str(settings.dev_port)),
    ]
    with (
        run_module(scheduler_arguments, environment) as scheduler,
        # Celery's default pool forks, which fails on macOS and Windows.
        run_worker("dev.worker", ["--pool", "solo"], settings, environment) as worker,
        run_module(api_arguments, environment) as api,
    ):
        print(f"Sign in with any @{TEST_LOGIN_DOMAIN} address and {TEST_LOGIN_CODE}.", flush=True)
        while all(process.poll() is None for process in (scheduler, worker, api)):
            time.sleep(POLL_INTERVAL_SECONDS)
    sys.exit("A server process exited, so the others were stopped.")


def handle_stop_signal(_signal_number: int, _frame: object) -> None:
    # A second signal must not interrupt the stopping of the child processes.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit()


@contextmanager
def prepare_storage(*, is_temporary: bool) -> Iterator[DevSettings]:
    if is_temporary:
        with create_temporary_settings() as temporary_settings:
            yield DevSettings(**temporary_settings.model_dump(exclude_unset=True))
    else:
        settings = DevSettings()
        prepare_database(settings.database_url)
        check_redis(settings.redis_url)
        yield settings


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary", action="store_true", help="use empty storage and remove it on exit"
    )
    arguments = parser.parse_args()
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    try:
        with prepare_storage(is_temporary=arguments.temporary) as settings:
            check_port(settings.dev_host, settings.dev_port)
            run_server(settings)
    except PrerequisiteError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
