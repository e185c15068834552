"""Pairs a regulation's hours with their days and dates."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import groupby, pairwise, product

from curbsight.parser.clauses import (
    ANY_TIME,
    DateRange,
    Days,
    DaysOfMonth,
    Heading,
    Marker,
    ScheduleClause,
    Span,
    TimeRange,
)
from curbsight.parser.semantics.regulation import Regulation
from curbsight.parser.windows import invert_windows
from curbsight.signs.rule import ALL_DAYS, Window


def build_windows(regulation: Regulation) -> tuple[Window, ...]:
    """Return the windows in which `regulation` applies. With no schedule, that is all times."""
    if free_periods := _find_free_periods(regulation):
        return invert_windows(_expand_schedule(free_periods))
    return _expand_schedule(regulation.schedule)


def split_rows(schedule: Sequence[ScheduleClause]) -> list[list[ScheduleClause]]:
    """Group clauses that apply together: 8-6 MON-FRI is one row, and 8-12 SAT the next.

    A row ends where a type of clause recurs. The type that opens the schedule carries forward to
    rows without it, and the type that closes it carries back: a season above or below all rows.
    """
    rows: list[dict[type, list[ScheduleClause]]] = [{}]
    for clause_type, group in groupby(schedule, type):
        clauses = list(group)
        is_final_exclusion = (
            clauses[0] is schedule[-1] and isinstance(clauses[0], Days) and clauses[0].is_excluded
        )
        if clause_type in rows[-1] and not is_final_exclusion:
            rows.append({})
        rows[-1].setdefault(clause_type, []).extend(clauses)
    for previous_row, row in pairwise(rows):
        row.setdefault(type(schedule[0]), previous_row[type(schedule[0])])
    for next_row, row in pairwise(reversed(rows)):
        row.setdefault(type(schedule[-1]), next_row[type(schedule[-1])])
    return [[clause for clauses in row.values() for clause in clauses] for row in rows]


def _find_free_periods(regulation: Regulation) -> Sequence[ScheduleClause]:
    """Return the schedule of a sign that posts when it does not apply, or nothing."""
    if regulation.headings == [Heading.PARKING_PERMITTED]:
        return regulation.schedule
    if not regulation.is_total_ban:
        return ()
    match [
        clause
        for clause in regulation.clauses
        if isinstance(clause, ScheduleClause) or clause is Marker.EXCEPT
    ]:
        case [Marker.EXCEPT, *_]:
            return regulation.schedule
        case [first, Marker.EXCEPT, *_] if first == ANY_TIME:
            return regulation.schedule[1:]
        case [first, Days(is_excluded=True) as days, TimeRange(), *_] if first == ANY_TIME:
            return [replace(days, is_excluded=False), *regulation.schedule[2:]]
    return ()


def _expand_schedule(schedule: Sequence[ScheduleClause]) -> tuple[Window, ...]:
    return tuple(window for row in split_rows(schedule) for window in _expand_row(row))


def _expand_row(row: Sequence[ScheduleClause]) -> list[Window]:
    windows = [window for clause in row if isinstance(clause, Span) for window in clause.windows]
    time_ranges = [clause for clause in row if isinstance(clause, TimeRange)]
    days = [clause for clause in row if isinstance(clause, Days)]
    dates = sorted(
        {day for clause in row if isinstance(clause, DaysOfMonth) for day in clause.days}
    )
    if time_ranges or days or not windows:
        windows += [
            replace(
                window,
                start_minute=hours.start_minute,
                end_minute=hours.end_minute,
                days_of_month=tuple(dates),
            )
            for window, hours in product(_combine_days(days), time_ranges or [ANY_TIME])
        ]
    seasons = [clause for clause in row if isinstance(clause, DateRange)]
    return [
        replace(window, start_date=season.start_date, end_date=season.end_date)
        for season, window in product(seasons, windows)
    ] or windows


def _combine_days(clauses: Sequence[Days]) -> Iterator[Window]:
    """Yield an all-day window for each distinct set of weeks, without the excluded days."""
    # School days and single weeks are not excluded every week, so the rule stays in force on them.
    excluded_days = {
        day
        for clause in clauses
        if clause.is_excluded and not clause.is_school_days and not clause.weeks_of_month
        for day in clause.days
    }
    included = [clause for clause in clauses if not clause.is_excluded]
    days_by_weeks: dict[tuple[int, ...], set[int]] = defaultdict(set)
    # HOLIDAYS alone has most likely lost its EXCEPT, so it does not narrow the week.
    for clause in [clause for clause in included if clause.days] or [Days(frozenset(ALL_DAYS))]:
        # No sign excludes all of its own days, so such an exclusion was misread.
        days_by_weeks[clause.weeks_of_month] |= (clause.days - excluded_days) or clause.days
    for weeks, days in days_by_weeks.items():
        yield Window(
            days=tuple(sorted(days)),
            weeks_of_month=weeks,
            includes_holidays=any(clause.has_holidays for clause in included),
        )
