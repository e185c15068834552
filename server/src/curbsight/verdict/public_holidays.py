"""Public holidays by time zone, the only location that every scan has."""

from datetime import date
from functools import cache
from importlib.resources import files

import holidays

# In these countries most public holidays are regional, and the national list omits them.
SUBDIVISIONS_BY_TIMEZONE = {
    "America/Edmonton": ("AB",),
    "America/Halifax": ("NS", "PE"),
    "America/Moncton": ("NB",),
    "America/Regina": ("SK",),
    "America/St_Johns": ("NL",),
    "America/Toronto": ("ON", "QC"),
    "America/Vancouver": ("BC",),
    "America/Winnipeg": ("MB",),
    "Australia/Adelaide": ("SA",),
    "Australia/Brisbane": ("QLD",),
    "Australia/Darwin": ("NT",),
    "Australia/Hobart": ("TAS",),
    "Australia/Melbourne": ("VIC",),
    "Australia/Perth": ("WA",),
    "Australia/Sydney": ("ACT", "NSW"),
    "Europe/London": ("ENG", "NIR", "SCT", "WLS"),
}


def is_public_holiday(day: date, timezone_name: str) -> bool:
    return day in _list_holidays(day.year, timezone_name)


@cache
def _list_holidays(year: int, timezone_name: str) -> frozenset[date]:
    countries = _load_countries_by_timezone()
    if timezone_name not in countries:
        timezone_name = _load_timezone_aliases().get(timezone_name, timezone_name)
    country = countries.get(timezone_name)
    # holidays.list_supported_countries() would import the module of every country.
    if country is None or not hasattr(holidays, country):
        return frozenset()
    return frozenset(
        day
        for subdivision in SUBDIVISIONS_BY_TIMEZONE.get(timezone_name, (None,))
        for day in holidays.country_holidays(country, subdiv=subdivision, years=year)
    )


def _load_countries_by_timezone() -> dict[str, str]:
    return {name: country for country, _, name, *_ in _read_rows("zone.tab")}


def _load_timezone_aliases() -> dict[str, str]:
    """Map old names that phones still report, such as America/Montreal, to current ones."""
    links = (row for row in _read_rows("tzdata.zi") if row[0] == "L")
    return {alias: name for _, name, alias in links}


def _read_rows(file_name: str) -> list[list[str]]:
    lines = (files("tzdata.zoneinfo") / file_name).read_text(encoding="utf-8").splitlines()
    return [line.split() for line in lines if not line.startswith("#")]
