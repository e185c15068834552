"""The `curbsight` command: runs the worker's sign reader without a database."""

import argparse
import sys
from collections.abc import Iterator, Sequence
from datetime import MAXYEAR, MINYEAR, UTC, datetime
from pathlib import Path
from time import perf_counter
from zoneinfo import ZoneInfo

from pydantic import ConfigDict, Field, ValidationError

from curbsight.clock import get_system_time
from curbsight.parser.pole import parse_panels
from curbsight.parser.text import split_panels
from curbsight.pipeline import SignReader
from curbsight.schemas import CamelModel
from curbsight.signs.reading import Reading
from curbsight.signs.schemas import RuleSchema
from curbsight.verdict.assessment import Verdict
from curbsight.verdict.evaluation import evaluate_rules
from curbsight.vision.photo import InvalidPhotoError, PhotoTooLargeError, decode_photo

DEFAULT_THREAD_COUNT = 2
# The verdict looks at the days around takenAt, which overflow at the limits of datetime.
MIN_TAKEN_AT = datetime(MINYEAR + 1, 1, 1, tzinfo=UTC)
MAX_TAKEN_AT = datetime(MAXYEAR, 1, 1, tzinfo=UTC)


class ScanTime(CamelModel):
    taken_at: datetime = Field(default_factory=get_system_time, ge=MIN_TAKEN_AT, le=MAX_TAKEN_AT)
    timezone: ZoneInfo = ZoneInfo("UTC")

    @property
    def instant(self) -> datetime:
        """`taken_at` without an offset is a wall-clock time in `timezone`."""
        return self.taken_at.replace(tzinfo=self.taken_at.tzinfo or self.timezone)


class TextRecord(ScanTime):
    model_config = ConfigDict(coerce_numbers_to_str=True)

    id: str
    text: str


class ReadResult(CamelModel):
    id: str
    confidence: float
    rules: list[RuleSchema]
    verdict: Verdict | None
    park_until: datetime | None
    elapsed_ms: float


class InputError(Exception):
    """One photo or line that cannot be read. The other inputs are still processed."""


def read_photos(paths: Sequence[Path], thread_count: int) -> Iterator[ReadResult | InputError]:
    reader = SignReader(thread_count=thread_count)
    for path in paths:
        start_time = perf_counter()
        try:
            with path.open("rb") as file:
                photo = decode_photo(file)
        except (OSError, InvalidPhotoError, PhotoTooLargeError) as error:
            yield InputError(f"{path}: {error}")
        else:
            yield _build_result(path.stem, reader.read_photo(photo), ScanTime(), start_time)


def read_texts(path: Path) -> Iterator[ReadResult | InputError]:
    try:
        lines = path.read_text(encoding="utf-8-sig").split("\n")
    except (OSError, UnicodeDecodeError) as error:
        yield InputError(f"{path}: {error}")
        return
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        start_time = perf_counter()
        try:
            record = TextRecord.model_validate_json(line)
        except ValidationError as error:
            yield InputError(f"{path}:{line_number}: {_describe_first_error(error)}")
        else:
            reading = parse_panels(split_panels(record.text))
            yield _build_result(record.id, reading, record, start_time)


def _describe_first_error(error: ValidationError) -> str:
    details = error.errors()[0]
    return ": ".join(map(str, (*details["loc"], details["msg"])))


def _build_result(
    result_id: str, reading: Reading, scan_time: ScanTime, start_time: float
) -> ReadResult:
    headline = None
    if reading.is_usable:
        headline = evaluate_rules(reading.rules, scan_time.instant, scan_time.timezone).headline
    return ReadResult(
        id=result_id,
        confidence=reading.confidence,
        rules=[RuleSchema.from_rule(rule) for rule in reading.rules],
        verdict=headline.verdict if headline else None,
        park_until=headline.park_until if headline else None,
        elapsed_ms=round((perf_counter() - start_time) * 1000, 1),
    )


def _build_argument_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(
        prog="curbsight", description="Read parking signs and print one JSON line per input."
    )
    commands = parser.add_subparsers(dest="command", required=True)
    photo_parser = commands.add_parser("read-photo", help="read JPEG, PNG or WebP photos")
    photo_parser.add_argument("photo_paths", metavar="PHOTO", nargs="+", type=Path)
    photo_parser.add_argument("--thread-count", type=int, default=DEFAULT_THREAD_COUNT)
    text_parser = commands.add_parser("read-text", help="read sign text from a JSON Lines file")
    text_parser.add_argument(
        "text_path", metavar="FILE", type=Path, help="lines of {id, text, takenAt?, timezone?}"
    )
    return parser


def main(argv: Sequence[str] | None = None) -> int:
    """Return the exit status: 1 if any input could not be read."""
    arguments = _build_argument_parser().parse_args(argv)
    if arguments.command == "read-photo":
        results = read_photos(arguments.photo_paths, arguments.thread_count)
    else:
        results = read_texts(arguments.text_path)
    exit_status = 0
    for result in results:
        if isinstance(result, InputError):
            print(f"curbsight: {result}", file=sys.stderr)
            exit_status = 1
        else:
            print(result.model_dump_json(), flush=True)
    return exit_status
