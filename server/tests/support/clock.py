from datetime import datetime, timedelta

TIMEZONE = "America/New_York"
# A Tuesday afternoon in TIMEZONE.
START_TIME = datetime.fromisoformat("2027-01-12T15:00:00-05:00")


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
