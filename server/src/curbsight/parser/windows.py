"""Recurring time windows, and the times that a set of them leaves uncovered."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import replace

from curbsight.signs.rule import ALL_DAYS, MINUTES_PER_DAY, Window

MINUTES_PER_WEEK = len(ALL_DAYS) * MINUTES_PER_DAY
ALL_DATES = tuple(range(1, 32))

# Start and end in minutes after Sunday 00:00. The end may lie in the next week.
WeekInterval = tuple[int, int]


def measure_duration(start_minute: int, end_minute: int) -> int:
    """Return the minutes from `start_minute` to the next `end_minute`, from 1 to a whole day."""
    return (end_minute - start_minute) % MINUTES_PER_DAY or MINUTES_PER_DAY


def build_daily_windows(intervals: Iterable[WeekInterval]) -> tuple[Window, ...]:
    """Cut `intervals` at each midnight, and return one window for each distinct time range."""
    days_by_range = defaultdict(list)
    for start, end in intervals:
        for day, day_start, day_end in _split_interval(start, end, MINUTES_PER_DAY):
            days_by_range[day_start, day_end].append(day % len(ALL_DAYS))
    return tuple(
        Window(days=tuple(sorted(days)), start_minute=start, end_minute=end)
        for (start, end), days in days_by_range.items()
    )


def invert_windows(windows: Sequence[Window]) -> tuple[Window, ...]:
    """Return the times outside `windows`.

    A seasonal or monthly window leaves its hours uncovered in some weeks, so they are returned too.
    """
    if len(windows) == 1 and _covers_alternate_dates(windows[0]):
        other_dates = tuple(day for day in ALL_DATES if day not in windows[0].days_of_month)
        return (replace(windows[0], days_of_month=other_dates),)
    gaps = []
    covered_until = 0
    for start, end in sorted(_list_weekly_intervals(windows)):
        gaps.append((covered_until, start))
        covered_until = max(covered_until, end)
    return build_daily_windows([*gaps, (covered_until, MINUTES_PER_WEEK)])


def _covers_alternate_dates(window: Window) -> bool:
    is_whole_day = measure_duration(window.start_minute, window.end_minute) == MINUTES_PER_DAY
    is_all_year = window.days == ALL_DAYS and not window.start_date
    return bool(window.days_of_month) and is_whole_day and is_all_year


def _list_weekly_intervals(windows: Iterable[Window]) -> Iterator[WeekInterval]:
    for window in windows:
        if window.weeks_of_month or window.days_of_month or window.start_date:
            continue
        for day in window.days:
            start = day * MINUTES_PER_DAY + window.start_minute
            end = start + measure_duration(window.start_minute, window.end_minute)
            for _, week_start, week_end in _split_interval(start, end, MINUTES_PER_WEEK):
                yield week_start, week_end


def _split_interval(start: int, end: int, period: int) -> Iterator[tuple[int, int, int]]:
    """Yield the index of each period that the interval overlaps, with the offsets within it."""
    while start < end:
        index, offset = divmod(start, period)
        length = min(end - start, period - offset)
        yield index, offset, offset + length
        start += length
