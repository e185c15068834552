"""The JSON form of a rule, shared by the API and the command line."""

from typing import Self

from pydantic import Field

from curbsight.schemas import CamelModel
from curbsight.signs.panel import Box
from curbsight.signs.rule import MINUTES_PER_HOUR, Rule, RuleKind, Side


class RuleSchema(CamelModel):
    kind: RuleKind
    side: Side
    days: tuple[int, ...] = Field(description="Days on which the window starts; 0 is Sunday.")
    start_time: str = Field(description="HH:mm, inclusive.")
    end_time: str = Field(description="HH:mm, exclusive; on the next day if not after startTime.")
    weeks_of_month: tuple[int, ...] | None = Field(description="1 is the first; -1 the last.")
    days_of_month: tuple[int, ...] | None
    start_date: str | None = Field(description="MM-DD (every year) or YYYY-MM-DD, inclusive.")
    end_date: str | None
    includes_holidays: bool
    max_minutes: int | None
    permit_zone: str | None = Field(description="Exempt zones, separated by commas.")
    condition: str | None
    exceptions: tuple[str, ...]
    raw_text: str
    box: Box

    @classmethod
    def from_rule(cls, rule: Rule) -> Self:
        return cls(
            kind=rule.kind,
            side=rule.side,
            days=rule.days,
            start_time=_format_time(rule.start_minute),
            end_time=_format_time(rule.end_minute),
            weeks_of_month=rule.weeks_of_month or None,
            days_of_month=rule.days_of_month or None,
            start_date=rule.start_date,
            end_date=rule.end_date,
            includes_holidays=rule.includes_holidays,
            max_minutes=rule.max_minutes,
            permit_zone=", ".join(rule.permit_zones) or None,
            condition=rule.condition,
            exceptions=rule.exceptions,
            raw_text=rule.raw_text,
            box=rule.box,
        )


def _format_time(minute_of_day: int) -> str:
    hours, minutes = divmod(minute_of_day, MINUTES_PER_HOUR)
    return f"{hours:02}:{minutes:02}"
