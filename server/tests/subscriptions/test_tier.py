from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from curbsight.subscriptions.models import Subscription
from curbsight.subscriptions.tier import get_subscription_summary, get_tier

PERIOD_END = datetime(2027, 2, 12, 20, 0, tzinfo=UTC)
GRACE_PERIOD_END = PERIOD_END + timedelta(days=3)
ONE_SECOND = timedelta(seconds=1)


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


def add_subscription(session, account, status, plan="monthly", current_period_end=PERIOD_END):
    session.add(
        Subscription(
            user_id=account.id,
            store="app_store",
            provider_ref=str(uuid4()),
            plan=plan,
            status=status,
            current_period_end=current_period_end,
            fetched_at=PERIOD_END,
        )
    )
    session.commit()


@pytest.mark.parametrize(
    ("status", "now", "expected_tier"),
    [
        ("active", PERIOD_END - ONE_SECOND, "premium"),
        ("active", GRACE_PERIOD_END - ONE_SECOND, "premium"),
        ("active", GRACE_PERIOD_END, "free"),
        ("past_due", GRACE_PERIOD_END - ONE_SECOND, "premium"),
        ("past_due", GRACE_PERIOD_END, "free"),
        ("canceled", PERIOD_END - ONE_SECOND, "premium"),
        ("canceled", PERIOD_END, "free"),
        ("expired", PERIOD_END - ONE_SECOND, "free"),
    ],
)
def test_the_tier_follows_status_and_dates(session, account, status, now, expected_tier):
    add_subscription(session, account, status)

    assert get_tier(session, account.id, now) == expected_tier


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("active", "expired"), ("canceled", "expired"), ("past_due", "past_due")],
)
def test_the_summary_is_expired_after_premium_unless_past_due(
    session, account, status, expected_status
):
    add_subscription(session, account, status)

    summary = get_subscription_summary(session, account.id, GRACE_PERIOD_END)

    assert summary.status == expected_status


def test_a_user_without_a_subscription_has_no_summary(session, account):
    assert get_subscription_summary(session, account.id, PERIOD_END) is None


def test_an_expired_subscription_does_not_hide_an_active_one(session, account):
    add_subscription(session, account, "active")
    add_subscription(session, account, "expired", "yearly", PERIOD_END + timedelta(days=300))

    assert get_tier(session, account.id, PERIOD_END - ONE_SECOND) == "premium"


def test_the_summary_describes_the_subscription_that_ends_last(session, account):
    add_subscription(session, account, "active", "monthly")
    add_subscription(session, account, "active", "yearly", PERIOD_END + timedelta(days=300))

    summary = get_subscription_summary(session, account.id, PERIOD_END - ONE_SECOND)

    assert summary.plan == "yearly"
