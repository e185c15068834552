"""Runs the API, a worker and the scheduler until one exits, or until Ctrl-C or SIGTERM."""

import signal
import sys
import time

from dev.prerequisites import PrerequisiteError, check_port, check_redis, prepare_database
from dev.processes import run_module, run_worker
from dev.settings import DevSettings
from dev.sign_in import TEST_LOGIN_CODE, TEST_LOGIN_DOMAIN

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)
POLL_INTERVAL_SECONDS = 0.5


def run_server(settings: DevSettings) -> None:
    environment = {"CURBSIGHT_DEV_STARTED_AT": settings.dev_started_at.isoformat()}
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


def main() -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    settings = DevSettings()
    try:
        prepare_database(settings.database_url)
        check_redis(settings.redis_url)
        check_port(settings.dev_host, settings.dev_port)
    except PrerequisiteError as error:
        sys.exit(str(error))
    run_server(settings)


if __name__ == "__main__":
    main()
