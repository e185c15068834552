import calendar
from dataclasses import replace

from hypothesis import given, settings
from hypothesis import strategies as st

from curbsight.parser.vocabulary import KINDS_BY_PHRASE
from curbsight.signs.rule import ALL_DAYS, MINUTES_PER_DAY, MINUTES_PER_HOUR, Rule, RuleKind, Side
from tests.parser.helpers import parse_pole, parse_rule

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=300)

HEADINGS = {
    RuleKind.NO_PARKING: "NO PARKING",
    RuleKind.NO_STOPPING: "NO STOPPING",
    RuleKind.STREET_CLEANING: "NO PARKING STREET CLEANING",
    RuleKind.LOADING: "LOADING ZONE",
    RuleKind.TOW_AWAY: "TOW-AWAY",
    RuleKind.TIME_LIMIT: "PARKING",
    RuleKind.METER: "METERED PARKING",
    RuleKind.PERMIT: "PARKING",
}
LIMITED_KINDS = (RuleKind.TIME_LIMIT, RuleKind.METER, RuleKind.PERMIT)
ARROWS = {Side.LEFT: "←", Side.RIGHT: "→", Side.BOTH: "↔"}
ORDINALS = {1: "1ST", 2: "2ND", 3: "3RD", 4: "4TH", -1: "LAST"}
SIGN_FRAGMENTS = st.one_of(
    st.sampled_from([" ".join(phrase) for phrase in KINDS_BY_PHRASE]),
    st.sampled_from(
        ["NO PARKING", "2 HOUR", "EXCEPT", "AM", "PM", "MAY", "-", "/", "←", "\n", "\n\n"]
    ),
    st.from_regex(r"[0-9]{1,2}([:.]?[0-9]{2})?", fullmatch=True),
)


def sample_subsets(values, min_size=0):
    return st.sets(st.sampled_from(values), min_size=min_size).map(sorted).map(tuple)


@st.composite
def generate_rules(draw):
    kind = draw(st.sampled_from(list(HEADINGS)))
    start_date, end_date = draw(
        st.just((None, None)) | st.tuples(*[st.dates().map(lambda date: f"{date:%m-%d}")] * 2)
    )
    return Rule(
        kind=kind,
        side=draw(st.sampled_from(Side)),
        days=draw(sample_subsets(ALL_DAYS, min_size=1)),
        start_minute=draw(st.sampled_from(range(0, MINUTES_PER_DAY, 15))),
        end_minute=draw(st.sampled_from(range(15, MINUTES_PER_DAY + 1, 15))),
        weeks_of_month=draw(sample_subsets(list(ORDINALS))),
        start_date=start_date,
        end_date=end_date,
        max_minutes=draw(st.sampled_from(range(5, 181, 5))) if kind in LIMITED_KINDS else None,
        permit_zones=(draw(st.sampled_from(["7", "61", "K", "C7"])),)
        if kind is RuleKind.PERMIT
        else (),
    )


def format_time(minute_of_day):
    hour, minute = divmod(minute_of_day % MINUTES_PER_DAY, MINUTES_PER_HOUR)
    return f"{hour % 12 or 12}:{minute:02}{'AM' if hour < 12 else 'PM'}"


def format_date(month_and_day):
    month, day = map(int, month_and_day.split("-"))
    return f"{calendar.month_abbr[month]} {day}"


def format_sign(rule):
    lines = [
        rule.max_minutes and f"{rule.max_minutes} MINUTE",
        HEADINGS[rule.kind],
        f"{format_time(rule.start_minute)} TO {format_time(rule.end_minute)}",
        " & ".join(ORDINALS[week] for week in rule.weeks_of_month),
        ", ".join(calendar.day_abbr[day - 1] for day in rule.days),
        rule.start_date and f"{format_date(rule.start_date)} - {format_date(rule.end_date)}",
        *(f"EXCEPT ZONE {zone} PERMITS" for zone in rule.permit_zones),
        ARROWS[rule.side],
    ]
    return "\n".join(filter(None, lines))


@SEEDED
@given(generate_rules())
def test_rule_printed_as_a_sign_parses_back_to_itself(rule):
    assert replace(parse_rule(format_sign(rule)), raw_text="") == rule


@SEEDED
@given(st.text() | st.lists(SIGN_FRAGMENTS, max_size=30).map(" ".join))
def test_any_text_parses_to_a_confidence_between_zero_and_one(text):
    assert 0 <= parse_pole(text).confidence <= 1
