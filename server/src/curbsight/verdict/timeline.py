"""The week after a scan, and the conversion between its wall clock and instants."""

from bisect import bisect_left
from datetime import UTC, date, datetime, time, timedelta
from datetime import timezone as fixed_timezone
from zoneinfo import ZoneInfo

from curbsight.verdict.intervals import Interval, merge_intervals

HORIZON_DAYS = 7
# Covers an overnight window that starts the day before the scan or on the horizon's day.
WINDOW_MARGIN = timedelta(days=3)
MINUTE = timedelta(minutes=1)


class Timeline:
    """Every datetime that it returns has a fixed UTC offset.

    Python adds and compares ZoneInfo datetimes by their wall clock, which is wrong across a
    daylight-saving change. With a fixed offset it uses elapsed time.
    """

    def __init__(self, taken_at: datetime, timezone: ZoneInfo) -> None:
        self.timezone = timezone
        self.taken_at = self.localize_instant(taken_at)
        self.horizon = self.localize_instant(
            taken_at.astimezone(timezone) + timedelta(days=HORIZON_DAYS)
        )
        self._offset_periods = self._split_at_offset_change()

    def localize_instant(self, instant: datetime) -> datetime:
        return instant.astimezone(self._get_offset(instant))

    def list_dates(self, day_offsets: range) -> list[date]:
        """Return the local dates at `day_offsets` from the day of the scan."""
        return [self.taken_at.date() + timedelta(days=offset) for offset in day_offsets]

    def resolve_window(self, day: date, start_minute: int, end_minute: int) -> list[Interval]:
        """Return when the wall clock is between two minute counts after `day`'s midnight.

        A daylight-saving change can skip such a window or repeat it.
        """
        intervals = []
        for period in self._offset_periods:
            midnight = datetime.combine(day, time.min, self._get_offset(period.start))
            start = max(period.start, midnight + start_minute * MINUTE)
            end = min(period.end, midnight + end_minute * MINUTE)
            if start < end:
                intervals.append(Interval(self.localize_instant(start), self.localize_instant(end)))
        return merge_intervals(intervals)

    def _get_offset(self, instant: datetime) -> fixed_timezone:
        utc_instant = instant.astimezone(UTC)
        wall_clock = utc_instant.astimezone(self.timezone).replace(tzinfo=UTC)
        return fixed_timezone(wall_clock - utc_instant)

    def _split_at_offset_change(self) -> tuple[Interval, Interval]:
        """Return the periods before and after the UTC offset changes; the second may be empty."""
        start = self.taken_at.replace(second=0, microsecond=0) - WINDOW_MARGIN
        minute_count = (self.horizon + WINDOW_MARGIN - start) // MINUTE
        initial_offset = self._get_offset(start)

        def has_offset_changed(minute_index: int) -> bool:
            return self._get_offset(start + minute_index * MINUTE) != initial_offset

        change = start + bisect_left(range(minute_count), True, key=has_offset_changed) * MINUTE
        return Interval(start, change), Interval(change, start + minute_count * MINUTE)
