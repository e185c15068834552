"""Converts a scan's rows to response bodies, with times in the scan's time zone."""

from datetime import datetime
from typing import TypeVar
from zoneinfo import ZoneInfo

from pydantic import BaseModel

from curbsight.reminders.models import Reminder
from curbsight.reminders.schemas import ReminderDetail
from curbsight.scans.models import Scan
from curbsight.scans.schemas import ScanDetail, ScanRule, ScanSummary

SchemaT = TypeVar("SchemaT", bound=BaseModel)


def serialize_row(
    row: object, schema: type[SchemaT], timezone: str, **overrides: object
) -> SchemaT:
    """Fill each field of `schema` from `overrides`, or else from the attribute of `row`."""
    fields = {}
    for name in schema.model_fields:
        value = overrides[name] if name in overrides else getattr(row, name)
        fields[name] = (
            value.astimezone(ZoneInfo(timezone)) if isinstance(value, datetime) else value
        )
    return schema.model_validate(fields)


def serialize_reminder(reminder: Reminder, timezone: str, now: datetime) -> ReminderDetail:
    return serialize_row(reminder, ReminderDetail, timezone, state=reminder.get_state(now))


def serialize_scan_summary(scan: Scan, now: datetime) -> ScanSummary:
    reminder = scan.reminder and serialize_reminder(scan.reminder, scan.timezone, now)
    return serialize_row(scan, ScanSummary, scan.timezone, reminder=reminder)


def serialize_scan_detail(scan: Scan, now: datetime) -> ScanDetail:
    reminder = scan.reminder and serialize_reminder(scan.reminder, scan.timezone, now)
    # Not an ORDER BY: joined rows carry the scan's JSON, which can overflow MySQL's sort buffer.
    sorted_rules = sorted(scan.rules, key=lambda rule: rule.position)
    rules = [serialize_row(rule, ScanRule, scan.timezone) for rule in sorted_rules]
    return serialize_row(scan, ScanDetail, scan.timezone, reminder=reminder, rules=rules)
