from curbsight.scans.analysis import analyze_scan
from curbsight.signs.reading import Reading
from curbsight.signs.rule import Rule, RuleKind

TWO_HOUR_RULE = Rule(
    kind=RuleKind.TIME_LIMIT,
    days=(1, 2, 3, 4, 5, 6),
    start_minute=8 * 60,
    end_minute=18 * 60,
    max_minutes=120,
    raw_text="2 HR PARKING 8AM-6PM MON-SAT",
)
EMPTY_READING = Reading(rules=(), confidence=0)


def raise_reader_error():
    raise RuntimeError("the model failed")


class FakeSignReader:
    """Calls `on_read`, then returns `reading`."""

    def __init__(self):
        self.reading = Reading(rules=(TWO_HOUR_RULE,), confidence=0.95)
        self.on_read = lambda: None
        self.photos = []

    def set_rules(self, *rules):
        self.reading = Reading(rules=rules, confidence=0.95)

    def read_photo(self, photo):
        self.photos.append(photo)
        self.on_read()
        return self.reading


class InlineScanQueue:
    """Analyses a scan in the thread that enqueues it or, while paused, stores its message."""

    def __init__(self, worker_services, sign_reader):
        self._worker_services = worker_services
        self._sign_reader = sign_reader
        self.is_paused = False
        self.messages = []

    def enqueue_scan(self, *message, **_options):
        if self.is_paused:
            self.messages.append(message)
        else:
            analyze_scan(self._worker_services, self._sign_reader, *message)

    def run_next_scan(self):
        analyze_scan(self._worker_services, self._sign_reader, *self.messages.pop(0))


class RecordingMailer:
    def __init__(self):
        self.codes = []

    async def send_code(self, _email, code):
        self.codes.append(code)
