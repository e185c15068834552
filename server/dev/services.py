"""The release services, with stand-ins for the mail server and the stores."""

from dataclasses import replace

from curbsight.clock import Clock, get_system_time
from curbsight.services import Services, create_services
from dev.fake_receipt_verifier import create_fake_store_verifiers
from dev.settings import DevSettings
from dev.sign_in import ConsoleMailer, generate_dev_code


def create_dev_services(settings: DevSettings) -> Services:
    clock = _create_clock(settings)
    return replace(
        create_services(settings),
        clock=clock,
        mailer=ConsoleMailer(),
        generate_code=generate_dev_code,
        store_verifiers=create_fake_store_verifiers(clock),
    )


def _create_clock(settings: DevSettings) -> Clock:
    if settings.dev_clock_start is None:
        return get_system_time
    offset = settings.dev_clock_start - settings.dev_started_at
    return lambda: get_system_time() + offset
