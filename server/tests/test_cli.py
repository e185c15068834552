import json

import pytest

from curbsight.cli import main
from training.rendering.pole import render_pole

TWO_HOUR_LINES = ["2 HOUR", "PARKING", "8AM - 6PM"]
TWO_HOUR_RECORD = {
    "id": "two-hour",
    "text": "\n".join(TWO_HOUR_LINES),
    "takenAt": "2027-01-12T20:00:00Z",
    "timezone": "America/New_York",
}


@pytest.fixture
def photo_path(tmp_path):
    path = tmp_path / "two-hour.jpg"
    render_pole([TWO_HOUR_LINES]).save(path)
    return path


def write_records(directory, records):
    path = directory / "signs.jsonl"
    path.write_text("\n".join(map(json.dumps, records)))
    return str(path)


def parse_results(capsys):
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


def test_read_photo_prints_the_rules_under_the_file_stem(photo_path, capsys):
    main(["read-photo", str(photo_path)])

    [result] = parse_results(capsys)
    assert result["id"] == "two-hour"
    assert [
        (rule["startTime"], rule["endTime"], rule["maxMinutes"]) for rule in result["rules"]
    ] == [("08:00", "18:00", 120)]


def test_read_photo_continues_after_a_missing_file(photo_path, tmp_path, capsys):
    exit_status = main(["read-photo", str(tmp_path / "missing.jpg"), str(photo_path)])

    assert exit_status == 1
    assert [result["id"] for result in parse_results(capsys)] == ["two-hour"]


@pytest.mark.parametrize("taken_at", ["2027-01-12T20:00:00Z", "2027-01-12T15:00"])
def test_read_text_evaluates_at_taken_at_in_the_time_zone(taken_at, tmp_path, capsys):
    main(["read-text", write_records(tmp_path, [TWO_HOUR_RECORD | {"takenAt": taken_at}])])

    [result] = parse_results(capsys)
    assert (result["verdict"], result["parkUntil"]) == ("yes_limited", "2027-01-12T17:00:00-05:00")


def test_read_text_gives_no_verdict_without_a_parking_rule(tmp_path, capsys):
    main(["read-text", write_records(tmp_path, [{"id": "shop", "text": "FRESH BAGELS"}])])

    [result] = parse_results(capsys)
    assert result["verdict"] is None


def test_read_text_accepts_a_file_saved_on_windows(tmp_path, capsys):
    path = tmp_path / "signs.jsonl"
    path.write_bytes(f"{json.dumps(TWO_HOUR_RECORD)}\r\n\r\n".encode("utf-8-sig"))

    main(["read-text", str(path)])

    assert [result["id"] for result in parse_results(capsys)] == ["two-hour"]


def test_read_text_names_the_line_and_field_of_an_invalid_record(tmp_path, capsys):
    records = [TWO_HOUR_RECORD, TWO_HOUR_RECORD | {"timezone": "Unknown/Zone"}]

    exit_status = main(["read-text", write_records(tmp_path, records)])

    assert exit_status == 1
    assert "signs.jsonl:2: timezone" in capsys.readouterr().err


@pytest.mark.parametrize("taken_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59"])
def test_read_text_refuses_a_taken_at_at_the_limits_of_the_calendar(taken_at, tmp_path, capsys):
    main(["read-text", write_records(tmp_path, [TWO_HOUR_RECORD | {"takenAt": taken_at}])])

    assert "signs.jsonl:1: takenAt" in capsys.readouterr().err
