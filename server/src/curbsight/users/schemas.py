from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from curbsight.car_finder.schemas import CarFinderAccess
from curbsight.schemas import CamelModel
from curbsight.subscriptions.schemas import SubscriptionSummary, Tier

MAX_PERMIT_ZONE_COUNT = 20
MAX_PERMIT_ZONE_LENGTH = 20

PermitZone = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, min_length=1, max_length=MAX_PERMIT_ZONE_LENGTH
    ),
]


class UserProfile(CamelModel):
    id: UUID
    email: str
    tier: Tier
    created_at: datetime
    permit_zones: list[str]
    subscription: SubscriptionSummary | None
    car_finder: CarFinderAccess


class ProfileUpdate(CamelModel):
    permit_zones: list[PermitZone] = Field(
        max_length=MAX_PERMIT_ZONE_COUNT,
        description="Replaces the saved zones. Stored trimmed, in upper case, without repeats.",
    )
