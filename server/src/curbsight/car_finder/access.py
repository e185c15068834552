"""Who may use the car finder."""

from datetime import datetime, timedelta

from curbsight.car_finder.schemas import CarFinderAccess
from curbsight.subscriptions.schemas import Tier
from curbsight.users.models import User

TRIAL_DURATION = timedelta(days=30)


def get_car_finder_access(user: User, tier: Tier, now: datetime) -> CarFinderAccess:
    if tier is Tier.PREMIUM or user.trial_started_at is None:
        return CarFinderAccess(is_available=True, trial_ends_at=None)
    trial_ends_at = user.trial_started_at + TRIAL_DURATION
    return CarFinderAccess(is_available=now < trial_ends_at, trial_ends_at=trial_ends_at)
