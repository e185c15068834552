"""The request type for an IANA time zone name."""

from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

# ZoneInfo treats its argument as a file path, so input is checked against this set first.
_TIMEZONE_NAMES = available_timezones() - {"localtime"}


def _validate_timezone_name(name: str) -> str:
    if name not in _TIMEZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as America/New_York")
    return name


TimezoneName = Annotated[
    str, AfterValidator(_validate_timezone_name), Field(examples=["America/New_York"])
]
