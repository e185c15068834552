from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from curbsight.car_finder.access import get_car_finder_access
from curbsight.subscriptions.tier import get_subscription_summary, get_tier
from curbsight.users.locking import lock_user
from curbsight.users.models import User
from curbsight.users.schemas import UserProfile


def build_profile(session: Session, user: User, now: datetime) -> UserProfile:
    tier = get_tier(session, user.id, now)
    return UserProfile(
        id=user.id,
        email=user.email,
        tier=tier,
        created_at=user.created_at,
        permit_zones=user.permit_zones,
        subscription=get_subscription_summary(session, user.id, now),
        car_finder=get_car_finder_access(user, tier, now),
    )


def save_permit_zones(session: Session, user_id: UUID, permit_zones: list[str]) -> User:
    user = lock_user(session, user_id)
    user.permit_zones = list(dict.fromkeys(permit_zones))
    return user
